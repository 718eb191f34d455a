import { AppState } from 'react-native';

import {
  MAX_SITE_REFRESH_COUNT,
  SITE_CHANGE_DELAY_MS,
} from '../../../src/store/records/siteRefresher';
import { FULL_RESYNC_INTERVAL_MS } from '../../../src/store/session/connection';
import { flushPromises, installFakeClock } from '../../support/async';
import { buildPage, buildSite } from '../../support/builders';
import { buildErrorResponse } from '../../support/fakeServer';
import { createPhoneWithFakeServer } from '../../support/testPhone';

const site = buildSite();
let server, stores;

const listVisible = (kind) => [...stores.records[kind].visible.getState().values()];

async function emitSiteChanges(ids) {
  ids.forEach((id) => server.socket.emit('site:changed', { id }));
  await jest.advanceTimersByTimeAsync(SITE_CHANGE_DELAY_MS);
  await flushPromises();
}

beforeEach(async () => {
  installFakeClock();
  const setup = await createPhoneWithFakeServer({
    sites: [site],
    routes: { 'GET /installations': buildPage([{ id: 'installation', siteId: site.id }]) },
  });
  ({ server } = setup);
  stores = await setup.phone.startStores();
  await flushPromises();
  server.requests.length = 0;
});

it('reloads a site once after a burst of site:changed', async () => {
  server.sites = [{ ...site, status: 'alert' }];

  await emitSiteChanges([site.id, site.id, site.id]);

  expect(listVisible('site')).toMatchObject([{ status: 'alert' }]);
  expect(server.getRequests('GET /sites/{id}')).toHaveLength(1);
});

it('removes a site and its records after a 404', async () => {
  server.sites = [];
  server.setRoutes({ 'GET /installations': buildErrorResponse(404, 'not_found') });

  await emitSiteChanges([site.id]);

  expect([...listVisible('site'), ...listVisible('installation')]).toEqual([]);
});

it('reloads the list instead when many sites change', async () => {
  await emitSiteChanges(Array.from({ length: MAX_SITE_REFRESH_COUNT + 1 }, () => buildSite().id));

  expect(server.getRequests('GET /sites.*')).toMatchObject([{ path: '/sites' }]);
});

it('reloads the plan’s remaining site count after site:changed', async () => {
  server.user = { ...server.user, remainingSiteCount: 0 };

  await emitSiteChanges([site.id]);

  expect(stores.profile.store.getState().remainingSiteCount).toBe(0);
});

it.each(['connect', 'sync:required'])('reloads every site after %s', async (eventName) => {
  server.sites = [site, buildSite()];

  server.socket.emit(eventName);
  await flushPromises();

  expect(listVisible('site')).toHaveLength(2);
});

it.each([
  { elapsedMs: 0, expectedCount: 0 },
  { elapsedMs: FULL_RESYNC_INTERVAL_MS, expectedCount: 1 },
])(
  'reloads the list $expectedCount times on foreground after $elapsedMs ms connected',
  async ({ elapsedMs, expectedCount }) => {
    jest.advanceTimersByTime(elapsedMs);

    AppState.addEventListener.mock.lastCall[1]('active');
    await flushPromises();

    expect(server.getRequests('GET /sites')).toHaveLength(expectedCount);
  },
);
