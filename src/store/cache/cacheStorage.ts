import type { StorageService } from '../../services/storage';
import { getCachePath, getUserPath } from '../userData';

/** Increase it when cached data of an earlier release can no longer be displayed. */
const CACHE_VERSION = 1;

/** One user's JSON values. A storage fault is logged, and is not fatal. */
export interface CacheStorage {
  read<Value>(key: string): Value | undefined;
  write(key: string, value: unknown): void;
  remove(key: string): void;
  /** Ignores later writes, so that a reply arriving after sign-out leaves nothing behind. */
  close(): void;
}

export function createCacheStorage(storage: StorageService, userId: string): CacheStorage {
  return createJsonStorage(storage, `${getCachePath(userId)}/v${CACHE_VERSION}/`);
}

/** Unsaved studies and messages. Unlike the cache, they outlive the session. */
export function createDraftStorage(storage: StorageService, userId: string): CacheStorage {
  return createJsonStorage(storage, `${getUserPath(userId)}/drafts/`);
}

function createJsonStorage(storage: StorageService, prefix: string): CacheStorage {
  let isClosed = false;
  return {
    read(key) {
      try {
        return JSON.parse(storage.getItem(prefix + key) ?? 'null') ?? undefined;
      } catch (error) {
        console.warn(`cannot read storage key ${prefix}${key}`, error);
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
        console.warn(`cannot write storage key ${prefix}${key}`, error);
      }
    },
    remove: (key) => storage.removeItem(prefix + key),
    close() {
      isClosed = true;
    },
  };
}
