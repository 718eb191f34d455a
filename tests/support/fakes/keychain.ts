import type { KeychainService } from '../../../src/services/keychain';

export class FakeKeychainService implements KeychainService {
  readonly secrets = new Map<string, string>();

  getSecret = async (key: string) => this.secrets.get(key) ?? null;
  setSecret = async (key: string, value: string) => void this.secrets.set(key, value);
  deleteSecret = async (key: string) => void this.secrets.delete(key);
}
