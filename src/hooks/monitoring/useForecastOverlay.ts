import type { Bounds } from '../../utils/geo';
import type { ForecastOverlay } from '../map/overlays';

export function useForecastOverlay(_bounds: Bounds): ForecastOverlay {
  return { areas: [] };
}
