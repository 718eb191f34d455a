import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Transport } from '../../api/transport';
import type { Schemas } from '../../api/types';
import type { Services } from '../../services';
import type { Language } from '../../utils/language';
import { UnreadableWorkError } from '../pendingWork';
import { eraseCachedData, eraseUnsentData, eraseWithPhotos } from '../userData';
import { createUserStores, type UserStores } from '../userStores';
import { createSessionStorage } from './sessionStorage';

export interface UnreadableWork {
  storedText: string;
  /** Erases the work and opens the session without it. */
  discard(): Promise<void>;
}

export interface SessionState {
  /** False until the keychain has been read. */
  isRestored: boolean;
  /** Present while a user is signed in. */
  userStores?: UserStores;
  /** Present in place of `userStores` while it keeps the session from opening. */
  unreadableWork?: UnreadableWork;
  /** The e-mail address of a user whose session the server ended. */
  expiredEmail?: string;
  language: Language;
}

export interface SessionStore {
  store: StoreApi<SessionState>;
  /** Resumes the stored session, without any request. */
  restore(): Promise<void>;
  /** Stores and opens the session that the server returned. */
  start(session: Schemas['Session']): Promise<void>;
  /** Works offline. Pending work and drafts stay on the phone until the same user signs in again. */
  signOut(): Promise<void>;
  /** Signs out and erases the pending work and drafts too, once the server has deleted the account. */
  forgetUser(userId: string): Promise<void>;
  setLanguage(language: Language): void;
  /** Stops all activity and leaves the stored session as it is. */
  suspend(): void;
}

export function createSessionStore(services: Services, transport: Transport): SessionStore {
  const storage = createSessionStorage(services);
  const store = createStore<SessionState>(() => ({
    isRestored: false,
    language: storage.loadLanguage(),
  }));
  let cleanup: Promise<unknown> = Promise.resolve();
  let suspensionCount = 0;
  // Also set when the session failed to open, so that its user can still sign out.
  let sessionUserId: string | undefined;

  function setLanguage(language: Language): void {
    storage.saveLanguage(language);
    store.setState({ language });
  }

  function openSession(session: Schemas['Session']): void {
    store.getState().userStores?.dispose();
    sessionUserId = session.user.id;
    try {
      const userStores = openUserStores(session);
      store.setState({ userStores, unreadableWork: undefined, expiredEmail: undefined });
    } catch (error) {
      if (!(error instanceof UnreadableWorkError)) {
        throw error;
      }
      const { storageKey, storedText } = error;
      const discard = async (): Promise<void> => {
        await eraseWithPhotos(services, storageKey).catch(console.warn);
        openSession(session);
      };
      store.setState({ userStores: undefined, unreadableWork: { storedText, discard } });
    }
  }

  function openUserStores({ token, user }: Schemas['Session']): UserStores {
    const userStores = createUserStores(user, {
      services,
      transport,
      token,
      getLanguage: () => store.getState().language,
      onUnauthorized() {
        if (store.getState().userStores === userStores) {
          void closeSession(userStores.profile.store.getState().email);
        }
      },
    });
    const unsubscribe = userStores.profile.store.subscribe((updatedUser, previousUser) => {
      storage.saveUser(updatedUser);
      if (updatedUser.language !== previousUser.language) {
        setLanguage(updatedUser.language);
        // Cached records hold texts that the server translated.
        userStores.resync();
      }
    });
    userStores.onDispose(unsubscribe);
    return userStores;
  }

  async function closeSession(expiredEmail?: string): Promise<void> {
    const { userStores } = store.getState();
    store.setState({ userStores: undefined, unreadableWork: undefined, expiredEmail });
    userStores?.dispose();
    if (sessionUserId) {
      cleanup = Promise.all([
        storage.clearSession(),
        services.push.unregister(),
        eraseCachedData(services, sessionUserId),
      ]).catch(console.warn);
      sessionUserId = undefined;
    }
    await cleanup;
  }

  return {
    store,
    async restore() {
      const initialSuspensionCount = suspensionCount;
      const session = await storage.loadSession().catch(console.warn);
      if (suspensionCount !== initialSuspensionCount) {
        return;
      }
      if (session) {
        openSession(session);
      }
      store.setState({ isRestored: true });
    },
    async start(session) {
      await cleanup;
      await storage.saveSession(session);
      setLanguage(session.user.language);
      openSession(session);
    },
    signOut() {
      // Offline, the token cannot be revoked, but the phone no longer holds it.
      store
        .getState()
        .userStores?.api.post('/auth/logout')
        .catch(() => undefined);
      return closeSession();
    },
    async forgetUser(userId) {
      await closeSession();
      await eraseUnsentData(services, userId);
    },
    setLanguage,
    suspend() {
      suspensionCount++;
      store.getState().userStores?.dispose();
      store.setState({ isRestored: false, userStores: undefined });
    },
  };
}
