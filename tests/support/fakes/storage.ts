import type { StorageService } from '../../../src/services/storage';

export class FakeStorageService implements StorageService {
  readonly items = new Map<string, string>();

  getItem = (key: string) => this.items.get(key) ?? null;
  setItem = (key: string, value: string) => void this.items.set(key, value);
  removeItem = (key: string) => void this.items.delete(key);
  listKeys = async () => [...this.items.keys()];
}
