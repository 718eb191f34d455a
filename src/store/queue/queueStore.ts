import { createStore, type StoreApi } from 'zustand/vanilla';
import type { FileService } from '../../services/files';
import type { Operation } from './operations';
import type { QueueStorage } from './queueStorage';
import { removeOperations } from './transitions';

export interface QueueState {
  /** Oldest first. */
  operations: readonly Operation[];
  /** The photo being uploaded, with the sent share of it from 0 to 1. */
  upload?: { photoId: string; progress: number };
  /** Sendable work remains from an attempt that failed, or from before the app started. */
  hasBacklog: boolean;
}

export interface QueueStore {
  store: StoreApi<QueueState>;
  getOperations(): readonly Operation[];
  /** Persists first: when storage fails, it throws and nothing appears saved. */
  setOperations(operations: readonly Operation[]): void;
  /** Removes operations, and then their local files. */
  remove(operations: readonly Operation[]): void;
}

export function createQueueStore(storage: QueueStorage, files: FileService): QueueStore {
  const store = createStore<QueueState>(() => {
    const operations = storage.load();
    return { operations, hasBacklog: operations.length > 0 };
  });
  const getOperations = (): readonly Operation[] => store.getState().operations;

  function setOperations(operations: readonly Operation[]): void {
    storage.save(operations);
    store.setState({ operations });
  }

  return {
    store,
    getOperations,
    setOperations,
    remove(operations) {
      setOperations(removeOperations(getOperations(), operations));
      for (const operation of operations) {
        if (operation.type === 'upload') {
          files.deleteFile(operation.file).catch(console.warn);
        }
      }
    },
  };
}
