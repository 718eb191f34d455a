import { createCacheStorage } from '../../../src/store/cache/cacheStorage';
import { createRecordCollection } from '../../../src/store/cache/recordCollection';
import { createDeferred } from '../../support/async';
import { buildSite } from '../../support/builders';
import { FakeStorageService } from '../../support/fakes/storage';

function openCollection(records = [], storage = new FakeStorageService()) {
  const collection = createRecordCollection(createCacheStorage(storage, 'user'), 'site');
  collection.upsert(records);
  const listRecords = () => [...collection.store.getState().records.values()];
  return { ...collection, storage, listRecords };
}

/** Runs `interleave` after a refresh has started and before its reply arrives. */
async function refreshSlowly(collection, records, interleave) {
  const reply = createDeferred();
  const refresh = collection.refresh(() => reply.promise);
  await interleave();
  reply.resolve(records);
  await refresh;
}

const site = buildSite();

it('restores its records from storage', () => {
  const { storage } = openCollection([site]);

  expect(openCollection([], storage).listRecords()).toEqual([site]);
});

it('rewrites under 2 % of 5,000 sites when one changes', () => {
  const sites = Array.from({ length: 5000 }, () => buildSite());
  const collection = openCollection(sites);
  const setItem = jest.spyOn(collection.storage, 'setItem');

  collection.upsert([{ ...sites[0], status: 'alert' }]);

  expect(setItem.mock.calls.join().length).toBeLessThan(JSON.stringify(sites).length * 0.02);
});

it('ignores a reply with an older version', () => {
  const collection = openCollection([{ ...site, version: 3 }]);

  collection.upsert([{ ...site, version: 2 }]);

  expect(collection.listRecords()[0].version).toBe(3);
});

describe('a refresh', () => {
  it('keeps the identity of an unchanged record', async () => {
    const collection = openCollection([site]);

    await collection.refresh(async () => [{ ...site }, buildSite()]);

    expect(collection.listRecords()[0]).toBe(site);
  });

  it('removes from storage the records that the server omits', async () => {
    const collection = openCollection([site, buildSite()]);

    await collection.refresh(async () => [site]);

    expect(openCollection([], collection.storage).listRecords()).toEqual([site]);
  });

  it('leaves the records outside its scope', async () => {
    const collection = openCollection([site, buildSite()]);

    await collection.refresh(
      async () => [],
      (record) => record.id !== site.id,
    );

    expect(collection.listRecords()).toEqual([site]);
  });

  it('keeps a record created while it was in flight', async () => {
    const collection = openCollection();

    await refreshSlowly(collection, [], () => collection.upsert([site]));

    expect(collection.listRecords()).toEqual([site]);
  });

  it('does not restore a record removed while it was in flight', async () => {
    const collection = openCollection([site]);

    await refreshSlowly(collection, [site], () => collection.remove([site.id]));

    expect(collection.listRecords()).toEqual([]);
  });

  it('does not overwrite a refresh that started later', async () => {
    const collection = openCollection([site]);

    await refreshSlowly(collection, [site], () =>
      collection.refresh(async () => [{ ...site, status: 'alert' }]),
    );

    expect(collection.listRecords()[0].status).toBe('alert');
  });
});
