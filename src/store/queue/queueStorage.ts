import type { StorageService } from '../../services/storage';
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
  /** Throws when the stored queue cannot be read, so that an empty one never overwrites it. */
  load(): Operation[];
  save(operations: readonly Operation[]): void;
}

export function createQueueStorage(
  storage: StorageService,
  userId: string,
  migrations: readonly QueueMigration[] = QUEUE_MIGRATIONS,
): QueueStorage {
  const key = `users/${userId}/queue`;
  const currentVersion = migrations.length + 1;
  return {
    load() {
      const text = storage.getItem(key);
      if (text === null) {
        return [];
      }
      const { version, operations }: StoredQueue = JSON.parse(text);
      if (version > currentVersion) {
        throw new Error(`queue version ${version} is above supported version ${currentVersion}`);
      }
      return migrations
        .slice(version - 1)
        .reduce((migrated, migrate) => migrate(migrated), operations) as Operation[];
    },
    save(operations) {
      if (operations.length === 0) {
        storage.removeItem(key);
      } else {
        storage.setItem(key, JSON.stringify({ version: currentVersion, operations }));
      }
    },
  };
}
