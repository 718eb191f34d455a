import { screen } from '@testing-library/react-native';

import type { Schemas } from '../../../src/api/types';
import { SiteStrikeSummary } from '../../../src/views/alerts/SiteStrikeSummary';
import { buildStrikeSummary } from '../../support/alerts';
import { buildSite } from '../../support/builders';
import { renderScreen } from '../../support/render';

function renderSummary(
  monitoringState: Schemas['MonitoringState'],
  recentStrikes?: Partial<Schemas['RecentStrikes']>,
) {
  const site = buildSite({ monitoringState });
  return renderScreen(() => <SiteStrikeSummary siteId={site.id} />, {
    sites: [site],
    routes: { 'GET /sites/{id}/recent-strikes': { radiusKm: 5, ...recentStrikes } },
  });
}

it('gives the count, nearest distance and peak current', async () => {
  await renderSummary('live', { summary: buildStrikeSummary() });

  expect(await screen.findByText('3 strikes within 5 km')).toBeVisible();
  expect(screen.getByText(/Nearest 1\.2 km · peak .34 kA/)).toBeVisible();
});

it('reports no strikes while monitoring is live', async () => {
  await renderSummary('live');

  expect(await screen.findByText('No strikes detected within 5 km')).toBeVisible();
});

it('limits an absence of strikes to the time since the last gap', async () => {
  await renderSummary('live', { completeSince: new Date().toISOString() });

  expect(await screen.findByText(/^Data before .* is incomplete/)).toBeVisible();
  expect(screen.queryByText('Last 24 hours')).toBeNull();
});

it.each(['stale', 'unavailable'] as const)(
  'reports no data when monitoring is %s',
  async (state) => {
    await renderSummary(state);

    expect(await screen.findByText('No lightning data')).toBeVisible();
  },
);

it('reports no data instead of a cached absence of strikes when offline', async () => {
  const { setAirplaneMode } = await renderSummary('live');

  await setAirplaneMode(true);

  expect(await screen.findByText('No lightning data')).toBeVisible();
});
