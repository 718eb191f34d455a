import type { ApiClient } from '../../src/api/client';
import type { components } from '../../src/api/schema.gen';
import type { DemoSites } from './sites';
import type { DemoUser, SignUpDetails } from './users';

/** The base data on which each feature adds its own. */
export interface DemoContext {
  serverUrl: string;
  mailDirectory: string;
  language: components['schemas']['Language'];
  /** Authorized with the ingest key. */
  ingestApi: ApiClient;
  /** The admin of the firm, which is on the `pro_team` plan. */
  admin: DemoUser;
  /** A site owner on the `customer` plan. */
  customer: DemoUser;
  platformAdmin: DemoUser;
  /** The firm created all of them except `farm`, which the customer created. */
  sites: DemoSites;
  /** Creates an account with the demo password. */
  signUp(details: SignUpDetails): Promise<DemoUser>;
  signIn(email: string): Promise<DemoUser>;
}
