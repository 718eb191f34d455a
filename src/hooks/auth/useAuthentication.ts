import { useStore } from 'zustand';
import type { Schemas } from '../../api/types';
import { useStores } from '../useStores';

interface Authentication {
  /** The e-mail address of a user whose session the server ended. */
  expiredEmail?: string;
  signIn(input: Schemas['SignInInput']): Promise<void>;
  signUp(input: Schemas['SignUpInput']): Promise<void>;
  requestResetCode(email: string): Promise<void>;
  /** Signs the user in once the password is set. */
  resetPassword(input: Schemas['PasswordResetInput']): Promise<void>;
}

export function useAuthentication(): Authentication {
  const { publicApi, session, services } = useStores();

  async function startSession(newSession: Schemas['Session']): Promise<void> {
    await session.start(newSession);
    // Also after a sign-in, for a new phone. The system shows no prompt once the user has decided.
    await services.push.requestPermission();
  }

  return {
    expiredEmail: useStore(session.store, (state) => state.expiredEmail),
    async signIn(body) {
      await startSession(await publicApi.post('/auth/login', { body }));
    },
    async signUp(body) {
      await startSession(await publicApi.post('/auth/signup', { body }));
    },
    async requestResetCode(email) {
      await publicApi.post('/auth/password-resets', { body: { email } });
    },
    async resetPassword(body) {
      await startSession(await publicApi.post('/auth/password-resets/confirm', { body }));
    },
  };
}
