import { screen, waitFor } from '@testing-library/react-native';
import { Button } from '../../../src/components';
import { useRecordEditor } from '../../../src/hooks/records/useRecordEditor';
import { AboutScreen } from '../../../src/views/settings/AboutScreen';
import { ChangePasswordScreen } from '../../../src/views/settings/ChangePasswordScreen';
import { ProfileScreen } from '../../../src/views/settings/ProfileScreen';
import { SettingsScreen } from '../../../src/views/settings/SettingsScreen';
import { SignOutRow } from '../../../src/views/settings/SignOutRow';
import { buildUser } from '../../support/builders';
import { buildErrorResponse } from '../../support/fakeServer';
import { renderScreen } from '../../support/render';
import { fillField, pressButton } from '../../support/interactions';

it('warns before signing out while work has not been sent', async () => {
  function SettingsWithSiteEditor() {
    const { save } = useRecordEditor('site', undefined);
    return (
      <>
        <Button label="Save a site" onPress={() => save({ name: 'Silo', address: 'Vienne' })} />
        <SignOutRow />
      </>
    );
  }
  const { setAirplaneMode } = await renderScreen(SettingsWithSiteEditor);
  await setAirplaneMode(true);
  await pressButton('Save a site');

  await pressButton('Sign out');

  expect(await screen.findByText(/^1 item has not been sent yet/)).toBeOnTheScreen();
});

it('ends the session after the sign-out is confirmed', async () => {
  const { server } = await renderScreen(SettingsScreen);

  await pressButton('Sign out');
  await pressButton('Confirm');

  await waitFor(() => expect(server.getRequests('POST /auth/logout')).toHaveLength(1));
});

it('passes the exported archive to the share sheet', async () => {
  const { services } = await renderScreen(SettingsScreen, {
    routes: { 'GET /me/export': new Response('archive') },
  });

  await pressButton(/Export my data/);

  await waitFor(() => expect(services.share.sharedFiles).toHaveLength(1));
  expect(services.files.readFile(services.share.sharedFiles[0]).toString()).toBe('archive');
});

it('saves a new name with the current language', async () => {
  const user = buildUser();
  const { server, isScreenOpen } = await renderScreen(ProfileScreen, {
    user,
    routes: { 'PUT /me': ({ body }) => ({ ...user, ...body }) },
  });

  await fillField('Full name', ' Claire Roux ');
  await pressButton('Save');

  await waitFor(() => expect(isScreenOpen()).toBe(false));
  expect(server.getRequests('PUT /me')[0].body).toEqual({
    displayName: 'Claire Roux',
    language: 'en',
  });
});

it('keeps the form open when the current password is wrong', async () => {
  const refusal = buildErrorResponse(422, 'invalid_fields', 'Invalid', {
    password: 'Wrong password.',
  });
  await renderScreen(ChangePasswordScreen, { routes: { 'PUT /me/password': refusal } });

  await fillField('Current password', 'wrong');
  await fillField('New password', 'a-new-password');
  await pressButton('Save');

  expect(await screen.findByText('Wrong password.')).toBeVisible();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('a-new-password');
});

it('credits the data sources and the typeface', async () => {
  await renderScreen(AboutScreen);

  expect(screen.getByRole('button', { name: /GeoNames/ })).toHaveTextContent(/CC BY 4\.0/);
  for (const name of ['MET Norway', 'Open-Meteo', 'Vaisala Xweather', 'Inter']) {
    expect(screen.getByText(name)).toBeVisible();
  }
});
