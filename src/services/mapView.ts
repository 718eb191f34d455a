import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface Coordinate {
  lat: number;
  lng: number;
}

/** A center and the total span around it, in degrees. */
export interface MapRegion extends Coordinate {
  latDelta: number;
  lngDelta: number;
}

export interface MapMarker {
  id: string;
  coordinate: Coordinate;
  /** Rendered for display only: it receives no touches. */
  content: ReactElement;
  /** Android draws `content` into a bitmap. Change this value when `content` looks different. */
  appearanceKey?: string;
  accessibilityLabel: string;
  /** The point of `content` that lies on `coordinate`. Defaults to `center`. */
  anchor?: 'center' | 'bottom';
  zIndex?: number;
  onPress?: () => void;
  /** Makes the marker draggable. */
  onDragEnd?: (coordinate: Coordinate) => void;
}

export interface MapShape {
  id: string;
  strokeColor: string;
  /** In points. Defaults to 1. */
  strokeWidth?: number;
  /** Google Maps draws circles and polygons solid regardless. */
  isDashed?: boolean;
}

export interface MapCircle extends MapShape {
  center: Coordinate;
  radiusM: number;
  /** Includes its own opacity, such as `#2447D622`. */
  fillColor: string;
}

export interface MapPolygon extends MapShape {
  coordinates: Coordinate[];
  fillColor: string;
}

export interface MapViewProps {
  /**
   * The map moves to contain `region` whenever its values change; between changes the user pans
   * freely. To return to an earlier region, keep it in state and update it in `onRegionChange`.
   */
  region: MapRegion;
  accessibilityLabel: string;
  /** Defaults to `standard`. */
  mapType?: 'standard' | 'satellite';
  /** When false, touches pass through the map. Defaults to true. */
  isInteractive?: boolean;
  markers?: MapMarker[];
  circles?: MapCircle[];
  polygons?: MapPolygon[];
  style?: StyleProp<ViewStyle>;
  onPress?: (coordinate: Coordinate) => void;
  /** Receives the visible region after the first layout and after each movement. */
  onRegionChange?: (region: MapRegion) => void;
}
