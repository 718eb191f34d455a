import { demoEmails } from '../../demo/logins';
import type { Scene, SceneContext } from '../scene';

async function startNewSite(
  { t, pressControl, fillField }: SceneContext,
  address: string,
): Promise<void> {
  await pressControl(t('sites.home.add'));
  await fillField(t('sites.fields.name'), 'Garibaldi workshop');
  await fillField(t('sites.fields.address'), address);
}

export const scenes: Scene[] = [
  { name: 'home', account: demoEmails.admin },
  { name: 'empty', account: demoEmails.newCustomer },
  {
    name: 'detail',
    account: demoEmails.admin,
    prepare: ({ demo, pressControl }) => pressControl(demo.sites.warehouse.name),
  },
  {
    name: 'customer',
    account: demoEmails.customer,
    prepare: ({ demo, pressControl }) => pressControl(demo.sites.farm.name),
  },
  {
    name: 'editor',
    account: demoEmails.admin,
    async prepare(context) {
      await startNewSite(context, '12 rue Garibaldi, 69006 Lyon');
      await context.page.getByText(context.t('sites.location.approximateMessage')).waitFor();
    },
  },
  {
    name: 'ambiguous',
    account: demoEmails.admin,
    async prepare(context) {
      await startNewSite(context, 'Rue de la Gare, Saint-Denis');
      await context.page.getByText(context.t('sites.location.ambiguous')).waitFor();
    },
  },
  {
    name: 'pin',
    account: demoEmails.admin,
    async prepare({ t, demo, pressControl }) {
      await pressControl(demo.sites.warehouse.name);
      await pressControl(t('sites.editor.editTitle'));
      await pressControl(t('sites.location.dropPin'));
    },
  },
  {
    name: 'factor',
    account: demoEmails.admin,
    async prepare({ t, pressControl }) {
      await pressControl(t('sites.home.add'));
      await pressControl(t('sites.fields.locationFactor'));
    },
  },
  {
    name: 'refusal',
    account: demoEmails.admin,
    async prepare({ t, pressControl }) {
      await pressControl(t('sites.home.add'));
      await pressControl(t('sites.location.usePosition'));
    },
  },
  {
    name: 'map',
    account: demoEmails.admin,
    prepare: ({ t, pressControl }) => pressControl(t('navigation.tabs.Map')),
  },
  {
    name: 'legend',
    account: demoEmails.admin,
    async prepare({ t, pressControl }) {
      await pressControl(t('navigation.tabs.Map'));
      await pressControl(t('map.legend.title'));
    },
  },
];
