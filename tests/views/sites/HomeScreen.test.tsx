import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ListRow } from '../../../src/components';
import { HomeScreen } from '../../../src/views/sites/HomeScreen';
import { buildCustomer, buildPage, buildSite } from '../../support/builders';
import { buildErrorResponse } from '../../support/fakeServer';
import { renderScreen } from '../../support/render';
import { createPhoneWithFakeServer } from '../../support/testPhone';

const clinic = buildSite({ name: 'Écully clinic', customerName: 'Cèdres Bleus' });
const silo = buildSite({ name: 'Vienne silo', status: 'due', overdueDayCount: 12 });
const tower = buildSite({ name: 'Water tower', status: 'alert' });
const sites = [silo, clinic, tower];

function listRowProps() {
  return screen.UNSAFE_queryAllByType(ListRow).map((row) => row.props);
}

function listRowTitles() {
  return listRowProps().map(({ title }) => title);
}

async function renderHome(options = { sites }) {
  const context = await renderScreen(HomeScreen, options);
  await screen.findByRole('searchbox');
  return context;
}

test('opens the site whose row is tapped', async () => {
  const { navigations } = await renderHome();

  fireEvent.press(screen.getByRole('button', { name: /Vienne silo/ }));

  expect(navigations).toEqual([{ name: 'SiteDetail', params: { siteId: silo.id } }]);
});

test.each([
  ['Inspection 12 days late', { status: 'due', overdueDayCount: 12 }],
  ['2 open defects', { status: 'defect', openDefectCount: 2 }],
  ['Next inspection 8 Feb 2040', { nextInspectionOn: '2040-02-08' }],
  [
    'Check by 8 Feb 2040, after a strike',
    { labels: ['check_after_strike'], strikeDueOn: '2040-02-08' },
  ],
  ['Sensor fault', { labels: ['sensor_fault'] }],
  ['Never inspected', { labels: ['never_inspected'] }],
  ['No installation recorded', { labels: ['no_installation'] }],
  ['Approximate location', { labels: ['approximate_location'] }],
  ['Not monitored', { labels: ['not_monitored'] }],
])('shows "%s" beside the status', async (expectedText, overrides) => {
  await renderHome({ sites: [buildSite(overrides)] });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each(['ecully', 'CEDRES'])(
  'finds a site by "%s", ignoring accents and case',
  async (query) => {
    await renderHome();

    fireEvent.changeText(screen.getByLabelText('Search 3 sites'), query);

    await waitFor(() => expect(listRowTitles()).toEqual(['Écully clinic']));
  },
);

test('filters by a status chip that shows its count', async () => {
  await renderHome();

  fireEvent.press(screen.getByRole('radio', { name: 'Due 1' }));

  await waitFor(() => expect(listRowTitles()).toEqual(['Vienne silo']));
});

test('offers to show all sites when nothing matches', async () => {
  await renderHome();
  fireEvent.changeText(screen.getByRole('searchbox'), 'lighthouse');

  fireEvent.press(screen.getByRole('button', { name: 'Show all sites' }));

  await waitFor(() => expect(listRowTitles()).toHaveLength(3));
});

test.each([
  ['SiteEditor', 1],
  ['SiteEditor', undefined],
  ['Subscription', 0],
])(
  '"Add site" opens %s when remainingSiteCount is %s',
  async (expectedName, remainingSiteCount) => {
    const { navigations } = await renderHome({
      sites,
      user: buildCustomer({ remainingSiteCount }),
    });

    fireEvent.press(screen.getByRole('button', { name: 'Add site' }));

    expect(navigations).toMatchObject([{ name: expectedName }]);
  },
);

test('offers a spreadsheet import to a professional with no sites', async () => {
  const { navigations } = await renderScreen(HomeScreen);

  fireEvent.press(await screen.findByRole('button', { name: 'Import from a spreadsheet' }));

  expect(navigations).toEqual([{ name: 'SiteImport' }]);
});

test('loads the sites on retry after a failure', async () => {
  const replies = [buildErrorResponse(429, 'rate_limited')];
  await renderScreen(HomeScreen, { routes: { 'GET /sites': () => replies.at(-1) } });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  replies.push(buildPage(sites));

  fireEvent.press(retryButton);

  expect(await screen.findByText('Vienne silo')).toBeOnTheScreen();
});

test('says since when lightning data is unavailable', async () => {
  const monitoringStaleSince = new Date(2020, 4, 14, 16, 42).toISOString();

  await renderHome({
    sites: [clinic, buildSite({ monitoringState: 'stale', monitoringStaleSince })],
  });

  expect(screen.getByText('Lightning data unavailable since 14 May 2020, 16:42')).toBeOnTheScreen();
});

test('stops reporting live monitoring while the phone is offline', async () => {
  const { setAirplaneMode } = await renderHome();
  const indicator = screen.getByText('Monitoring live');

  setAirplaneMode(true);

  expect(indicator).toHaveTextContent('Offline');
});

describe('with the last site of the plan created offline', () => {
  async function renderWithQueuedSite() {
    const context = await renderHome({ sites, user: buildCustomer({ remainingSiteCount: 1 }) });
    context.setAirplaneMode(true);
    const input = { name: 'Barn', address: 'Mornant' };
    await act(() => context.stores.queue.save({ kind: 'site', recordId: 'barn', input }));
    return context;
  }

  test('marks the site as waiting to sync', async () => {
    await renderWithQueuedSite();

    expect(screen.getByRole('button', { name: /Barn/ })).toHaveTextContent(/Waiting to sync/);
  });

  test('"Add site" opens Subscription', async () => {
    const { navigations } = await renderWithQueuedSite();

    fireEvent.press(screen.getByRole('button', { name: 'Add site' }));

    expect(navigations).toMatchObject([{ name: 'Subscription' }]);
  });
});

describe('with 5,000 cached sites and no reply to the list request', () => {
  const pendingReplies = [];

  // An unanswered request would leave its timeout running.
  afterEach(() => pendingReplies.splice(0).forEach((resolve) => resolve(buildPage([]))));

  async function renderFromCache() {
    const manySites = Array.from({ length: 5000 }, (_, index) =>
      buildSite({ name: `Site ${1000 + index}` }),
    );
    const { phone, server, services } = await createPhoneWithFakeServer({ sites: manySites });
    const stores = await phone.startStores();
    await stores.siteRefresher.refreshAll();
    stores.session.suspend();

    const routes = { 'GET /sites': () => new Promise((resolve) => pendingReplies.push(resolve)) };
    return renderHome({ services, user: server.user, sites: manySites, routes });
  }

  test('renders the first rows from the cache', async () => {
    await renderFromCache();

    expect(listRowTitles()[0]).toBe('Site 1000');
    expect(listRowTitles().length).toBeLessThan(50);
  });

  test('renders only one row again after an alert', async () => {
    const { server, emitEvent } = await renderFromCache();
    const previousProps = listRowProps();
    server.sites[3].status = 'alert';

    emitEvent('site:changed', { id: server.sites[3].id });
    await screen.findByRole('radio', { name: 'Alert 1' });

    // A row that renders again passes a new props object to its ListRow.
    const changedProps = listRowProps().filter((props) => !previousProps.includes(props));
    expect(changedProps.map(({ title }) => title)).toEqual(['Site 1003']);
  });
});
