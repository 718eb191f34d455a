import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildSite } from '../../support/builders';
import { renderApp } from '../../support/renderApp';
import { createPhoneWithFakeServer } from '../../support/testPhone';

const site = buildSite();
const siteLink = `fulmara://sites/${site.id}`;

async function launchApp({ link, isSignedIn = true } = {}) {
  Linking.getInitialURL.mockResolvedValue(link);
  const { phone, server } = await createPhoneWithFakeServer({ sites: [site], isSignedIn });
  server.setRoutes({ 'POST /auth/login': { token: 'token', user: server.user } });
  return renderApp(phone);
}

it('opens the site of a pressed notification', async () => {
  const app = await launchApp();

  app.openLink(siteLink);

  await waitFor(() => expect(app.getHeaderTitle()).toBe(site.name));
});

it('returns to the tabs for the link of a tab', async () => {
  const app = await launchApp({ link: siteLink });

  app.openLink('fulmara://alerts');

  expect(
    await screen.findByRole('tab', { name: 'Alerts', includeHiddenElements: true }),
  ).toBeSelected();
});

it('goes back to Home from the link that launched the app', async () => {
  const app = await launchApp({ link: siteLink });
  expect(app.getHeaderTitle()).toBe(site.name);

  app.goBack();

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

it('opens a link after the sign-in that it had to wait for', async () => {
  const app = await launchApp({ link: siteLink, isSignedIn: false });

  fireEvent.changeText(screen.getByLabelText('E-mail'), 'claire@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'correct horse');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  await waitFor(() => expect(app.getHeaderTitle()).toBe(site.name));
});

it('stays on Home for an unknown link', async () => {
  const app = await launchApp();

  app.openLink('fulmara://unknown/1');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});
