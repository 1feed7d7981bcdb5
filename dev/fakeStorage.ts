import type { KeyValueStorage } from '@/services/dependencies/keyValueStorage';
import { createResponseGate, type ResponseGate } from './responseGate';

export interface FakeStorage extends KeyValueStorage {
  rows: Map<string, string>;
  isReadFailing: boolean;
  /** A write is a `setMany` or a `removeMany`. One that fails changes no row. */
  isWriteFailing: boolean;
  /** Fails the write that starts when `writeCount` has this value. */
  failingWriteIndex: number | null;
  writeCount: number;
  /** Every key that `getMany` was asked for. */
  readKeys: string[];
  gate: ResponseGate;
}

export function createFakeStorage(): FakeStorage {
  async function startRead(): Promise<void> {
    await storage.gate.waitUntilOpen();
    if (storage.isReadFailing) throw new Error('Injected storage read failure.');
  }

  async function startWrite(): Promise<void> {
    const writeIndex = storage.writeCount;
    storage.writeCount += 1;
    await storage.gate.waitUntilOpen();
    if (storage.isWriteFailing || storage.failingWriteIndex === writeIndex) {
      throw new Error(`Injected storage failure at write ${writeIndex}.`);
    }
  }

  const storage: FakeStorage = {
    rows: new Map(),
    isReadFailing: false,
    isWriteFailing: false,
    failingWriteIndex: null,
    writeCount: 0,
    readKeys: [],
    gate: createResponseGate(),
    async getMany(keys) {
      for (const key of keys) storage.readKeys.push(key);
      await startRead();
      return Object.fromEntries(keys.map((key) => [key, storage.rows.get(key) ?? null]));
    },
    async getAllKeys() {
      await startRead();
      return [...storage.rows.keys()];
    },
    async setMany(entries) {
      await startWrite();
      for (const [key, value] of Object.entries(entries)) storage.rows.set(key, value);
    },
    async removeMany(keys) {
      await startWrite();
      for (const key of keys) storage.rows.delete(key);
    },
  };
  return storage;
}
