import { randomUUID } from 'node:crypto';

import { getToday } from '../../../src/utils/dates';
import { demoEmails } from '../../demo/logins';
import type { Scene, SceneContext } from '../scene';

async function openReports({ t, pressControl }: SceneContext): Promise<void> {
  await pressControl(t('navigation.tabs.More'));
  await pressControl(t('navigation.menu.Reports'));
}

async function openDocuments({ t, demo, pressControl }: SceneContext): Promise<void> {
  await pressControl(demo.sites.warehouse.name);
  await pressControl(t('sites.detail.documents'));
}

async function waitForPdf({ page }: SceneContext): Promise<void> {
  await page.frameLocator('iframe').locator('canvas').first().waitFor();
}

async function openReport(context: SceneContext, rowText: string): Promise<void> {
  await openReports(context);
  await context.page.getByRole('button').filter({ hasText: rowText, visible: true }).last().click();
  await waitForPdf(context);
}

async function openSources(context: SceneContext): Promise<void> {
  await openDocuments(context);
  await context.pressControl(context.t('reports.create'));
}

async function createInspectionWithMissingPhoto(
  { demo }: SceneContext,
  name: string,
): Promise<void> {
  const { api } = demo.admin;
  const installation = await api.post('/installations', {
    body: { siteId: demo.sites.warehouse.id, name, standard: 'iec_62305', type: 'surge_protector' },
  });
  await api.post('/inspections', {
    body: {
      installationId: installation.id,
      date: getToday(),
      kind: 'visual',
      state: 'final',
      items: [{ key: 'spd', verdict: 'ok', photos: [{ id: randomUUID() }] }],
    },
  });
}

export const scenes: Scene[] = [
  { name: 'list', account: demoEmails.admin, prepare: openReports },
  { name: 'empty', account: demoEmails.newCustomer, prepare: openReports },
  { name: 'documents', account: demoEmails.admin, prepare: openDocuments },
  { name: 'sources', account: demoEmails.admin, prepare: openSources },
  {
    name: 'builder',
    account: demoEmails.admin,
    async prepare(context) {
      await openSources(context);
      await context.pressControl(context.t('studies.kinds.ese'));
      await context.pressControl(context.t('photos.position', { current: 1, total: 2 }));
    },
  },
  {
    name: 'published',
    account: demoEmails.technician,
    prepare: (context) => openReport(context, context.t('reports.number', { number: '' }).trim()),
  },
  {
    name: 'superseded',
    account: demoEmails.customer,
    prepare: (context) => openReport(context, context.t('reports.superseded')),
  },
  {
    name: 'publication',
    account: demoEmails.admin,
    async prepare(context) {
      await openReport(context, context.t('reports.draft'));
      await context.pressControl(context.t('reports.publication.start'));
    },
  },
  {
    name: 'period',
    account: demoEmails.customer,
    async prepare(context) {
      await openDocuments(context);
      await context.pressControl(context.t('reports.logbook.title'));
    },
  },
  {
    name: 'logbook',
    account: demoEmails.customer,
    async prepare(context) {
      await openDocuments(context);
      await context.pressControl(context.t('reports.logbook.title'));
      await context.pressControl(context.t('reports.logbook.open'));
      await waitForPdf(context);
    },
  },
  {
    name: 'missing-photo',
    account: demoEmails.admin,
    async prepare(context) {
      await createInspectionWithMissingPhoto(context, 'Dock panel');
      await openSources(context);
      await context.page.getByText('– Dock panel').click();
      await context.scrollToText(context.t('reports.builder.conclusionHint'));
    },
  },
];
