import { v4 as createUuid } from 'uuid';
import type { ApiClient } from '../../api/client';
import { ApiError } from '../../api/errors';
import type { TransferClient } from '../../api/transfers';
import type { FileService, LocalFile } from '../../services/files';
import { createEmitter } from '../../utils/emitter';
import { createThrottle, waitAtMost } from '../../utils/timing';
import { getSiteId, type RecordKind, type RecordOf } from '../records/kinds';
import type { RecordStores } from '../records/recordStores';
import {
  getOwnerId,
  isConflict,
  isCreate,
  listWithDependents,
  type Operation,
  type RecordOperation,
  type SaveOperation,
} from './operations';
import { createOperationSender } from './operationSender';
import type { QueueStore } from './queueStore';
import { createQueueWorker } from './queueWorker';
import { createOperationIdentity, createSaveBuilder, type RecordEdit } from './saveBuilder';
import { enqueueOperation, replaceWithCreate } from './transitions';

/** How long a form waits for the first attempt before it closes with the write pending. */
export const FIRST_ATTEMPT_TIMEOUT_MS = 8_000;
export const AUTOSAVE_SEND_DELAY_MS = 3_000;

export interface PhotoUpload {
  id: string;
  siteId: string;
  /** The installation, inspection or defect that shows the photo. */
  parentId: string;
  /** The queue deletes it once the server has confirmed the upload. */
  file: LocalFile;
}

export type WriteOutcome = 'synced' | 'pending';

export interface WriteQueue {
  store: QueueStore['store'];
  /** Persists the edit, then awaits its first attempt. Rejects with the server's ApiError. */
  save<Kind extends RecordKind>(edit: RecordEdit<Kind>): Promise<WriteOutcome>;
  /** Persists a draft, replacing its unsent autosave, and sends it shortly afterwards. */
  autosave<Kind extends RecordKind>(edit: RecordEdit<Kind>): void;
  deleteRecord<Kind extends RecordKind>(kind: Kind, record: RecordOf<Kind>): Promise<WriteOutcome>;
  addPhoto(photo: PhotoUpload): void;
  /** Sends the rejected operations of a record and of its photos again. */
  retry(recordId: string): Promise<void>;
  /** Drops the operations of a record or photo; for a new record, those of its dependents too. */
  discard(recordId: string): void;
  /** Saves the values chosen after a conflict. `baseRecord` is the server's current record. */
  resolveConflict<Kind extends RecordKind>(edit: RecordEdit<Kind>): Promise<WriteOutcome>;
  /** Saves a rejected edit under a new id, when its record was deleted or finished elsewhere. */
  saveAsNew(rejected: SaveOperation): Promise<void>;
  /** Declares the forms that are open on a record stale, as `discard` and `resolveConflict` do. */
  resetRecord(recordId: string): void;
  onRecordReset(listener: (recordId: string) => void): () => void;
  drain(): Promise<void>;
  stop(): void;
}

interface WriteQueueOptions {
  api: ApiClient;
  transfers: TransferClient;
  files: FileService;
  queue: QueueStore;
  records: RecordStores;
  onSiteChanged(siteId: string): void;
}

export function createWriteQueue({ onSiteChanged, ...options }: WriteQueueOptions): WriteQueue {
  const { queue, records } = options;
  const resets = createEmitter<string>();
  const { buildSave, recordAcknowledgement } = createSaveBuilder(queue, records);

  function onAcknowledged(operation: Operation): void {
    if (operation.type === 'save') {
      recordAcknowledgement(operation);
    }
    if (operation.type !== 'save' || !operation.isAutosave) {
      onSiteChanged(operation.siteId);
    }
  }

  const worker = createQueueWorker(queue, createOperationSender({ ...options, onAcknowledged }));
  const autosaveThrottle = createThrottle(worker.drain, AUTOSAVE_SEND_DELAY_MS);

  function listOperations(recordId: string): Operation[] {
    return queue.getOperations().filter((operation) => operation.recordId === recordId);
  }

  async function submitOperation(operation: RecordOperation): Promise<WriteOutcome> {
    queue.setOperations(enqueueOperation(queue.getOperations(), operation));
    await waitAtMost(worker.sendWrites(), FIRST_ATTEMPT_TIMEOUT_MS);
    const queued = queue.getOperations().find(({ id }) => id === operation.id);
    if (!queued?.rejection) {
      return queued ? 'pending' : 'synced';
    }
    // The form stays open with these values, so the queue need not keep them too.
    if (!queued.replacesRejected && !isConflict(queued.rejection)) {
      queue.remove([queued]);
    }
    throw new ApiError(queued.rejection, queued.rejection.status);
  }

  function discard(recordId: string): void {
    const operations = listOperations(recordId);
    if (operations.length === 0) {
      return;
    }
    const isNew = operations.some(isCreate);
    const removed = isNew ? listWithDependents(queue.getOperations(), recordId) : operations;
    queue.remove(removed);
    new Set(removed.map((operation) => operation.recordId)).forEach((id) => resets.emit(id));
    void worker.drain();
  }

  return {
    store: queue.store,
    save: async (edit) => submitOperation(buildSave(edit)),
    autosave(edit) {
      const operation = { ...buildSave(edit), isAutosave: true };
      queue.setOperations(enqueueOperation(queue.getOperations(), operation));
      autosaveThrottle.schedule();
    },
    async deleteRecord(kind, record) {
      const [firstOperation] = listOperations(record.id);
      if (firstOperation && isCreate(firstOperation) && !firstOperation.wasSent) {
        discard(record.id);
        return 'synced';
      }
      const siteId = getSiteId(record);
      const target = { kind, recordId: record.id, siteId, baseRecord: record };
      return submitOperation({ ...createOperationIdentity(), type: 'delete', ...target });
    },
    addPhoto({ id: recordId, ...photo }) {
      const operation = {
        ...createOperationIdentity(),
        type: 'upload' as const,
        recordId,
        ...photo,
      };
      queue.setOperations([...queue.getOperations(), operation]);
      void worker.drain();
    },
    retry(recordId) {
      queue.setOperations(
        queue
          .getOperations()
          .map((operation) =>
            getOwnerId(operation) === recordId ? { ...operation, rejection: undefined } : operation,
          ),
      );
      return worker.drain();
    },
    discard,
    resolveConflict(edit) {
      const outcome = submitOperation(buildSave(edit));
      resets.emit(edit.recordId);
      return outcome;
    },
    saveAsNew(rejected) {
      const copy = { ...rejected, ...createOperationIdentity(), recordId: createUuid() };
      queue.setOperations(replaceWithCreate(queue.getOperations(), rejected, copy));
      resets.emit(rejected.recordId);
      return worker.drain();
    },
    resetRecord: resets.emit,
    onRecordReset: resets.subscribe,
    drain: worker.drain,
    stop() {
      autosaveThrottle.cancel();
      worker.stop();
    },
  };
}
