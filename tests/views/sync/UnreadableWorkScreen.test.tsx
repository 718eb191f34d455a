import { screen } from '@testing-library/react-native';

import { pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { createPhoneWithFakeServer } from '../../support/testPhone';

const LATER_QUEUE = JSON.stringify({ version: 999, operations: [{ id: 'operation' }] });

async function startApp(name = 'queue', storedText = LATER_QUEUE) {
  const { phone, server, services } = await createPhoneWithFakeServer();
  const key = `users/${server.user.id}/${name}`;
  services.storage.setItem(key, storedText);
  await renderApp(phone);
  return { services, getStoredText: () => services.storage.getItem(key) };
}

it.each([
  ['queue', LATER_QUEUE],
  ['queue', '{"version":1,"operat'],
  ['queue', '{"version":1,"operations":[null]}'],
  ['unsentMessages', '{}'],
])('reports the stored %s %s, and leaves it untouched', async (name, storedText) => {
  const { getStoredText } = await startApp(name, storedText);

  expect(screen.getByText('Your unsent work cannot be read')).toBeVisible();
  expect(getStoredText()).toBe(storedText);
});

it('shares a copy of the stored text', async () => {
  const { services } = await startApp();

  await pressButton('Save a copy');

  expect(services.share.sharedTexts).toEqual([LATER_QUEUE]);
});

it('opens Home once the work is discarded', async () => {
  await startApp();

  await pressButton('Discard it and continue');
  await pressButton('Discard for good');

  expect(await screen.findByText('No sites yet')).toBeVisible();
});

it('keeps the work at sign-out', async () => {
  const { getStoredText } = await startApp();

  await pressButton('Sign out');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(getStoredText()).toBe(LATER_QUEUE);
});
