import { PROBE_INTERVAL_MS } from '../../../src/store/session/connection';
import { createDeferred, flushPromises, installFakeClock } from '../../support/async';
import { buildPage, buildSite } from '../../support/builders';
import { buildErrorResponse } from '../../support/fakeServer';
import { buildCreate, queuePhoto, siteInput } from '../../support/sync/inputs';
import { createPhoneWithFakeServer } from '../../support/testPhone';

let phone, server, services, stores;

const isSignedIn = () => stores.session.store.getState().userStores !== undefined;

function holdReply(route) {
  const reply = createDeferred();
  server.setRoutes({ [route]: () => reply.promise });
  return reply;
}

beforeEach(async () => {
  installFakeClock();
  ({ phone, server, services } = await createPhoneWithFakeServer({ sites: [buildSite()] }));
  stores = await phone.startStores();
  await flushPromises();
});

it('leaves only the language in storage after sign-out', async () => {
  await stores.session.signOut();

  expect(await services.storage.listKeys()).toEqual(['session/language']);
});

it.each(['cache', 'durable'])('erases a download from the %s area at sign-out', async (area) => {
  server.setRoutes({ 'GET /photos/1': new Response('jpeg') });
  const file = await stores.transfers.download('/photos/1', 'photo.jpg', area);
  expect(file.area).toBe(area);

  await stores.session.signOut();

  expect(await services.files.hasFile(file)).toBe(false);
});

it('does not store a reply that arrives after sign-out', async () => {
  const reply = holdReply('GET /sites');
  const refresh = stores.siteRefresher.refreshAll();
  await stores.session.signOut();

  reply.resolve(buildPage([buildSite()]));
  await refresh;

  expect(await services.storage.listKeys()).toEqual(['session/language']);
});

it('erases pending work and photos when the account is deleted', async () => {
  phone.setAirplaneMode(true);
  const site = buildCreate('site', siteInput);
  await stores.queue.save(site);
  const { file } = await queuePhoto(stores, { siteId: site.recordId });

  await stores.session.forgetUser(server.user.id);

  expect(await services.storage.listKeys()).toEqual(['session/language']);
  expect(await services.files.hasFile(file)).toBe(false);
});

it.each(['shared/export.zip', 'documents/1/plan.pdf'])(
  'erases the copy %s at sign-out',
  async (path) => {
    const file = { area: 'cache', path };
    services.files.writeFile(file, 'contents');

    await stores.session.signOut();

    expect(await services.files.hasFile(file)).toBe(false);
  },
);

it('keeps a draft when the session expires', async () => {
  const drafts = { conversation: { body: 'Half a sentence', photos: [] } };
  stores.messaging.drafts.setState(drafts);
  server.setRoutes({ 'GET /geocode': buildErrorResponse(401, 'unauthenticated') });
  await expect(stores.api.get('/geocode')).rejects.toThrow();

  await stores.session.start({ token: 'new-token', user: server.user });

  expect(stores.session.store.getState().userStores.messaging.drafts.getState()).toEqual(drafts);
});

it('erases drafts and their photos when the account is deleted', async () => {
  const { files: photos } = await services.photos.takePhoto();
  stores.messaging.drafts.setState({ conversation: { body: 'Half a sentence', photos } });

  await stores.session.forgetUser(server.user.id);

  expect(await services.storage.listKeys()).toEqual(['session/language']);
  expect(services.files.contentsByUri.size).toBe(0);
});

it('keeps another user’s pending work when the account is deleted', async () => {
  services.storage.setItem('users/other/queue', 'pending work');

  await stores.session.forgetUser(server.user.id);

  expect(services.storage.getItem('users/other/queue')).toBe('pending work');
});

it('ignores a 401 for the previous session', async () => {
  const reply = holdReply('GET /geocode');
  const request = stores.api.get('/geocode').catch(() => undefined);
  await stores.session.start({ token: 'new-token', user: server.user });

  reply.resolve(buildErrorResponse(401, 'unauthenticated'));
  await request;

  expect(isSignedIn()).toBe(true);
});

it('signs out when the server closes the socket of a revoked token', async () => {
  server.setRoutes({ 'GET /me': buildErrorResponse(401, 'unauthenticated') });

  server.socket.disconnect('io server disconnect');
  await flushPromises();

  expect(isSignedIn()).toBe(false);
});

it('starts signed out when only the keychain survived an uninstall', async () => {
  services.storage.items.clear();

  stores = await phone.startStores();

  expect(isSignedIn()).toBe(false);
});

it('sends requests in the language that user:changed brought', async () => {
  server.user = { ...server.user, language: 'pt' };

  server.socket.emit('user:changed');
  await flushPromises();

  expect(server.requests.at(-1).headers.get('Accept-Language')).toBe('pt');
});

it('notices by itself that the server is reachable again', async () => {
  server.isReachable = false;
  await stores.profile.refresh();
  expect(stores.connectivity.getState().isOnline).toBe(false);

  server.isReachable = true;
  await jest.advanceTimersByTimeAsync(PROBE_INTERVAL_MS);
  await flushPromises();

  expect(stores.connectivity.getState().isOnline).toBe(true);
});
