import { type ApiClient, createApiClient } from '../../src/api/client';
import type { components } from '../../src/api/schema.gen';
import { DEMO_PASSWORD } from './logins';

type Schemas = components['schemas'];

export type SignUpDetails = Omit<Schemas['SignUpInput'], 'password' | 'language'>;

export interface DemoUser {
  user: Schemas['User'];
  token: string;
  api: ApiClient;
}

export function createDemoClient(serverUrl: string, token?: string): ApiClient {
  const headers: Record<string, string> = token ? { Authorization: `Bearer ${token}` } : {};
  return createApiClient({ baseUrl: serverUrl, fetch, getHeaders: () => headers });
}

export async function signUp(
  serverUrl: string,
  language: Schemas['Language'],
  details: SignUpDetails,
): Promise<DemoUser> {
  const body = { ...details, language, password: DEMO_PASSWORD };
  const session = await createDemoClient(serverUrl).post('/auth/signup', { body });
  return { ...session, api: createDemoClient(serverUrl, session.token) };
}

export async function signIn(serverUrl: string, email: string): Promise<DemoUser> {
  const body = { email, password: DEMO_PASSWORD };
  const session = await createDemoClient(serverUrl).post('/auth/login', { body });
  return { ...session, api: createDemoClient(serverUrl, session.token) };
}
