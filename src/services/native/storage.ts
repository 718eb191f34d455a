import { MMKVLoader } from 'react-native-mmkv-storage';

import type { StorageService } from '../storage';

const INSTANCE_ID = 'app.fulmara';

export function createStorageService(): StorageService {
  const mmkv = new MMKVLoader().withInstanceID(INSTANCE_ID).disableIndexing().initialize();
  return {
    // MMKV's own getItem and setItem are asynchronous.
    getItem: (key) => mmkv.getString(key) ?? null,
    setItem(key, value) {
      if (!mmkv.setString(key, value)) {
        throw new Error(`write of storage key ${key} failed`);
      }
    },
    removeItem(key) {
      mmkv.removeItem(key);
    },
    async listKeys() {
      const keys = (await mmkv.indexer.getKeys()) ?? [];
      // The library stores a marker under the instance id.
      return keys.filter((key) => key !== INSTANCE_ID);
    },
  };
}
