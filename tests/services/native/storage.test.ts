import { MMKVLoader } from 'react-native-mmkv-storage';

import { createStorageService } from '../../../src/services/native/storage';

function createStorage(mmkv) {
  jest.spyOn(MMKVLoader.prototype, 'initialize').mockReturnValue(mmkv);
  return createStorageService();
}

test('returns null for a missing key', () => {
  expect(createStorage({ getString: () => undefined }).getItem('queue')).toBeNull();
});

test('throws when a write fails', () => {
  const storage = createStorage({ setString: () => undefined });

  expect(() => storage.setItem('queue', '[]')).toThrow('key queue failed');
});

test("omits the library's marker from the keys", async () => {
  const storage = createStorage({ indexer: { getKeys: async () => ['app.fulmara', 'queue'] } });

  expect(await storage.listKeys()).toEqual(['queue']);
});
