import { randomUUID } from 'node:crypto';

export const siteInput = {
  name: 'Corbas warehouse',
  address: 'Rue du Mont-Blanc, Corbas',
  lat: 45.668,
  lng: 4.902,
};

export function buildInstallationInput(siteId: string) {
  return { siteId, standard: 'iec_62305', type: 'single_rod' };
}

export function buildInspectionInput(installationId: string, overrides = {}) {
  return {
    installationId,
    date: '2026-05-14',
    kind: 'visual',
    state: 'draft',
    items: [{ key: 'down_conductors', verdict: 'fail' }],
    ...overrides,
  };
}

export function buildCreate(kind: string, input: object) {
  return { kind, recordId: randomUUID(), input };
}

/** The edits that create a site, its installation and an inspection of it. */
export function buildVisitEdits(inspectionOverrides = {}) {
  const site = buildCreate('site', siteInput);
  const installation = buildCreate('installation', buildInstallationInput(site.recordId));
  const inspection = buildCreate(
    'inspection',
    buildInspectionInput(installation.recordId, inspectionOverrides),
  );
  return { site, installation, inspection };
}

/** Takes a photo with the fake camera and queues it. */
export async function queuePhoto(
  { services, queue },
  { siteId, parentId = randomUUID(), id = randomUUID() },
) {
  const {
    files: [file],
  } = await services.photos.takePhoto();
  queue.addPhoto({ id, siteId, parentId, file });
  return { id, file };
}
