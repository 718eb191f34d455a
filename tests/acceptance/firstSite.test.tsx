import { fireEvent, screen, within } from '@testing-library/react-native';

import { setUpServer } from '../support/realServer';
import { renderApp } from '../support/renderApp';

const server = setUpServer();

async function renderFreshAccount() {
  return renderApp(await server.createPhone(await server.createCustomer()));
}

test('check 1: a fresh account sees "No sites yet"', async () => {
  await renderFreshAccount();

  expect(await screen.findByText('No sites yet')).toBeVisible();
});

test('check 1: a site added with a name and an address appears on Home with status OK', async () => {
  const app = await renderFreshAccount();

  fireEvent.press(await screen.findByRole('button', { name: 'Add site' }));
  fireEvent.changeText(screen.getByLabelText('Site name'), 'Garibaldi workshop');
  fireEvent.changeText(screen.getByLabelText('Address'), '12 rue Garibaldi, 69006 Lyon');
  fireEvent.press(screen.getByRole('button', { name: 'Save site' }));
  await screen.findByRole('tab', { name: 'Overview' });
  app.goBack();

  expect(await screen.findByLabelText('Search 1 site')).toBeOnTheScreen();
  const row = screen.getByRole('button', { name: /Garibaldi workshop/ });
  expect(within(row).getByText('OK')).toBeOnTheScreen();
});
