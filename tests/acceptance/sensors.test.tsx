import { act, screen } from '@testing-library/react-native';

import { createDemoClient } from '../../dev/demo/users';
import { fillField, pressButton, pressByRole } from '../support/interactions';
import { setUpServer } from '../support/realServer';
import { renderApp } from '../support/renderApp';

const server = setUpServer();

/** Pairs a JSON sensor through the screens, and returns to its installation. */
async function pairSensor() {
  const customer = await server.createCustomer();
  const site = await server.createSite(customer, { name: 'Depot' });
  await customer.api.post('/installations', {
    body: { siteId: site.id, name: 'Roof mesh', type: 'mesh', standard: 'iec_62305' },
  });
  await renderApp(await server.createPhone(customer));
  await pressButton(/^Depot/);
  await pressButton(/^Roof mesh/);
  await pressButton('Pair a sensor');
  await fillField('Sensor name', 'Earth monitor');
  await pressByRole('radio', /^JSON/);
  await pressButton('Pair and show the key');
  const header = (await screen.findByText(/^Bearer /)).props.children;
  await pressButton('Done');
  await screen.findByText('Earth monitor');

  const sensorApi = createDemoClient(server.url, header.replace('Bearer ', ''));
  return { sendReadings: (body) => act(() => sensorApi.post('/ingest/sensor-readings', { body })) };
}

it('shows a reading that is sent with the displayed key, without a refresh', async () => {
  const { sendReadings } = await pairSensor();

  await sendReadings({ earth_ohm: 12.8 });

  expect(await screen.findByText('12.8 Ω')).toBeVisible();
  expect(screen.getByText(/^Detected: /)).toBeVisible();
});
