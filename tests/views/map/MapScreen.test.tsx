import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { MapScreen } from '../../../src/views/map/MapScreen';
import { buildSite } from '../../support/builders';
import { buildErrorResponse } from '../../support/fakeServer';
import { createTestServices } from '../../support/fakes';
import { renderScreen } from '../../support/render';

const warehouse = buildSite({ name: 'Warehouse', lat: 45.668, lng: 4.902 });
const gatehouse = buildSite({ name: 'Gatehouse', lat: 45.669, lng: 4.904, status: 'alert' });
const porto = { lat: 41.15, lng: -8.61 };

function buildStrikeCluster(ageHours, overrides) {
  const lastStrikeAt = new Date(Date.now() - ageHours * 3_600_000).toISOString();
  return { lat: 45.66, lng: 4.9, strikeCount: 1, lastStrikeAt, isSimulated: false, ...overrides };
}

async function renderMap({ clusters = [], sites = [warehouse], routes, services } = {}) {
  const context = await renderScreen(MapScreen, {
    sites,
    services,
    routes: { 'GET /strike-overlay': { clusters }, ...routes },
  });
  await screen.findByTestId('map');
  return context;
}

function getMapProps() {
  return screen.getByTestId('map').props;
}

function listCircles(idPrefix) {
  return getMapProps().circles.filter(({ id }) => id.startsWith(idPrefix));
}

describe('position', () => {
  test('centers on the first site without the location permission', async () => {
    await renderMap();

    expect(getMapProps().region).toMatchObject({ lat: warehouse.lat, lng: warehouse.lng });
  });

  test('centers on the user with the location permission', async () => {
    const services = createTestServices();
    services.location.result = { status: 'located', coordinate: porto, accuracyM: 10 };

    await renderMap({ services });

    await waitFor(() => expect(getMapProps().region).toMatchObject(porto));
  });

  test('says so when the requested position is unavailable', async () => {
    const { services } = await renderMap();
    services.location.result = { status: 'unavailable' };

    fireEvent.press(screen.getByRole('button', { name: 'Go to my position' }));

    expect(await screen.findByText('Your position could not be found.')).toBeOnTheScreen();
  });

  test('brings a distant site into view on "Show all sites"', async () => {
    await renderMap({ sites: [warehouse, buildSite({ name: 'Wine cellar', ...porto })] });

    fireEvent.press(screen.getByRole('button', { name: 'Show all sites' }));

    expect(await screen.findByRole('button', { name: 'Wine cellar, OK' })).toBeOnTheScreen();
  });
});

describe('sites', () => {
  test('opens the site whose pin is tapped', async () => {
    const { navigations } = await renderMap();

    fireEvent.press(screen.getByRole('button', { name: 'Warehouse, OK' }));

    expect(navigations).toEqual([{ name: 'SiteDetail', params: { siteId: warehouse.id } }]);
  });

  test('does not show a site as OK while it needs a check after a strike', async () => {
    await renderMap({ sites: [{ ...warehouse, labels: ['check_after_strike'] }] });

    expect(screen.getByRole('button', { name: 'Warehouse, To check' })).toBeOnTheScreen();
  });

  test('draws the alert radius of a site', async () => {
    await renderMap();

    expect(listCircles('ring')).toMatchObject([{ radiusM: 5000 }]);
  });

  test('draws no alert radius that is smaller than its pin', async () => {
    await renderMap();

    const { lat, lng } = warehouse;
    fireEvent(screen.getByTestId('map'), 'regionChange', { lat, lng, latDelta: 9, lngDelta: 9 });

    await waitFor(() => expect(listCircles('ring')).toEqual([]));
  });

  test('separates neighboring sites when their cluster is tapped', async () => {
    await renderMap({ sites: [warehouse, gatehouse] });

    fireEvent.press(screen.getByRole('button', { name: '2 sites' }));

    expect(await screen.findByRole('button', { name: 'Gatehouse, Alert' })).toBeOnTheScreen();
  });

  test('offers a choice among sites at the same position', async () => {
    const { navigations } = await renderMap({ sites: [warehouse, buildSite({ name: 'Office' })] });

    fireEvent.press(screen.getByRole('button', { name: '2 sites' }));
    fireEvent.press(await screen.findByRole('button', { name: /Warehouse/ }));

    await waitFor(() => expect(navigations).toMatchObject([{ params: { siteId: warehouse.id } }]));
  });

  test('counts the sites that have no location', async () => {
    await renderMap({ sites: [buildSite({ lat: undefined, lng: undefined })] });

    expect(screen.getByText('1 site has no location and is not shown.')).toBeOnTheScreen();
  });
});

describe('strikes', () => {
  test('counts only the strikes in view', async () => {
    await renderMap({
      clusters: [buildStrikeCluster(1, { strikeCount: 3 }), buildStrikeCluster(1, porto)],
    });

    expect(await screen.findByText('3 strikes in this area in 24 h')).toBeOnTheScreen();
  });

  test('fades strikes with age and omits those over 24 hours old', async () => {
    await renderMap({ clusters: [0.5, 3, 20, 25].map((ageHours) => buildStrikeCluster(ageHours)) });

    await waitFor(() =>
      expect(listCircles('strike').map(({ fillColor }) => fillColor)).toEqual([
        '#FFC53Dff',
        '#FFC53D99',
        '#FFC53D4d',
      ]),
    );
  });

  test('labels simulated strikes', async () => {
    await renderMap({ clusters: [buildStrikeCluster(1, { isSimulated: true })] });

    expect(await screen.findByText('Includes simulated events')).toBeOnTheScreen();
  });

  test.each([
    ['No strike reported in this area in 24 h', 'live'],
    ['Strikes may be missing from this map', 'stale'],
    ['Strikes may be missing from this map', 'unavailable'],
  ])('says "%s" when monitoring is %s', async (expectedText, monitoringState) => {
    await renderMap({ sites: [buildSite({ monitoringState })] });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('does not report an area as calm when no monitored site is in it', async () => {
    await renderMap();

    fireEvent(screen.getByTestId('map'), 'regionChange', { ...porto, latDelta: 1, lngDelta: 1 });

    expect(await screen.findByText('Strikes may be missing from this map')).toBeOnTheScreen();
  });

  test('says that strikes could not be loaded', async () => {
    await renderMap({ routes: { 'GET /strike-overlay': buildErrorResponse(429, 'rate_limited') } });

    expect(await screen.findByText('Strikes could not be loaded')).toBeOnTheScreen();
  });

  test('keeps the last strikes and gives their time while offline', async () => {
    const { setAirplaneMode } = await renderMap({ clusters: [buildStrikeCluster(1)] });
    await screen.findByText('1 strike in this area in 24 h');

    setAirplaneMode(true);

    expect(await screen.findByText(/^Offline – last data at \d\d:\d\d$/)).toBeOnTheScreen();
    expect(listCircles('strike')).toHaveLength(1);
  });
});
