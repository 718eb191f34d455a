import { fireEvent, screen } from '@testing-library/react-native';

import { AlertSettingsScreen } from '../../../src/views/alerts/AlertSettingsScreen';
import { buildChannelSettings } from '../../support/alerts';
import { buildSite } from '../../support/builders';
import { buildErrorResponse } from '../../support/fakeServer';
import { renderScreen } from '../../support/render';

const sites = [buildSite({ alertRadiusKm: 5 }), buildSite({ name: 'Silo', alertRadiusKm: 10 })];

function renderSettings(siteId?: string) {
  return renderScreen(AlertSettingsScreen, {
    params: { siteId },
    sites,
    routes: {
      'GET /me/alert-channels': buildChannelSettings(),
      'PUT /alert-radius': { siteCount: siteId ? 1 : 2 },
      'POST /me/test-alert': { deviceCount: 0, isEmailQueued: true },
    },
  });
}

function saveField(label: RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  fireEvent.press(screen.getByRole('button', { name: 'Save radius' }));
}

it('says that it is not a personal safety service, also to a user without sites', async () => {
  await renderScreen(AlertSettingsScreen);

  expect(await screen.findByText('Not a personal safety warning service')).toBeVisible();
});

it('saves the radius of one site', async () => {
  const { server } = await renderSettings(sites[1].id);

  saveField(/^Inspection radius/, '0,5');

  await screen.findByText('Radius saved for 1 site');
  expect(server.getRequests('PUT /alert-radius')[0].body).toEqual({
    siteId: sites[1].id,
    alertRadiusKm: 10,
    inspectionRadiusKm: 0.5,
  });
});

it('changes every site after a confirmation', async () => {
  const { server } = await renderSettings();
  saveField(/^Alert radius/, '8');

  fireEvent.press(await screen.findByRole('button', { name: 'Change all' }));

  await screen.findByText('Radius saved for 2 sites');
  expect(server.getRequests('PUT /alert-radius')[0].body).toEqual({ alertRadiusKm: 8 });
});

it('proposes no radius for sites whose radii differ', async () => {
  await renderSettings();

  expect(screen.getByLabelText(/^Alert radius/)).toHaveDisplayValue('');
});

it('refuses an inspection radius above the alert radius', async () => {
  await renderSettings(sites[0].id);

  saveField(/^Inspection radius/, '6');

  expect(await screen.findByText('This cannot exceed the alert radius.')).toBeVisible();
});

it('keeps the typed radius when saving fails', async () => {
  const { server } = await renderSettings(sites[0].id);
  server.setRoutes({ 'PUT /alert-radius': buildErrorResponse(403, 'forbidden', 'Not allowed.') });

  saveField(/^Alert radius/, '8');

  await screen.findByText('Not allowed.');
  expect(screen.getByLabelText(/^Alert radius/)).toHaveDisplayValue('8');
});

it('names the channel that a test alert used', async () => {
  await renderSettings();

  fireEvent.press(screen.getByRole('button', { name: /Send a test alert/ }));

  expect(await screen.findByText('Test sent by e-mail')).toBeOnTheScreen();
});
