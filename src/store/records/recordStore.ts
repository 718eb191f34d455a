import { dequal } from 'dequal';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { ApiClient } from '../../api/client';
import { hasStatus } from '../../api/errors';
import type { User } from '../../api/types';
import type { CacheStorage } from '../cache/cacheStorage';
import { createRecordCollection, type RecordCollection } from '../cache/recordCollection';
import type { QueueStore } from '../queue/queueStore';
import { createSerialTask, type SerialTask } from '../serialTask';
import {
  applyPendingOperations,
  listOperationsOfKind,
  type RecordMap,
} from './applyPendingOperations';
import { getSiteId, recordDefinitions, type RecordKind, type RecordOf } from './kinds';

export interface RecordStore<Kind extends RecordKind> {
  /** Only what the server confirmed. */
  confirmed: RecordCollection<RecordOf<Kind>>;
  /** What screens show: `confirmed` with the queue applied. */
  visible: StoreApi<RecordMap<Kind>>;
  refreshTask: SerialTask;
  refreshSite(siteId: string): Promise<void>;
}

export interface RecordStoreOptions {
  api: ApiClient;
  storage: CacheStorage;
  queue: QueueStore;
  getUser(): User;
}

export function createRecordStore<Kind extends RecordKind>(
  kind: Kind,
  { api, storage, queue, getUser }: RecordStoreOptions,
): RecordStore<Kind> {
  const definition = recordDefinitions[kind];
  const confirmed = createRecordCollection<RecordOf<Kind>>(storage, kind);
  const visible = createStore<RecordMap<Kind>>(() => new Map());

  function updateVisibleRecords(): void {
    const operations = queue.getOperations();
    const confirmedRecords = confirmed.store.getState().records;
    const records = applyPendingOperations(kind, confirmedRecords, operations, getUser());
    // Pending records are rebuilt each time; an unchanged one must not re-render its row.
    for (const { recordId } of operations) {
      const previous = visible.getState().get(recordId);
      if (previous && dequal(previous, records.get(recordId))) {
        records.set(recordId, previous);
      }
    }
    visible.setState(records, true);
  }

  async function fetchSiteRecords(siteId: string): Promise<RecordOf<Kind>[]> {
    try {
      return await definition.fetchList(api, siteId);
    } catch (error) {
      if (hasStatus(error, 404)) {
        return [];
      }
      throw error;
    }
  }

  updateVisibleRecords();
  confirmed.store.subscribe((state, previous) => {
    if (state.records !== previous.records) {
      updateVisibleRecords();
    }
  });
  queue.store.subscribe((state, previous) => {
    const operations = listOperationsOfKind(kind, state.operations);
    if (!shallow(operations, listOperationsOfKind(kind, previous.operations))) {
      updateVisibleRecords();
    }
  });

  return {
    confirmed,
    visible,
    refreshTask: createSerialTask(() => confirmed.refresh(() => definition.fetchList(api))),
    refreshSite: (siteId) =>
      confirmed.refresh(
        () => fetchSiteRecords(siteId),
        (record) => getSiteId(record) === siteId,
      ),
  };
}
