import type L from 'leaflet';
import { type ReactElement, useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

import type { MapRegion, MapViewProps } from '../../../src/services/mapView';
import { useMapRegion } from '../../../src/services/native/useMapRegion';
import { createBaseMap } from './baseMap';
import { BrowserMarker } from './BrowserMarker';
import { createShapeLayer } from './shapes';

function getVisibleRegion(map: L.Map): MapRegion {
  const bounds = map.getBounds();
  const { lat, lng } = bounds.getCenter().wrap();
  const latDelta = bounds.getNorth() - bounds.getSouth();
  return { lat, lng, latDelta, lngDelta: Math.min(bounds.getEast() - bounds.getWest(), 360) };
}

function getBounds({ lat, lng, latDelta, lngDelta }: MapRegion): L.LatLngBoundsLiteral {
  return [
    [lat - latDelta / 2, lng - lngDelta / 2],
    [lat + latDelta / 2, lng + lngDelta / 2],
  ];
}

export function BrowserMapView(props: MapViewProps): ReactElement {
  const { region, circles, polygons, isInteractive = true } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<L.Map>();
  const moveMap = useCallback(
    (target: MapRegion) => map?.fitBounds(getBounds(target), { animate: false }),
    [map],
  );

  const reportPress = useEffectEvent(({ lat, lng }: L.LatLng) => props.onPress?.({ lat, lng }));
  const reportRegion = useEffectEvent((visibleRegion: MapRegion) => {
    recordVisibleRegion(visibleRegion);
    props.onRegionChange?.(visibleRegion);
  });

  useEffect(() => {
    map?.on('click', ({ latlng }) => reportPress(latlng.wrap()));
    map?.on('moveend', () => reportRegion(getVisibleRegion(map)));
    return () => void map?.remove();
  }, [map]);

  // After the effect above, so that the first movement is reported.
  const recordVisibleRegion = useMapRegion(region, moveMap);

  useEffect(() => {
    const layer = map && createShapeLayer({ circles, polygons }).addTo(map);
    return () => void layer?.remove();
  }, [map, circles, polygons]);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    // A screen that is covered by another one has no size.
    if (nativeEvent.layout.height > 0) {
      setMap(map ? map.invalidateSize() : createBaseMap(containerRef.current!));
    }
  }

  return (
    <View style={props.style} aria-label={props.accessibilityLabel} onLayout={handleLayout}>
      <div className={isInteractive ? undefined : 'map-static'}>
        <div ref={containerRef} className="map" />
      </div>
      {map &&
        props.markers?.map((marker) => <BrowserMarker key={marker.id} map={map} marker={marker} />)}
    </View>
  );
}
