import { useContext } from 'react';
import { useStore } from 'zustand';
import type { User } from '../api/types';
import type { SessionStore } from '../store/session/sessionStore';
import { UserStoresContext, useStores, useUserStores } from './useStores';

export function useUser(): User {
  return useStore(useUserStores().profile.store);
}

export function useIsSignedIn(): boolean {
  return useContext(UserStoresContext) !== undefined;
}

export function useSession(): Pick<SessionStore, 'signOut' | 'forgetUser' | 'setLanguage'> {
  return useStores().session;
}
