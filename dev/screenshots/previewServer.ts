import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { loadConfig, runBuild } from 'metro';

import { projectDirectory } from '../environment';

export interface PreviewServer {
  url: string;
  stop(): void;
}

/** Builds in development mode, in which React reports its warnings on the console. */
export async function buildPreviewBundle(): Promise<string> {
  const config = await loadConfig({ config: join(projectDirectory, 'dev', 'metro.config.js') });
  const { code } = await runBuild(
    { ...config, reporter: { update() {} } },
    { entry: 'dev/preview.tsx', platform: 'web', dev: true, minify: false },
  );
  return code;
}

/** Serves `bundle`, the page that loads it and the project's static files, without Metro. */
export async function startPreviewServer(
  bundle: string,
  serverUrl: string,
): Promise<PreviewServer> {
  const template = await readFile(join(projectDirectory, 'dev', 'browser', 'app.html'), 'utf8');
  const page = template.replace('{{serverUrl}}', serverUrl);

  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://localhost');
    if (request.headers.accept?.includes('text/html')) {
      response.setHeader('Content-Type', 'text/html').end(page);
    } else if (pathname.endsWith('.bundle')) {
      response.setHeader('Content-Type', 'text/javascript').end(bundle);
    } else {
      readFile(
        join(projectDirectory, pathname.replace('/assets/node_modules', '/node_modules')),
      ).then(
        (contents) => response.end(contents),
        () => response.writeHead(404).end(),
      );
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close(),
  };
}
