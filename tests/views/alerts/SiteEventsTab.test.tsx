import { fireEvent, screen } from '@testing-library/react-native';

import { SiteEventsTab } from '../../../src/views/alerts/SiteEventsTab';
import { buildAlert, buildStrikeSummary } from '../../support/alerts';
import { buildPage, buildSite } from '../../support/builders';
import { renderScreen } from '../../support/render';

const site = buildSite();
const strikeDay = { ...buildStrikeSummary(), day: '2026-07-03', source: 'Xweather' };

function renderEvents() {
  return renderScreen(() => <SiteEventsTab siteId={site.id} />, {
    sites: [site],
    routes: {
      'GET /sites/{id}/events': buildPage([buildAlert()]),
      'GET /sites/{id}/strike-days': buildPage([strikeDay]),
    },
  });
}

it('lists the timeline under its day', async () => {
  await renderEvents();

  expect(await screen.findByText('3 strikes')).toBeVisible();
  expect(screen.getByText('Today')).toBeVisible();
});

it('names the source of each day of the strike record', async () => {
  await renderEvents();

  fireEvent.press(screen.getByRole('radio', { name: 'Strikes by day' }));

  expect(await screen.findByText('Source: Xweather')).toBeVisible();
  expect(screen.getByText('3 Jul 2026')).toBeVisible();
});

it("opens the site's alert settings from its radius", async () => {
  const { navigations } = await renderEvents();

  fireEvent.press(await screen.findByRole('button', { name: /Alerts within 5/ }));

  expect(navigations).toEqual([{ name: 'AlertSettings', params: { siteId: site.id } }]);
});
