import { dequal } from 'dequal';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { hasStatus } from '../../api/errors';
import { createEmitter } from '../../utils/emitter';
import type { CacheStorage } from './cacheStorage';

export const MAX_QUERY_COUNT = 200;
const INDEX_KEY = 'queries';

/** From the general to the specific, as in `['studies', siteId]`. */
export type QueryKey = readonly unknown[];

export interface QueryEntry<Data = unknown> {
  data?: Data;
  /** When `data` was received, in epoch milliseconds. */
  updatedAt?: number;
  error?: Error;
  isFetching?: boolean;
}

export interface QueryCache {
  /** The state of one query, restored from storage on first use. */
  getEntryStore<Data>(key: QueryKey): StoreApi<QueryEntry<Data>>;
  /** Never rejects: a failure is stored in the entry. A late reply never replaces a newer one. */
  fetch<Data>(key: QueryKey, fetchData: () => Promise<Data>, isPersisted: boolean): Promise<void>;
  /** Stores a write's response, and discards the reply of any request in flight. */
  setData<Data>(key: QueryKey, data: Data): void;
  /** Refetches the observed queries whose key starts with `prefix`. */
  invalidate(prefix: QueryKey): void;
  /** Keeps the query in memory and reports its invalidations, until the result is called. */
  observe(key: QueryKey, onInvalidate: () => void): () => void;
}

interface Query {
  store: StoreApi<QueryEntry>;
  lastRequestId: number;
  lastSettledId: number;
  observerCount: number;
}

export function createQueryCache(storage: CacheStorage): QueryCache {
  const queries = new Map<string, Query>();
  const invalidations = createEmitter<QueryKey>();
  const getStorageKey = (key: QueryKey): string => `${INDEX_KEY}/${JSON.stringify(key)}`;

  function getQuery(key: QueryKey): Query {
    const storageKey = getStorageKey(key);
    const query = queries.get(storageKey) ?? {
      store: createStore<QueryEntry>(() => storage.read<QueryEntry>(storageKey) ?? {}),
      lastRequestId: 0,
      lastSettledId: 0,
      observerCount: 0,
    };
    // Reinserting keeps the map in least-recently-used order.
    queries.delete(storageKey);
    queries.set(storageKey, query);
    return query;
  }

  function evictUnobservedQueries(): void {
    [...queries]
      .filter(([, query]) => query.observerCount === 0)
      .slice(0, -MAX_QUERY_COUNT)
      .forEach(([storageKey]) => queries.delete(storageKey));
  }

  function persistEntry(key: QueryKey, entry: QueryEntry): void {
    const storageKey = getStorageKey(key);
    const previousKeys = storage.read<string[]>(INDEX_KEY) ?? [];
    const keys = [...previousKeys.filter((other) => other !== storageKey), storageKey];
    keys.slice(0, -MAX_QUERY_COUNT).forEach((evictedKey) => storage.remove(evictedKey));
    storage.write(INDEX_KEY, keys.slice(-MAX_QUERY_COUNT));
    storage.write(storageKey, entry);
  }

  function storeData(key: QueryKey, data: unknown, isPersisted: boolean): QueryEntry {
    const previousData = getQuery(key).store.getState().data;
    const entry = { data: dequal(previousData, data) ? previousData : data, updatedAt: Date.now() };
    if (isPersisted) {
      persistEntry(key, entry);
    }
    return entry;
  }

  function storeError(key: QueryKey, error: Error): QueryEntry {
    if (hasStatus(error, 403) || hasStatus(error, 404)) {
      // The record was deleted or access to it ended, so its cached copy goes too.
      storage.remove(getStorageKey(key));
      return { error };
    }
    return { ...getQuery(key).store.getState(), error };
  }

  function settleRequest(query: Query, requestId: number, storeResult: () => QueryEntry): void {
    if (requestId > query.lastSettledId) {
      query.lastSettledId = requestId;
      query.store.setState({ ...storeResult(), isFetching: requestId < query.lastRequestId }, true);
    }
  }

  return {
    getEntryStore: <Data>(key: QueryKey) => getQuery(key).store as StoreApi<QueryEntry<Data>>,
    fetch(key, fetchData, isPersisted) {
      const query = getQuery(key);
      const requestId = ++query.lastRequestId;
      query.store.setState({ isFetching: true });
      return fetchData().then(
        (data) => settleRequest(query, requestId, () => storeData(key, data, isPersisted)),
        (error: Error) => settleRequest(query, requestId, () => storeError(key, error)),
      );
    },
    setData(key, data) {
      const query = getQuery(key);
      settleRequest(query, ++query.lastRequestId, () => storeData(key, data, true));
    },
    invalidate: invalidations.emit,
    observe(key, onInvalidate) {
      const query = getQuery(key);
      query.observerCount++;
      const unsubscribe = invalidations.subscribe((prefix) => {
        if (dequal(prefix, key.slice(0, prefix.length))) {
          onInvalidate();
        }
      });
      return () => {
        unsubscribe();
        query.observerCount--;
        evictUnobservedQueries();
      };
    },
  };
}
