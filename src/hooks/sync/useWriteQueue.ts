import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import {
  countRecords,
  getOwnerId,
  type Rejection,
  type UploadOperation,
} from '../../store/queue/operations';
import type { WriteQueue } from '../../store/queue/writeQueue';
import { useUserStores } from '../useStores';

export function useWriteQueue(): Pick<
  WriteQueue,
  'addPhoto' | 'deleteRecord' | 'discard' | 'retry' | 'drain' | 'saveAsNew' | 'resetRecord'
> {
  return useUserStores().queue;
}

/** How many records have work that the server has not confirmed. */
export function usePendingCount(): number {
  return useStore(useUserStores().queue.store, (state) => countRecords(state.operations));
}

export interface RecordSyncState {
  /** The record, or one of its photos, is still in the queue. */
  isPending: boolean;
  /** Why the server refused the record's own write. */
  rejection?: Rejection;
}

export function useSyncState(recordId: string | undefined): RecordSyncState {
  return useStore(
    useUserStores().queue.store,
    useShallow(({ operations }) => ({
      isPending: operations.some((operation) => getOwnerId(operation) === recordId),
      rejection: operations.find((operation) => operation.recordId === recordId)?.rejection,
    })),
  );
}

export interface PendingPhoto {
  uri: string;
  /** From 0 to 1 while the photo is uploading. */
  progress?: number;
}

/** Returns undefined once the server has the photo. */
export function usePendingPhoto(photoId: string): PendingPhoto | undefined {
  const { queue, services } = useUserStores();
  return useStore(
    queue.store,
    useShallow(({ operations, upload }) => {
      const operation = operations.find(
        (candidate): candidate is UploadOperation => candidate.recordId === photoId,
      );
      return (
        operation && {
          uri: services.files.getUri(operation.file),
          progress: upload?.photoId === photoId ? upload.progress : undefined,
        }
      );
    }),
  );
}
