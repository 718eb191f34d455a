import { demoEmails } from '../../demo/logins';
import type { Scene } from '../scene';

// The preview's smoke test: CI runs it, and a failed step or a console error fails the run.
export const scenes: Scene[] = [
  {
    name: 'site',
    account: demoEmails.admin,
    async prepare({ page, demo, pressControl }) {
      await pressControl(demo.sites.warehouse.name);
      await page.locator('.leaflet-marker-icon').first().waitFor({ state: 'attached' });
    },
  },
];
