import { NIL as NIL_UUID } from 'uuid';
import type { RecordEdit } from '../queue/writeQueue';
import { getSiteId, type RecordKind } from './kinds';
import { createRecordStore, type RecordStore, type RecordStoreOptions } from './recordStore';

export type RecordStores = { [Kind in RecordKind]: RecordStore<Kind> };

export function createRecordStores(options: RecordStoreOptions): RecordStores {
  return {
    site: createRecordStore('site', options),
    installation: createRecordStore('installation', options),
    inspection: createRecordStore('inspection', options),
    defect: createRecordStore('defect', options),
  };
}

/** Returns the ids of the records that the edited one belongs to. */
export function findAncestorIds(
  records: RecordStores,
  { recordId, input, baseRecord }: RecordEdit<RecordKind>,
): { siteId: string; parentId?: string } {
  if ('installationId' in input) {
    const relative =
      records.installation.visible.getState().get(input.installationId) ??
      records.inspection.visible.getState().get(recordId) ??
      baseRecord;
    // Access can end while the form is open. The answers are queued all the same.
    return { siteId: relative ? getSiteId(relative) : NIL_UUID, parentId: input.installationId };
  }
  if ('siteId' in input) {
    return { siteId: input.siteId };
  }
  return { siteId: baseRecord ? getSiteId(baseRecord) : recordId };
}
