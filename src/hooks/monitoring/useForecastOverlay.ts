import type { Schemas } from '../../api/types';
import type { Bounds } from '../../utils/geo';
import { useStrikePolling } from '../alerts/useStrikePolling';
import type { ForecastOverlay } from '../map/overlays';
import { useQuery } from '../useQuery';

function convertOverlay({ cells, source }: Schemas['ForecastOverlay']): ForecastOverlay {
  return {
    areas: cells.flatMap(({ hazards, ...circle }) =>
      hazards.map(({ hazard, startsAt }) => ({
        ...circle,
        id: `${circle.lat},${circle.lng},${hazard}`,
        kind: hazard === 'thunder' ? 'storm' : hazard,
        startsAt,
        isSimulated: source?.isSimulated ?? false,
      })),
    ),
  };
}

export function useForecastOverlay(bounds: Bounds): ForecastOverlay {
  const { data, refresh } = useQuery({
    key: ['forecastOverlay', bounds],
    fetch: (api) =>
      api.get('/forecast-overlay', { params: { query: bounds } }).then(convertOverlay),
    isPersisted: false,
    keepsPreviousData: true,
  });
  useStrikePolling(refresh);
  return data ?? { areas: [] };
}
