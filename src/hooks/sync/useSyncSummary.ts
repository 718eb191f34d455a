import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { countRecords } from '../../store/queue/operations';
import type { RecordKind } from '../../store/records/kinds';
import { useUserStores } from '../useStores';

interface SyncSummary {
  pendingCount: number;
  rejectedCount: number;
  hasBacklog: boolean;
}

export function useSyncSummary(): SyncSummary {
  return useStore(
    useUserStores().queue.store,
    useShallow(({ operations, hasBacklog }) => ({
      pendingCount: countRecords(operations),
      rejectedCount: countRecords(operations.filter((operation) => operation.rejection)),
      hasBacklog,
    })),
  );
}

function useRefreshTime(kind: RecordKind): number {
  return useStore(useUserStores().records[kind].confirmed.store, (state) => state.refreshedAt ?? 0);
}

/** When the oldest part of the offline copy was loaded; undefined while a part is missing. */
export function useOfflineCopyTime(): number | undefined {
  const oldestTime = Math.min(
    useRefreshTime('site'),
    useRefreshTime('installation'),
    useRefreshTime('inspection'),
    useRefreshTime('defect'),
  );
  return oldestTime > 0 ? oldestTime : undefined;
}
