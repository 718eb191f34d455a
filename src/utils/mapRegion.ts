import type { Coordinate, MapRegion } from '../services/mapView';
import { METERS_PER_DEGREE } from './geo';

const PADDING_FACTOR = 1.25;

/**
 * Returns the region that contains a circle of `radiusM` around each of `coordinates`, with
 * padding. `coordinates` must not be empty.
 */
export function computeFittingRegion(coordinates: Coordinate[], radiusM: number): MapRegion {
  const latitudes = coordinates.map(({ lat }) => lat);
  const longitudes = coordinates.map(({ lng }) => lng);
  const south = Math.min(...latitudes);
  const north = Math.max(...latitudes);
  const west = Math.min(...longitudes);
  const east = Math.max(...longitudes);

  const lat = (south + north) / 2;
  const latDiameter = (2 * radiusM) / METERS_PER_DEGREE;
  const lngDiameter = latDiameter / Math.cos((lat * Math.PI) / 180);
  return {
    lat,
    lng: (west + east) / 2,
    latDelta: Math.min((north - south + latDiameter) * PADDING_FACTOR, 2 * (90 - Math.abs(lat))),
    lngDelta: Math.min((east - west + lngDiameter) * PADDING_FACTOR, 359),
  };
}
