import { type ReactElement, useCallback, useRef, useState } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import MapView, {
  Circle,
  type MapPressEvent,
  Polygon,
  type Provider,
  type Region,
} from 'react-native-maps';

import type { MapRegion, MapViewProps } from '../mapView';
import {
  convertFromLatLng,
  convertFromNativeRegion,
  convertToLatLng,
  convertToNativeRegion,
  getStrokeProps,
} from './mapConversions';
import { NativeMarker } from './NativeMarker';
import { useMapRegion } from './useMapRegion';

const ANIMATION_DURATION_MS = 300;

export function NativeMapView(props: MapViewProps & { provider: Provider }): ReactElement {
  const { region, isInteractive = true, onPress, onRegionChange } = props;
  const colorScheme = useColorScheme();
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const moveMap = useCallback((target: MapRegion) => {
    mapRef.current?.animateToRegion(convertToNativeRegion(target), ANIMATION_DURATION_MS);
  }, []);
  const recordVisibleRegion = useMapRegion(region, isReady ? moveMap : null);

  function handleReady(): void {
    setIsReady(true);
    // Not every provider reports the initial region as a change.
    onRegionChange?.(region);
  }

  function handleRegionChange(nativeRegion: Region): void {
    const visibleRegion = convertFromNativeRegion(nativeRegion);
    recordVisibleRegion(visibleRegion);
    onRegionChange?.(visibleRegion);
  }

  function handlePress({ nativeEvent }: MapPressEvent): void {
    if (nativeEvent.action !== 'marker-press') {
      onPress?.(convertFromLatLng(nativeEvent.coordinate));
    }
  }

  return (
    <View style={props.style} pointerEvents={isInteractive ? 'auto' : 'none'}>
      <MapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        provider={props.provider}
        accessibilityLabel={props.accessibilityLabel}
        initialRegion={convertToNativeRegion(region)}
        mapType={props.mapType === 'satellite' ? 'hybrid' : 'standard'}
        userInterfaceStyle={colorScheme === 'dark' ? 'dark' : 'light'}
        moveOnMarkerPress={false}
        pitchEnabled={false}
        rotateEnabled={false}
        toolbarEnabled={false}
        onMapReady={handleReady}
        onRegionChangeComplete={handleRegionChange}
        onPress={handlePress}
      >
        {props.circles?.map((circle) => (
          <Circle
            key={circle.id}
            center={convertToLatLng(circle.center)}
            radius={circle.radiusM}
            fillColor={circle.fillColor}
            {...getStrokeProps(circle)}
          />
        ))}
        {props.polygons?.map((polygon) => (
          <Polygon
            key={polygon.id}
            coordinates={polygon.coordinates.map(convertToLatLng)}
            fillColor={polygon.fillColor}
            {...getStrokeProps(polygon)}
          />
        ))}
        {props.markers?.map((marker) => (
          <NativeMarker key={`${marker.id}:${marker.appearanceKey}`} marker={marker} />
        ))}
      </MapView>
    </View>
  );
}
