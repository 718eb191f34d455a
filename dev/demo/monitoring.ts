import type { Schemas } from '../../src/api/types';
import type { DemoContext } from './context';
import { demoInstallations } from './fieldwork/installations';
import { createDemoClient } from './users';

const MS_PER_MINUTE = 60_000;
const REPORT_INTERVAL_MS = 2 * 24 * 60 * MS_PER_MINUTE;
const LAST_REPORT_AGE_MS = 12 * MS_PER_MINUTE;

async function seedSensor(
  { admin, sites, serverUrl }: DemoContext,
  installationKey: keyof typeof demoInstallations,
  name: string,
  payloads: Schemas['SensorPayload'][],
): Promise<void> {
  const { site, fields } = demoInstallations[installationKey];
  const query = { siteId: sites[site].id };
  const { items } = await admin.api.get('/installations', { params: { query } });
  const installation = items.find((candidate) => candidate.name === fields.name);
  if (!installation) {
    throw new Error(`demo installation "${installationKey}" does not exist`);
  }
  const { key } = await admin.api.post('/installations/{id}/sensors', {
    params: { path: { id: installation.id } },
    body: { name },
  });
  const sensorApi = createDemoClient(serverUrl, key);
  for (const [index, payload] of payloads.entries()) {
    const ageMs = LAST_REPORT_AGE_MS + (payloads.length - 1 - index) * REPORT_INTERVAL_MS;
    const time = new Date(Date.now() - ageMs).toISOString();
    await sensorApi.post('/ingest/sensor-readings', { body: { ...payload, time } });
  }
}

/** The warehouse's counter records today's storm, and the school's earth drifts past the limit. */
export async function seedMonitoring(context: DemoContext): Promise<void> {
  await seedSensor(context, 'warehouseRod', 'North down conductor', [
    ...[6.1, 6.3, 6.2, 6.6, 6.9, 6.7, 6.3, 6.5].map((ohm) => ({ strike_count: 3, earth_ohm: ohm })),
    { strike_count: 4, earth_ohm: 6.4 },
  ]);
  await seedSensor(
    context,
    'school',
    'Playground earth pit',
    [7.8, 8.1, 8, 8.7, 9.2, 9.6, 11.3].map((ohm) => ({ earth_ohm: ohm })),
  );
}
