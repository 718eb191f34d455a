import {
  getOwnerId,
  isConflict,
  listReadyOperations,
  type Operation,
  type RecordOperation,
  type Rejection,
  type UploadOperation,
} from './operations';
import { removeOperations } from './transitions';

/** `blocked` waits for a rejected record that it depends on. */
export type SyncItemState = 'pending' | 'blocked' | 'rejected' | 'conflict';

/** The queued work of one record. */
export interface SyncItem {
  recordId: string;
  siteId: string;
  state: SyncItemState;
  /** The record's latest write; absent when only its photos remain. */
  write?: RecordOperation;
  photos: UploadOperation[];
  /** The rejection of `write`, or else of a photo. */
  rejection?: Rejection;
  queuedAt: string;
}

/** Returns what would remain if the server accepted everything that can be sent. */
function listUnsendableOperations(operations: readonly Operation[]): readonly Operation[] {
  const readyOperations = listReadyOperations(operations);
  return readyOperations.length === 0
    ? operations
    : listUnsendableOperations(removeOperations(operations, readyOperations));
}

function getItemState(rejection: Rejection | undefined, isUnsendable: boolean): SyncItemState {
  if (rejection) {
    return isConflict(rejection) ? 'conflict' : 'rejected';
  }
  return isUnsendable ? 'blocked' : 'pending';
}

/** Items that need the user come first; the order is otherwise the queue's. */
export function listSyncItems(operations: readonly Operation[]): SyncItem[] {
  const unsendableIds = new Set(listUnsendableOperations(operations).map(getOwnerId));
  const items = [...new Set(operations.map(getOwnerId))].map((recordId): SyncItem => {
    const ownOperations = operations.filter((operation) => getOwnerId(operation) === recordId);
    const { siteId, queuedAt } = ownOperations[ownOperations.length - 1];
    const write = ownOperations.filter((operation) => operation.type !== 'upload').at(-1);
    const photos = ownOperations.filter((operation) => operation.type === 'upload');
    const rejection = write?.rejection ?? photos.find((photo) => photo.rejection)?.rejection;
    const state = getItemState(rejection, unsendableIds.has(recordId));
    return { recordId, siteId, state, write, photos, rejection, queuedAt };
  });
  return [...items.filter((item) => item.rejection), ...items.filter((item) => !item.rejection)];
}
