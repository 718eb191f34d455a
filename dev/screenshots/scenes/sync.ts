import { randomUUID } from 'node:crypto';

import { DEMO_PASSWORD, demoEmails } from '../../demo/logins';
import type { Scene, SceneContext } from '../scene';

const siteInput = {
  name: 'Givors depot',
  address: 'Quai de la Navigation, Givors',
  lat: 45.59,
  lng: 4.77,
};

/**
 * Edits a site and starts an inspection offline, in a new account that no other scene shows.
 * Returns a function that makes the server refuse both, and opens the Sync screen.
 */
async function workOffline({
  page,
  t,
  demo,
  pressControl,
  fillField,
}: SceneContext): Promise<() => Promise<void>> {
  const email = `${randomUUID()}@mail.example`;
  const { api } = await demo.signUp({
    email,
    displayName: 'Inès Faure',
    accountType: 'professional',
  });
  const site = await api.post('/sites', { body: siteInput });
  const installation = await api.post('/installations', {
    body: { siteId: site.id, standard: 'nf_c_17_102', type: 'ese_rod' },
  });

  await fillField(t('auth.email'), email);
  await fillField(t('auth.password'), DEMO_PASSWORD);
  await pressControl(t('auth.signIn.title'));
  await pressControl(site.name);
  await page.getByText(t('inspections.start')).waitFor();
  await page.context().setOffline(true);
  await pressControl(t('sites.editor.editTitle'));
  await fillField(t('sites.fields.name'), 'Givors river depot');
  await fillField(t('sites.fields.heightM'), '14');
  await pressControl(t('sites.editor.save'));
  await pressControl(t('inspections.start'));
  await page
    .getByRole('radio', { name: t('inspections.verdict.ok'), exact: true })
    .first()
    .click();

  return async function provokeRejections() {
    const body = { ...siteInput, heightM: 12.5, alertRadiusKm: 8, version: site.version };
    await api.put('/sites/{id}', { params: { path: { id: site.id } }, body });
    await api.delete('/installations/{id}', { params: { path: { id: installation.id } } });
    await page.context().setOffline(false);
    await pressControl(t('sync.banner.rejected', { count: 2 }));
  };
}

export const scenes: Scene[] = [
  {
    name: 'empty',
    account: demoEmails.admin,
    async prepare({ t, pressControl }) {
      await pressControl(t('navigation.tabs.More'));
      await pressControl(t('navigation.menu.Sync'));
    },
  },
  {
    name: 'banner',
    async prepare(context) {
      await workOffline(context);
    },
  },
  {
    name: 'pending',
    async prepare(context) {
      await workOffline(context);
      await context.pressControl(context.t('sync.banner.offlinePending', { count: 2 }));
    },
  },
  {
    name: 'rejected',
    async prepare(context) {
      const provokeRejections = await workOffline(context);
      await provokeRejections();
    },
  },
  {
    name: 'conflict',
    async prepare(context) {
      const provokeRejections = await workOffline(context);
      await provokeRejections();
      await context.pressControl(context.t('sync.conflict.compare'));
    },
  },
];
