import type { StoreApi } from 'zustand/vanilla';
import type { Schemas } from '../../api/types';
import { createThrottle } from '../../utils/timing';
import type { QueryEntry } from '../cache/queryCache';
import type { UserContext } from '../userContext';
import { ALERT_EVENTS, ALERT_LIST_KEY, UNREAD_ALERTS_KEY } from './keys';

// A storm sends hundreds of alerts at once. They share one request and one vibration.
const BURST_DELAY_MS = 150;

export interface UnreadAlertStore {
  store: StoreApi<QueryEntry<Schemas['UnreadAlerts']>>;
  /** When the request fails, the alert stays unread in the list. */
  markRead(alertId: string): void;
  /** An alert that arrived after `lastSequence` stays unread. */
  markAllRead(lastSequence: number): Promise<void>;
}

export function createUnreadAlerts(context: UserContext): UnreadAlertStore {
  const { api, queries, services, socket } = context;
  const store = queries.getEntryStore<Schemas['UnreadAlerts']>(UNREAD_ALERTS_KEY);

  function refreshSummary(): Promise<void> {
    return queries.fetch(UNREAD_ALERTS_KEY, () => api.get('/unread-alerts'), true);
  }

  function refreshReadState(): Promise<void> {
    queries.invalidate(ALERT_LIST_KEY);
    return refreshSummary();
  }

  const burstRefresh = createThrottle(refreshSummary, BURST_DELAY_MS);
  ALERT_EVENTS.forEach((eventName) => socket.subscribe(eventName, burstRefresh.schedule));
  context.onResync(refreshSummary);
  context.onDispose(burstRefresh.cancel);
  context.onDispose(queries.observe(UNREAD_ALERTS_KEY, refreshSummary));

  // Comparing sequences also covers the alerts that arrived while the socket was down.
  store.subscribe(({ data: current }, { data: previous }) => {
    if (previous && current?.count && current.lastSequence > previous.lastSequence) {
      services.haptics.triggerFeedback('warning');
    }
  });

  return {
    store,
    markRead(id) {
      api.post('/alerts/{id}/read', { params: { path: { id } } }).then(({ siteId }) => {
        context.siteRefresher.scheduleRefresh(siteId);
        return refreshReadState();
      }, refreshReadState);
    },
    async markAllRead(lastSequence) {
      await api.post('/unread-alerts/read', { body: { lastSequence } });
      await refreshReadState();
    },
  };
}
