import { screen, waitFor } from '@testing-library/react-native';
import { en } from '../../src/locales/en';
import { es } from '../../src/locales/es';
import { setUpServer } from '../support/realServer';
import { renderApp } from '../support/renderApp';
import { pressButton, pressByRole } from '../support/interactions';

const server = setUpServer();

const TABS = ['Home', 'Map', 'Alerts', 'Messages', 'More'];
// Settings comes last, because the language is switched there.
const MENU_ROUTES = [
  ...Object.keys(en.navigation.menu).filter((route) => !['BackOffice', 'Settings'].includes(route)),
  'Settings',
];

/** Returns the texts and accessible names of the open screen. */
async function readLabels() {
  await waitFor(() =>
    expect(screen.queryAllByRole('progressbar', { name: /^(Loading|Cargando)$/ })).toHaveLength(0),
  );
  return [
    ...screen.queryAllByText(/./).flatMap((element) => element.children),
    ...screen
      .queryAllByLabelText(/./)
      .map(({ props }) => props.accessibilityLabel ?? props['aria-label']),
  ].filter((label) => typeof label === 'string' && /[a-z]{3}/.test(label));
}

/** Opens every tab and every entry of More, and stays on Settings. */
async function collectLabels(app, { navigation }) {
  const labels = [];
  for (const tab of TABS) {
    await pressByRole('tab', navigation.tabs[tab]);
    labels.push(...(await readLabels()));
  }
  for (const route of MENU_ROUTES) {
    await pressButton(navigation.menu[route]);
    labels.push(app.getHeaderTitle(), ...(await readLabels()));
    if (route !== 'Settings') {
      app.goBack();
    }
  }
  return new Set(labels);
}

test('check 10: switching the language to Spanish changes the labels of every main screen', async () => {
  const account = await server.createProfessional({ planId: 'pro_team' });
  const site = await server.createSite(account);
  const app = await renderApp(await server.createPhone(account));
  const englishLabels = await collectLabels(app, en);

  await pressButton(/Language/);
  await pressByRole('radio', 'Español');
  await screen.findByText('Cerrar sesión');
  app.goBack();
  const spanishLabels = await collectLabels(app, es);

  const { displayName, companyName, email } = account.user;
  const userTexts = [displayName, companyName, email, site.name, site.address];
  const spanishTexts = JSON.stringify(es);
  const untranslatedLabels = [...spanishLabels].filter(
    (label) =>
      englishLabels.has(label) &&
      !spanishTexts.includes(`:${JSON.stringify(label)}`) &&
      !userTexts.some((text) => label.startsWith(text)),
  );
  expect(spanishLabels.size).toBeGreaterThan(50);
  expect(untranslatedLabels).toEqual([]);
}, 300_000);

test('the server answers in Spanish after the switch, which also survives a restart', async () => {
  const account = await server.createCustomer();
  const app = await renderApp(await server.createPhone(account));
  await pressByRole('tab', 'More');
  await pressButton('Settings');
  await pressButton(/Language/);
  await pressByRole('radio', 'Español');
  await screen.findByText('Cerrar sesión');

  await app.restart();

  expect(await screen.findByRole('tab', { name: 'Inicio' })).toBeOnTheScreen();
  await expect(account.api.get('/company')).rejects.toThrow(/no existe/);
});
