import type { LatLng, MapCircleProps, Region } from 'react-native-maps';

import type { Coordinate, MapRegion, MapShape } from '../mapView';

const DASH_PATTERN = [6, 6];

export function convertToLatLng({ lat, lng }: Coordinate): LatLng {
  return { latitude: lat, longitude: lng };
}

export function convertFromLatLng({ latitude, longitude }: LatLng): Coordinate {
  return { lat: latitude, lng: longitude };
}

export function convertToNativeRegion(region: MapRegion): Region {
  return {
    ...convertToLatLng(region),
    latitudeDelta: region.latDelta,
    longitudeDelta: region.lngDelta,
  };
}

export function convertFromNativeRegion(region: Region): MapRegion {
  // Android reports a negative span when the view crosses the antimeridian.
  const lngDelta = region.longitudeDelta < 0 ? region.longitudeDelta + 360 : region.longitudeDelta;
  return { ...convertFromLatLng(region), latDelta: region.latitudeDelta, lngDelta };
}

export function getStrokeProps({
  strokeColor,
  strokeWidth = 1,
  isDashed,
}: MapShape): Pick<MapCircleProps, 'strokeColor' | 'strokeWidth' | 'lineDashPattern'> {
  return { strokeColor, strokeWidth, lineDashPattern: isDashed ? DASH_PATTERN : undefined };
}
