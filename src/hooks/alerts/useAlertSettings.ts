import { useStore } from 'zustand';
import type { Schemas } from '../../api/types';
import { ALERT_CHANNELS_KEY } from '../../store/alerts/keys';
import { type QueryResult, useQuery } from '../useQuery';
import { useUserStores } from '../useStores';

interface AlertSettingsActions {
  updateChannels(channels: Schemas['AlertChannels']): Promise<void>;
  /** Resolves with the number of sites that now have the radii. */
  updateRadius(input: Schemas['AlertRadiusInput']): Promise<number>;
  sendTestAlert(): Promise<Schemas['TestAlertResult']>;
  requestPushPermission(): Promise<void>;
}

export function useAlertChannels(): QueryResult<Schemas['AlertChannelSettings']> {
  return useQuery({ key: ALERT_CHANNELS_KEY, fetch: (api) => api.get('/me/alert-channels') });
}

export function useIsPushRefused(): boolean {
  const { store } = useUserStores().alerts.pushDevice;
  return useStore(store, ({ permission }) => permission === 'refused');
}

export function useAlertSettingsActions(): AlertSettingsActions {
  const { api, queries, alerts, siteRefresher } = useUserStores();
  return {
    async updateChannels(body) {
      queries.setData(ALERT_CHANNELS_KEY, await api.put('/me/alert-channels', { body }));
    },
    async updateRadius(body) {
      const { siteCount } = await api.put('/alert-radius', { body });
      await (body.siteId ? siteRefresher.refreshSite(body.siteId) : siteRefresher.refreshAll());
      return siteCount;
    },
    sendTestAlert: () => api.post('/me/test-alert'),
    requestPushPermission: alerts.pushDevice.requestPermission,
  };
}
