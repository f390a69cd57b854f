import type { SecureStorageGateway } from '../../src/gateways/secureStorage';
import type { StorageGateway } from '../../src/gateways/storage';

const SECRET_PREFIX = 'keychain.';

export function createFakeStorage(): StorageGateway {
  const entries = new Map<string, string>();
  return {
    readEntries: async (prefix) => new Map([...entries].filter(([key]) => key.startsWith(prefix))),
    writeEntry: async (key, value) => void entries.set(key, value),
    deleteEntries: async (keys) => keys.forEach((key) => entries.delete(key)),
  };
}

export function createFakeSecureStorage(storage: StorageGateway): SecureStorageGateway {
  return {
    readSecret: async (key) =>
      (await storage.readEntries(SECRET_PREFIX)).get(SECRET_PREFIX + key) ?? null,
    writeSecret: (key, value) => storage.writeEntry(SECRET_PREFIX + key, value),
    deleteSecret: (key) => storage.deleteEntries([SECRET_PREFIX + key]),
  };
}
