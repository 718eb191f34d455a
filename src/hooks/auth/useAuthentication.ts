import { useStore } from 'zustand';
import type { Schemas } from '../../api/types';
import { useStores } from '../useStores';

interface Authentication {
  /** The e-mail address of a user whose session the server ended. */
  expiredEmail?: string;
  signIn(input: Schemas['SignInInput']): Promise<void>;
  signUp(input: Schemas['SignUpInput']): Promise<void>;
}

export function useAuthentication(): Authentication {
  const { publicApi, session, services } = useStores();
  return {
    expiredEmail: useStore(session.store, (state) => state.expiredEmail),
    async signIn(body) {
      await session.start(await publicApi.post('/auth/login', { body }));
    },
    async signUp(body) {
      await session.start(await publicApi.post('/auth/signup', { body }));
      await services.push.requestPermission();
    },
  };
}
