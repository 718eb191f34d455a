import { useStore } from 'zustand';
import { useUserStores } from './useStores';

/** False when the phone has no connection or the last request got no reply. */
export function useIsOnline(): boolean {
  return useStore(useUserStores().connectivity, (state) => state.isOnline);
}
