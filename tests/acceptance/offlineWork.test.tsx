import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createDeferred } from '../support/async';
import { pressButton } from '../support/interactions';
import { setUpServer } from '../support/realServer';
import { renderApp } from '../support/renderApp';
import { buildInspectionInput, buildInstallationInput, siteInput } from '../support/sync/inputs';

const server = setUpServer();
let api, app, site, installation;

const fillField = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
const fetchItems = async (path) => (await api.get(path)).items;
const buildPath = ({ id }) => ({ params: { path: { id } } });

async function chooseFirstVerdict(name) {
  fireEvent.press((await screen.findAllByRole('radio', { name }))[0]);
}

/** Waits for the offline copy, switches airplane mode on, and opens the site for the first time. */
async function openSiteOffline() {
  app.openLink('fulmara://sync');
  await screen.findByText(/^1 site available offline/);
  app.goBack();
  app.setAirplaneMode(true);
  await pressButton(new RegExp(site.name));
}

async function launchApp(prepareRecords = async () => {}) {
  const account = await server.createProfessional();
  ({ api } = account);
  site = await server.createSite(account);
  installation = await api.post('/installations', { body: buildInstallationInput(site.id) });
  await prepareRecords();
  app = await renderApp(await server.createPhone(account));
  await openSiteOffline();
}

it('check 9: a draft saved in airplane mode shows 1 pending and syncs when the connection returns', async () => {
  await launchApp();
  await pressButton('Start inspection');
  await chooseFirstVerdict('OK');
  await pressButton('Save draft');
  await screen.findByRole('button', { name: 'Resume draft' });
  expect(screen.getByText('Offline · 1 pending · saved on this phone')).toBeVisible();
  expect(await fetchItems('/inspections')).toEqual([]);

  app.setAirplaneMode(false);

  await waitFor(() => expect(screen.queryByText(/1 pending/)).toBeNull());
  const inspections = await fetchItems('/inspections');
  expect(inspections).toMatchObject([{ state: 'draft' }]);
  expect(inspections[0].items[0]).toMatchObject({ verdict: 'ok' });
});

it('restores every answer after a kill while the camera is open', async () => {
  await launchApp();
  const takePhoto = jest
    .spyOn(app.services.photos, 'takePhoto')
    .mockReturnValue(createDeferred().promise);
  await pressButton('Start inspection');
  await chooseFirstVerdict('Warning');
  await fillField('Note', 'Loose clamp');
  fireEvent.press(screen.getAllByRole('button', { name: 'Add photo' })[0]);
  await pressButton('Take a photo');
  await waitFor(() => expect(takePhoto).toHaveBeenCalled());

  await app.restart();
  await pressButton(new RegExp(site.name));
  await pressButton('Resume draft');

  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Loose clamp');
  expect(screen.getAllByRole('radio', { name: 'Warning' })[0]).toBeChecked();
});

it('shows both values after a version conflict, and saves the chosen ones', async () => {
  await launchApp();
  await pressButton('Edit site');
  await fillField('Site name', 'Name from the phone');
  await fillField(/^Reference/, 'A-12');
  await pressButton('Save site');
  await screen.findByText(/1 pending/);
  await api.put('/sites/{id}', {
    ...buildPath(site),
    body: { ...siteInput, name: 'Name from the office', heightM: 12, version: 1 },
  });
  app.setAirplaneMode(false);

  await pressButton('1 item could not be synced');
  await pressButton('Compare and choose');
  expect(await screen.findByRole('radio', { name: 'Name from the phone' })).toBeChecked();
  fireEvent.press(screen.getByRole('radio', { name: 'Name from the office' }));
  await pressButton('Save these values');

  await screen.findByText('Everything is synced');
  expect(await fetchItems('/sites')).toMatchObject([
    { name: 'Name from the office', heightM: 12, externalReference: 'A-12' },
  ]);
});

it('replaces the form with the comparison when a colleague saved first', async () => {
  await launchApp();
  app.setAirplaneMode(false);
  await pressButton('Edit site');
  await fillField('Site name', 'Name from the phone');
  await api.put('/sites/{id}', {
    ...buildPath(site),
    body: { ...siteInput, name: 'Name from the office', version: 1 },
  });
  await screen.findAllByText('Name from the office', { includeHiddenElements: true });

  await pressButton('Save site');

  expect(await screen.findByText('Changed on both')).toBeVisible();
});

it('saves answers as a new inspection when their draft was finished elsewhere', async () => {
  await launchApp(() => api.post('/inspections', { body: buildInspectionInput(installation.id) }));
  await pressButton('Resume draft');
  await chooseFirstVerdict('OK');
  const [draft] = await fetchItems('/inspections');
  await api.put('/inspections/{id}', {
    ...buildPath(draft),
    body: buildInspectionInput(installation.id, { state: 'final', version: 1 }),
  });
  app.setAirplaneMode(false);

  await pressButton('1 item could not be synced');
  await pressButton('Save as a new inspection');

  await screen.findByText('Everything is synced');
  expect((await fetchItems('/inspections')).map(({ state }) => state).sort()).toEqual([
    'draft',
    'final',
  ]);
});

describe('an inspection of an installation that was deleted meanwhile', () => {
  beforeEach(async () => {
    await launchApp();
    await pressButton('Start inspection');
    await chooseFirstVerdict('Warning');
    await fillField('Note', 'Loose clamp');
    await api.delete('/installations/{id}', buildPath(installation));
    app.setAirplaneMode(false);
    await pressButton('1 item could not be synced');
  });

  it('can still be read', async () => {
    await pressButton('View the answers');

    expect(await screen.findByText('Loose clamp')).toBeVisible();
  });

  it('can be discarded', async () => {
    await pressButton('Discard');
    await pressButton('Discard for good');

    expect(await screen.findByText('Everything is synced')).toBeVisible();
  });
});
