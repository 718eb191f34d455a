import type { ApiClient } from '../../src/api/client';
import type { Installation, Schemas } from '../../src/api/types';
import type { DemoContext } from './context';
import { buildPassingItems, getRelativeDate, seedInstallation } from './fieldwork/history';
import { type DemoInstallation, demoInstallations } from './fieldwork/installations';
import { uploadDrawing } from './fieldwork/photos';
import { demoEmails } from './logins';

type Item = Schemas['InspectionItem'];

/** Nine days ago two items failed at the school. One of the defects has been fixed since. */
async function seedSchoolDefects(
  context: DemoContext,
  api: ApiClient,
  installation: Installation,
  rules: Schemas['InspectionRules'],
): Promise<void> {
  const { id: installationId, siteId } = installation;
  const findings: Partial<Record<Item['key'], Partial<Item>>> = {
    down_conductors: { verdict: 'warn', note: 'Surface rust on two fixings of the east facade.' },
    earth_resistance: {
      verdict: 'fail',
      note: 'Corroded clamp in the playground pit. Replace it and add an earth rod.',
      photos: [await uploadDrawing(context, siteId, 'pit', 'Playground pit')],
    },
    spd: {
      verdict: 'fail',
      note: 'The indicator of the L2 cartridge is red.',
      photos: [await uploadDrawing(context, siteId, 'failedSurgeProtector', 'Main panel')],
    },
  };
  const items = buildPassingItems(installation, rules, [12.8, 6.7], 2).map((item) => ({
    ...item,
    ...findings[item.key],
  }));
  await api.post('/inspections', {
    body: {
      installationId,
      date: getRelativeDate(-9),
      kind: 'complete',
      state: 'final',
      items,
      accompaniedBy: 'Marc Faure, caretaker',
    },
  });

  const defects = await api.get('/defects', { params: { query: { installationId } } });
  const { id } = defects.items.find(({ itemKey }) => itemKey === 'spd')!;
  await api.post('/defects/{id}/fix', {
    params: { path: { id } },
    body: {
      note: 'Cartridge replaced.',
      photos: [await uploadDrawing(context, siteId, 'surgeProtector', 'New cartridge')],
      fixedAt: `${getRelativeDate(-6)}T10:00:00Z`,
    },
  });
}

export async function seedFieldwork(context: DemoContext): Promise<void> {
  const { admin, sites } = context;
  const technician = await context.signIn(demoEmails.technician);
  const { items: assignedSites } = await technician.api.get('/sites');
  const rules = await admin.api.get('/inspection-rules');
  const getInspectorApi = (siteId: string): ApiClient =>
    assignedSites.some(({ id }) => id === siteId) ? technician.api : admin.api;

  function seedDemoInstallation(demo: DemoInstallation): Promise<Installation> {
    const siteId = sites[demo.site].id;
    return seedInstallation(getInspectorApi(siteId), siteId, rules, demo);
  }

  const { warehouseRod, school, ...others } = demoInstallations;
  const photos = [
    await uploadDrawing(context, sites.warehouse.id, 'mast', 'Mast and head'),
    await uploadDrawing(context, sites.warehouse.id, 'pit', 'North pit'),
  ];
  await seedDemoInstallation({ ...warehouseRod, fields: { ...warehouseRod.fields, photos } });
  const [schoolInstallation] = await Promise.all(
    [school, ...Object.values(others)].map(seedDemoInstallation),
  );
  await seedSchoolDefects(context, getInspectorApi(sites.school.id), schoolInstallation, rules);
}
