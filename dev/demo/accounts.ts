import type { Schemas, Site } from '../../src/api/types';
import type { DemoContext } from './context';
import { demoEmails } from './logins';
import { receiveCode } from './mailbox';
import type { DemoUser } from './users';

export const VIEWER_EMAIL = 'marc.lefevre@assurances-lyon.example';

interface Invitee {
  email: string;
  kind: Schemas['InvitationKind'];
  site?: Site;
}

/** Invites someone as the firm's admin, and returns the code of their e-mail. */
function fetchInvitationCode(
  { admin, mailDirectory }: DemoContext,
  { email, kind, site }: Invitee,
): Promise<string> {
  return receiveCode(mailDirectory, {
    address: email,
    expectedText: site?.name,
    sendEmail: () => admin.api.post('/invitations', { body: { email, kind, siteId: site?.id } }),
  });
}

async function signUpInvitee(
  context: DemoContext,
  displayName: string,
  invitee: Invitee,
): Promise<DemoUser> {
  return context.signUp({
    email: invitee.email,
    displayName,
    accountType: invitee.site ? 'customer' : 'professional',
    invitationCode: await fetchInvitationCode(context, invitee),
  });
}

async function addTechnician(
  context: DemoContext,
  displayName: string,
  email: string,
  sites: Site[],
): Promise<void> {
  const { user } = await signUpInvitee(context, displayName, { email, kind: 'technician' });
  await context.admin.api.post('/company/members/{id}/assignments', {
    params: { path: { id: user.id } },
    body: { addedSiteIds: sites.map((site) => site.id), removedSiteIds: [] },
  });
}

async function linkCustomer(context: DemoContext, site: Site): Promise<void> {
  const invitee: Invitee = { email: demoEmails.customer, kind: 'site_customer', site };
  const code = await fetchInvitationCode(context, invitee);
  await context.customer.api.post('/invitations/accept', { body: { code } });
}

export async function seedAccounts(context: DemoContext): Promise<void> {
  const { admin, sites } = context;
  await admin.api.put('/company', {
    body: {
      version: 1,
      name: 'Rhône Foudre',
      country: 'FR',
      address: '18 avenue Tony Garnier, 69007 Lyon',
      // France reserves the numbers that start with 04 65 71 for fiction.
      phone: '+33 4 65 71 20 40',
      email: 'contact@rhone-foudre.example',
      website: 'https://rhone-foudre.example',
      registrationNumber: 'RCS Lyon 000 482 615',
    },
  });

  await Promise.all([
    addTechnician(context, 'Karim Benali', demoEmails.technician, [
      sites.warehouse,
      sites.waterTower,
      sites.school,
      sites.silo,
      sites.coldStore,
      sites.clinic,
    ]),
    addTechnician(context, 'Léa Fontaine', 'lea.fontaine@rhone-foudre.example', [
      sites.church,
      sites.dataCenter,
      sites.officeTower,
    ]),
    addTechnician(context, 'Tiago Ferreira', 'tiago.ferreira@rhone-foudre.example', [
      sites.chemicalPlant,
      sites.silo,
    ]),
    addTechnician(context, 'Lucía Navarro', 'lucia.navarro@rhone-foudre.example', [
      sites.sportsHall,
      sites.winery,
    ]),
    signUpInvitee(context, 'Antoine Perrin', {
      email: 'antoine.perrin@rhone-foudre.example',
      kind: 'company_admin',
    }),
    linkCustomer(context, sites.warehouse),
    linkCustomer(context, sites.coldStore),
    signUpInvitee(context, 'Sophie Blanc', {
      email: 'sophie.blanc@tilleuls.example',
      kind: 'site_customer',
      site: sites.school,
    }),
    signUpInvitee(context, 'Marc Lefèvre', {
      email: VIEWER_EMAIL,
      kind: 'site_viewer',
      site: sites.warehouse,
    }),
    admin.api.post('/invitations', {
      body: { email: 'noah.girard@rhone-foudre.example', kind: 'technician' },
    }),
    admin.api.post('/invitations', {
      body: {
        email: 'audit@controle-alpes.example',
        kind: 'site_professional',
        siteId: sites.warehouse.id,
      },
    }),
  ]);
}
