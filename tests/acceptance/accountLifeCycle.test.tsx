import { screen } from '@testing-library/react-native';
import { receiveCode } from '../../dev/demo/mailbox';
import { setUpServer, TEST_PASSWORD } from '../support/realServer';
import { renderApp } from '../support/renderApp';
import { fillField, pressButton, pressByRole } from '../support/interactions';

const server = setUpServer();

async function openMenuEntry(account, name) {
  const app = await renderApp(await server.createPhone(account));
  await pressByRole('tab', 'More');
  await pressButton(name);
  return app;
}

test('a customer opens their site with the code that its company e-mailed', async () => {
  const [admin, customer] = await Promise.all([
    server.createProfessional(),
    server.createCustomer(),
  ]);
  const site = await server.createSite(admin);
  const body = { kind: 'site_customer', email: customer.user.email, siteId: site.id };
  const code = await receiveCode(server.mailDirectory, {
    address: body.email,
    sendEmail: () => admin.api.post('/invitations', { body }),
  });
  await openMenuEntry(customer, 'Accept an invitation');

  await fillField('Invitation code', code.toLowerCase());
  await pressButton('Continue');
  await pressButton('Accept');
  await pressByRole('tab', 'Team');

  expect(await screen.findByText('Hélène Garnier (you)')).toBeOnTheScreen();
  expect(screen.getByText('Claire Morel')).toBeOnTheScreen();
});

test('a user who forgot their password signs in with an e-mailed code', async () => {
  const { user } = await server.createCustomer();
  const { services } = await renderApp(await server.createPhone());
  await pressButton('Forgot your password?');
  await fillField('E-mail', user.email);
  const code = await receiveCode(server.mailDirectory, {
    address: user.email,
    sendEmail: () => pressButton('Send the code').then(() => screen.findByLabelText('Code')),
  });

  await fillField('Code', code);
  await fillField('New password', 'a-new-password');
  await pressButton('Save and sign in');

  expect(await screen.findByText('No sites yet')).toBeOnTheScreen();
  expect(services.push.permissionRequestCount).toBe(1);
});

test('a user changes their e-mail address with a code sent to the new one', async () => {
  await openMenuEntry(await server.createCustomer(), 'Settings');
  await pressButton('Change e-mail address');
  await fillField('New e-mail address', 'new@example.com');
  await fillField('Current password', TEST_PASSWORD);
  const code = await receiveCode(server.mailDirectory, {
    address: 'new@example.com',
    sendEmail: () => pressButton('Send the code').then(() => screen.findByLabelText('Code')),
  });

  await fillField('Code', code);
  await pressButton('Confirm');

  expect(await screen.findByRole('button', { name: /new@example\.com/ })).toBeOnTheScreen();
});

test('the only member of a company deletes the company and then their account', async () => {
  const admin = await server.createProfessional();
  await openMenuEntry(admin, 'Settings');

  await pressButton('Delete account');
  await pressButton('Delete the company');
  await fillField('Your password', TEST_PASSWORD);
  await pressButton('Delete the company');
  await screen.findByText(/closes at once/);
  await fillField('Your password', TEST_PASSWORD);
  await pressButton('Delete my account');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  await expect(admin.api.get('/me')).rejects.toMatchObject({ status: 401 });
});
