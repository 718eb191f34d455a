import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildUser } from '../../support/builders';
import { buildErrorResponse } from '../../support/fakeServer';
import { renderApp } from '../../support/renderApp';
import { createPhoneWithFakeServer } from '../../support/testPhone';

const session = { token: 'secret-token', user: buildUser() };

async function renderSignedOutApp(routes = {}) {
  const { phone, server } = await createPhoneWithFakeServer({
    isSignedIn: false,
    user: session.user,
    routes: { 'POST /auth/login': session, 'POST /auth/signup': session, ...routes },
  });
  return { server, app: await renderApp(phone) };
}

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const fillField = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const waitForTabs = () => screen.findByRole('tab', { name: 'Home' });

function signIn() {
  fillField('E-mail', 'claire@example.com');
  fillField('Password', 'correct horse');
  pressButton('Sign in');
}

function fillSignUpForm(accountType) {
  pressButton('Sign up');
  fireEvent.press(screen.getByRole('radio', { name: accountType }));
  fillField('Full name', 'Claire Morel');
  fillField('E-mail', 'claire@example.com');
  fillField('Password', 'correct horse');
}

describe('Sign in', () => {
  it('keeps the token out of plain storage', async () => {
    const { app } = await renderSignedOutApp();

    signIn();
    await waitForTabs();

    expect([...app.services.storage.items.values()].join()).not.toContain(session.token);
  });

  it('stays signed in after a restart without a connection', async () => {
    const { app } = await renderSignedOutApp();
    signIn();
    await waitForTabs();

    app.setAirplaneMode(true);
    await app.restart();

    expect(await waitForTabs()).toBeVisible();
  });

  it('shows the server’s message and keeps the form after a wrong password', async () => {
    await renderSignedOutApp({
      'POST /auth/login': buildErrorResponse(401, 'invalid_credentials', 'Wrong password.'),
    });

    signIn();

    expect(await screen.findByText('Wrong password.')).toBeVisible();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('claire@example.com');
  });

  it('explains that the session ended after a 401', async () => {
    await renderSignedOutApp({ 'GET /me': buildErrorResponse(401, 'unauthenticated') });

    signIn();

    expect(await screen.findByText(/Your session has ended/)).toBeVisible();
  });

  it('changes language before any account exists', async () => {
    await renderSignedOutApp();

    pressButton(/Language/);
    fireEvent.press(await screen.findByRole('radio', { name: 'Español' }));

    expect(await screen.findByRole('button', { name: 'Iniciar sesión' })).toBeVisible();
  });
});

describe('Sign up', () => {
  it('sends the role, company and language of a professional', async () => {
    const { server } = await renderSignedOutApp();

    fillSignUpForm('Professional');
    fillField(/Company name/, 'Rhône Foudre');
    pressButton('Create account');
    await waitForTabs();

    expect(server.getRequests('POST /auth/signup')[0].body).toEqual({
      accountType: 'professional',
      displayName: 'Claire Morel',
      email: 'claire@example.com',
      password: 'correct horse',
      companyName: 'Rhône Foudre',
      language: 'en',
    });
  });

  it('asks for the notification permission once the account exists', async () => {
    const { app } = await renderSignedOutApp();

    fillSignUpForm('Customer');
    pressButton('Create account');

    await waitFor(() => expect(app.services.push.permissionRequestCount).toBe(1));
  });

  it('shows the server’s error for a wrong invitation code', async () => {
    const fields = { invitationCode: 'This code has expired.' };
    await renderSignedOutApp({
      'POST /auth/signup': buildErrorResponse(422, 'invalid', 'Check the form.', fields),
    });

    fillSignUpForm('Customer');
    fillField(/Invitation code/, 'ABCD');
    pressButton('Create account');

    expect(await screen.findByText('This code has expired.')).toBeVisible();
  });

  it('asks before leaving a filled form', async () => {
    const { app } = await renderSignedOutApp();
    fillSignUpForm('Customer');

    app.goBack();

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
    expect(app.getHeaderTitle()).toBe('Sign up');
  });
});
