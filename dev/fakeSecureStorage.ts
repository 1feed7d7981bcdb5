import { CodedError } from '@/services/CodedError';
import type { SecureStorage } from '@/services/dependencies/secureStorage';

export interface FakeSecureStorage extends SecureStorage {
  /** Deleting an item also imitates a value that cannot be decrypted. */
  items: Map<string, string>;
  /** True makes every call reject. */
  isFailing: boolean;
}

export function createFakeSecureStorage(): FakeSecureStorage {
  function openKeystore(): Promise<void> {
    return storage.isFailing
      ? Promise.reject(new CodedError('secure-storage-failed', 'isFailing is true.'))
      : Promise.resolve();
  }

  const storage: FakeSecureStorage = {
    items: new Map(),
    isFailing: false,
    async getItem(key) {
      await openKeystore();
      return storage.items.get(key) ?? null;
    },
    async setItem(key, value) {
      await openKeystore();
      storage.items.set(key, value);
    },
    async removeItem(key) {
      await openKeystore();
      storage.items.delete(key);
    },
  };
  return storage;
}
