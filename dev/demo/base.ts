import { ingestKey } from '../environment';
import type { DevelopmentServer } from '../server';
import type { DemoContext } from './context';
import { demoEmails } from './logins';
import { seedSites } from './sites';
import { createDemoClient, signIn, signUp } from './users';

/** Creates the accounts and sites that every feature's demo data refers to. */
export async function seedBase(
  server: DevelopmentServer,
  language: DemoContext['language'],
): Promise<DemoContext> {
  const createAccount: DemoContext['signUp'] = (details) => signUp(server.url, language, details);

  const admin = await createAccount({
    email: demoEmails.admin,
    displayName: 'Claire Morel',
    accountType: 'professional',
    companyName: 'Rhône Foudre',
  });
  await admin.api.post('/subscription/orders', { body: { planId: 'pro_team' } });

  const customer = await createAccount({
    email: demoEmails.customer,
    displayName: 'Hélène Garnier',
    accountType: 'customer',
  });
  await customer.api.post('/subscription/orders', { body: { planId: 'customer' } });

  await createAccount({
    email: demoEmails.newCustomer,
    displayName: 'Paul Roux',
    accountType: 'customer',
  });

  await createAccount({
    email: demoEmails.platformAdmin,
    displayName: 'Inès Carvalho',
    accountType: 'customer',
  });
  server.grantAdmin(demoEmails.platformAdmin);

  return {
    serverUrl: server.url,
    mailDirectory: server.mailDirectory,
    language,
    ingestApi: createDemoClient(server.url, ingestKey),
    admin,
    customer,
    platformAdmin: await signIn(server.url, demoEmails.platformAdmin),
    sites: await seedSites(admin.api, customer.api),
    signUp: createAccount,
    signIn: (email) => signIn(server.url, email),
  };
}
