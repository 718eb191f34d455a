import { createContext, useContext } from 'react';
import type { Stores } from '../store/createStores';
import type { UserStores } from '../store/userStores';

export const StoresContext = createContext<Stores | undefined>(undefined);
export const UserStoresContext = createContext<UserStores | undefined>(undefined);

export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (!stores) {
    throw new Error('useStores requires an AppProviders ancestor');
  }
  return stores;
}

export function useUserStores(): UserStores {
  const userStores = useContext(UserStoresContext);
  if (!userStores) {
    throw new Error('useUserStores requires a signed-in user');
  }
  return userStores;
}
