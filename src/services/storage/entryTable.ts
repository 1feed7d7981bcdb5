import type { KeyValueStorage } from '@/services/dependencies/keyValueStorage';
import { splitIntoBatches, type Database } from './database';
import { createStoredSummary, getEntryKeys, parseSummary, type StoredSummary } from './entryRows';
import { storageKeys, SUMMARY_KEY_PREFIX, type SummaryRow } from './schema';
import { createSummaryIndex, type SummaryIndex } from './summaryIndex';

/** Changes rows and the summary index together. A function with `rows` runs inside a task. */
interface EntryTable {
  /** Complete once `loadIndex` has resolved. */
  index: Pick<SummaryIndex, 'getSortedSummaries' | 'getTotalSizeBytes'>;
  loadIndex: () => Promise<void>;
  /** Writes `row` and `contentRows` in one transaction. */
  writeRows: (
    rows: KeyValueStorage,
    row: SummaryRow,
    contentRows?: Record<string, string>,
  ) => Promise<StoredSummary>;
  removeEntry: (rows: KeyValueStorage, row: SummaryRow) => Promise<void>;
  removeAllEntries: (rows: KeyValueStorage) => Promise<void>;
  /** Removes rows that their summary no longer names. */
  removeContentRows: (rows: KeyValueStorage, keys: string[]) => Promise<void>;
  /** Removes every row that no valid summary names. Requires the complete index. */
  removeOrphanRows: (rows: KeyValueStorage) => Promise<void>;
}

function isSummaryKey(key: string): boolean {
  return key.startsWith(SUMMARY_KEY_PREFIX);
}

export function createEntryTable({ runTask }: Database, onChange: () => void): EntryTable {
  const index = createSummaryIndex();
  let indexLoad: Promise<void> | null = null;
  // True at the start, and after each change that takes several calls and can be interrupted.
  let mayHaveOrphanRows = true;

  // Each batch is its own task, so a cache hit waits for one batch at most.
  async function readAllSummaries(): Promise<void> {
    const keys = await runTask((rows) => rows.getAllKeys());
    for (const batch of splitIntoBatches(keys.filter(isSummaryKey))) {
      await runTask(async (rows) => {
        const values = await rows.getMany(batch);
        for (const key of batch) {
          const summary = parseSummary(values, key);
          if (summary !== undefined) index.setSummary(summary);
        }
      });
    }
  }

  return {
    index,

    removeContentRows(rows, keys) {
      mayHaveOrphanRows = true;
      return rows.removeMany(keys);
    },

    loadIndex() {
      indexLoad ??= readAllSummaries().catch((error: unknown) => {
        indexLoad = null;
        throw error;
      });
      return indexLoad;
    },

    async writeRows(rows, row, contentRows) {
      const json = JSON.stringify(row);
      await rows.setMany({ [storageKeys.getSummaryKey(row.track.id)]: json, ...contentRows });
      const summary = createStoredSummary(row, json);
      index.setSummary(summary);
      onChange();
      return summary;
    },

    async removeEntry(rows, row) {
      await rows.removeMany(getEntryKeys(row));
      index.deleteSummary(row.track.id);
      onChange();
    },

    // Summaries go first, so that an interruption leaves no listed entry without its lyrics.
    async removeAllEntries(rows) {
      mayHaveOrphanRows = true;
      const keys = await rows.getAllKeys();
      for (const batch of splitIntoBatches(keys.filter(isSummaryKey))) {
        await rows.removeMany(batch);
        index.deleteSummaries(batch.map((key) => key.slice(SUMMARY_KEY_PREFIX.length)));
        onChange();
      }
      await rows.removeMany(keys.filter((key) => !isSummaryKey(key)));
    },

    async removeOrphanRows(rows) {
      if (!mayHaveOrphanRows) return;
      const entryKeys = new Set(index.getSortedSummaries().flatMap(({ row }) => getEntryKeys(row)));
      const keys = await rows.getAllKeys();
      await rows.removeMany(keys.filter((key) => !entryKeys.has(key)));
      mayHaveOrphanRows = false;
    },
  };
}
