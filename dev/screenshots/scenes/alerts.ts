import { demoEmails } from '../../demo/logins';
import type { Scene, SceneContext } from '../scene';

function openList({ t, pressControl }: SceneContext): Promise<void> {
  return pressControl(t('navigation.tabs.Alerts'));
}

async function openSettings(context: SceneContext): Promise<void> {
  await openList(context);
  await context.pressControl(context.t('alerts.settings.title'));
}

async function openEvents({ t, demo, pressControl }: SceneContext): Promise<void> {
  await pressControl(demo.sites.warehouse.name);
  await pressControl(t('sites.detail.events'));
}

export const scenes: Scene[] = [
  { name: 'list', account: demoEmails.admin, prepare: openList },
  { name: 'empty', account: demoEmails.newCustomer, prepare: openList },
  { name: 'settings', account: demoEmails.admin, prepare: openSettings },
  { name: 'free', account: demoEmails.newCustomer, prepare: openSettings },
  {
    name: 'channels',
    account: demoEmails.admin,
    async prepare(context) {
      await openSettings(context);
      await context.pressControl(context.t('alerts.channels.title'));
    },
  },
  { name: 'timeline', account: demoEmails.admin, prepare: openEvents },
  {
    name: 'days',
    account: demoEmails.admin,
    async prepare(context) {
      await openEvents(context);
      await context.pressControl(context.t('alerts.history.days'));
    },
  },
];
