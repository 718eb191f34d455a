import type { Schemas } from '../../src/api/types';
import type { Coordinate } from '../../src/services/mapView';
import { applyOffset } from '../../src/utils/geo';
import { buildStrike, getSitePosition, sendSimulatedEvents } from '../strikes/simulation';
import type { DemoContext } from './context';

const MINUTES_PER_DAY = 24 * 60;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** A cell that crosses the countryside east of the firm's sites, too far away to alert any. */
function buildDistantStorm(origin: Coordinate): Schemas['WeatherEventInput'][] {
  return Array.from({ length: 90 }, (_, index) => {
    const spreadM = 700 * ((index * 7) % 6);
    const position = applyOffset(origin, {
      eastM: 7000 + index * 170 + spreadM * Math.cos(index * GOLDEN_ANGLE),
      northM: -9000 + index * 90 + spreadM * Math.sin(index * GOLDEN_ANGLE),
    });
    return buildStrike(position, { ageMinutes: 30 + index * 4, intensityKA: -8 - (index % 37) });
  });
}

export async function seedAlerts({
  ingestApi,
  admin,
  customer,
  sites,
}: DemoContext): Promise<void> {
  const warehouse = getSitePosition(sites.warehouse);
  const waterTower = getSitePosition(sites.waterTower);
  const farm = getSitePosition(sites.farm);

  // Flashes of unknown type add history without starting an inspection deadline.
  const earlierFlashes = [
    buildStrike(applyOffset(farm, { eastM: -2600, northM: 1500 }), { ageMinutes: 19 * 60 }),
    buildStrike(applyOffset(farm, { eastM: -900, northM: 2100 }), { ageMinutes: 19 * 60 - 6 }),
    buildStrike(applyOffset(warehouse, { eastM: 1500, northM: -4000 }), { ageMinutes: 18 * 60 }),
    buildStrike(applyOffset(warehouse, { eastM: 900, northM: -3600 }), {
      ageMinutes: 5 * MINUTES_PER_DAY,
    }),
  ].map((flash) => ({ ...flash, dischargeType: 'unknown' as const }));
  await sendSimulatedEvents(ingestApi, earlierFlashes);
  for (const { api } of [admin, customer]) {
    const { items } = await api.get('/alerts', { params: { query: { kind: 'strike' } } });
    for (const { id } of items) {
      await api.post('/alerts/{id}/read', { params: { path: { id } } });
    }
  }

  await sendSimulatedEvents(ingestApi, [
    ...buildDistantStorm(warehouse),
    buildStrike(applyOffset(warehouse, { eastM: 1200, northM: -4100 }), {
      ageMinutes: 24,
      intensityKA: -12,
    }),
    buildStrike(applyOffset(warehouse, { eastM: 100, northM: -3300 }), {
      ageMinutes: 19,
      intensityKA: -34,
    }),
    buildStrike(applyOffset(warehouse, { eastM: -1500, northM: -2500 }), {
      ageMinutes: 16,
      intensityKA: 21,
    }),
    buildStrike(applyOffset(waterTower, { eastM: 300, northM: -1160 }), {
      ageMinutes: 14,
      intensityKA: -27,
    }),
  ]);
}
