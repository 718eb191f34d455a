import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { ApiClient } from '../api/client';
import { hasStatus, NetworkError } from '../api/errors';
import type { Schemas } from '../api/types';
import type { QueryCache, QueryEntry, QueryKey } from '../store/cache/queryCache';
import { createThrottle } from '../utils/timing';
import { describeError } from './describeError';
import { useIsOnline } from './useIsOnline';
import { useStableCallback } from './useStableCallback';
import { useUserStores } from './useStores';

const EVENT_REFRESH_DELAY_MS = 150;

export interface QueryOptions<Data> {
  /** JSON values. It must include everything that `fetch` depends on. */
  key: QueryKey;
  fetch(api: ApiClient): Promise<Data>;
  /** The socket events that make the data stale. */
  events?: readonly string[];
  /** Refreshes after `site:changed` for this site. */
  siteId?: string;
  isEnabled?: boolean;
  /** Pass false for data that is not worth keeping across restarts, such as search results. */
  isPersisted?: boolean;
  /** Shows the data of the previous key until the new key has its own. */
  keepsPreviousData?: boolean;
}

export interface QueryResult<Data> {
  data: Data | undefined;
  /** When `data` was received, in epoch milliseconds. */
  updatedAt?: number;
  /** Why the last refresh failed. Cached `data` outlives it, except after a 403 or 404. */
  error?: Error;
  errorMessage?: string;
  /** There is neither data nor an error yet. */
  isLoading: boolean;
  isFetching: boolean;
  isOffline: boolean;
  isNotFound: boolean;
  /** Never rejects. */
  refresh(): Promise<void>;
}

/** Derives the flags that screens need from the state of a query. */
export function useQueryResult<Data>(
  { data, updatedAt, error, isFetching = false }: QueryEntry<Data>,
  refresh: () => Promise<void>,
): QueryResult<Data> {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return {
    data,
    updatedAt,
    error,
    errorMessage: error && describeError(error, t),
    isLoading: data === undefined && !error,
    isFetching,
    isOffline: !isOnline || error instanceof NetworkError,
    isNotFound: hasStatus(error, 404),
    refresh,
  };
}

function useJsonMemo<Value>(value: Value): Value {
  const json = JSON.stringify(value);
  return useMemo(() => JSON.parse(json), [json]);
}

/** Returns the cached data at once, and refreshes it on focus, on resync and on the given events. */
export function useQuery<Data>(options: QueryOptions<Data>): QueryResult<Data> {
  const { siteId, isEnabled = true, isPersisted = true, keepsPreviousData } = options;
  const { api, queries, socket, onResync } = useUserStores();
  const key = useJsonMemo(options.key);
  const events = useJsonMemo(options.events ?? []);
  const entry = useStore(useMemo(() => queries.getEntryStore<Data>(key), [queries, key]));

  const refresh = useStableCallback(async () => {
    if (isEnabled) {
      await queries.fetch(key, () => options.fetch(api), isPersisted);
    }
  });

  useEffect(() => queries.observe(key, refresh), [queries, key, refresh]);

  useFocusEffect(
    useCallback(() => {
      void refresh();
      return onResync(refresh);
      // eslint-disable-next-line react-hooks/exhaustive-deps -- `refresh` reads key and isEnabled.
    }, [key, isEnabled, onResync, refresh]),
  );

  useEffect(() => {
    const throttle = createThrottle(refresh, EVENT_REFRESH_DELAY_MS);
    const cleanups = [
      throttle.cancel,
      ...events.map((eventName) => socket.subscribe(eventName, throttle.schedule)),
      socket.subscribe<Schemas['RecordReference']>('site:changed', ({ id }) => {
        if (id === siteId) {
          throttle.schedule();
        }
      }),
    ];
    return () => cleanups.forEach((cleanUp) => cleanUp());
  }, [socket, events, siteId, refresh]);

  const [previousEntry, setPreviousEntry] = useState(entry);
  if (keepsPreviousData && entry.data !== undefined && entry !== previousEntry) {
    setPreviousEntry(entry);
  }
  const { data, updatedAt } = keepsPreviousData ? previousEntry : entry;
  const result = useQueryResult({ ...entry, data, updatedAt }, refresh);
  return { ...result, isLoading: isEnabled && result.isLoading };
}

/** For updating queries after a write. */
export function useQueryCache(): Pick<QueryCache, 'invalidate' | 'setData'> {
  return useUserStores().queries;
}
