import { useStore } from 'zustand';
import {
  getSiteId,
  recordDefinitions,
  type RecordKind,
  type RecordOf,
} from '../../store/records/kinds';
import { type QueryResult, useQuery, useQueryResult } from '../useQuery';
import { useStableCallback } from '../useStableCallback';
import { useUserStores } from '../useStores';

/** An offline record with its pending writes applied. Makes no request, so it suits a list row. */
export function useCachedRecord<Kind extends RecordKind>(
  kind: Kind,
  id: string | undefined,
): RecordOf<Kind> | undefined {
  const { visible } = useUserStores().records[kind];
  return useStore(visible, (records) => (id === undefined ? undefined : records.get(id)));
}

/** Like `useCachedRecord`, but fetches a record that is not kept offline, such as a fixed defect. */
export function useRecord<Kind extends RecordKind>(
  kind: Kind,
  id: string | undefined,
): QueryResult<RecordOf<Kind>> {
  const { records, siteRefresher } = useUserStores();
  const definition = recordDefinitions[kind];
  const record = useCachedRecord(kind, id);
  const updatedAt = useStore(records[kind].confirmed.store, (state) => state.refreshedAt);
  const query = useQuery({
    key: ['records', kind, id],
    fetch: (api) => definition.fetchRecord(api, id!),
    isEnabled: id !== undefined && !record,
  });
  const refresh = useStableCallback(() =>
    record ? siteRefresher.refreshSite(getSiteId(record)) : query.refresh(),
  );
  const cachedResult = useQueryResult({ data: record, updatedAt }, refresh);
  return record ? cachedResult : query;
}
