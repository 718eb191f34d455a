import { screen } from '@testing-library/react-native';

import { SiteMonitoringSection } from '../../../src/views/monitoring/SiteMonitoringSection';
import { buildSite } from '../../support/builders';
import { buildErrorResponse } from '../../support/fakeServer';
import { pressButton } from '../../support/interactions';
import { buildLightningSource } from '../../support/monitoring';
import { renderScreen } from '../../support/render';

const ROUTE = 'GET /sites/{id}/monitoring';
const site = buildSite();
const calmForecast = { hazards: [], isSimulated: false };

function buildMonitoring(overrides = {}) {
  return { sources: [buildLightningSource()], uncoveredHazards: [], ...overrides };
}

function renderSection(reply: object) {
  return renderScreen(() => <SiteMonitoringSection siteId={site.id} />, {
    sites: [site],
    routes: { [ROUTE]: reply },
  });
}

it('names each source with its accuracy and state', async () => {
  await renderSection(buildMonitoring());

  expect(await screen.findByText('Vaisala Xweather')).toBeVisible();
  expect(screen.getByText('Lightning, accurate to about 1 km')).toBeVisible();
  expect(screen.getByText('Live')).toBeVisible();
});

it('shows an outage without a refresh', async () => {
  const { server, emitEvent } = await renderSection(buildMonitoring());
  await screen.findByText('Live');
  const sources = [buildLightningSource({ isLive: false })];
  server.setRoutes({ [ROUTE]: buildMonitoring({ sources }) });

  await emitEvent('site:changed', { id: site.id });

  expect(await screen.findByText('No data')).toBeVisible();
});

it('gives the period and the gusts of a forecast hazard', async () => {
  const period = { startsAt: '2027-06-15T13:00:00Z', endsAt: '2027-06-15T15:00:00Z' };
  const hazards = [{ hazard: 'wind', gustKmh: 95, ...period }];

  await renderSection(buildMonitoring({ forecast: { ...calmForecast, hazards } }));

  expect(await screen.findByText(/^Expected .* – .*95 km\/h/)).toBeVisible();
});

it('shows a hazard that the source lacks as unknown', async () => {
  await renderSection(buildMonitoring({ forecast: calmForecast, uncoveredHazards: ['hail'] }));

  expect(await screen.findByText('Unknown: not covered here')).toBeVisible();
  expect(screen.getAllByText('Not expected')).toHaveLength(2);
});

it('shows neither a cached calm forecast nor a live source when offline', async () => {
  const { setAirplaneMode } = await renderSection(buildMonitoring({ forecast: calmForecast }));
  await screen.findByText('Live');

  await setAirplaneMode(true);

  expect(screen.queryByText('Not expected')).toBeNull();
  expect(screen.queryByText('Live')).toBeNull();
});

it('loads the sources on retry after a failure', async () => {
  const { server } = await renderSection(buildErrorResponse(500, 'internal'));
  await screen.findByRole('button', { name: 'Try again' });
  server.setRoutes({ [ROUTE]: buildMonitoring() });

  await pressButton('Try again');

  expect(await screen.findByText('Vaisala Xweather')).toBeVisible();
});
