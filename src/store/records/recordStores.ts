import type { RecordEdit } from '../queue/writeQueue';
import type { RecordKind } from './kinds';
import { createRecordStore, type RecordStore, type RecordStoreOptions } from './recordStore';

export type RecordStores = { [Kind in RecordKind]: RecordStore<Kind> };

export function createRecordStores(options: RecordStoreOptions): RecordStores {
  return {
    site: createRecordStore('site', options),
  };
}

/** Returns the ids of the records that the edited one belongs to. */
export function findAncestorIds(
  _records: RecordStores,
  { recordId }: RecordEdit<RecordKind>,
): { siteId: string; parentId?: string } {
  return { siteId: recordId };
}
