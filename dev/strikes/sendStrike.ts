import { parseArgs } from 'node:util';
import { z } from 'zod';

import { fetchAllPages } from '../../src/api/pages';
import type { Site } from '../../src/api/types';
import { applyOffset } from '../../src/utils/geo';
import { foldText } from '../../src/utils/search';
import { DEMO_PASSWORD, demoEmails } from '../demo/logins';
import { createDemoClient } from '../demo/users';
import { ingestKey, serverUrl } from '../environment';
import { runCommand } from './command';
import { buildStrike, getSitePosition, sendSimulatedEvents } from './simulation';

const USAGE =
  'npm run strike -- --site <part of its name> [--km 3] [--bearing 0] [--current=-25] [--email <address> --password <password>]';

const optionsSchema = z.object({
  site: z.string(),
  km: z.coerce.number().min(0).max(100).default(3),
  bearing: z.coerce.number().default(0),
  current: z.coerce.number().default(-25),
  email: z.string().default(demoEmails.admin),
  password: z.string().default(DEMO_PASSWORD),
});

async function findSite({ site, email, password }: z.output<typeof optionsSchema>): Promise<Site> {
  const body = { email, password };
  const { token } = await createDemoClient(serverUrl).post('/auth/login', { body });
  const api = createDemoClient(serverUrl, token);
  const sites = await fetchAllPages((query) => api.get('/sites', { params: { query } }));
  const match = sites.find(({ name }) => foldText(name).includes(foldText(site)));
  if (!match) {
    const names = sites.map(({ name }) => name).join(', ');
    throw new Error(`No site of ${email} matches "${site}". Its sites: ${names}.`);
  }
  return match;
}

runCommand(USAGE, async () => {
  const optionNames = Object.keys(optionsSchema.shape);
  const { values } = parseArgs({
    options: Object.fromEntries(optionNames.map((name) => [name, { type: 'string' as const }])),
  });
  const options = optionsSchema.parse(values);
  const site = await findSite(options);

  const bearingRadians = (options.bearing * Math.PI) / 180;
  const position = applyOffset(getSitePosition(site), {
    eastM: options.km * 1000 * Math.sin(bearingRadians),
    northM: options.km * 1000 * Math.cos(bearingRadians),
  });
  const result = await sendSimulatedEvents(createDemoClient(serverUrl, ingestKey), [
    buildStrike(position, { intensityKA: options.current }),
  ]);
  console.log(`Simulated a strike ${options.km} km from ${site.name}:`, result);
});
