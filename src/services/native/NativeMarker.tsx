import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';

import type { MapMarker } from '../mapView';
import { convertFromLatLng, convertToLatLng } from './mapConversions';

export function NativeMarker({ marker }: { marker: MapMarker }): ReactElement {
  const { onPress, onDragEnd } = marker;
  const isBottomAnchored = marker.anchor === 'bottom';
  const [height, setHeight] = useState(0);

  return (
    <Marker
      coordinate={convertToLatLng(marker.coordinate)}
      accessibilityLabel={marker.accessibilityLabel}
      // Google Maps reads `anchor` and Apple Maps reads `centerOffset`.
      anchor={{ x: 0.5, y: isBottomAnchored ? 1 : 0.5 }}
      centerOffset={{ x: 0, y: isBottomAnchored ? -height / 2 : 0 }}
      zIndex={marker.zIndex}
      draggable={onDragEnd !== undefined}
      stopPropagation
      onPress={() => onPress?.()}
      onDragEnd={({ nativeEvent }) => onDragEnd?.(convertFromLatLng(nativeEvent.coordinate))}
    >
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      >
        {marker.content}
      </View>
    </Marker>
  );
}
