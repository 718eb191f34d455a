import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { getSiteId, type RecordKind, type RecordOf } from '../../store/records/kinds';
import { type QueryResult, useQueryResult } from '../useQuery';
import { useUserStores } from '../useStores';

/** Socket events keep the cache current, so a focus reloads every site at most this often. */
const FOCUS_REFRESH_INTERVAL_MS = 60_000;

/**
 * The offline records of one site, or of every visible site, with pending writes applied and in no
 * particular order. `data` is undefined only when nothing was ever loaded or queued.
 */
export function useRecords<Kind extends RecordKind>(
  kind: Kind,
  siteId?: string,
): QueryResult<RecordOf<Kind>[]> {
  const { records, siteRefresher } = useUserStores();
  const { confirmed, visible, refreshTask } = records[kind];
  const visibleRecords = useStore(visible);
  const updatedAt = useStore(confirmed.store, (state) => state.refreshedAt);
  const { error, isRunning } = useStore(refreshTask.store);

  const items = useMemo(
    () => [...visibleRecords.values()].filter((record) => !siteId || getSiteId(record) === siteId),
    [visibleRecords, siteId],
  );

  useFocusEffect(
    useCallback(() => {
      const { refreshedAt } = confirmed.store.getState();
      const isStale = Math.abs(Date.now() - (refreshedAt ?? 0)) > FOCUS_REFRESH_INTERVAL_MS;
      if (siteId && refreshedAt) {
        siteRefresher.scheduleRefresh(siteId);
      } else if (isStale && !refreshTask.store.getState().isRunning) {
        void refreshTask.run();
      }
    }, [confirmed, refreshTask, siteId, siteRefresher]),
  );

  const isLoaded = updatedAt !== undefined;
  const refresh = useCallback(
    () => (siteId && isLoaded ? siteRefresher.refreshSite(siteId) : siteRefresher.refreshAll()),
    [siteRefresher, siteId, isLoaded],
  );
  const data = isLoaded || items.length > 0 ? items : undefined;
  return useQueryResult({ data, updatedAt, error, isFetching: isRunning }, refresh);
}
