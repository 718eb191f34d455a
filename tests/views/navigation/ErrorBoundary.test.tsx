import { screen } from '@testing-library/react-native';

import { createCacheStorage } from '../../../src/store/cache/cacheStorage';
import { pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { createPhoneWithFakeServer } from '../../support/testPhone';

it('lets the user sign out when a cached record crashes the app again after a restart', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { phone, server, services } = await createPhoneWithFakeServer();
  server.isReachable = false;
  createCacheStorage(services.storage, server.user.id).write('site/0', [{ id: 'malformed' }]);
  await renderApp(phone);

  await pressButton('Restart Fulmara');
  await pressButton('Sign out');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
});
