import type { Schemas } from '../../src/api/types';
import { createTestServices } from './fakes';
import type { TestAccount } from './realServer';

export function buildDraftReport(overrides: Partial<Schemas['Report']> = {}): Schemas['Report'] {
  return {
    id: 'report-1',
    version: 1,
    siteId: 'site-1',
    sourceId: 'source-1',
    kind: 'inspection',
    state: 'draft',
    title: 'Inspection report – ESE rod',
    siteName: 'Corbas warehouse',
    issuerName: 'Rhône Foudre',
    authorName: 'Claire Morel',
    language: 'en',
    revision: 1,
    photos: [],
    fileName: 'report.pdf',
    pdfUrl: 'http://localhost/reports/report-1/pdf',
    sharedWith: [],
    canManage: true,
    createdAt: '2027-06-15T10:00:00Z',
    ...overrides,
  };
}

export function buildPublishedReport(overrides: Partial<Schemas['Report']> = {}) {
  return buildDraftReport({
    version: 2,
    state: 'published',
    number: '2027-0042',
    publishedOn: '2027-06-15',
    verificationUrl: 'http://localhost/verify/CODE',
    ...overrides,
  });
}

/** Services whose every download succeeds, with the request's URL as the file's content. */
export function createServicesWithDownloads() {
  const services = createTestServices();
  services.files.downloadFile = async ({ url, destination }) => {
    services.files.writeFile(destination, url);
    return { status: 200, body: '' };
  };
  return services;
}

export function createLevelStudy({ api }: TestAccount, siteId: string) {
  const inputs = {
    lengthM: 20,
    widthM: 10,
    heightM: 10,
    flashDensity: 2,
    locationFactor: 1,
  } as const;
  return api.post('/studies', { body: { siteId, kind: 'level', inputs } });
}

export async function publishLevelReport(
  author: TestAccount,
  siteId: string,
  recipient: TestAccount,
) {
  const study = await createLevelStudy(author, siteId);
  const { id } = await author.api.post('/reports', { body: { siteId, sourceId: study.id } });
  return author.api.post('/reports/{id}/publish', {
    params: { path: { id } },
    body: { sharedWith: [recipient.user.id] },
  });
}
