import { randomUUID } from 'node:crypto';
import { basename, join } from 'node:path';

import { createDemoClient } from '../../dev/demo/users';
import { ingestKey, projectDirectory } from '../../dev/environment';
import { startTemporaryServer, type TemporaryServer } from '../../dev/temporaryServer';
import type { ApiClient } from '../../src/api/client';
import type { Transport } from '../../src/api/transport';
import type { Schemas } from '../../src/api/types';
import { createTestServices } from './fakes';
import { TestPhone } from './testPhone';

export const TEST_PASSWORD = 'test-password-1';

export interface TestAccount extends Readonly<Schemas['Session']> {
  api: ApiClient;
}

type AccountOptions = Partial<Schemas['SignUpInput']> & { planId?: Schemas['PlanId'] };

/** The development server with an empty database. Its log is `.cache/<test file>.log`. */
class RealServer {
  private process!: TemporaryServer;

  get url() {
    return this.process.url;
  }

  get ingestApi() {
    return createDemoClient(this.url, ingestKey);
  }

  get mailDirectory() {
    return this.process.mailDirectory;
  }

  async start() {
    const logName = `${basename(expect.getState().testPath!)}.log`;
    this.process = await startTemporaryServer(join(projectDirectory, '.cache', logName));
  }

  async stop() {
    await this.process.stop();
    this.process.deleteData();
  }

  /** Signs up a customer on the `free` plan, unless the options say otherwise. */
  async createCustomer({ planId = 'free', ...details }: AccountOptions = {}): Promise<TestAccount> {
    const { token } = await createDemoClient(this.url).post('/auth/signup', {
      body: {
        email: `${randomUUID()}@example.com`,
        password: TEST_PASSWORD,
        displayName: 'Hélène Garnier',
        language: 'en',
        accountType: 'customer',
        ...details,
      },
    });
    const api = createDemoClient(this.url, token);
    if (planId !== 'free') {
      await api.post('/subscription/orders', { body: { planId } });
    }
    return { token, api, user: await api.get('/me') };
  }

  /** Signs up a company admin on the `free` plan, unless the options say otherwise. */
  createProfessional(options: AccountOptions = {}) {
    return this.createCustomer({
      accountType: 'professional',
      displayName: 'Claire Morel',
      companyName: 'Rhône Foudre',
      ...options,
    });
  }

  async createPlatformAdmin(): Promise<TestAccount> {
    const account = await this.createCustomer({ displayName: 'Paul Renard' });
    this.process.grantAdmin(account.user.email);
    return { ...account, user: await account.api.get('/me') };
  }

  createSite({ api }: TestAccount, overrides: Partial<Schemas['SiteInput']> = {}) {
    const site = {
      name: 'Corbas warehouse',
      address: 'Rue du Mont-Blanc, Corbas',
      lat: 45.668,
      lng: 4.902,
    };
    return api.post('/sites', { body: { ...site, ...overrides } });
  }

  /** Builds a phone on which `account` is signed in, or nobody is. */
  async createPhone(account?: TestAccount, network?: Transport) {
    const phone = new TestPhone(createTestServices({ serverUrl: this.url }), network);
    if (account) {
      await phone.storeSession(account);
    }
    return phone;
  }
}

/** Runs a server for the calling file, which must be in `tests/acceptance`. */
export function setUpServer() {
  const server = new RealServer();
  beforeAll(() => server.start());
  afterAll(() => server.stop());
  return server;
}
