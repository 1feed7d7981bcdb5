import { measureSizeBytes } from '@/core/measureSizeBytes';
import { CodedError } from '@/services/CodedError';
import type { KeyValueStorage } from '@/services/dependencies/keyValueStorage';
import { parseRow } from './rowEncoding';
import { FORMAT_VERSION, formatVersionSchema, storageKeys } from './schema';

// SQLite before Android 12 accepts 999 parameters, and AsyncStorage does not split a call.
const MAX_KEYS_PER_CALL = 500;
// Android cannot read back a row that exceeds its cursor window of about 2 MB.
const MAX_ROW_SIZE_BYTES = 1_000_000;

export interface Database {
  /**
   * Runs `task` after every earlier task has settled, because AsyncStorage does not order its
   * calls. `task` awaits each call to `rows`, and never awaits another task.
   */
  runTask: <Result>(task: (rows: KeyValueStorage) => Promise<Result>) => Promise<Result>;
}

export function splitIntoBatches(keys: string[]): string[][] {
  return Array.from({ length: Math.ceil(keys.length / MAX_KEYS_PER_CALL) }, (_, batchIndex) =>
    keys.slice(batchIndex * MAX_KEYS_PER_CALL, (batchIndex + 1) * MAX_KEYS_PER_CALL),
  );
}

function assertRowSizes(entries: Record<string, string>): void {
  for (const [key, json] of Object.entries(entries)) {
    const sizeBytes = measureSizeBytes(json);
    if (sizeBytes >= MAX_ROW_SIZE_BYTES) {
      throw new RangeError(
        `Row ${key} has ${sizeBytes} bytes; the limit is ${MAX_ROW_SIZE_BYTES}.`,
      );
    }
  }
}

/** Adds call ordering, key batching, the row size limit and the format version to `storage`. */
export function createDatabase(storage: KeyValueStorage): Database {
  let lastTask: Promise<unknown> = Promise.resolve();
  /** Undefined until it is read; null when the database has no valid version row. */
  let storedVersion: number | null | undefined;

  async function assertWritable(): Promise<void> {
    if (storedVersion === undefined) {
      const values = await storage.getMany([storageKeys.formatVersion]);
      storedVersion = parseRow(formatVersionSchema, values[storageKeys.formatVersion]) ?? null;
    }
    if (storedVersion !== null && storedVersion > FORMAT_VERSION) {
      throw new CodedError(
        'storage-version-unsupported',
        `The stored format version ${storedVersion} is newer than version ${FORMAT_VERSION}.`,
      );
    }
  }

  const rows: KeyValueStorage = {
    async getMany(keys) {
      const values: Record<string, string | null> = {};
      for (const batch of splitIntoBatches(keys)) {
        Object.assign(values, await storage.getMany(batch));
      }
      return values;
    },

    // Not split into batches: it must stay one transaction, and no caller writes over 20 rows.
    async setMany(entries) {
      assertRowSizes(entries);
      await assertWritable();
      const versionRow = { [storageKeys.formatVersion]: JSON.stringify(FORMAT_VERSION) };
      await storage.setMany(
        storedVersion === FORMAT_VERSION ? entries : { ...entries, ...versionRow },
      );
      storedVersion = FORMAT_VERSION;
    },

    async removeMany(keys) {
      await assertWritable();
      for (const batch of splitIntoBatches(keys)) await storage.removeMany(batch);
    },

    async getAllKeys() {
      const keys = await storage.getAllKeys();
      return keys.filter((key) => key !== storageKeys.formatVersion);
    },
  };

  return {
    runTask(task) {
      const startTask = (): ReturnType<typeof task> => task(rows);
      const result = lastTask.then(startTask, startTask);
      lastTask = result;
      return result;
    },
  };
}
