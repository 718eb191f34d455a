import type { CacheStorage } from './cacheStorage';

const BUCKET_COUNT = 128;

interface RecordBuckets<Item> {
  load(): Map<string, Item>;
  /** Rewrites only the buckets that hold, or held, one of `changedIds`. */
  save(records: ReadonlyMap<string, Item>, changedIds: string[]): void;
}

function computeBucketIndex(id: string): number {
  let hash = 0;
  for (let index = 0; index < id.length; index++) {
    hash = (hash * 31 + id.charCodeAt(index)) % BUCKET_COUNT;
  }
  return hash;
}

/** Spreads a collection over several storage keys, so that one change rewrites little. */
export function createRecordBuckets<Item extends { id: string }>(
  storage: CacheStorage,
  name: string,
): RecordBuckets<Item> {
  return {
    load() {
      const records = new Map<string, Item>();
      for (let index = 0; index < BUCKET_COUNT; index++) {
        storage.read<Item[]>(`${name}/${index}`)?.forEach((item) => records.set(item.id, item));
      }
      return records;
    },
    save(records, changedIds) {
      const buckets = new Map<number, Item[]>(changedIds.map((id) => [computeBucketIndex(id), []]));
      records.forEach((record, id) => buckets.get(computeBucketIndex(id))?.push(record));
      buckets.forEach((items, index) => storage.write(`${name}/${index}`, items));
    },
  };
}
