import L from 'leaflet';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';

import type { MapMarker } from '../../../src/services/mapView';

// Leaflet adds the marker's vertical position in pixels to its z-index.
const Z_INDEX_STEP = 10_000;

export function BrowserMarker({ map, marker }: { map: L.Map; marker: MapMarker }): ReactElement {
  const { lat, lng } = marker.coordinate;
  const { zIndex = 0 } = marker;
  const draggable = marker.onDragEnd !== undefined;
  const [container] = useState(() => document.createElement('div'));
  const reportPress = useEffectEvent(() => marker.onPress?.());
  const reportDragEnd = useEffectEvent((end: L.LatLng) =>
    marker.onDragEnd?.({ lat: end.lat, lng: end.lng }),
  );

  useEffect(() => {
    const icon = L.divIcon({ html: container, className: '', iconSize: [0, 0] });
    const options = { icon, draggable, keyboard: false, zIndexOffset: zIndex * Z_INDEX_STEP };
    const layer = L.marker([lat, lng], options).addTo(map);
    layer.on({ click: () => reportPress(), dragend: () => reportDragEnd(layer.getLatLng()) });
    return () => void layer.remove();
  }, [map, container, lat, lng, draggable, zIndex]);

  return createPortal(
    <div
      className="map-marker"
      data-anchor={marker.anchor}
      role={marker.onPress ? 'button' : 'img'}
      aria-label={marker.accessibilityLabel}
    >
      {marker.content}
    </div>,
    container,
  );
}
