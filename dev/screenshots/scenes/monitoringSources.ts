// The simulated sources never fail and need no credit, so these scenes replace their responses.
import type { Page } from 'playwright-core';

import type { Schemas, Site } from '../../../src/api/types';
import { demoEmails } from '../../demo/logins';
import type { Scene, SceneContext } from '../scene';

type InterruptedState = Exclude<Site['monitoringState'], 'live'>;

function getPastTime(ageMinutes: number): string {
  return new Date(Date.now() - ageMinutes * 60_000).toISOString();
}

const failedSource: Schemas['MonitoringSource'] = {
  name: 'xweather',
  label: 'Vaisala Xweather',
  kind: 'lightning',
  isLive: false,
  isSimulated: false,
  accuracyM: 1000,
  lastSuccessAt: getPastTime(42),
  attribution: 'Powered by Vaisala Xweather',
  attributionUrl: 'https://www.xweather.com/',
};

const failedSourceHealth: Schemas['SourceHealth'] = {
  source: failedSource,
  expectedIntervalS: 300,
  failureReason: 'throttled',
  failedAt: getPastTime(1),
  recentGaps: [{ startedAt: getPastTime(5000), endedAt: getPastTime(4970) }],
};

function applyState(site: Site, state: InterruptedState): Site {
  const labels = [...new Set([...site.labels, 'not_monitored' as const])];
  return state === 'stale'
    ? { ...site, monitoringState: state, monitoringStaleSince: failedSource.lastSuccessAt }
    : { ...site, monitoringState: state, labels };
}

async function reloadInState(page: Page, state: InterruptedState): Promise<void> {
  const sources = state === 'stale' ? [failedSource] : [];
  const uncoveredHazards = [...(state === 'stale' ? [] : ['lightning']), 'thunder', 'hail', 'wind'];
  await page.route('**/sources', (route) => route.fulfill({ json: { sources } }));
  await page.route('**/monitoring', (route) =>
    route.fulfill({ json: { sources, uncoveredHazards } }),
  );
  await page.route(/\/sites(\/[\w-]+)?(\?|$)/, async (route) => {
    const body: Site | { items: Site[] } = await (await route.fetch()).json();
    const json =
      'items' in body
        ? { ...body, items: body.items.map((site) => applyState(site, state)) }
        : applyState(body, state);
    await route.fulfill({ json });
  });
  await page.reload();
}

async function openSite({ page, demo, pressControl }: SceneContext): Promise<void> {
  await page.getByRole('searchbox').fill(demo.sites.winery.name);
  await pressControl(demo.sites.winery.name);
}

const screenOpeners: Record<string, (context: SceneContext) => Promise<void>> = {
  home: ({ t, pressControl }) => pressControl(t('navigation.tabs.Home')),
  map: ({ t, pressControl }) => pressControl(t('navigation.tabs.Map')),
  site: openSite,
  async sources(context) {
    await openSite(context);
    await context.scrollToText(context.t('monitoring.title'));
  },
};

function createStateScenes(state: InterruptedState): Scene[] {
  return Object.entries(screenOpeners).map(([screenName, openScreen]) => ({
    name: `${state}-${screenName}`,
    account: demoEmails.admin,
    async prepare(context) {
      await reloadInState(context.page, state);
      await openScreen(context);
    },
  }));
}

export const scenes: Scene[] = [
  ...createStateScenes('stale'),
  ...createStateScenes('unavailable'),
  {
    name: 'health',
    account: demoEmails.platformAdmin,
    async prepare({ page, t, pressControl }) {
      const json = { sources: [failedSourceHealth] };
      await page.route('**/admin/source-health', (route) => route.fulfill({ json }));
      await pressControl(t('navigation.tabs.More'));
      await pressControl(t('navigation.menu.BackOffice'));
      await pressControl(t('monitoring.health.title'));
    },
  },
];
