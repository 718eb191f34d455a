import { screen } from '@testing-library/react-native';
import { setUpServer } from '../support/realServer';
import { renderApp } from '../support/renderApp';
import { pressButton, pressByRole } from '../support/interactions';

const server = setUpServer();

async function renderFullFreePlan() {
  const customer = await server.createCustomer();
  const site = await server.createSite(customer);
  const user = await customer.api.get('/me');
  const app = await renderApp(await server.createPhone({ ...customer, user }));
  await screen.findByText(site.name);
  return app;
}

test('check 2: Add site opens Subscription on a free plan that has one site', async () => {
  const app = await renderFullFreePlan();

  await pressButton('Add site');

  expect(await screen.findByText('1 of 1')).toBeOnTheScreen();
  expect(screen.getByText(/no room for another site/)).toBeOnTheScreen();
  expect(screen.getAllByRole('radio')).toHaveLength(5);
  expect(app.getHeaderTitle()).toBe('Subscription');
});

test('Add site opens the editor once a larger plan is bought', async () => {
  const app = await renderFullFreePlan();
  await pressButton('Add site');
  await pressByRole('radio', /Customer/);
  await pressButton('Switch to Customer');
  await pressButton('Confirm');
  await screen.findByText('Your plan is now Customer');
  app.goBack();

  await pressButton('Add site');

  expect(await screen.findByLabelText('Site name')).toBeOnTheScreen();
});
