import type { Bounds } from '../../utils/geo';
import type { StrikeOverlay } from '../map/overlays';

export function useStrikeOverlay(_bounds: Bounds): StrikeOverlay {
  return { cells: undefined, isOffline: false, refresh: () => Promise.resolve() };
}
