import { screen, waitFor } from '@testing-library/react-native';

import { InstallationSensorSection } from '../../../src/views/monitoring/InstallationSensorSection';
import { buildPage } from '../../support/builders';
import { installationId, renderFieldworkScreen, site } from '../../support/fieldwork';
import { pressButton, pressByRole } from '../../support/interactions';
import { buildSensor } from '../../support/monitoring';

const LIST_ROUTE = 'GET /installations/{id}/sensors';
const time = '2027-06-15T10:00:00Z';

function renderSection(sensors, { readings = [], sites = [site] } = {}) {
  return renderFieldworkScreen(
    () => <InstallationSensorSection installationId={installationId} />,
    {
      sites,
      routes: {
        [LIST_ROUTE]: buildPage(sensors),
        'GET /sensors/{id}': { sensor: sensors[0], readings },
        'DELETE /sensors/{id}': undefined,
      },
    },
  );
}

it('offers pairing when there is no sensor', async () => {
  const { navigations } = await renderSection([]);

  await pressButton('Pair a sensor');

  expect(navigations).toEqual([{ name: 'SensorPairing', params: { installationId } }]);
});

it('shows the latest readings and the last-seen time', async () => {
  await renderSection([buildSensor({ strikeCount: 0, earthOhm: 6.4, lastSeenAt: time })]);

  expect(await screen.findByText('6.4 Ω')).toBeVisible();
  expect(screen.getByText('0')).toBeVisible();
  expect(screen.getByText(/^Last data: /)).toBeVisible();
});

it('shows no value for a reading that the sensor has not sent', async () => {
  await renderSection([buildSensor()]);

  expect(await screen.findByText('No data yet')).toBeVisible();
  expect(screen.queryByText('Earth resistance')).toBeNull();
});

it('charts the chosen kind of reading', async () => {
  const readings = [
    { kind: 'earth_ohm', time, value: 6.4 },
    { kind: 'strike_count', time, value: 4 },
  ];
  await renderSection([buildSensor()], { readings });
  await screen.findByRole('img', { name: /^Earth resistance/ });

  await pressByRole('radio', 'Strike count');

  expect(screen.getByRole('img', { name: /^Strike count/ })).toBeVisible();
});

it('shows a fault with its reason', async () => {
  await renderSection([buildSensor({ faultReason: 'silence', faultSince: time })]);

  expect(await screen.findByText(/48 hours/)).toBeVisible();
});

it('lists the received fields when none is configured', async () => {
  await renderSection([buildSensor({ unmatchedFields: ['battery', 'pulse'] })]);

  expect(await screen.findByText(/fields received: battery, pulse$/)).toBeVisible();
});

it('revokes the key after a confirmation that names the sensor', async () => {
  const sensor = buildSensor();
  const { server } = await renderSection([sensor]);
  await pressButton(/^More/);
  await pressButton('Remove and revoke the key');
  await screen.findByText('Remove North counter?');

  await pressButton('Remove');

  await waitFor(() => expect(server.getRequests(`DELETE /sensors/${sensor.id}`)).toHaveLength(1));
});

it('offers a viewer no action', async () => {
  const permissions = { canEdit: false, canWork: false, canManage: false };

  await renderSection([buildSensor()], { sites: [{ ...site, permissions }] });

  await screen.findByText('North counter');
  expect(screen.queryByRole('button')).toBeNull();
});
