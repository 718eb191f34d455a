import { dequal } from 'dequal';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CacheStorage } from './cacheStorage';
import { createRecordBuckets } from './recordBuckets';

export interface CachedRecord {
  id: string;
  version?: number;
}

export interface CollectionState<Item> {
  records: ReadonlyMap<string, Item>;
  /** When the whole collection was last loaded, in epoch milliseconds. */
  refreshedAt?: number;
}

/** Server-confirmed records, persisted. An unchanged record keeps its object identity. */
export interface RecordCollection<Item> {
  store: StoreApi<CollectionState<Item>>;
  upsert(records: Item[]): void;
  remove(ids: string[]): void;
  /**
   * Stores what `fetchRecords` returns and removes the cached records that it omits: all of them,
   * or those matching `isInScope`. A record written since the fetch began is left as it is.
   */
  refresh(
    fetchRecords: () => Promise<Item[]>,
    isInScope?: (record: Item) => boolean,
  ): Promise<void>;
}

export function createRecordCollection<Item extends CachedRecord>(
  storage: CacheStorage,
  name: string,
): RecordCollection<Item> {
  const refreshedAtKey = `${name}/refreshedAt`;
  const buckets = createRecordBuckets<Item>(storage, name);
  const store = createStore<CollectionState<Item>>(() => ({
    records: buckets.load(),
    refreshedAt: storage.read<number>(refreshedAtKey),
  }));
  // A logical clock orders writes and refreshes. Removed ids keep their entry, as tombstones.
  let lastSequence = 0;
  const sequenceById = new Map<string, number>();

  /** Positive when `record` is newer than its cached copy. */
  function computeVersionDelta(record: Item): number {
    const cached = store.getState().records.get(record.id);
    return cached ? (record.version ?? 0) - (cached.version ?? 0) : 0;
  }

  function applyChanges(upserts: Item[], removedIds: string[], sequence: number): void {
    const records = new Map(store.getState().records);
    const changedIds: string[] = [];
    const isSuperseded = (id: string): boolean => (sequenceById.get(id) ?? 0) > sequence;

    for (const record of upserts) {
      if (!isSuperseded(record.id)) {
        sequenceById.set(record.id, sequence);
      } else if (computeVersionDelta(record) <= 0) {
        continue;
      }
      if (!dequal(records.get(record.id), record)) {
        records.set(record.id, record);
        changedIds.push(record.id);
      }
    }
    for (const id of removedIds.filter((removedId) => !isSuperseded(removedId))) {
      sequenceById.set(id, sequence);
      if (records.delete(id)) {
        changedIds.push(id);
      }
    }

    if (changedIds.length > 0) {
      buckets.save(records, changedIds);
      store.setState({ records });
    }
  }

  return {
    store,
    upsert(records) {
      const currentRecords = records.filter((record) => computeVersionDelta(record) >= 0);
      applyChanges(currentRecords, [], ++lastSequence);
    },
    remove: (ids) => applyChanges([], ids, ++lastSequence),
    async refresh(fetchRecords, isInScope) {
      const sequence = ++lastSequence;
      const fetchedRecords = await fetchRecords();
      const fetchedIds = new Set(fetchedRecords.map((record) => record.id));
      const removedIds = [...store.getState().records.values()]
        .filter((record) => !fetchedIds.has(record.id) && (isInScope?.(record) ?? true))
        .map((record) => record.id);
      applyChanges(fetchedRecords, removedIds, sequence);
      if (!isInScope) {
        const refreshedAt = Date.now();
        storage.write(refreshedAtKey, refreshedAt);
        store.setState({ refreshedAt });
      }
    },
  };
}
