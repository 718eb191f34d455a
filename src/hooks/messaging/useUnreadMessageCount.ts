import { useStore } from 'zustand';
import { countUnreadMessages } from '../../store/messaging/inbox';
import { useUserStores } from '../useStores';

export function useUnreadMessageCount(): number {
  return useStore(useUserStores().messaging.inbox.store, countUnreadMessages);
}

export function useSiteUnreadCount(siteId: string): number {
  return useStore(
    useUserStores().messaging.inbox.store,
    ({ conversations }) =>
      conversations.find((held) => held.kind === 'site' && held.siteId === siteId)?.unreadCount ??
      0,
  );
}
