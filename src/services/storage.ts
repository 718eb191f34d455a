/** Persistent strings. Reads and writes are synchronous, so a write survives a kill right after it. */
export interface StorageService {
  getItem(key: string): string | null;
  /** Throws when the value cannot be written. */
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
  listKeys(): Promise<string[]>;
}
