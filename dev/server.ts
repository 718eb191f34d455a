import { type ChildProcess, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { ingestKey, projectDirectory } from './environment';

const STARTUP_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 200;
const binaryPath = join(projectDirectory, '.cache', 'dev-server');

export interface ServerOptions {
  port: number;
  databaseUrl: string;
  /** The server keeps uploads and e-mails in `.data` under this directory. */
  workingDirectory: string;
  /** Where the log goes: this process's output, or a file descriptor. */
  output: 'inherit' | number;
}

export interface DevelopmentServer {
  url: string;
  /** Holds the e-mails that the server sent, as files. */
  mailDirectory: string;
  childProcess: ChildProcess;
  grantAdmin(email: string): void;
  stop(): Promise<void>;
}

/** Compiles `server/dev`. Unlike `go run`, a binary that is started directly receives signals. */
export function buildServer(): void {
  const cwd = join(projectDirectory, 'server');
  execFileSync('go', ['build', '-buildvcs=false', '-o', binaryPath, './dev'], {
    cwd,
    stdio: 'inherit',
  });
}

/** Runs a subcommand of the binary of `buildServer`. */
export function runServerCommand(databaseUrl: string, args: string[]): void {
  execFileSync(binaryPath, args, { env: { ...process.env, DATABASE_URL: databaseUrl } });
}

/** Starts the binary of `buildServer` and resolves once it is healthy. */
export async function startServer(options: ServerOptions): Promise<DevelopmentServer> {
  const { port, databaseUrl, workingDirectory: cwd, output } = options;
  const url = `http://127.0.0.1:${port}`;
  const env = {
    ...process.env,
    PORT: String(port),
    DATABASE_URL: databaseUrl,
    INGEST_API_KEY: ingestKey,
  };
  const childProcess = spawn(binaryPath, { cwd, env, stdio: ['ignore', output, output] });
  const exited = once(childProcess, 'exit');
  process.once('exit', () => childProcess.kill());
  await waitUntilHealthy(url, childProcess);

  return {
    url,
    mailDirectory: join(cwd, '.data', 'mail'),
    childProcess,
    grantAdmin: (email) => runServerCommand(databaseUrl, ['grant-admin', email]),
    async stop() {
      childProcess.kill();
      await exited;
    },
  };
}

async function waitUntilHealthy(url: string, childProcess: ChildProcess): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (Date.now() < deadline) {
    await setTimeout(POLL_INTERVAL_MS);
    if (childProcess.exitCode !== null) {
      throw new Error(`the server exited with code ${childProcess.exitCode}`);
    }
    const response = await fetch(`${url}/health`).catch(() => undefined);
    if (response?.ok) {
      return;
    }
  }
  throw new Error(`${url}/health did not answer 200 within ${STARTUP_TIMEOUT_MS} ms`);
}
