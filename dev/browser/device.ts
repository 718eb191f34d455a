import { version } from '../../package.json';
import type { DeviceService } from '../../src/services/device';
import type { HapticsService } from '../../src/services/haptics';
import type { LocationService } from '../../src/services/location';
import type { NetworkService } from '../../src/services/network';

const LOCATION_TIMEOUT_MS = 10_000;

export const deviceService: DeviceService = {
  getLanguages: () => navigator.languages.map((tag) => new Intl.Locale(tag).language),
  getDeviceName: () => 'Browser preview',
  getAppVersion: () => version,
  openSettings: async () => window.alert("Change the permission in the browser's site settings."),
};

export const hapticsService: HapticsService = {
  triggerFeedback: (feedback) => console.debug(`haptic feedback: ${feedback}`),
};

export const networkService: NetworkService = {
  onConnectionChange(handler) {
    const subscription = new AbortController();
    window.addEventListener('online', () => handler(true), { signal: subscription.signal });
    window.addEventListener('offline', () => handler(false), { signal: subscription.signal });
    handler(navigator.onLine);
    return () => subscription.abort();
  },
};

export const locationService: LocationService = {
  async getCurrentLocation() {
    try {
      const { coords } = await new Promise<GeolocationPosition>((resolve, reject) =>
        navigator.geolocation.getCurrentPosition(resolve, reject, { timeout: LOCATION_TIMEOUT_MS }),
      );
      const coordinate = { lat: coords.latitude, lng: coords.longitude };
      return { status: 'located', coordinate, accuracyM: coords.accuracy };
    } catch (error) {
      const { code, PERMISSION_DENIED } = error as GeolocationPositionError;
      return { status: code === PERMISSION_DENIED ? 'refused' : 'unavailable' };
    }
  },
};
