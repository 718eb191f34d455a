import type { Schemas, User } from '../../api/types';
import type { Services } from '../../services';
import { type Language, LANGUAGES } from '../../utils/language';

const TOKEN_KEY = 'sessionToken';
const USER_KEY = 'session/user';
const LANGUAGE_KEY = 'session/language';

export interface SessionStorage {
  loadSession(): Promise<Schemas['Session'] | undefined>;
  saveSession(session: Schemas['Session']): Promise<void>;
  saveUser(user: User): void;
  clearSession(): Promise<void>;
  /** The last language used, or else the phone's first supported one. */
  loadLanguage(): Language;
  saveLanguage(language: Language): void;
}

/**
 * A session needs both its token and its user. The user is written last and removed first, so a
 * kill in between, or a token that iOS kept after an uninstall, leaves the app signed out.
 */
export function createSessionStorage({ storage, keychain, device }: Services): SessionStorage {
  const saveUser = (user: User): void => storage.setItem(USER_KEY, JSON.stringify(user));
  return {
    async loadSession() {
      const userJson = storage.getItem(USER_KEY);
      const token = await keychain.getSecret(TOKEN_KEY);
      return userJson && token ? { token, user: JSON.parse(userJson) } : undefined;
    },
    async saveSession({ token, user }) {
      storage.removeItem(USER_KEY);
      await keychain.setSecret(TOKEN_KEY, token);
      saveUser(user);
    },
    saveUser,
    async clearSession() {
      storage.removeItem(USER_KEY);
      await keychain.deleteSecret(TOKEN_KEY);
    },
    loadLanguage() {
      const candidates = [storage.getItem(LANGUAGE_KEY), ...device.getLanguages()];
      const isSupported = (code: string | null): code is Language =>
        LANGUAGES.some((language) => language === code);
      return candidates.find(isSupported) ?? 'en';
    },
    saveLanguage: (language) => storage.setItem(LANGUAGE_KEY, language),
  };
}
