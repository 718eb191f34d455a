import Geolocation from '@react-native-community/geolocation';

import type { LocationResult, LocationService } from '../location';

const TIMEOUT_MS = 10_000;
const MAXIMUM_AGE_MS = 10_000;

function requestPosition(enableHighAccuracy: boolean): Promise<LocationResult> {
  return new Promise((resolve) => {
    // The library asks for the permission on both platforms.
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          status: 'located',
          coordinate: { lat: coords.latitude, lng: coords.longitude },
          accuracyM: coords.accuracy,
        }),
      (error) =>
        resolve({ status: error.code === error.PERMISSION_DENIED ? 'refused' : 'unavailable' }),
      { enableHighAccuracy, timeout: TIMEOUT_MS, maximumAge: MAXIMUM_AGE_MS },
    );
  });
}

export const locationService: LocationService = {
  async getCurrentLocation() {
    const result = await requestPosition(true);
    // On Android, high accuracy means GPS alone: it fails indoors and with approximate permission.
    return result.status === 'unavailable' ? requestPosition(false) : result;
  },
};
