import type { User } from '../../api/types';
import type { DeleteOperation, Operation, SaveOperation } from '../queue/operations';
import { recordDefinitions, type RecordKind, type RecordOf } from './kinds';

export type RecordMap<Kind extends RecordKind> = ReadonlyMap<string, RecordOf<Kind>>;

export function listOperationsOfKind<Kind extends RecordKind>(
  kind: Kind,
  operations: readonly Operation[],
): (SaveOperation<Kind> | DeleteOperation<Kind>)[] {
  return operations.filter(
    (operation): operation is SaveOperation<Kind> | DeleteOperation<Kind> =>
      operation.type !== 'upload' && operation.kind === kind,
  );
}

/** Returns the records as the user should see them: confirmed ones, with queued writes applied. */
export function applyPendingOperations<Kind extends RecordKind>(
  kind: Kind,
  confirmedRecords: RecordMap<Kind>,
  operations: readonly Operation[],
  user: User,
): Map<string, RecordOf<Kind>> {
  const records = new Map(confirmedRecords);
  for (const operation of listOperationsOfKind(kind, operations)) {
    if (operation.type === 'save') {
      const confirmed = confirmedRecords.get(operation.recordId) ?? operation.baseRecord;
      const record = recordDefinitions[kind].applyWrite(operation, confirmed, user);
      // A further edit builds on the version that the user saw, even if a newer one is cached.
      records.set(operation.recordId, { ...record, version: operation.baseVersion });
    } else if (!operation.rejection) {
      records.delete(operation.recordId);
    }
  }
  return records;
}
