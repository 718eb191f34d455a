import { getGenericPassword, setGenericPassword } from 'react-native-keychain';

import { keychainService } from '../../../src/services/native/keychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

test('returns the stored secret', async () => {
  getGenericPassword.mockResolvedValue({ username: 'token', password: 'secret' });

  expect(await keychainService.getSecret('token')).toBe('secret');
});

test('returns null when no secret is stored', async () => {
  getGenericPassword.mockResolvedValue(false);

  expect(await keychainService.getSecret('token')).toBeNull();
});

test('rejects when the keychain refuses a write', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(keychainService.setSecret('token', 'secret')).rejects.toThrow('key token failed');
});
