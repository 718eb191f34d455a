import { deleteFromAllAreas } from '../api/transfers';
import type { Services } from '../services';
import { DOCUMENT_DIRECTORY, PHOTO_DIRECTORY, SHARE_DIRECTORY } from '../services/files';
import type { StorageService } from '../services/storage';

const STORED_PHOTO_PATTERN = new RegExp(`"path":"(${PHOTO_DIRECTORY}/[\\w-]+\\.\\w+)"`, 'g');

/** The prefix of one user's storage keys, and the directory of their downloads. */
export function getUserPath(userId: string): string {
  return `users/${userId}`;
}

export function getCachePath(userId: string): string {
  return `${getUserPath(userId)}/cache`;
}

async function listKeysUnder(storage: StorageService, path: string): Promise<string[]> {
  return (await storage.listKeys()).filter((key) => key.startsWith(`${path}/`));
}

/** Erases what the server can restore. Pending work and drafts stay. */
export async function eraseCachedData({ storage, files }: Services, userId: string): Promise<void> {
  (await listKeysUnder(storage, getCachePath(userId))).forEach((key) => storage.removeItem(key));
  await deleteFromAllAreas(files, getUserPath(userId));
  await files.deleteFile({ area: 'cache', path: DOCUMENT_DIRECTORY });
  await files.deleteFile({ area: 'cache', path: SHARE_DIRECTORY });
}

/** Removes a stored value and its photos. It searches the text, which may not be parsable. */
export async function eraseWithPhotos({ storage, files }: Services, key: string): Promise<void> {
  const matches = [...(storage.getItem(key) ?? '').matchAll(STORED_PHOTO_PATTERN)];
  storage.removeItem(key);
  await Promise.all(matches.map(([, path]) => files.deleteFile({ area: 'durable', path })));
}

/** Erases the user's pending work and drafts. */
export async function eraseUnsentData(services: Services, userId: string): Promise<void> {
  const keys = await listKeysUnder(services.storage, getUserPath(userId));
  await Promise.all(keys.map((key) => eraseWithPhotos(services, key)));
}
