import { randomUUID } from 'node:crypto';

import { DEMO_PASSWORD, demoEmails } from '../../demo/logins';
import { createMenuScene, pressControls } from '../createScene';
import type { Scene, SceneContext } from '../scene';

const SITE_COUNT = 500;

const { admin, newCustomer, technician } = demoEmails;
// The scenes of one server share the account.
const largeFirmEmails = new Map<string, string>();

async function createLargeFirm({ demo }: SceneContext): Promise<string> {
  const email = `${randomUUID()}@mail.example`;
  const { api } = await demo.signUp({
    email,
    displayName: 'Inès Faure',
    accountType: 'professional',
  });
  await api.post('/subscription/orders', { body: { planId: 'pro_team' } });
  for (let index = 1; index <= SITE_COUNT; index++) {
    // A spiral around Lyon.
    const lat = 45.76 + (Math.sin(index) * index) / SITE_COUNT;
    const lng = 4.84 + (Math.cos(index) * index) / SITE_COUNT;
    const address = `${index} route de Lyon`;
    await api.post('/sites', { body: { name: `Relay mast ${index}`, address, lat, lng } });
  }
  largeFirmEmails.set(demo.serverUrl, email);
  return email;
}

async function signInToLargeFirm(context: SceneContext): Promise<void> {
  const { page, t, demo, fillField, pressControl } = context;
  const email = largeFirmEmails.get(demo.serverUrl) ?? (await createLargeFirm(context));
  await fillField(t('auth.email'), email);
  await fillField(t('auth.password'), DEMO_PASSWORD);
  await pressControl(t('auth.signIn.title'));
  await page.getByText('Relay mast 1', { exact: true }).waitFor();
}

export const scenes: Scene[] = [
  { name: 'technician', account: technician },
  createMenuScene('no-tasks', newCustomer, ({ t }) => [t('tasks.title')]),
  { name: 'large-home', prepare: signInToLargeFirm },
  {
    name: 'large-map',
    async prepare(context) {
      const { t } = context;
      await signInToLargeFirm(context);
      await pressControls(context, [t('navigation.tabs.Map'), t('sites.home.showAll')]);
    },
  },
  {
    name: 'offline-map',
    account: admin,
    async prepare({ page, t, pressControl }) {
      await pressControl(t('navigation.tabs.Map'));
      await page.getByText(t('map.simulated')).waitFor();
      await page.context().setOffline(true);
    },
  },
  {
    name: 'offline-directory',
    account: admin,
    async prepare(context) {
      const { page, t } = context;
      await pressControls(context, [t('navigation.tabs.More'), t('directory.title')]);
      await page.getByText(t('directory.profile.verified'), { exact: true }).first().waitFor();
      await page.context().setOffline(true);
    },
  },
  {
    name: 'unreadable-work',
    account: admin,
    async prepare({ page, t, demo }) {
      const key = `users/${demo.admin.user.id}/queue`;
      await page.evaluate((queueKey) => localStorage.setItem(queueKey, '{'), key);
      await page.reload();
      await page.getByText(t('sync.unreadable.title')).waitFor();
    },
  },
];
