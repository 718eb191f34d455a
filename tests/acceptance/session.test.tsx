import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setUpServer, TEST_PASSWORD } from '../support/realServer';
import { renderApp } from '../support/renderApp';

const server = setUpServer();

it('signs in with an e-mail address typed in another letter case', async () => {
  const { user } = await server.createCustomer();
  await renderApp(await server.createPhone());

  fireEvent.changeText(screen.getByLabelText('E-mail'), user.email.toUpperCase());
  fireEvent.changeText(screen.getByLabelText('Password'), TEST_PASSWORD);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeVisible();
});

it('returns to Sign in when the server ends the session', async () => {
  const account = await server.createCustomer();
  await renderApp(await server.createPhone(account));

  void account.api.post('/auth/logout');

  expect(await screen.findByText(/Your session has ended/)).toBeVisible();
});

it('revokes the token at sign-out', async () => {
  const account = await server.createCustomer();
  const { session } = await (await server.createPhone(account)).startStores();

  await session.signOut();

  await waitFor(() => expect(account.api.get('/me')).rejects.toMatchObject({ status: 401 }));
});
