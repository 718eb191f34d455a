import { AppState } from 'react-native';

import { countRecords } from '../../../src/store/queue/operations';
import { listSyncItems } from '../../../src/store/queue/syncItems';
import {
  AUTOSAVE_SEND_DELAY_MS,
  FIRST_ATTEMPT_TIMEOUT_MS,
} from '../../../src/store/queue/writeQueue';
import { computeRetryDelayMs } from '../../../src/utils/backoff';
import { createDeferred, flushPromises, installFakeClock } from '../../support/async';
import { buildErrorResponse } from '../../support/fakeServer';
import { buildCreate, buildVisitEdits, queuePhoto, siteInput } from '../../support/sync/inputs';
import { createModelRoutes } from '../../support/sync/modelServer';
import { createPhoneWithFakeServer } from '../../support/testPhone';

const { site, installation, inspection } = buildVisitEdits();
const photoTarget = { siteId: site.recordId, parentId: inspection.recordId };
let modelRoutes, phone, server, stores, queue;

const listOperations = () => queue.store.getState().operations;
const listStates = () => listSyncItems(listOperations()).map((item) => item.state);
const getVisible = ({ kind, recordId }) => stores.records[kind].visible.getState().get(recordId);
const buildUpdate = (edit, changes) => ({
  ...edit,
  input: { ...edit.input, ...changes },
  baseRecord: getVisible(edit),
});

async function saveEdits(...edits) {
  for (const edit of edits) {
    await queue.save(edit);
  }
}

/** The connection returns afterwards, with no network event. */
async function saveOffline(...edits) {
  server.isReachable = false;
  await saveEdits(...edits);
  server.isReachable = true;
}

beforeEach(async () => {
  installFakeClock();
  modelRoutes = createModelRoutes();
  ({ phone, server } = await createPhoneWithFakeServer({ routes: modelRoutes }));
  stores = await phone.startStores();
  ({ queue } = stores);
  await flushPromises();
});

describe('a form’s save', () => {
  it('is synced when the server accepts it', async () => {
    expect(await queue.save(site)).toBe('synced');
  });

  it('is pending and visible when the network fails', async () => {
    server.isReachable = false;

    expect(await queue.save(site)).toBe('pending');
    expect(getVisible(site)).toMatchObject(siteInput);
  });

  it('is pending when the server is slow', async () => {
    server.setRoutes({ 'POST /sites': () => createDeferred().promise });

    const outcome = queue.save(site);
    await jest.advanceTimersByTimeAsync(FIRST_ATTEMPT_TIMEOUT_MS);

    expect(await outcome).toBe('pending');
  });

  it.each([403, 422])('rejects and leaves nothing queued after a %i', async (status) => {
    server.setRoutes({ 'POST /sites': buildErrorResponse(status, 'refused') });

    await expect(queue.save(site)).rejects.toMatchObject({ status });
    expect(listOperations()).toEqual([]);
  });

  it('rejects and shows nothing when the phone’s storage is full', async () => {
    jest.spyOn(phone.services.storage, 'setItem').mockImplementation(() => {
      throw new Error('no space left');
    });

    await expect(queue.save(site)).rejects.toThrow('no space left');
    expect(getVisible(site)).toBeUndefined();
  });

  it('shows a cleared field as cleared while pending', async () => {
    await saveEdits(buildUpdate(site, { heightM: 12 }));

    await saveOffline(buildUpdate(site, { heightM: undefined }));

    expect(getVisible(site).heightM).toBeUndefined();
  });
});

describe('when the connection returns with no network event', () => {
  it.each([
    ['by timer', () => jest.advanceTimersByTimeAsync(computeRetryDelayMs(0))],
    ['on foreground', () => AppState.addEventListener.mock.lastCall[1]('active')],
    ['on demand', () => queue.drain()],
  ])('the queue drains %s', async (_trigger, triggerDrain) => {
    await saveOffline(site);

    await triggerDrain();
    await flushPromises();

    expect(getVisible(site).version).toBe(1);
  });
});

describe('autosaves', () => {
  beforeEach(() => saveEdits(site, installation));

  it('are sent as one request with the last values', async () => {
    ['L', 'Lo', 'Loose'].forEach((note) => queue.autosave(buildUpdate(inspection, { note })));
    await jest.advanceTimersByTimeAsync(AUTOSAVE_SEND_DELAY_MS);
    await flushPromises();

    expect(server.getRequests('POST /inspections')).toMatchObject([{ body: { note: 'Loose' } }]);
  });

  it('survive a kill right after typing', async () => {
    server.isReachable = false;
    queue.autosave(buildUpdate(inspection, { note: 'Loose' }));

    stores = await phone.startStores();

    expect(getVisible(inspection)).toMatchObject({ ...inspection.input, note: 'Loose' });
  });

  it.each([
    { status: 409, expectedState: 'rejected' },
    { status: 422, expectedState: 'pending' },
  ])('leave a draft $expectedState after a $status', async ({ status, expectedState }) => {
    server.setRoutes({ 'POST /inspections': buildErrorResponse(status, 'refused') });
    queue.autosave(inspection);
    await queue.drain();

    queue.autosave(buildUpdate(inspection, { note: 'Loose' }));

    expect(listStates()).toEqual([expectedState]);
  });

  it('write no cache key', () => {
    const setItem = jest.spyOn(phone.services.storage, 'setItem');

    queue.autosave(inspection);

    expect(setItem.mock.calls.map(([key]) => key)).toEqual([`users/${server.user.id}/queue`]);
  });

  it('make no request when the draft is deleted before it was sent', async () => {
    queue.autosave(inspection);

    await queue.deleteRecord('inspection', getVisible(inspection));
    await queue.drain();

    expect(server.getRequests('(POST|DELETE) /inspections.*')).toEqual([]);
  });
});

describe('a queued write that the server refuses', () => {
  async function rejectSite(status, ...laterEdits) {
    await saveOffline(site, ...laterEdits);
    server.setRoutes({
      'POST /sites': (request) =>
        request.body.name === siteInput.name
          ? buildErrorResponse(status, 'refused', 'The reason.')
          : modelRoutes['POST /sites'](request),
    });
    await queue.drain();
  }

  it.each([403, 404, 409, 422])(
    'is kept with its reason after a %i and a restart',
    async (status) => {
      await rejectSite(status);

      ({ queue } = await phone.startStores());

      expect(listOperations()).toMatchObject([{ rejection: { status, message: 'The reason.' } }]);
    },
  );

  it.each([429, 500, 503])('stays pending after a %i, while the rest syncs', async (status) => {
    await rejectSite(status, buildCreate('site', { ...siteInput, name: 'Silo' }));

    expect(listStates()).toEqual(['pending']);
  });

  it('holds back its dependents, while the rest syncs', async () => {
    await rejectSite(
      422,
      installation,
      inspection,
      buildCreate('site', { ...siteInput, name: 'Silo' }),
    );

    expect(listStates()).toEqual(['rejected', 'blocked', 'blocked']);
  });

  it('syncs with its dependents once edited', async () => {
    await rejectSite(422, installation, inspection);

    await queue.save(buildUpdate(site, { name: 'Corrected' }));

    expect(getVisible(inspection).version).toBe(1);
  });

  it('is still kept when its correction is refused too', async () => {
    await rejectSite(422);

    await expect(queue.save(buildUpdate(site, { heightM: 12 }))).rejects.toThrow('The reason.');

    expect(listOperations()).toMatchObject([{ input: { heightM: 12 } }]);
  });

  it('syncs on retry once the cause is gone', async () => {
    await rejectSite(403);
    server.setRoutes(modelRoutes);

    await queue.retry(site.recordId);

    expect(getVisible(site).version).toBe(1);
  });

  it('takes its dependents and their photos along when discarded', async () => {
    await rejectSite(403, installation, inspection);
    const { file } = await queuePhoto(stores, photoTarget);

    queue.discard(site.recordId);

    expect(listOperations()).toEqual([]);
    expect(await phone.services.files.hasFile(file)).toBe(false);
  });

  it('holds back no installation when it only edits an existing site', async () => {
    await saveEdits(site);
    await saveOffline(buildUpdate(site, { name: 'Renamed' }), installation);
    server.setRoutes({ 'PUT /sites/{id}': buildErrorResponse(409, 'version_conflict') });

    await queue.drain();

    expect(listStates()).toEqual(['conflict']);
  });
});

it('does not overwrite an edit made elsewhere between a lost response and its repeat', async () => {
  await saveOffline(site);
  await saveOffline(buildUpdate(site, { name: 'Mine' }));
  await stores.api.post('/sites', { body: { ...siteInput, id: site.recordId } });
  await stores.api.put('/sites/{id}', {
    params: { path: { id: site.recordId } },
    body: { ...siteInput, name: 'Theirs', version: 1 },
  });

  await queue.drain();

  expect(listStates()).toEqual(['conflict']);
});

it('hides a record deleted offline, and deletes it when the connection returns', async () => {
  await saveEdits(site, installation);
  server.isReachable = false;

  await queue.deleteRecord('installation', getVisible(installation));
  expect(getVisible(installation)).toBeUndefined();
  server.isReachable = true;
  await queue.drain();

  expect((await stores.api.get('/installations')).items).toEqual([]);
});

describe('a photo', () => {
  beforeEach(() => saveEdits(site, installation));

  it.each([
    ['a server error', buildErrorResponse(500, 'internal')],
    ['a captive portal’s 200', new Response('<html>Wi-Fi login</html>')],
  ])('stays pending with its file after %s and a refresh', async (_cause, response) => {
    server.setRoutes({ 'POST /photos': response });

    const { file } = await queuePhoto(stores, photoTarget);
    await queue.drain();
    await stores.siteRefresher.refreshAll();

    expect(listStates()).toEqual(['pending']);
    expect(await phone.services.files.hasFile(file)).toBe(true);
  });

  it('is rejected when its file is gone', async () => {
    queue.addPhoto({ ...photoTarget, id: 'photo', file: { area: 'durable', path: 'gone.jpg' } });
    await queue.drain();

    expect(listStates()).toEqual(['rejected']);
  });

  describe('that is uploading', () => {
    beforeEach(async () => {
      server.setRoutes({ 'POST /photos': () => createDeferred().promise });
      await queuePhoto(stores, photoTarget);
    });

    it('holds back the next photo', async () => {
      await queuePhoto(stores, photoTarget);
      await flushPromises();

      expect(server.getRequests('POST /photos')).toHaveLength(1);
    });

    it('does not delay a form’s save', async () => {
      expect(await queue.save(inspection)).toBe('synced');
    });

    it('counts as one pending record with its draft', () => {
      queue.autosave(inspection);

      expect(countRecords(listOperations())).toBe(1);
    });
  });
});
