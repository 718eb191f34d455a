import type { MapCircle, MapMarker } from '../../services/mapView';

export interface MapLayer {
  markers: MapMarker[];
  circles: MapCircle[];
}
