import { ApiError, NetworkError } from '../../../src/api/errors';
import { createCacheStorage } from '../../../src/store/cache/cacheStorage';
import { createQueryCache, MAX_QUERY_COUNT } from '../../../src/store/cache/queryCache';
import { createDeferred } from '../../support/async';
import { FakeStorageService } from '../../support/fakes/storage';

const key = ['reports', 'first'];

function openCache(storage = new FakeStorageService()) {
  const cache = createQueryCache(createCacheStorage(storage, 'user'));
  return { ...cache, storage, getData: () => cache.getEntryStore(key).getState().data };
}

it.each([
  { isPersisted: true, expectedData: 'report' },
  { isPersisted: false, expectedData: undefined },
])(
  'restores $expectedData when isPersisted is $isPersisted',
  async ({ isPersisted, expectedData }) => {
    const cache = openCache();

    await cache.fetch(key, async () => 'report', isPersisted);

    expect(openCache(cache.storage).getData()).toBe(expectedData);
  },
);

it('ignores a reply that arrives after a newer one', async () => {
  const cache = openCache();
  const slowReply = createDeferred();
  const slowFetch = cache.fetch(key, () => slowReply.promise, true);

  await cache.fetch(key, async () => 'newer', true);
  slowReply.resolve('older');
  await slowFetch;

  expect(cache.getData()).toBe('newer');
});

it('keeps its data after a network error', async () => {
  const cache = openCache();
  cache.setData(key, 'report');

  await cache.fetch(key, () => Promise.reject(new NetworkError('offline')), true);

  expect(cache.getData()).toBe('report');
});

it('erases its data after a 404', async () => {
  const cache = openCache();
  cache.setData(key, 'report');

  await cache.fetch(key, () => Promise.reject(new ApiError({ code: 'not_found' }, 404)), true);

  expect([cache.getData(), openCache(cache.storage).getData()]).toEqual([undefined, undefined]);
});

it('evicts the oldest stored query above its limit', () => {
  const cache = openCache();
  cache.setData(key, 'report');

  for (let index = 0; index < MAX_QUERY_COUNT; index++) {
    cache.setData(['studies', index], 'study');
  }

  expect(openCache(cache.storage).getData()).toBeUndefined();
});

it('invalidates only the keys that start with the prefix', () => {
  const cache = openCache();
  const invalidatedNames = [];
  cache.observe(key, () => invalidatedNames.push('report'));
  cache.observe(['studies'], () => invalidatedNames.push('study'));

  cache.invalidate(['reports']);

  expect(invalidatedNames).toEqual(['report']);
});
