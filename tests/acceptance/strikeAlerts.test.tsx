import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { applyOffset } from '../../src/utils/geo';
import { setUpServer } from '../support/realServer';
import { renderApp } from '../support/renderApp';

const server = setUpServer();

/** Each test passes its own latitude, because the tests of this file share a server. */
async function openAppWithSite(lat: number) {
  const position = { lat, lng: 4.85 };
  const customer = await server.createCustomer({ planId: 'customer' });
  await server.createSite(customer, { name: 'Depot', ...position, alertRadiusKm: 5 });
  const app = await renderApp(await server.createPhone(customer));
  await screen.findByText('Depot');

  async function sendStrike(distanceM: number, ageMinutes = 0) {
    const strike = {
      externalId: randomUUID(),
      kind: 'strike' as const,
      ...applyOffset(position, { eastM: 0, northM: distanceM }),
      time: new Date(Date.now() - ageMinutes * 60_000).toISOString(),
    };
    const body = { source: 'test', events: [strike] };
    await act(() => server.ingestApi.post('/ingest/weather-events', { body }));
  }

  return { app, sendStrike };
}

it('check 5: a strike 3 km away creates an alert, sets the status and sends a push', async () => {
  const { app, sendStrike } = await openAppWithSite(41);

  await sendStrike(3000);

  expect(await screen.findByText('1 unread alert')).toBeVisible();
  expect(await screen.findByText('Alert')).toBeVisible();
  await waitFor(() =>
    expect(app.services.push.notifications).toMatchObject([
      { title: 'Lightning strike near Depot' },
    ]),
  );
});

it('check 6: two strikes 10 minutes apart produce one alert', async () => {
  const { sendStrike } = await openAppWithSite(42);
  fireEvent.press(screen.getByRole('tab', { name: /Alerts/ }));

  await sendStrike(3000, 10);
  await sendStrike(1200);

  expect(await screen.findByText('2 strikes')).toBeVisible();
  expect(screen.getAllByRole('button', { name: /Depot/ })).toHaveLength(1);
});

it('opens the site when its notification is pressed', async () => {
  const { app, sendStrike } = await openAppWithSite(43);
  const { push } = app.services;
  await sendStrike(3000);
  await waitFor(() => expect(push.notifications).toHaveLength(1));

  act(() => push.pressNotification(push.notifications[0]));

  expect(await screen.findByText('1 strike within 5 km')).toBeVisible();
});

it('lists the alerts that arrived while the phone was offline', async () => {
  const { app, sendStrike } = await openAppWithSite(44);
  fireEvent.press(screen.getByRole('tab', { name: /Alerts/ }));
  await screen.findByText('No alerts yet');
  await app.setAirplaneMode(true);
  await sendStrike(3000, 45);
  await sendStrike(3000);

  await app.setAirplaneMode(false);

  expect(await screen.findAllByText('1 strike')).toHaveLength(2);
});
