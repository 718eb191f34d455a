import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { AlertsScreen } from '../../../src/views/alerts/AlertsScreen';
import { buildAlert } from '../../support/alerts';
import { buildPage } from '../../support/builders';
import { buildErrorResponse, type Routes } from '../../support/fakeServer';
import { renderScreen } from '../../support/render';

const alert = buildAlert({ sequence: 7 });

function renderAlerts(routes: Routes = {}) {
  return renderScreen(AlertsScreen, {
    routes: {
      'GET /alerts': ({ query }) => buildPage(query.kind ? [] : [alert]),
      'GET /unread-alerts': { count: 1, lastSequence: 7 },
      'POST /alerts/{id}/read': alert,
      'POST /unread-alerts/read': undefined,
      ...routes,
    },
  });
}

it('opens the site and marks the alert as read on a press', async () => {
  const { server, navigations } = await renderAlerts();

  fireEvent.press(await screen.findByRole('button', { name: /Corbas warehouse · Unread/ }));

  expect(navigations).toEqual([{ name: 'SiteDetail', params: { siteId: alert.siteId } }]);
  await waitFor(() => expect(server.getRequests(`POST /alerts/${alert.id}/read`)).toHaveLength(1));
});

it('shows a new alert without a refresh', async () => {
  const { server, emitEvent } = await renderAlerts();
  const newAlert = buildAlert({ siteName: 'Feyzin water tower' });
  server.setRoutes({ 'GET /alerts': buildPage([newAlert, alert]) });

  await emitEvent('alert:new', newAlert);

  expect(await screen.findByText('Feyzin water tower')).toBeVisible();
});

it('explains the rule of a kind that has no alerts', async () => {
  await renderAlerts();

  fireEvent.press(screen.getByRole('radio', { name: 'Inspections' }));

  expect(await screen.findByText(/30 days before an inspection is due/)).toBeVisible();
});

it('marks as read only the alerts that the phone has counted', async () => {
  const { server } = await renderAlerts();

  fireEvent.press(await screen.findByRole('button', { name: 'Mark all as read' }));

  await waitFor(() =>
    expect(server.getRequests('POST /unread-alerts/read')).toMatchObject([
      { body: { lastSequence: 7 } },
    ]),
  );
});

it('labels a simulated alert', async () => {
  await renderAlerts({ 'GET /alerts': buildPage([buildAlert({ isSimulated: true })]) });

  expect(await screen.findByText('Simulated')).toBeVisible();
});

it('keeps the list and gives its age when offline', async () => {
  const { setAirplaneMode } = await renderAlerts();
  await screen.findByText('Corbas warehouse');

  await setAirplaneMode(true);

  expect(await screen.findByText(/Offline – last data at/)).toBeVisible();
  expect(screen.getByText('Corbas warehouse')).toBeVisible();
});

it('offers a retry instead of the empty state when loading fails', async () => {
  await renderAlerts({ 'GET /alerts': buildErrorResponse(500, 'internal') });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeVisible();
  expect(screen.queryByText('No alerts yet')).toBeNull();
});
