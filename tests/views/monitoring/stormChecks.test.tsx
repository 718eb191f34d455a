import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { StormChecksScreen } from '../../../src/views/monitoring/StormChecksScreen';
import { StormChecksSection } from '../../../src/views/monitoring/StormChecksSection';
import { buildPage } from '../../support/builders';
import { pressButton } from '../../support/interactions';
import { renderScreen } from '../../support/render';

const checks = [2500, 400, 1200, 3000].map((nearestDistanceM, index) => ({
  siteId: randomUUID(),
  siteName: `Site ${index + 1}`,
  dueOn: '2099-07-15',
  hasCounterIncrease: index === 0,
  groundStrikeCount: 2,
  nearestDistanceM,
  isSimulated: false,
}));
const routes = { 'GET /storm-checks': buildPage(checks) };

async function findSiteNames() {
  return (await screen.findAllByText(/^Site \d$/)).map(({ props }) => props.children);
}

it("shows the first three checks in the server's order", async () => {
  await renderScreen(StormChecksSection, { routes });

  expect(await findSiteNames()).toEqual(['Site 1', 'Site 2', 'Site 3']);
});

it('gives the reason for the rank of a site', async () => {
  await renderScreen(StormChecksSection, { routes });

  expect(
    await screen.findByText('Strike counter increased · Nearest 2.5 km · 2 strikes'),
  ).toBeVisible();
});

it('opens the site of a check', async () => {
  const { navigations } = await renderScreen(StormChecksSection, { routes });

  await pressButton(/Site 2/);

  expect(navigations).toEqual([{ name: 'SiteDetail', params: { siteId: checks[1].siteId } }]);
});

it('leads to the whole ranking', async () => {
  const { navigations } = await renderScreen(StormChecksSection, { routes });

  await pressButton('See all');

  expect(navigations).toEqual([{ name: 'StormChecks' }]);
});

it('lists every check on the screen of the ranking', async () => {
  await renderScreen(StormChecksScreen, { routes });

  expect(await findSiteNames()).toEqual(['Site 1', 'Site 2', 'Site 3', 'Site 4']);
});
