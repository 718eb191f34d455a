import { useEffect } from 'react';

import type { Coordinate } from '../../services/mapView';
import { useServices } from '../useServices';
import { useStableCallback } from '../useStableCallback';

/** Requests the phone's position once, on mount. `onLocated` is not called after a refusal. */
export function useInitialLocation(onLocated: (coordinate: Coordinate) => void): void {
  const { location } = useServices();
  const reportLocation = useStableCallback(onLocated);

  useEffect(() => {
    void location.getCurrentLocation().then((result) => {
      if (result.status === 'located') {
        reportLocation(result.coordinate);
      }
    });
  }, [location, reportLocation]);
}
