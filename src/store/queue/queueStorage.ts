import type { StorageService } from '../../services/storage';
import { loadPendingWork } from '../pendingWork';
import { getUserPath } from '../userData';
import type { Operation } from './operations';

export type QueueMigration = (operations: unknown[]) => unknown[];

/**
 * The function at index `n` converts version `n + 1` to version `n + 2`. Appending one raises the
 * current version. It must keep the `id` and request body of an operation that `wasSent`.
 */
const QUEUE_MIGRATIONS: readonly QueueMigration[] = [];

interface StoredQueue {
  version: number;
  operations: unknown[];
}

export interface QueueStorage {
  /** Throws an UnreadableWorkError when the stored queue cannot be read. */
  load(): Operation[];
  save(operations: readonly Operation[]): void;
}

export function createQueueStorage(
  storage: StorageService,
  userId: string,
  migrations: readonly QueueMigration[] = QUEUE_MIGRATIONS,
): QueueStorage {
  const key = `${getUserPath(userId)}/queue`;
  const currentVersion = migrations.length + 1;

  function parseOperations(storedText: string): Operation[] {
    const { version, operations }: StoredQueue = JSON.parse(storedText);
    if (version > currentVersion) {
      throw new Error(`queue version ${version} is above supported version ${currentVersion}`);
    }
    return migrations
      .slice(version - 1)
      .reduce((migrated, migrate) => migrate(migrated), operations) as Operation[];
  }

  return {
    load: () => loadPendingWork(storage, key, parseOperations),
    save(operations) {
      if (operations.length === 0) {
        storage.removeItem(key);
      } else {
        storage.setItem(key, JSON.stringify({ version: currentVersion, operations }));
      }
    },
  };
}
