import { randomUUID } from 'node:crypto';

import { waitFor } from '@testing-library/react-native';

import { networkTransport } from '../../src/api/transport';
import { listSyncItems } from '../../src/store/queue/syncItems';
import { setUpServer, TEST_PASSWORD } from '../support/realServer';
import { runFaultSequence } from '../support/sync/faultSequence';
import { buildVisitEdits, queuePhoto, siteInput } from '../support/sync/inputs';

const server = setUpServer();
const sequenceCount = Number(process.env.SYNC_SERVER_SEQUENCE_COUNT ?? 5);

const listOperations = ({ queue }) => queue.store.getState().operations;
const waitUntilSynced = (stores) => waitFor(() => expect(listOperations(stores)).toEqual([]));

async function startPhone(account, network) {
  const phone = await server.createPhone(account, network);
  return { phone, stores: await phone.startStores() };
}

async function saveVisit({ queue }, inspectionOverrides = { state: 'final' }) {
  const edits = buildVisitEdits(inspectionOverrides);
  for (const edit of Object.values(edits)) {
    await queue.save(edit);
  }
  return edits;
}

async function countServerRecords({ api }) {
  const paths = ['/sites', '/installations', '/inspections', '/defects'];
  return Promise.all(paths.map(async (path) => (await api.get(path)).items.length));
}

async function signIn(session, { api, user }) {
  const body = { email: user.email, password: TEST_PASSWORD };
  await session.start(await api.post('/auth/login', { body }));
  return session.store.getState().userStores;
}

it('syncs a site, its installation and its inspection made offline, after two restarts', async () => {
  const account = await server.createProfessional();
  const { phone, stores } = await startPhone(account);
  phone.setAirplaneMode(true);
  await saveVisit(stores);
  await phone.startStores();
  const restartedStores = await phone.startStores();

  phone.setAirplaneMode(false);
  await waitUntilSynced(restartedStores);

  expect(await countServerRecords(account)).toEqual([1, 1, 1, 1]);
});

it('stores one of each record on a one-site plan when every first response is lost', async () => {
  const answeredUrls = new Set();
  async function loseFirstResponse(request) {
    const response = await fetch(request);
    if (request.method === 'POST' && !answeredUrls.has(request.url)) {
      answeredUrls.add(request.url);
      throw new TypeError('Network request failed');
    }
    return response;
  }
  const account = await server.createProfessional();
  const { phone, stores } = await startPhone(account, {
    ...networkTransport,
    fetch: loseFirstResponse,
  });

  await saveVisit(stores);
  await waitUntilSynced(await phone.startStores());

  expect(await countServerRecords(account)).toEqual([1, 1, 1, 1]);
});

it('sends only the second of three photos again after it failed', async () => {
  const account = await server.createProfessional();
  const { phone, stores } = await startPhone(account);
  const photoIds = [randomUUID(), randomUUID(), randomUUID()];
  const items = [{ key: 'rod_head', verdict: 'ok', photos: photoIds.map((id) => ({ id })) }];
  const { site, inspection } = await saveVisit(stores, { state: 'final', items });
  const { uploadFile } = phone.services.files;
  const uploadSpy = jest
    .spyOn(phone.services.files, 'uploadFile')
    .mockImplementationOnce(uploadFile)
    .mockRejectedValueOnce(new Error('stalled'));

  for (const id of photoIds) {
    await queuePhoto(stores, { id, siteId: site.recordId, parentId: inspection.recordId });
  }
  await waitUntilSynced(stores);

  const countUploads = (id) => uploadSpy.mock.calls.filter(([{ url }]) => url.includes(id)).length;
  expect(photoIds.map(countUploads)).toEqual([1, 2, 1]);
  expect((await account.api.get('/inspections')).items[0].missingPhotoIds).toEqual([]);
});

it('syncs pending work when the same user signs in after a 401', async () => {
  const account = await server.createProfessional();
  const { phone, stores } = await startPhone(account);
  phone.setAirplaneMode(true);
  await saveVisit(stores);
  await account.api.post('/auth/logout');
  phone.setAirplaneMode(false);
  await waitFor(() => expect(stores.session.store.getState().expiredEmail).toBeDefined());

  const newStores = await signIn(stores.session, account);
  await waitUntilSynced(newStores);

  expect(await countServerRecords(newStores)).toEqual([1, 1, 1, 1]);
});

it('neither shows nor sends the first user’s work when another user signs in', async () => {
  const [first, second] = [await server.createProfessional(), await server.createProfessional()];
  const { phone, stores } = await startPhone(first);
  phone.setAirplaneMode(true);
  await saveVisit(stores);
  await stores.session.signOut();
  phone.setAirplaneMode(false);

  const secondStores = await signIn(stores.session, second);
  await secondStores.queue.drain();

  expect(secondStores.records.site.visible.getState().size).toBe(0);
  expect(await countServerRecords(first)).toEqual([0, 0, 0, 0]);
  expect(await countServerRecords(second)).toEqual([0, 0, 0, 0]);
});

it('keeps a site that was never opened available offline, with its records', async () => {
  const account = await server.createProfessional();
  const { phone, stores } = await startPhone(account);
  const countCachedRecords = ({ records }) =>
    Object.values(records).map(({ visible }) => visible.getState().size);
  await saveVisit((await startPhone(account)).stores);
  await waitFor(() => expect(countCachedRecords(stores)).toEqual([1, 1, 1, 1]));

  phone.setAirplaneMode(true);

  expect(countCachedRecords(await phone.startStores())).toEqual([1, 1, 1, 1]);
});

it('syncs a defect fixed offline', async () => {
  const account = await server.createProfessional();
  const { phone, stores } = await startPhone(account);
  await saveVisit(stores);
  const [defect] = (await account.api.get('/defects')).items;
  phone.setAirplaneMode(true);
  await stores.queue.save({
    kind: 'defect',
    recordId: defect.id,
    baseRecord: defect,
    input: { note: 'Clamp replaced' },
  });

  phone.setAirplaneMode(false);
  await waitUntilSynced(stores);

  expect((await account.api.get('/defects')).items).toMatchObject([
    { state: 'fixed', fixNote: 'Clamp replaced' },
  ]);
});

it('keeps an edit of a site that was changed elsewhere as a conflict', async () => {
  const account = await server.createProfessional();
  const site = await server.createSite(account);
  const { stores } = await startPhone(account);
  await account.api.put('/sites/{id}', {
    params: { path: { id: site.id } },
    body: { ...siteInput, heightM: 12, version: 1 },
  });

  const save = stores.queue.save({
    kind: 'site',
    recordId: site.id,
    baseRecord: site,
    input: siteInput,
  });

  await expect(save).rejects.toMatchObject({ status: 409 });
  expect(listSyncItems(listOperations(stores))).toMatchObject([{ state: 'conflict' }]);
});

it.each(Array.from({ length: sequenceCount }, (_, seed) => seed))(
  'stores each record exactly once with seed %i',
  async (seed) => {
    const { token, user } = await server.createProfessional({ planId: 'pro_solo' });

    const { actual, expected } = await runFaultSequence(seed, {
      serverUrl: server.url,
      fetch,
      session: { token, user },
    });

    expect(actual).toMatchObject(expected);
  },
);
