import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { buildServer } from '../../dev/server';

const acceptanceDirectory = join(__dirname, '..', 'acceptance');

export default async function setUpTestRun({ testPathPattern }: { testPathPattern: string }) {
  // The test sites are in France, so the phone and the server agree on today's date at any hour.
  process.env.TZ = 'Europe/Paris';

  // The server is compiled once, and only when the run includes an acceptance test.
  const pattern = new RegExp(testPathPattern, 'i');
  const testPaths = readdirSync(acceptanceDirectory).map((name) => join(acceptanceDirectory, name));
  if (testPaths.some((path) => pattern.test(path))) {
    buildServer();
  }
}
