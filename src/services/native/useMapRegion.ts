import { dequal } from 'dequal';
import { useCallback, useEffect, useRef } from 'react';

import type { MapRegion } from '../mapView';

/**
 * Calls `moveMap`, which is null until the map is ready, whenever the values of `region` change.
 * Returns the function that records the visible region: when that one comes back as `region`, the
 * map does not move.
 */
export function useMapRegion(
  { lat, lng, latDelta, lngDelta }: MapRegion,
  moveMap: ((region: MapRegion) => void) | null,
): (visibleRegion: MapRegion) => void {
  const visibleRegionRef = useRef<MapRegion>(null);

  useEffect(() => {
    const region = { lat, lng, latDelta, lngDelta };
    if (!dequal(region, visibleRegionRef.current)) {
      moveMap?.(region);
    }
  }, [lat, lng, latDelta, lngDelta, moveMap]);

  return useCallback((visibleRegion) => {
    visibleRegionRef.current = visibleRegion;
  }, []);
}
