import type { Coordinate, MapRegion } from '../services/mapView';
import { type Bounds, computeOffset } from './geo';

export const TILE_SIZE = 256;
/** Western Europe, for a map with no site and no position to show. */
export const DEFAULT_REGION: MapRegion = { lat: 44, lng: 0, latDelta: 18, lngDelta: 22 };

function createBounds(south: number, west: number, north: number, east: number): Bounds {
  // A box cannot cross the antimeridian, so one that would spans every longitude.
  const longitudes = west < -180 || east > 180 ? { west: -180, east: 180 } : { west, east };
  return { south: Math.max(south, -90), north: Math.min(north, 90), ...longitudes };
}

export function computeVisibleBounds({ lat, lng, latDelta, lngDelta }: MapRegion): Bounds {
  return createBounds(
    lat - latDelta / 2,
    lng - lngDelta / 2,
    lat + latDelta / 2,
    lng + lngDelta / 2,
  );
}

/** Extends the visible bounds to a grid, so that a small pan needs no new request. */
export function computeGridBounds(region: MapRegion): Bounds {
  const { south, west, north, east } = computeVisibleBounds(region);
  const step = 2 ** Math.floor(Math.log2(region.lngDelta / 2));
  const roundDown = (degrees: number): number => Math.floor(degrees / step) * step;
  const roundUp = (degrees: number): number => Math.ceil(degrees / step) * step;
  return createBounds(roundDown(south), roundDown(west), roundUp(north), roundUp(east));
}

export function isWithinBounds({ lat, lng }: Coordinate, bounds: Bounds): boolean {
  return lat >= bounds.south && lat <= bounds.north && lng >= bounds.west && lng <= bounds.east;
}

/** Returns the Web Mercator zoom level of a map that is `mapWidth` points wide. */
export function computeZoom(region: MapRegion, mapWidth: number): number {
  return Math.log2((360 / region.lngDelta) * (mapWidth / TILE_SIZE));
}

export function computeMetersPerPoint({ lat, lngDelta }: MapRegion, mapWidth: number): number {
  return computeOffset({ lat, lng: 0 }, { lat, lng: lngDelta / mapWidth }).eastM;
}
