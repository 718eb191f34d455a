import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { DEMO_PASSWORD, demoEmails } from '../../demo/logins';
import { projectDirectory } from '../../environment';
import type { Scene, SceneContext } from '../scene';

const demoFile = readFileSync(join(projectDirectory, 'dev/demo/sites.csv'), 'utf8');
const DEMO_SITE_COUNT = 6;

type Step = (context: SceneContext) => Promise<unknown>;

function createScene(name: string, account: string | undefined, steps: Step[]): Scene {
  return {
    name,
    account,
    async prepare(context) {
      for (const runStep of steps) {
        await runStep(context);
      }
    },
  };
}

/** Keeps imported sites out of the other scenes. */
async function signInToNewAccount(context: SceneContext): Promise<void> {
  const { t, demo, fillField, pressControl } = context;
  const email = `${randomUUID()}@mail.example`;
  const displayName = 'Inès Faure';
  const { api } = await demo.signUp({ email, displayName, accountType: 'professional' });
  await api.post('/subscription/orders', { body: { planId: 'pro_solo' } });
  await fillField(t('auth.email'), email);
  await fillField(t('auth.password'), DEMO_PASSWORD);
  await pressControl(t('auth.signIn.title'));
}

async function openImport({ t, pressControl }: SceneContext): Promise<void> {
  await pressControl(t('navigation.tabs.More'));
  await pressControl(t('navigation.menu.SiteImport'));
}

async function chooseFile(context: SceneContext, text = demoFile): Promise<void> {
  await openImport(context);
  const [chooser] = await Promise.all([
    context.page.waitForEvent('filechooser'),
    context.pressControl(context.t('transfer.file.choose')),
  ]);
  await chooser.setFiles({ name: 'parc.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
}

async function pressContinue({ t, pressControl }: SceneContext): Promise<void> {
  await pressControl(t('common.actions.continue'));
}

async function openPreview(context: SceneContext, text = demoFile): Promise<void> {
  await chooseFile(context, text);
  await pressContinue(context);
  await context.page.getByRole('radio', { name: /2026/ }).first().click();
  await pressContinue(context);
  await context.page.getByText(context.t('transfer.summary.createdSiteCount')).waitFor();
}

async function pressImport({ page, t, pressControl }: SceneContext): Promise<void> {
  await pressControl(t('transfer.preview.submit', { count: DEMO_SITE_COUNT }));
  await page.getByText(t('transfer.preview.skipMessage')).waitFor();
}

/** Stops every upload at 40 %. */
async function stallUploads({ page }: SceneContext): Promise<void> {
  await page.evaluate(`void (XMLHttpRequest.prototype.send = function () {
    this.upload.dispatchEvent(new ProgressEvent('progress', { loaded: 2, total: 5 }));
  })`);
}

const importSteps: Step[] = [
  signInToNewAccount,
  openPreview,
  pressImport,
  ({ t, pressControl }) => pressControl(t('transfer.preview.submit', { count: DEMO_SITE_COUNT })),
];

export const scenes: Scene[] = [
  createScene('file', demoEmails.admin, [openImport]),
  createScene('refused', demoEmails.admin, [
    (context) => chooseFile(context, 'A letter'),
    ({ page }) => page.getByRole('alert').waitFor(),
  ]),
  createScene('progress', demoEmails.admin, [stallUploads, chooseFile]),
  createScene('columns', demoEmails.admin, [
    chooseFile,
    ({ page, t }) => page.getByText(t('transfer.columns.title')).waitFor(),
  ]),
  createScene('field', demoEmails.admin, [chooseFile, ({ pressControl }) => pressControl('CP')]),
  createScene('questions', demoEmails.admin, [chooseFile, pressContinue]),
  createScene('preview', demoEmails.admin, [openPreview]),
  createScene('row', demoEmails.admin, [
    openPreview,
    ({ t, pressControl }) => pressControl(`${t('transfer.filters.create')} ${DEMO_SITE_COUNT}`),
    ({ page }) => page.getByText('Laiterie de Bresse').click(),
  ]),
  createScene('map', demoEmails.admin, [
    openPreview,
    ({ t, pressControl }) => pressControl(t('transfer.preview.openMap')),
    ({ page }) => page.getByRole('dialog').getByLabel('Fonderie Perrin').click(),
  ]),
  createScene('skip', demoEmails.admin, [openPreview, pressImport]),
  createScene('plan-limit', demoEmails.newCustomer, [openPreview]),
  createScene('result', undefined, [
    ...importSteps,
    ({ page, t }) => page.getByText(t('transfer.result.title')).waitFor(),
  ]),
  createScene('update', undefined, [
    ...importSteps,
    ({ t, pressControl }) => pressControl(t('transfer.result.seeSites')),
    (context) => openPreview(context, demoFile.replace('18,5', '19').replace(/P-107[^]*/, '')),
  ]),
  createScene('export', demoEmails.admin, [
    ({ t, pressControl }) => pressControl(t('navigation.tabs.More')),
    ({ t, pressControl }) => pressControl(t('navigation.menu.DataExport')),
  ]),
];
