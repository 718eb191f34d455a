import { screen } from '@testing-library/react-native';

import { renderApp } from '../../support/renderApp';
import { createPhoneWithFakeServer } from '../../support/testPhone';

it('reports a queue that this release cannot read, and leaves it untouched', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { phone, server, services } = await createPhoneWithFakeServer();
  const queueKey = `users/${server.user.id}/queue`;
  const storedQueue = JSON.stringify({ version: 999, operations: [{ id: 'operation' }] });
  services.storage.setItem(queueKey, storedQueue);

  await renderApp(phone);

  expect(screen.getByRole('button', { name: 'Restart Fulmara' })).toBeVisible();
  expect(services.storage.getItem(queueKey)).toBe(storedQueue);
});
