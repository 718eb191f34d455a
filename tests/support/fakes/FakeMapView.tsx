import { Pressable, View } from 'react-native';

import type { MapViewProps } from '../../../src/services/mapView';

/**
 * Exposes the map's props on a view with its accessibility label, and each marker as a button, so
 * that `fireEvent` reaches `onPress`, `onRegionChange` and `onDragEnd`.
 */
export function FakeMapView({ markers = [], ...mapProps }: MapViewProps) {
  return (
    <View testID="map" {...mapProps}>
      {markers.map(({ id, content, onPress, ...markerProps }) => (
        <Pressable key={id} role="button" onPress={() => onPress?.()} {...markerProps}>
          {content}
        </Pressable>
      ))}
    </View>
  );
}
