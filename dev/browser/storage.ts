import type { KeychainService } from '../../src/services/keychain';
import type { StorageService } from '../../src/services/storage';

const SECRET_PREFIX = 'keychain:';

export const storageService: StorageService = {
  getItem: (key) => localStorage.getItem(key),
  setItem: (key, value) => localStorage.setItem(key, value),
  removeItem: (key) => localStorage.removeItem(key),
  listKeys: async () => Object.keys(localStorage).filter((key) => !key.startsWith(SECRET_PREFIX)),
};

export const keychainService: KeychainService = {
  getSecret: async (key) => localStorage.getItem(SECRET_PREFIX + key),
  setSecret: async (key, value) => localStorage.setItem(SECRET_PREFIX + key, value),
  deleteSecret: async (key) => localStorage.removeItem(SECRET_PREFIX + key),
};
