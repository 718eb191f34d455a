import type { ApiClient } from '../../api/client';
import { ApiError, hasStatus, NetworkError } from '../../api/errors';
import type { TransferClient } from '../../api/transfers';
import type { FileService } from '../../services/files';
import { recordDefinitions, type RecordKind } from '../records/kinds';
import type { RecordStores } from '../records/recordStores';
import {
  type DeleteOperation,
  listWithDependents,
  type Operation,
  type SaveOperation,
  type UploadOperation,
} from './operations';
import type { QueueStore } from './queueStore';
import type { OperationSender } from './queueWorker';
import { acknowledgeSave } from './transitions';

/** The rejection code of a photo whose file is no longer on the phone. */
export const MISSING_FILE_CODE = 'missing_local_file';

interface OperationSenderOptions {
  api: ApiClient;
  transfers: TransferClient;
  files: FileService;
  queue: QueueStore;
  records: RecordStores;
  onAcknowledged(operation: Operation): void;
}

/** The cache is updated before the queue, so a kill between the two only repeats a request. */
export function createOperationSender({
  api,
  transfers,
  files,
  queue,
  records,
  onAcknowledged,
}: OperationSenderOptions): OperationSender {
  async function sendSave<Kind extends RecordKind>(
    operation: SaveOperation<Kind>,
  ): Promise<() => void> {
    const record = await recordDefinitions[operation.kind].sendWrite(api, operation);
    requireConfirmation(operation, record);
    return () => {
      records[operation.kind].confirmed.upsert([record]);
      queue.setOperations(acknowledgeSave(queue.getOperations(), operation, record));
      onAcknowledged(operation);
    };
  }

  async function sendDeletion(operation: DeleteOperation): Promise<() => void> {
    try {
      await recordDefinitions[operation.kind].sendDeletion?.(api, operation.recordId);
    } catch (error) {
      if (!hasStatus(error, 404)) {
        throw error;
      }
    }
    return () => {
      records[operation.kind].confirmed.remove([operation.recordId]);
      queue.remove(listWithDependents(queue.getOperations(), operation.recordId));
      onAcknowledged(operation);
    };
  }

  async function sendUpload(operation: UploadOperation): Promise<() => void> {
    const { recordId: photoId, siteId, file } = operation;
    if (!(await files.hasFile(file))) {
      throw new ApiError({ code: MISSING_FILE_CODE, message: `file ${file.path} does not exist` });
    }
    const onProgress = (progress: number): void =>
      queue.store.setState({ upload: { photoId, progress } });
    onProgress(0);
    const photo = await transfers
      .upload<{ id: string }>(`/photos?siteId=${siteId}&id=${photoId}`, { file, onProgress })
      .finally(() => queue.store.setState({ upload: undefined }));
    requireConfirmation(operation, photo);
    return () => {
      queue.remove([operation]);
      onAcknowledged(operation);
    };
  }

  return (operation) => {
    switch (operation.type) {
      case 'save':
        return sendSave(operation);
      case 'delete':
        return sendDeletion(operation);
      case 'upload':
        return sendUpload(operation);
    }
  };
}

/** A captive portal also answers 200, so only the record's own id confirms a write. */
function requireConfirmation(operation: Operation, body: { id: string } | undefined): void {
  if (body?.id !== operation.recordId) {
    throw new NetworkError(`response does not confirm record ${operation.recordId}`);
  }
}
