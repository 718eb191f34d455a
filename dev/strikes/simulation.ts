import { randomUUID } from 'node:crypto';

import type { ApiClient } from '../../src/api/client';
import type { Schemas, Site } from '../../src/api/types';
import type { Coordinate } from '../../src/services/mapView';
import { getCoordinate } from '../../src/utils/geo';

type WeatherEvent = Schemas['WeatherEventInput'];

export function getSitePosition(site: Site): Coordinate {
  const position = getCoordinate(site);
  if (!position) {
    throw new Error(`site "${site.name}" has no coordinates`);
  }
  return position;
}

export function buildStrike(
  position: Coordinate,
  { ageMinutes = 0, intensityKA }: { ageMinutes?: number; intensityKA?: number },
): WeatherEvent {
  const time = new Date(Date.now() - ageMinutes * 60_000).toISOString();
  return { externalId: randomUUID(), kind: 'strike', ...position, time, intensityKA };
}

export function sendSimulatedEvents(
  ingestApi: ApiClient,
  events: WeatherEvent[],
): Promise<Schemas['IngestResult']> {
  const body = { source: 'simulator', isSimulated: true, events };
  return ingestApi.post('/ingest/weather-events', { body });
}
