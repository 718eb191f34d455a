import { networkTransport, type SocketConnection, type Transport } from '../../src/api/transport';
import type { Schemas } from '../../src/api/types';
import { createStores, type Stores } from '../../src/store/createStores';
import { createSessionStorage } from '../../src/store/session/sessionStorage';
import { createTestServices, type TestServices } from './fakes';
import { FakeServer, type FakeServerOptions } from './fakeServer';

const cleanups: (() => void)[] = [];

afterEach(() => cleanups.splice(0).forEach((cleanUp) => cleanUp()));

/** One phone: its storage and keychain outlive each start of the app. */
export class TestPhone {
  private socket?: SocketConnection;
  private stores?: Stores;

  constructor(
    readonly services: TestServices,
    private readonly network: Transport = networkTransport,
  ) {}

  readonly transport: Transport = {
    fetch: async (request) => {
      if (!this.services.network.isConnected) {
        throw new TypeError('Network request failed');
      }
      return this.network.fetch(request);
    },
    createSocket: (url, options) => {
      const socket = this.network.createSocket(url, options);
      const connect = socket.connect.bind(socket);
      socket.connect = () => this.services.network.isConnected && connect();
      this.socket = socket;
      return socket;
    },
  };

  setAirplaneMode(isEnabled: boolean) {
    if (isEnabled) {
      this.socket?.disconnect();
    }
    this.services.network.setConnected(!isEnabled);
  }

  /** Makes the next start find a signed-in user. */
  storeSession({ token, user }: Schemas['Session']) {
    const storage = createSessionStorage(this.services);
    storage.saveLanguage(user.language);
    return storage.saveSession({ token, user });
  }

  /** Starts the stores without any screen. A second call simulates a kill and a restart. */
  async startStores() {
    this.stores?.session.suspend();
    this.stores = createStores(this.services, this.transport);
    const { session } = this.stores;
    cleanups.push(session.suspend);
    await session.restore();
    return { session, ...session.store.getState().userStores! };
  }
}

export interface FakeServerPhoneOptions extends FakeServerOptions {
  services?: TestServices;
  isSignedIn?: boolean;
}

/** Builds a phone whose requests, file transfers and socket go to a FakeServer. */
export async function createPhoneWithFakeServer({
  services = createTestServices(),
  isSignedIn = true,
  ...serverOptions
}: FakeServerPhoneOptions = {}) {
  const server = new FakeServer(serverOptions);
  const phone = new TestPhone(services, server);
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation(server.fetch);
  cleanups.push(() => fetchSpy.mockRestore());
  if (isSignedIn) {
    await phone.storeSession({ token: 'test-token', user: server.user });
  }
  return { phone, server, services };
}
