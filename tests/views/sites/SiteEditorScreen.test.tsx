import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SiteEditorScreen } from '../../../src/views/sites/editor/SiteEditorScreen';
import { buildCustomer, buildSite } from '../../support/builders';
import { buildErrorResponse } from '../../support/fakeServer';
import { renderScreen } from '../../support/render';

const lyon = { name: 'Lyon', country: 'FR', countryName: 'France', lat: 45.75, lng: 4.85 };
const namesakes = [
  { name: 'Valencia', country: 'ES', countryName: 'Spain', lat: 39.47, lng: -0.38 },
  { name: 'Valencia', country: 'VE', countryName: 'Venezuela', lat: 10.16, lng: -68 },
];
const saveRoutes = {
  'POST /sites': ({ body }) => buildSite(body),
  'PUT /sites/{id}': ({ body, params }) => buildSite({ ...body, ...params, version: 2 }),
};

function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
}

function pressButton(name) {
  return act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

async function renderNewSite({ towns = [lyon], routes, user } = {}) {
  const context = await renderScreen(SiteEditorScreen, {
    user,
    routes: { ...saveRoutes, 'GET /geocode': { items: towns }, ...routes },
  });
  fillFields({ 'Site name': 'Workshop', Address: '12 main street' });
  return context;
}

function renderExistingSite(site) {
  return renderScreen(SiteEditorScreen, {
    params: { siteId: site.id },
    sites: [site],
    routes: { ...saveRoutes, 'GET /geocode': { items: [lyon] } },
  });
}

async function saveAndGetBody(server, route = 'POST /sites') {
  await pressButton('Save site');
  await waitFor(() => expect(server.getRequests(route)).toHaveLength(1));
  return server.getRequests(route)[0].body;
}

describe('saving', () => {
  test('sends no value for the fields left empty', async () => {
    const { server } = await renderNewSite();

    expect(await saveAndGetBody(server)).toEqual({
      id: expect.any(String),
      name: 'Workshop',
      address: '12 main street',
      alertRadiusKm: 5,
    });
  });

  test('keeps every other field when one is edited', async () => {
    const fields = {
      address: 'Quai Riondet, Vienne',
      lat: 45.519,
      lng: -4.865712,
      locationPrecision: 'exact',
      lengthM: 1.125,
      widthM: 16,
      heightM: 44.5,
      locationFactor: 0.25,
      flashDensity: 2.1,
      alertRadiusKm: 8,
      inspectionRadiusKm: 0.5,
      customerName: 'Coopérative',
      customerEmail: 'silo@example.com',
      customerPhone: '04 00 00 00 00',
      externalReference: 'C-0042',
    };
    const { server } = await renderExistingSite(buildSite(fields));

    fillFields({ 'Site name': 'Silo' });

    expect(await saveAndGetBody(server, 'PUT /sites/{id}')).toEqual({
      ...fields,
      name: 'Silo',
      version: 1,
    });
  });

  test('opens the queued site when the phone is offline', async () => {
    const { navigations, setAirplaneMode, stores } = await renderNewSite();
    setAirplaneMode(true);

    await pressButton('Save site');

    await waitFor(() => expect(navigations).toHaveLength(1));
    const [{ recordId }] = stores.queue.store.getState().operations;
    expect(navigations).toEqual([{ name: 'SiteDetail', params: { siteId: recordId } }]);
  });

  test('keeps the typed values and shows the field error after a 422', async () => {
    const refusal = buildErrorResponse(422, 'invalid', 'Check the form.', { name: 'Not allowed.' });
    await renderNewSite({ routes: { 'POST /sites': refusal } });

    await pressButton('Save site');

    expect(await screen.findByText('Not allowed.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Site name')).toHaveDisplayValue('Workshop');
  });

  test.each([
    [{ Latitude: '91', Longitude: '4' }, 'Enter 90 or less.'],
    [{ Latitude: '45' }, 'Fill in this field.'],
    [{ 'Alert radius': '21' }, 'Enter 20 or less.'],
    [{ 'Inspection radius': '6' }, 'This cannot exceed the alert radius.'],
    [{ Height: '0' }, 'Enter more than 0.'],
  ])('refuses %j with "%s"', async (textsByLabel, expectedMessage) => {
    await renderNewSite();
    fillFields(textsByLabel);

    await pressButton('Save site');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('stays open when the user goes back with unsaved changes', async () => {
    const { goBack, isScreenOpen } = await renderNewSite();

    goBack();

    expect(isScreenOpen()).toBe(true);
  });
});

describe('location', () => {
  test('names the town that the address is in', async () => {
    await renderNewSite();

    expect(await screen.findByText('Centre of Lyon, France')).toBeOnTheScreen();
  });

  test('warns that an unknown town gets no alerts', async () => {
    await renderNewSite({ towns: [] });

    expect(await screen.findByText(/gets no lightning alerts/)).toBeOnTheScreen();
  });

  test('asks for the town instead of saving an ambiguous address', async () => {
    const { server } = await renderNewSite({ towns: namesakes });

    await pressButton('Save site');

    expect(await screen.findByText('Choose the town, or drop a pin.')).toBeOnTheScreen();
    expect(server.getRequests('POST /sites')).toEqual([]);
  });

  test('saves the chosen town as approximate', async () => {
    const { server } = await renderNewSite({ towns: namesakes });

    fireEvent.press(await screen.findByText('Venezuela'));

    expect(await saveAndGetBody(server)).toMatchObject({
      lat: 10.16,
      lng: -68,
      locationPrecision: 'locality',
    });
  });

  test('drops an approximate position when the address changes', async () => {
    const { server } = await renderExistingSite(buildSite({ locationPrecision: 'locality' }));

    fillFields({ Address: '12 rue Garibaldi, Lyon' });

    expect(await saveAndGetBody(server, 'PUT /sites/{id}')).not.toHaveProperty('lat');
  });

  test('saves typed coordinates as exact', async () => {
    const { server } = await renderNewSite();

    fillFields({ Latitude: '41,149', Longitude: '-8.611' });

    expect(await saveAndGetBody(server)).toMatchObject({
      lat: 41.149,
      lng: -8.611,
      locationPrecision: 'exact',
    });
  });

  test('saves the position of the phone', async () => {
    const { server, services } = await renderNewSite();
    services.location.result = {
      status: 'located',
      coordinate: { lat: 45.7640431, lng: 0 },
      accuracyM: 8,
    };

    await pressButton('Use my position');

    expect(await saveAndGetBody(server)).toMatchObject({ lat: 45.764043, lng: 0 });
  });

  test('explains a refused location permission', async () => {
    await renderNewSite();

    await pressButton('Use my position');

    expect(await screen.findByText('Location access is off')).toBeOnTheScreen();
  });

  test('saves a pin dropped without the location permission', async () => {
    const { server } = await renderNewSite();
    await pressButton('Drop a pin');

    fireEvent.press(await screen.findByTestId('map'), { lat: 45.7701, lng: 4.8512 });
    await pressButton('Use this location');

    expect(await saveAndGetBody(server)).toMatchObject({
      lat: 45.7701,
      lng: 4.8512,
      locationPrecision: 'exact',
    });
  });
});

test('does not ask a customer for customer details', async () => {
  await renderNewSite({ user: buildCustomer() });

  expect(screen.queryByLabelText('Customer name')).toBeNull();
});
