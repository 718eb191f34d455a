import { useIsFocused } from '@react-navigation/native';
import { ALERT_EVENTS } from '../../store/alerts/keys';
import type { Bounds } from '../../utils/geo';
import type { StrikeCell, StrikeOverlay } from '../map/overlays';
import { useQuery } from '../useQuery';
import { useStrikePolling } from './useStrikePolling';

export function useStrikeOverlay(bounds: Bounds): StrikeOverlay {
  const { data, updatedAt, isOffline, errorMessage, refresh } = useQuery({
    key: ['strikeOverlay', bounds],
    async fetch(api): Promise<StrikeCell[]> {
      const { clusters } = await api.get('/strike-overlay', { params: { query: bounds } });
      return clusters.map(({ strikeCount, lastStrikeAt, ...cluster }) => ({
        ...cluster,
        count: strikeCount,
        latestAt: lastStrikeAt,
      }));
    },
    events: useIsFocused() ? ALERT_EVENTS : [],
    isPersisted: false,
    keepsPreviousData: true,
  });
  useStrikePolling(refresh);
  return { cells: data, lastUpdatedAt: updatedAt, isOffline, errorMessage, refresh };
}
