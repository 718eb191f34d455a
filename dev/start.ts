// `npm run dev`: the development server with demo data, and Metro for the phone and the preview.
import { spawn } from 'node:child_process';
import { join } from 'node:path';

import { hasDemoData, seedDemoData } from './demo/seed';
import { databaseUrl, metroPort, projectDirectory, serverPort } from './environment';
import { probePort } from './ports';
import { buildServer, startServer } from './server';

function startMetro(): void {
  const cliPath = join(projectDirectory, 'node_modules', 'react-native', 'cli.js');
  const options = ['--config', 'dev/metro.config.js', '--port', String(metroPort)];
  const metro = spawn(process.execPath, [cliPath, 'start', ...options], { stdio: 'inherit' });
  process.once('exit', () => metro.kill());
  metro.once('exit', (code) => process.exit(code));
}

async function startDevelopment(): Promise<void> {
  await Promise.all([serverPort, metroPort].map(probePort));

  console.log('Building the server…');
  buildServer();
  const server = await startServer({
    port: serverPort,
    databaseUrl,
    workingDirectory: join(projectDirectory, 'server'),
    output: 'inherit',
  });
  server.childProcess.once('exit', (code) => process.exit(code));

  if (!(await hasDemoData(server))) {
    console.log('Seeding demo data…');
    await seedDemoData(server, 'en');
  }

  console.log(`
  Preview  http://localhost:${metroPort}/preview
  Server   ${server.url}
  Logins   dev/README.md
`);
  startMetro();
}

// The `exit` handlers that stop the child processes do not run on an unhandled signal.
process.once('SIGINT', () => process.exit());
process.once('SIGTERM', () => process.exit());

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
