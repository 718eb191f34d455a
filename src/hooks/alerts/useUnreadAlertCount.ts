import { useUnreadAlerts } from './useUnreadAlerts';

export function useUnreadAlertCount(): number {
  return useUnreadAlerts()?.count ?? 0;
}
