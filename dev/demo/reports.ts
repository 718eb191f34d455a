import type { Schemas, Site } from '../../src/api/types';
import type { DemoContext } from './context';
import { demoEmails } from './logins';
import { drawLogo, uploadImage } from './messaging/images';
import type { DemoUser } from './users';

type Report = Schemas['Report'];

const LOGO_COLOR = 0x0b5cad;

/** Creates a draft on the site's latest source of `kind`, with all the photos that it offers. */
async function createDraft(
  { api }: DemoUser,
  { id: siteId }: Site,
  kind: Report['kind'],
  fields: Partial<Schemas['ReportInput']> = {},
): Promise<Report> {
  const sources = await api.get('/report-sources', { params: { query: { siteId } } });
  const { id: sourceId } = sources.items.find((source) => source.kind === kind)!;
  const detail = await api.get('/report-sources/{id}', { params: { path: { id: sourceId } } });
  const photos = detail.photos.map(({ id, caption }) => ({ id, caption }));
  return api.post('/reports', { body: { siteId, sourceId, photos, ...fields } });
}

function publishDraft({ api }: DemoUser, { id }: Report, recipients: DemoUser[]): Promise<Report> {
  const sharedWith = recipients.map(({ user }) => user.id);
  return api.post('/reports/{id}/publish', { params: { path: { id } }, body: { sharedWith } });
}

async function attachLastYearsLogbook({ serverUrl, customer, sites }: DemoContext): Promise<void> {
  const siteId = sites.warehouse.id;
  const year = new Date().getFullYear() - 1;
  const headers = { Authorization: `Bearer ${customer.token}` };
  const logbookUrl = `${serverUrl}/sites/${siteId}/logbook?from=${year}-01-01&to=${year}-12-31`;
  const body = new FormData();
  body.append('file', await (await fetch(logbookUrl, { headers })).blob());
  const query = new URLSearchParams({ siteId, name: `Logbook ${year}, sent to the insurer` });
  const response = await fetch(`${serverUrl}/documents?${query}`, {
    method: 'POST',
    headers,
    body,
  });
  if (!response.ok) {
    throw new Error(`POST /documents answered ${response.status}: ${await response.text()}`);
  }
}

export async function seedReports(context: DemoContext): Promise<void> {
  const { serverUrl, admin, customer, sites } = context;
  const technician = await context.signIn(demoEmails.technician);
  await uploadImage('PUT', `${serverUrl}/company/logo`, admin.token, drawLogo(LOGO_COLOR));

  await publishDraft(admin, await createDraft(admin, sites.waterTower, 'conventional'), []);
  await publishDraft(admin, await createDraft(admin, sites.clinic, 'risk'), []);
  await publishDraft(admin, await createDraft(admin, sites.warehouse, 'inspection'), [customer]);

  const original = await publishDraft(admin, await createDraft(admin, sites.warehouse, 'level'), [
    customer,
  ]);
  const revision = await createDraft(admin, sites.warehouse, 'level', {
    previousId: original.id,
    conclusion: 'The value of the stored goods sets this level. Review it if they change.',
  });
  await publishDraft(admin, revision, [customer]);

  const schoolDraft = await createDraft(technician, sites.school, 'inspection', {
    conclusion:
      'The surge protector is back in service. The playground earth termination still needs a new clamp and an extra rod; we will measure it again after the work.',
  });
  await publishDraft(technician, schoolDraft, [admin]);

  await createDraft(admin, sites.warehouse, 'ese', {
    conclusion: 'The existing rod does not reach the new dock. We advise replacing its head.',
  });
  await attachLastYearsLogbook(context);
}
