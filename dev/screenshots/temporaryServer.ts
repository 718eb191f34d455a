import { execFileSync } from 'node:child_process';
import { mkdtempSync, openSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { databaseUrl } from '../environment';
import { probePort } from '../ports';
import { type DevelopmentServer, startServer } from '../server';

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Starts a server on a free port. Its database and files are deleted when this process exits. */
export async function startTemporaryServer(logPath: string): Promise<DevelopmentServer> {
  const port = await probePort(0);
  const databaseName = `fulmara_screenshots_${process.pid}_${port}`;
  const workingDirectory = mkdtempSync(join(tmpdir(), 'fulmara-screenshots-'));
  process.once('exit', () => {
    const statement = `DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`;
    execFileSync('psql', ['--command', statement, getDatabaseUrl('postgres')]);
    rmSync(workingDirectory, { recursive: true });
  });
  return startServer({
    port,
    databaseUrl: getDatabaseUrl(databaseName),
    workingDirectory,
    output: openSync(logPath, 'w'),
  });
}
