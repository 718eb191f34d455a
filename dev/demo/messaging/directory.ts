import type { Schemas } from '../../../src/api/types';
import type { DemoContext } from '../context';
import type { DemoUser } from '../users';
import { type Firm, FIRMS } from './firms';
import { drawLogo, uploadImage } from './images';

/** The admins of the firms that the demo customer writes to. */
export interface FirmAdmins {
  quotingAdmin: DemoUser;
  reportedAdmin: DemoUser;
}

const OWN_LISTING: Schemas['ListingInput'] = {
  description:
    'Études, installation et vérification de la protection contre la foudre des sites industriels et des bâtiments publics de la région lyonnaise.',
  regions: ['Auvergne-Rhône-Alpes', 'Bourgogne-Franche-Comté'],
  skills: ['inspection', 'repair', 'risk_assessment', 'ese_installation', 'surge_protection'],
  certifications: ['Qualifoudre', 'MASE'],
};

async function submitListing(
  { platformAdmin }: DemoContext,
  admin: DemoUser,
  { listing, decision }: Pick<Firm, 'listing' | 'decision'>,
): Promise<void> {
  const { submitted } = await admin.api.put('/company/listing', { body: listing });
  if (submitted && decision) {
    await platformAdmin.api.post('/admin/listings/{id}/review', {
      params: { path: { id: submitted.id } },
      body: { decision },
    });
  }
}

async function createFirm(context: DemoContext, firm: Firm): Promise<DemoUser> {
  const email = `contact@${firm.domain}`;
  const admin = await context.signUp({
    email,
    displayName: firm.adminName,
    accountType: 'professional',
    companyName: firm.company.name,
  });
  await admin.api.post('/subscription/orders', { body: { planId: 'pro_solo' } });
  await admin.api.put('/company', {
    body: { ...firm.company, version: 1, email, website: `https://${firm.domain}` },
  });
  if (firm.logoColor) {
    await uploadImage(
      'PUT',
      `${context.serverUrl}/company/logo`,
      admin.token,
      drawLogo(firm.logoColor),
    );
  }
  await submitListing(context, admin, firm);
  return admin;
}

export async function seedDirectory(context: DemoContext): Promise<FirmAdmins> {
  const { alpes, express, ...otherFirms } = FIRMS;
  await submitListing(context, context.admin, { listing: OWN_LISTING, decision: 'verify' });
  const [quotingAdmin, reportedAdmin] = await Promise.all(
    [alpes, express, ...Object.values(otherFirms)].map((firm) => createFirm(context, firm)),
  );
  return { quotingAdmin, reportedAdmin };
}
