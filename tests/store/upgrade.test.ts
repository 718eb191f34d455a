import { listSyncItems } from '../../src/store/queue/syncItems';
// What release 1.0.0 left on a phone after offline work. Never regenerate it: add one per release.
import fixture from '../fixtures/phoneStorage-1.0.0.json';
import { createPhoneWithFakeServer } from '../support/testPhone';

async function startOfflineWithFixture() {
  const user = JSON.parse(fixture.storage['session/user']);
  const { phone, server, services } = await createPhoneWithFakeServer({ user, isSignedIn: false });
  Object.entries(fixture.storage).forEach(([key, value]) => services.storage.setItem(key, value));
  Object.entries(fixture.keychain).forEach(([key, value]) =>
    services.keychain.secrets.set(key, value),
  );
  fixture.files.forEach((file) => services.files.writeFile(file, 'jpeg'));
  server.isReachable = false;
  return { server, ...(await phone.startStores()) };
}

it('shows the cached and pending sites of release 1.0.0', async () => {
  const { records } = await startOfflineWithFixture();

  expect([...records.site.visible.getState().values()]).toMatchObject([
    { name: 'Corbas warehouse', status: 'defect', heightM: 12 },
    { name: 'Vienne grain silo' },
  ]);
});

it('sends the whole queue of release 1.0.0', async () => {
  const { server, queue } = await startOfflineWithFixture();
  const confirmWrite = ({ params, query, body }) => ({ id: params.id ?? query.id, ...body });
  server.setRoutes({ '(POST|PUT|DELETE) /\\w+(/{id}.*)?': confirmWrite });
  server.isReachable = true;

  await queue.drain();

  const writes = server.requests.filter(({ method }) => method !== 'GET');
  expect(writes).toMatchObject([
    { method: 'PUT', body: { heightM: 12, version: 1 } },
    { path: expect.stringMatching(/fix$/), body: { note: 'Clamp replaced' } },
    { method: 'DELETE' },
    { path: '/sites', body: { name: 'Vienne grain silo' } },
    { path: '/installations' },
    { path: '/inspections', body: { items: [{ value: 10.8 }] } },
    { path: '/photos' },
  ]);
  expect(listSyncItems(queue.store.getState().operations)).toEqual([]);
});
