import { type ApiClient, createApiClient } from '../api/client';
import { networkTransport, type Transport } from '../api/transport';
import type { Services } from '../services';
import { createSessionStore, type SessionStore } from './session/sessionStore';

export interface Stores {
  services: Services;
  /** For the routes that need no session. */
  publicApi: ApiClient;
  /** Owns the stores of the signed-in user. */
  session: SessionStore;
}

/** Starts no request, timer or listener: `session.restore` does. */
export function createStores(services: Services, transport: Transport = networkTransport): Stores {
  const session = createSessionStore(services, transport);
  const publicApi = createApiClient({
    baseUrl: services.configuration.serverUrl,
    fetch: transport.fetch,
    getHeaders: () => ({ 'Accept-Language': session.store.getState().language }),
  });
  return { services, publicApi, session };
}
