import { NIL as NIL_UUID, v4 as createUuid } from 'uuid';
import { NEW_RECORD_VERSION } from '../records/definition';
import { getSiteId, type InputOf, type RecordKind, type RecordOf } from '../records/kinds';
import type { RecordStores } from '../records/recordStores';
import type { Operation, SaveOperation } from './operations';
import type { QueueStore } from './queueStore';

export interface RecordEdit<Kind extends RecordKind> {
  kind: Kind;
  recordId: string;
  input: InputOf<Kind>;
  /** The record as it was when the user began editing; absent for a new one. */
  baseRecord?: RecordOf<Kind>;
}

interface SaveBuilder {
  buildSave<Kind extends RecordKind>(edit: RecordEdit<Kind>): SaveOperation<Kind>;
  recordAcknowledgement(operation: SaveOperation): void;
}

export function createOperationIdentity(): Pick<Operation, 'id' | 'queuedAt'> {
  return { id: createUuid(), queuedAt: new Date().toISOString() };
}

/** Returns the ids of the records that the edited one belongs to. */
function findAncestorIds(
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

/** Turns a form's edit into an operation, with the version that it must be based on. */
export function createSaveBuilder(queue: QueueStore, records: RecordStores): SaveBuilder {
  // Holds `recordId@version` for each version that this phone replaced. A form that stays open
  // across its own acknowledged saves must not conflict with them.
  const replacedVersions = new Set<string>();

  function buildSave<Kind extends RecordKind>(edit: RecordEdit<Kind>): SaveOperation<Kind> {
    let baseVersion = edit.baseRecord?.version ?? NEW_RECORD_VERSION;
    while (replacedVersions.has(`${edit.recordId}@${baseVersion}`)) {
      baseVersion++;
    }
    return {
      ...createOperationIdentity(),
      ...findAncestorIds(records, edit),
      type: 'save',
      kind: edit.kind,
      recordId: edit.recordId,
      // The copy equals what a restart would load, and the form cannot mutate it.
      input: JSON.parse(JSON.stringify(edit.input)),
      baseVersion,
      baseRecord:
        baseVersion === NEW_RECORD_VERSION ? undefined : findBaseRecord(edit, baseVersion),
    };
  }

  /** The form's copy comes last: it can include pending values, or predate acknowledged saves. */
  function findBaseRecord<Kind extends RecordKind>(
    { kind, recordId, baseRecord }: RecordEdit<Kind>,
    baseVersion: number,
  ): RecordOf<Kind> | undefined {
    const confirmed = records[kind].confirmed.store.getState().records.get(recordId);
    const queuedSave = queue
      .getOperations()
      .find(
        (operation): operation is SaveOperation<Kind> =>
          operation.type === 'save' &&
          operation.recordId === recordId &&
          operation.baseVersion === baseVersion,
      );
    return confirmed?.version === baseVersion ? confirmed : (queuedSave?.baseRecord ?? baseRecord);
  }

  return {
    buildSave,
    recordAcknowledgement({ recordId, baseVersion }) {
      replacedVersions.add(`${recordId}@${baseVersion}`);
    },
  };
}
