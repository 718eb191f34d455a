import type { StorageService } from '../services/storage';

/** Pending work is stored in a form that this release cannot read, such as a later release's. */
export class UnreadableWorkError extends Error {
  readonly storageKey: string;
  readonly storedText: string;

  constructor(storageKey: string, storedText: string, cause: unknown) {
    super(`cannot read storage key ${storageKey}: ${cause}`);
    this.name = 'UnreadableWorkError';
    this.storageKey = storageKey;
    this.storedText = storedText;
  }
}

/** Throws an UnreadableWorkError, so that an empty list never overwrites the stored one. */
export function loadPendingWork<Item extends { id: string }>(
  storage: StorageService,
  storageKey: string,
  parseItems: (storedText: string) => Item[],
): Item[] {
  const storedText = storage.getItem(storageKey);
  if (storedText === null) {
    return [];
  }
  try {
    const items = parseItems(storedText);
    if (!items.every((item) => typeof item.id === 'string')) {
      throw new Error('an item has no id');
    }
    return items;
  } catch (cause) {
    throw new UnreadableWorkError(storageKey, storedText, cause);
  }
}
