import type { StorageService } from '../../services/storage';

/** Increase it when cached data of an earlier release can no longer be displayed. */
const CACHE_VERSION = 1;

/** One user's cached JSON values. The server can restore them, so a fault here is not fatal. */
export interface CacheStorage {
  read<Value>(key: string): Value | undefined;
  write(key: string, value: unknown): void;
  remove(key: string): void;
  /** Ignores later writes, so that a reply arriving after sign-out leaves nothing behind. */
  close(): void;
}

function getCachePrefix(userId: string): string {
  return `users/${userId}/cache/`;
}

export function createCacheStorage(storage: StorageService, userId: string): CacheStorage {
  const prefix = `${getCachePrefix(userId)}v${CACHE_VERSION}/`;
  let isClosed = false;
  return {
    read(key) {
      try {
        return JSON.parse(storage.getItem(prefix + key) ?? 'null') ?? undefined;
      } catch (error) {
        console.warn(`cannot read cache key ${key}`, error);
        return undefined;
      }
    },
    write(key, value) {
      if (isClosed) {
        return;
      }
      try {
        storage.setItem(prefix + key, JSON.stringify(value));
      } catch (error) {
        console.warn(`cannot write cache key ${key}`, error);
      }
    },
    remove: (key) => storage.removeItem(prefix + key),
    close() {
      isClosed = true;
    },
  };
}

export async function eraseCacheStorage(storage: StorageService, userId: string): Promise<void> {
  const keys = await storage.listKeys();
  keys
    .filter((key) => key.startsWith(getCachePrefix(userId)))
    .forEach((key) => storage.removeItem(key));
}
