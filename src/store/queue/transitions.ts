import { NEW_RECORD_VERSION } from '../records/definition';
import type { RecordKind, RecordOf } from '../records/kinds';
import type { Operation, RecordOperation, Rejection, SaveOperation } from './operations';

function isUnsentAutosave(operation: Operation): boolean {
  return operation.type === 'save' && operation.isAutosave === true && !operation.wasSent;
}

export function updateOperation(
  operations: readonly Operation[],
  operationId: string,
  changes: Pick<Operation, 'wasSent' | 'rejection' | 'replacesRejected'>,
): Operation[] {
  return operations.map((operation) =>
    operation.id === operationId ? { ...operation, ...changes } : operation,
  );
}

export function removeOperations(
  operations: readonly Operation[],
  removedOperations: readonly Operation[],
): Operation[] {
  const removedIds = new Set(removedOperations.map((operation) => operation.id));
  return operations.filter((operation) => !removedIds.has(operation.id));
}

export function enqueueOperation(
  operations: readonly Operation[],
  added: RecordOperation,
): Operation[] {
  const previous = operations.filter((operation) => operation.recordId === added.recordId).at(-1);
  if (previous?.rejection) {
    // Typing on can fix invalid values, but no other kind of refusal.
    const staysRejected = isUnsentAutosave(added) && previous.rejection.status !== 422;
    const rejection = staysRejected ? previous.rejection : undefined;
    // The correction keeps the position, so that it stays ahead of its dependents.
    return operations.map((operation) =>
      operation === previous ? { ...added, rejection, replacesRejected: true } : operation,
    );
  }
  if (previous && isUnsentAutosave(previous) && isUnsentAutosave(added)) {
    const { replacesRejected } = previous;
    return [...removeOperations(operations, [previous]), { ...added, replacesRejected }];
  }
  return [...operations, added];
}

/**
 * A write advances the version by one. The response's own version is not used: the response to a
 * repeated request can include someone else's later edit, which the next write must not overwrite.
 */
export function acknowledgeSave<Kind extends RecordKind>(
  operations: readonly Operation[],
  acknowledged: SaveOperation<Kind>,
  record: RecordOf<Kind>,
): Operation[] {
  const baseVersion = acknowledged.baseVersion + 1;
  const baseRecord = record.version === baseVersion ? record : { ...record, ...acknowledged.input };
  return removeOperations(operations, [acknowledged]).map((operation) =>
    operation.type === 'save' &&
    operation.recordId === acknowledged.recordId &&
    operation.baseVersion === acknowledged.baseVersion
      ? { ...operation, baseVersion, baseRecord }
      : operation,
  );
}

/** A later write of the same record carries every field, so it supersedes the rejected one. */
export function rejectOperation(
  operations: readonly Operation[],
  rejected: Operation,
  rejection: Rejection,
): Operation[] {
  const successor = operations.find(
    (operation) => operation.recordId === rejected.recordId && operation.id !== rejected.id,
  );
  return successor
    ? updateOperation(removeOperations(operations, [rejected]), successor.id, {
        replacesRejected: true,
      })
    : updateOperation(operations, rejected.id, { rejection });
}

/** Makes `copy` create a record in place of the `rejected` edit, and gives it the edit's photos. */
export function replaceWithCreate(
  operations: readonly Operation[],
  rejected: SaveOperation,
  { wasSent, rejection, baseRecord, ...copy }: SaveOperation,
): Operation[] {
  return operations.map((operation) => {
    if (operation.id === rejected.id) {
      return { ...copy, baseVersion: NEW_RECORD_VERSION };
    }
    const isChild = operation.parentId === rejected.recordId;
    return isChild ? { ...operation, parentId: copy.recordId } : operation;
  });
}
