import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { buildServer } from '../../dev/server';

const acceptanceDirectory = join(__dirname, '..', 'acceptance');

/** Compiles the server once, and only when the run includes an acceptance test. */
export default async function setUpTestRun({ testPathPattern }: { testPathPattern: string }) {
  const pattern = new RegExp(testPathPattern, 'i');
  const testPaths = readdirSync(acceptanceDirectory).map((name) => join(acceptanceDirectory, name));
  if (testPaths.some((path) => pattern.test(path))) {
    buildServer();
  }
}
