import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { AlertsScreen } from '../../../src/views/alerts/AlertsScreen';
import { SiteEventsTab } from '../../../src/views/alerts/SiteEventsTab';
import { MapScreen } from '../../../src/views/map/MapScreen';
import { AboutScreen } from '../../../src/views/settings/AboutScreen';
import { buildSite } from '../../support/builders';
import { pressByRole } from '../../support/interactions';
import { buildForecastSource, buildLightningSource } from '../../support/monitoring';
import { renderScreen } from '../../support/render';

const site = buildSite();
const [lightningSource, forecastSource] = [buildLightningSource(), buildForecastSource()];
const options = {
  sites: [site],
  routes: { 'GET /sources': { sources: [lightningSource, forecastSource] } },
};

it.each([
  ['Map', MapScreen],
  ['Alerts', AlertsScreen],
  ['Events', () => <SiteEventsTab siteId={site.id} />],
  ['About', AboutScreen],
])('credits each configured source on %s', async (_name, Screen) => {
  await renderScreen(Screen, options);

  expect(await screen.findByRole('link', { name: lightningSource.attribution })).toBeVisible();
  expect(screen.getByRole('link', { name: forecastSource.attribution })).toBeVisible();
});

it("opens the supplier's page from its credit", async () => {
  await renderScreen(MapScreen, options);

  await pressByRole('link', lightningSource.attribution);

  expect(Linking.openURL).toHaveBeenCalledWith(lightningSource.attributionUrl);
});
