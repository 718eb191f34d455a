import { mkdtempSync, openSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { databaseUrl as developmentDatabaseUrl } from '../environment';
import { probePort } from '../ports';
import { type DevelopmentServer, runServerCommand, startServer } from '../server';

/** Starts a server on a free port. Its database and files are deleted when this process exits. */
export async function startTemporaryServer(logPath: string): Promise<DevelopmentServer> {
  const port = await probePort(0);
  const databaseUrl = new URL(developmentDatabaseUrl);
  databaseUrl.pathname = `fulmara_screenshots_${process.pid}_${port}`;
  const workingDirectory = mkdtempSync(join(tmpdir(), 'fulmara-screenshots-'));
  process.once('exit', () => {
    runServerCommand(databaseUrl.href, ['drop-database']);
    rmSync(workingDirectory, { recursive: true });
  });
  const output = openSync(logPath, 'w');
  return startServer({ port, databaseUrl: databaseUrl.href, workingDirectory, output });
}
