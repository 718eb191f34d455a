import { screen, waitFor } from '@testing-library/react-native';

import { SensorEditorScreen } from '../../../src/views/monitoring/SensorEditorScreen';
import { SensorPairingScreen } from '../../../src/views/monitoring/SensorPairingScreen';
import { buildErrorResponse } from '../../support/fakeServer';
import { fillField, pressButton, pressByRole } from '../../support/interactions';
import { buildSensor } from '../../support/monitoring';
import { renderScreen } from '../../support/render';

const sensor = buildSensor();

describe('SensorPairingScreen', () => {
  const PAIRING_ROUTE = 'POST /installations/{id}/sensors';

  async function renderNamedSensorForm() {
    const view = await renderScreen(SensorPairingScreen, {
      params: { installationId: sensor.installationId },
      routes: { [PAIRING_ROUTE]: { sensor, key: 'sensor-key' } },
    });
    await fillField('Sensor name', 'North counter');
    return view;
  }

  async function submitDeviceEui(deviceEui = '24E124136D000001') {
    await fillField('DevEUI', deviceEui);
    await pressButton('Pair and show the key');
  }

  it('shows the key and the address after pairing', async () => {
    await renderNamedSensorForm();

    await submitDeviceEui();

    expect(await screen.findByText('Bearer sensor-key')).toBeVisible();
    expect(screen.getByText(sensor.ingestUrl)).toBeVisible();
  });

  it('shares the key with its address', async () => {
    const { services } = await renderNamedSensorForm();
    await submitDeviceEui();

    await pressButton('Share');

    expect(services.share.sharedTexts).toEqual([
      `North counter\nPOST ${sensor.ingestUrl}\nAuthorization: Bearer sensor-key`,
    ]);
  });

  it('accepts a DevEUI that is typed in groups', async () => {
    const { server } = await renderNamedSensorForm();

    await submitDeviceEui('24:E1:24:13 6D-00-00-01');

    expect(server.getRequests(PAIRING_ROUTE)[0].body.deviceEui).toBe('24E124136D000001');
  });

  it('refuses a short DevEUI under its field', async () => {
    await renderNamedSensorForm();

    await submitDeviceEui('24E124');

    expect(await screen.findByText(/^Enter 16 characters/)).toBeVisible();
  });

  it('sends no DevEUI for a JSON sensor', async () => {
    const { server } = await renderNamedSensorForm();
    await fillField('DevEUI', '24E124');
    await pressByRole('radio', /^JSON/);

    await pressButton('Pair and show the key');

    expect(server.getRequests(PAIRING_ROUTE)[0].body).not.toHaveProperty('deviceEui');
  });

  it('repeats the same id after a failure, so that no second sensor is paired', async () => {
    const { server } = await renderNamedSensorForm();
    server.setRoutes({ [PAIRING_ROUTE]: buildErrorResponse(500, 'internal') });
    await submitDeviceEui();

    await pressButton('Pair and show the key');

    const [firstRequest, secondRequest] = server.getRequests(PAIRING_ROUTE);
    expect(firstRequest.body.id).toEqual(expect.any(String));
    expect(secondRequest.body.id).toBe(firstRequest.body.id);
  });
});

describe('SensorEditorScreen', () => {
  const UPDATE_ROUTE = 'PUT /sensors/{id}';

  async function saveCountField(reply: object) {
    const view = await renderScreen(SensorEditorScreen, {
      params: { sensor },
      routes: { [UPDATE_ROUTE]: reply },
    });
    await fillField('Strike count', 'pulse');
    await pressButton('Save');
    return view;
  }

  it('saves a field name with the version that was edited', async () => {
    const { server, isScreenOpen } = await saveCountField(sensor);

    await waitFor(() => expect(isScreenOpen()).toBe(false));
    const [{ body }] = server.getRequests(UPDATE_ROUTE);
    expect(body).toMatchObject({ countField: 'pulse', version: 1 });
  });

  it('keeps the input when the server refuses a field', async () => {
    await saveCountField(buildErrorResponse(422, 'invalid', 'Invalid.', { countField: 'Taken.' }));

    expect(await screen.findByText('Taken.')).toBeVisible();
    expect(screen.getByLabelText('Strike count')).toHaveDisplayValue('pulse');
  });
});
