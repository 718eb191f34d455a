import L from 'leaflet';

import type { MapShape, MapViewProps } from '../../../src/services/mapView';

function getPathOptions(shape: MapShape & { fillColor?: string }): L.PathOptions {
  return {
    interactive: false,
    color: shape.strokeColor,
    weight: shape.strokeWidth ?? 1,
    dashArray: shape.isDashed ? '6 6' : undefined,
    fillColor: shape.fillColor,
    fillOpacity: 1,
  };
}

export function createShapeLayer({
  circles = [],
  polygons = [],
}: Pick<MapViewProps, 'circles' | 'polygons'>): L.LayerGroup {
  return L.layerGroup([
    ...circles.map((circle) =>
      L.circle(circle.center, { ...getPathOptions(circle), radius: circle.radiusM }),
    ),
    ...polygons.map((polygon) => L.polygon(polygon.coordinates, getPathOptions(polygon))),
  ]);
}
