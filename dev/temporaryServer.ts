import { mkdtempSync, openSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { databaseUrl as developmentDatabaseUrl } from './environment';
import { probePort } from './ports';
import { type DevelopmentServer, runServerCommand, startServer } from './server';

export interface TemporaryServer extends DevelopmentServer {
  /** For Jest, whose sandbox emits no `exit` event. */
  deleteData(): void;
}

/** Starts a server on a free port. Its database and files are deleted when this process exits. */
export async function startTemporaryServer(logPath: string): Promise<TemporaryServer> {
  const port = await probePort(0);
  const databaseUrl = new URL(developmentDatabaseUrl);
  databaseUrl.pathname = `fulmara_temporary_${process.pid}_${port}`;
  const workingDirectory = mkdtempSync(join(tmpdir(), 'fulmara-temporary-'));
  function deleteData(): void {
    runServerCommand(databaseUrl.href, ['drop-database']);
    rmSync(workingDirectory, { recursive: true, force: true });
  }
  process.once('exit', deleteData);
  const output = openSync(logPath, 'w');
  const options = { port, databaseUrl: databaseUrl.href, workingDirectory, output };
  return { ...(await startServer(options)), deleteData };
}
