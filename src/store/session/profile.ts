import { dequal } from 'dequal';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../../api/client';
import type { User } from '../../api/types';
import { createSerialTask } from '../serialTask';

export interface Profile {
  store: StoreApi<User>;
  /** Stores the user that a write returned. */
  setUser(user: User): void;
  /** Never rejects: after a failure the cached user stays. */
  refresh(): Promise<void>;
}

export function createProfile(api: ApiClient, initialUser: User): Profile {
  const store = createStore<User>(() => initialUser);

  function setUser(user: User): void {
    if (!dequal(user, store.getState())) {
      store.setState(user, true);
    }
  }

  const refreshTask = createSerialTask(async () => {
    const userBeforeRequest = store.getState();
    const user = await api.get('/me');
    if (store.getState() === userBeforeRequest) {
      setUser(user);
    }
  });

  return { store, setUser, refresh: refreshTask.run };
}
