import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { NotificationChannelsScreen } from '../../../src/views/alerts/NotificationChannelsScreen';
import { buildChannelSettings } from '../../support/alerts';
import { createTestServices } from '../../support/fakes';
import { buildErrorResponse } from '../../support/fakeServer';
import { renderScreen } from '../../support/render';

const routes = { 'GET /me/alert-channels': buildChannelSettings() };

it('saves a channel that is turned off', async () => {
  const expectedChannels = { kind: 'strike', isPushEnabled: true, isEmailEnabled: false } as const;
  const savedSettings = buildChannelSettings({ channels: [expectedChannels] });
  const { server } = await renderScreen(NotificationChannelsScreen, {
    routes: { ...routes, 'PUT /me/alert-channels': savedSettings },
  });

  fireEvent.press(await screen.findByRole('switch', { name: 'E-mail' }));

  await waitFor(() =>
    expect(server.getRequests('PUT /me/alert-channels')[0].body).toEqual(expectedChannels),
  );
});

it('moves the switch back when saving fails', async () => {
  await renderScreen(NotificationChannelsScreen, {
    routes: { ...routes, 'PUT /me/alert-channels': buildErrorResponse(422, 'invalid', 'Refused.') },
  });

  fireEvent.press(await screen.findByRole('switch', { name: 'E-mail' }));

  await screen.findByText('Refused.');
  expect(screen.getByRole('switch', { name: 'E-mail' })).toBeChecked();
});

it('leads to Subscription when no plan includes the channels', async () => {
  const { navigations } = await renderScreen(NotificationChannelsScreen, {
    routes: { 'GET /me/alert-channels': buildChannelSettings({ isIncludedInPlan: false }) },
  });

  fireEvent.press(await screen.findByRole('button', { name: 'See plans' }));

  expect(navigations).toMatchObject([{ name: 'Subscription' }]);
});

it('registers the device once notifications are allowed', async () => {
  const services = createTestServices();
  services.push.permission = 'refused';
  const { server } = await renderScreen(NotificationChannelsScreen, { routes, services });
  const allowButton = await screen.findByRole('button', { name: 'Allow notifications' });

  services.push.permission = 'granted';
  fireEvent.press(allowButton);

  await waitFor(() => expect(server.getRequests('PUT /me/push-device')).toHaveLength(1));
});
