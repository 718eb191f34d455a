import { randomUUID } from 'node:crypto';

import type { Schemas } from '../../src/api/types';
import { installationId, site } from './fieldwork';

export function buildLightningSource(
  overrides: Partial<Schemas['MonitoringSource']> = {},
): Schemas['MonitoringSource'] {
  return {
    name: 'xweather',
    label: 'Vaisala Xweather',
    kind: 'lightning',
    isLive: true,
    isSimulated: false,
    accuracyM: 1000,
    lastSuccessAt: new Date().toISOString(),
    attribution: 'Powered by Vaisala Xweather',
    attributionUrl: 'https://www.xweather.com/',
    ...overrides,
  };
}

export function buildForecastSource(): Schemas['MonitoringSource'] {
  return buildLightningSource({
    name: 'met_norway',
    label: 'MET Norway',
    kind: 'forecast',
    accuracyM: 10_000,
    attribution: 'Based on data from MET Norway (CC BY 4.0)',
    attributionUrl: 'https://api.met.no/doc/License',
  });
}

export function buildSensor(overrides: Partial<Schemas['Sensor']> = {}): Schemas['Sensor'] {
  return {
    id: randomUUID(),
    version: 1,
    siteId: site.id,
    installationId,
    name: 'North counter',
    countField: 'strike_count',
    earthField: 'earth_ohm',
    faultField: 'fault',
    ingestUrl: 'https://fulmara.test/ingest/sensor-readings',
    ...overrides,
  };
}
