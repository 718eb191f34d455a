import L from 'leaflet';
import { feature } from 'topojson-client';
import world from 'world-atlas/countries-50m.json';

const topology = world as unknown as Parameters<typeof feature>[0];

/** Gives a sense of scale and movement at zoom levels where no border is visible. */
class GridLayer extends L.GridLayer {
  createTile(): HTMLElement {
    return document.createElement('div');
  }
}

/** Creates a map of country outlines, which needs no tile server. */
export function createBaseMap(container: HTMLElement): L.Map {
  const map = L.map(container, {
    center: [0, 0],
    zoom: 10,
    maxZoom: 22,
    zoomSnap: 0,
    zoomControl: false,
    zoomAnimation: false,
    fadeAnimation: false,
    attributionControl: false,
  });
  // Below the tile pane, which holds the grid.
  map.createPane('land').style.zIndex = '100';
  const countries = feature(topology, topology.objects.countries);
  L.geoJSON(countries, {
    pane: 'land',
    interactive: false,
    style: { className: 'map-land' },
  }).addTo(map);
  new GridLayer({ className: 'map-grid' }).addTo(map);
  L.control.scale({ imperial: false }).addTo(map);
  return map;
}
