import { join } from 'node:path';

const { env } = process;

export const projectDirectory = join(__dirname, '..');
export const serverPort = Number(env.PORT ?? 8080);
export const serverUrl = `http://127.0.0.1:${serverPort}`;
export const metroPort = Number(env.RCT_METRO_PORT ?? 8081);
export const ingestKey = env.INGEST_API_KEY ?? 'dev-ingest-key';
export const databaseUrl = env.DATABASE_URL ?? 'postgres://postgres@127.0.0.1:5432/fulmara_dev';
export const chromiumPath = env.CHROMIUM_PATH ?? '/usr/bin/chromium';
