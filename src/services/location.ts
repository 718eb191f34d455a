import type { Coordinate } from './mapView';

export type LocationResult =
  | { status: 'located'; coordinate: Coordinate; accuracyM: number }
  | { status: 'refused' }
  /** Location is switched off, or no position arrived before the timeout. */
  | { status: 'unavailable' };

export interface LocationService {
  /** Asks for the permission when it is undecided. Never rejects. */
  getCurrentLocation(): Promise<LocationResult>;
}
