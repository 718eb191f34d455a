import { screen, waitFor } from '@testing-library/react-native';

import { setUpServer } from '../support/realServer';
import { renderApp } from '../support/renderApp';
import { fillFields, pressByRole } from '../support/interactions';
import { ESE_INPUTS, LEVEL_INPUTS } from '../support/studies';

const server = setUpServer();

async function startStudy(kindName: RegExp, siteFields = {}) {
  const professional = await server.createProfessional({ planId: 'pro_solo' });
  const site = await server.createSite(professional, siteFields);
  const app = await renderApp(await server.createPhone(professional));
  await pressByRole('button', new RegExp(site.name));
  await pressByRole('button', 'New study');
  await pressByRole('button', kindName);
  return app;
}

async function openStoredDesign() {
  const professional = await server.createProfessional({ planId: 'pro_solo' });
  const { id: siteId } = await server.createSite(professional);
  const [mast] = ESE_INPUTS.masts;
  const inputs = { ...ESE_INPUTS, masts: [mast, { ...mast, deltaTUs: 45 }] };
  const study = await professional.api.post('/studies', { body: { siteId, kind: 'ese', inputs } });
  const app = await renderApp(await server.createPhone(professional));
  await screen.findByLabelText('Search 1 site');
  await app.openLink(`fulmara://studies/${study.id}`);
  await screen.findByRole('button', { name: 'Create 2 installations' });
  const listInstallations = async () =>
    (await professional.api.get('/installations', { params: { query: { siteId } } })).items;
  return { app, api: professional.api, listInstallations };
}

test('check 3: a level study of 20 × 10 × 10 m at Ng 2 and Cd 1 shows Ae 4,827 m² and Nd 0.0097', async () => {
  await startStudy(/Protection level study/);

  await fillFields({ Length: '20', Width: '10', Height: '10', 'Ground flash density Ng': '2' });
  await pressByRole('button', /Location factor/);
  await pressByRole('radio', /Isolated, with nothing nearby/);

  expect(await screen.findByText('4,827 m²')).toBeOnTheScreen();
  expect(screen.getByText('0.0097')).toBeOnTheScreen();
  expect(screen.getAllByText('Level IV')).not.toHaveLength(0);
});

test('check 4: an ESE design at level II with h 5 m and ΔT 30 µs shows Rp 54.5 m', async () => {
  await startStudy(/ESE rod design/);

  await pressByRole('radio', 'II');
  await fillFields({ 'Triggering advance ΔT': '30', 'Height above roof h': '5' });

  expect(await screen.findByText('54.5 m')).toBeOnTheScreen();
});

test('check 4: an ESE design with h 1.5 m shows "Mast too short" and no radius', async () => {
  await startStudy(/ESE rod design/);
  await pressByRole('radio', 'II');
  await screen.findByText('54.5 m');

  await fillFields({ 'Height above roof h': '1,5' });

  expect(await screen.findByText('Mast too short: enter at least 2 m.')).toBeOnTheScreen();
  expect(screen.queryByText('54.5 m')).not.toBeOnTheScreen();
});

test('a saved study reopens from its site with the source of its Ng', async () => {
  const app = await startStudy(/Protection level study/, LEVEL_INPUTS);
  await fillFields({ 'Source of the value': 'National map', 'Study name': 'Workshop' });
  await pressByRole('button', 'Save study');
  await screen.findByRole('button', { name: 'Duplicate' });

  app.goBack();
  await pressByRole('button', /^Workshop/);

  expect(await screen.findByText('National map')).toBeOnTheScreen();
  expect(screen.getByText('4,827 m²')).toBeOnTheScreen();
});

test('a conventional design says when the angle method does not apply', async () => {
  await startStudy(/Conventional design/, LEVEL_INPUTS);
  await fillFields({ 'Rod height above roof': '10' });
  expect(await screen.findByText('45.2°')).toBeOnTheScreen();

  await fillFields({ 'Rod height above roof': '21' });

  expect(await screen.findByText('The angle method does not apply.')).toBeOnTheScreen();
});

test('applying a lightest solution makes the risk of a preset house tolerable', async () => {
  await startStudy(/Risk assessment/, LEVEL_INPUTS);
  await pressByRole('radio', 'House');
  await pressByRole('radio', 'Risk');
  await screen.findByText('Too high');

  await pressByRole('button', /Protection system: Level\sIV/);

  expect(await screen.findByText('Tolerable')).toBeOnTheScreen();
});

test('a design creates one installation per rod when the connection returns', async () => {
  const { app, listInstallations } = await openStoredDesign();
  app.setAirplaneMode(true);

  await pressByRole('button', 'Create 2 installations');
  await screen.findByText('The site has 2 installations from this design.');
  app.setAirplaneMode(false);

  await waitFor(async () => expect(await listInstallations()).toHaveLength(2));
  expect(await listInstallations()).toContainEqual(
    expect.objectContaining({
      name: 'Rod 2',
      type: 'ese_rod',
      standard: 'nf_c_17_102',
      level: 'II',
      deltaTUs: 45,
    }),
  );
});

test('a design explains that it does not restore a deleted installation', async () => {
  const { api, listInstallations } = await openStoredDesign();
  await pressByRole('button', 'Create 2 installations');
  await waitFor(async () => expect(await listInstallations()).toHaveLength(2));
  const [{ id }] = await listInstallations();
  await api.delete('/installations/{id}', { params: { path: { id } } });

  await pressByRole('button', 'Create 1 installation');

  expect(await screen.findByText(/An installation of this design was deleted/)).toBeOnTheScreen();
});
