import type { ErrorBody } from '../../api/errors';
import type { LocalFile } from '../../services/files';
import { NEW_RECORD_VERSION, type RecordWrite } from '../records/definition';
import type { InputOf, RecordKind, RecordOf } from '../records/kinds';

// These types are persisted. A change to them needs a migration in queueStorage.ts.

export interface Rejection extends ErrorBody {
  status?: number;
}

interface OperationBase {
  id: string;
  recordId: string;
  siteId: string;
  /** The installation of an inspection, or the record that shows a photo. */
  parentId?: string;
  queuedAt: string;
  /** Set before the first attempt. The server may have applied the request, so it cannot change. */
  wasSent?: boolean;
  /** Why the server refused it. The operation stays until the user edits, retries or discards it. */
  rejection?: Rejection;
  /** It took the place of a rejected edit, and holds the only copy of that edit's values. */
  replacesRejected?: boolean;
}

export interface SaveOperation<Kind extends RecordKind = RecordKind>
  extends OperationBase, RecordWrite<InputOf<Kind>> {
  type: 'save';
  kind: Kind;
  /** The record at `baseVersion`, to tell the user's changes from other people's in a conflict. */
  baseRecord?: RecordOf<Kind>;
  isAutosave?: boolean;
}

export interface DeleteOperation<Kind extends RecordKind = RecordKind> extends OperationBase {
  type: 'delete';
  kind: Kind;
  baseRecord: RecordOf<Kind>;
}

export interface UploadOperation extends OperationBase {
  type: 'upload';
  parentId: string;
  file: LocalFile;
}

export type RecordOperation = SaveOperation | DeleteOperation;
export type Operation = RecordOperation | UploadOperation;

const CONFLICT_CODES = ['version_conflict', 'already_exists'];

export function isCreate(operation: Operation): boolean {
  return operation.type === 'save' && operation.baseVersion === NEW_RECORD_VERSION;
}

/** Whether the server holds other values for the record, between which the user can choose. */
export function isConflict(rejection: ErrorBody | undefined): boolean {
  return rejection !== undefined && CONFLICT_CODES.includes(rejection.code);
}

/**
 * Returns the operations that can be sent now, oldest first. An operation waits for the earlier
 * ones of its record and for the creation of its site. An inspection also waits for the earlier
 * writes of its installation, which decide its checklist.
 */
export function listReadyOperations(operations: readonly Operation[]): Operation[] {
  const pendingIds = new Set<string | undefined>();
  const uncreatedIds = new Set<string>();
  const readyOperations: Operation[] = [];
  for (const operation of operations) {
    const isWaiting =
      pendingIds.has(operation.recordId) ||
      uncreatedIds.has(operation.siteId) ||
      (operation.type === 'save' && pendingIds.has(operation.parentId));
    if (!isWaiting && !operation.rejection) {
      readyOperations.push(operation);
    }
    pendingIds.add(operation.recordId);
    if (isCreate(operation)) {
      uncreatedIds.add(operation.recordId);
    }
  }
  return readyOperations;
}

/** Returns the operations of `recordId` and of everything that cannot exist without it. */
export function listWithDependents(
  operations: readonly Operation[],
  recordId: string,
): Operation[] {
  const childIds = operations
    .filter((operation) => operation.parentId === recordId)
    .map((operation) => operation.recordId);
  const ids = new Set<string | undefined>([recordId, ...childIds]);
  return operations.filter(
    (operation) =>
      ids.has(operation.recordId) || ids.has(operation.parentId) || ids.has(operation.siteId),
  );
}

/** A photo counts as part of the record that shows it. */
export function getOwnerId(operation: Operation): string {
  return operation.type === 'upload' ? operation.parentId : operation.recordId;
}

export function countRecords(operations: readonly Operation[]): number {
  return new Set(operations.map(getOwnerId)).size;
}
