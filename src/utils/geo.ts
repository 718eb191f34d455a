import type { Coordinate } from '../services/mapView';

/** A box in degrees. */
export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** A displacement on the local tangent plane. */
export interface Offset {
  eastM: number;
  northM: number;
}

const EARTH_RADIUS_M = 6_371_008.8;
export const METERS_PER_DEGREE = (EARTH_RADIUS_M * Math.PI) / 180;

function computeMetersPerLongitudeDegree(lat: number): number {
  return METERS_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
}

/** Maps `lng` into the range -180 to 180. */
function wrapLongitude(lng: number): number {
  return Math.abs(lng) <= 180 ? lng : lng - 360 * Math.round(lng / 360);
}

/** Moves `origin` by `offset`. The planar approximation holds over a few kilometers. */
export function applyOffset(origin: Coordinate, offset: Offset): Coordinate {
  return {
    lat: origin.lat + offset.northM / METERS_PER_DEGREE,
    lng: wrapLongitude(origin.lng + offset.eastM / computeMetersPerLongitudeDegree(origin.lat)),
  };
}

/** The inverse of `applyOffset`. */
export function computeOffset(origin: Coordinate, point: Coordinate): Offset {
  return {
    eastM: wrapLongitude(point.lng - origin.lng) * computeMetersPerLongitudeDegree(origin.lat),
    northM: (point.lat - origin.lat) * METERS_PER_DEGREE,
  };
}

/** Returns the position of a record whose `lat` and `lng` are optional. */
export function getCoordinate({ lat, lng }: Partial<Coordinate>): Coordinate | undefined {
  return lat === undefined || lng === undefined ? undefined : { lat, lng };
}

/** Rounds to 6 decimal places, about 0.1 m. */
export function roundCoordinate({ lat, lng }: Coordinate): Coordinate {
  return { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) };
}
