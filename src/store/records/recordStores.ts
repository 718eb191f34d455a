import type { RecordKind } from './kinds';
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
