import { useStore } from 'zustand';
import type { Schemas } from '../../api/types';
import type { UnreadAlertStore } from '../../store/alerts/unreadAlerts';
import { useUserStores } from '../useStores';

export function useUnreadAlerts(): Schemas['UnreadAlerts'] | undefined {
  return useStore(useUserStores().alerts.unread.store, (entry) => entry.data);
}

export function useAlertReadActions(): Pick<UnreadAlertStore, 'markRead' | 'markAllRead'> {
  return useUserStores().alerts.unread;
}
