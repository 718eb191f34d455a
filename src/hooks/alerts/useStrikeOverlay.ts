import { useIsFocused } from '@react-navigation/native';
import { dequal } from 'dequal';
import { ALERT_EVENTS } from '../../store/alerts/keys';
import type { Bounds } from '../../utils/geo';
import type { StrikeOverlay } from '../map/overlays';
import { useQuery } from '../useQuery';
import { useStrikePolling } from './useStrikePolling';

export function useStrikeOverlay(bounds: Bounds): StrikeOverlay {
  const { data, updatedAt, isOffline, errorMessage, refresh } = useQuery({
    key: ['strikeOverlay', bounds],
    async fetch(api) {
      const { clusters } = await api.get('/strike-overlay', { params: { query: bounds } });
      const cells = clusters.map(({ strikeCount, lastStrikeAt, ...cluster }) => ({
        ...cluster,
        count: strikeCount,
        latestAt: lastStrikeAt,
      }));
      return { bounds, cells };
    },
    events: useIsFocused() ? ALERT_EVENTS : [],
    isPersisted: false,
    keepsPreviousData: true,
  });
  useStrikePolling(refresh);
  return {
    cells: data?.cells,
    isPreviousArea: data !== undefined && !dequal(data.bounds, bounds),
    lastUpdatedAt: updatedAt,
    isOffline,
    errorMessage,
    refresh,
  };
}
