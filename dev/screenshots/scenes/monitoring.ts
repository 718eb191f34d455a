import { demoInstallations } from '../../demo/fieldwork/installations';
import { demoEmails } from '../../demo/logins';
import type { Scene, SceneContext } from '../scene';

async function openSensors(
  { t, demo, pressControl, scrollToText }: SceneContext,
  key: keyof typeof demoInstallations,
): Promise<void> {
  const { site, fields } = demoInstallations[key];
  await pressControl(demo.sites[site].name);
  await pressControl(fields.name);
  await scrollToText(t('monitoring.sensors.pair'));
}

async function fillPairingForm(context: SceneContext): Promise<void> {
  const { t, pressControl, fillField } = context;
  await openSensors(context, 'waterTower');
  await pressControl(t('monitoring.sensors.pair'));
  await fillField(t('monitoring.editor.name'), 'Dome counter');
  await fillField('DevEUI', '24E124136D000001');
}

export const scenes: Scene[] = [
  {
    name: 'site',
    account: demoEmails.admin,
    async prepare({ page, t, demo, pressControl, scrollToText }) {
      await page.getByRole('searchbox').fill(demo.sites.winery.name);
      await pressControl(demo.sites.winery.name);
      await scrollToText(t('monitoring.forecast.title'));
    },
  },
  {
    name: 'sensor',
    account: demoEmails.admin,
    prepare: (context) => openSensors(context, 'warehouseRod'),
  },
  {
    name: 'fault',
    account: demoEmails.admin,
    prepare: (context) => openSensors(context, 'school'),
  },
  { name: 'pairing', account: demoEmails.admin, prepare: fillPairingForm },
  {
    name: 'key',
    account: demoEmails.admin,
    async prepare(context) {
      await fillPairingForm(context);
      await context.pressControl(context.t('monitoring.key.create'));
    },
  },
  {
    name: 'checks',
    account: demoEmails.admin,
    async prepare({ t, pressControl }) {
      await pressControl(t('navigation.tabs.More'));
      await pressControl(t('navigation.menu.Tasks'));
    },
  },
  {
    name: 'map',
    account: demoEmails.admin,
    async prepare({ t, pressControl }) {
      await pressControl(t('navigation.tabs.Map'));
      await pressControl(t('sites.home.showAll'));
    },
  },
  {
    name: 'settings',
    account: demoEmails.admin,
    async prepare(context) {
      await openSensors(context, 'school');
      await context.pressControl(context.t('common.actions.more'));
      await context.pressControl(context.t('monitoring.editor.title'));
    },
  },
];
