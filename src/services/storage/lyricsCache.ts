import { getLyricsTexts } from '@/core/lyricsEntry';
import { measureSizeBytes } from '@/core/measureSizeBytes';
import type { LyricsEntry, Track } from '@/core/model';
import type { KeyValueStorage } from '@/services/dependencies/keyValueStorage';
import { createDatabase } from './database';
import {
  getTranslationKeys,
  hashSourceLines,
  readEntryRows,
  readSummary,
  serializeLyrics,
} from './entryRows';
import { createEntryTable } from './entryTable';
import { MAX_CACHE_SIZE_BYTES, selectEvictions } from './eviction';
import { readRow } from './rowEncoding';
import { storageKeys, translationRowSchema, type SummaryRow, type TranslationRow } from './schema';
import type { LyricsCache } from './storageTypes';

const { getLyricsKey, getTranslationKey } = storageKeys;

export function createLyricsCache(
  storage: KeyValueStorage,
  maxSizeBytes = MAX_CACHE_SIZE_BYTES,
): LyricsCache {
  const database = createDatabase(storage);
  const { runTask } = database;
  const listeners = new Set<() => void>();
  const table = createEntryTable(database, () => {
    for (const listener of listeners) listener();
  });

  // Follows a write, because no transaction spans both and a failed write must not cost an entry.
  async function enforceSizeLimit(): Promise<void> {
    await table.loadIndex();
    await runTask(async (rows) => {
      const excessBytes = table.index.getTotalSizeBytes() - maxSizeBytes;
      for (const { row } of selectEvictions(table.index.getSortedSummaries(), excessBytes)) {
        await table.removeEntry(rows, row);
      }
      await table.removeOrphanRows(rows);
    });
  }

  async function storeEntry(
    rows: KeyValueStorage,
    track: Track,
    entry: LyricsEntry,
  ): Promise<LyricsEntry> {
    const { summary: previous, entry: previousEntry } = await readEntryRows(rows, track.id);
    if (previousEntry?.manualMatch && !entry.manualMatch) return previousEntry;

    const isTextUnchanged =
      previousEntry !== null && hashSourceLines(previousEntry) === hashSourceLines(entry);
    const retainedRow = isTextUnchanged ? previous?.row : undefined;
    const lyricsJson = serializeLyrics(entry);
    const row: SummaryRow = {
      track,
      lyricsId: entry.id,
      language: entry.language ?? retainedRow?.language ?? null,
      synced: entry.synced,
      manualMatch: entry.manualMatch,
      lastUsedAt: entry.lastUsedAt,
      lyricsSizeBytes: measureSizeBytes(lyricsJson),
      translations: retainedRow?.translations ?? [],
    };
    const { sizeBytes } = await table.writeRows(rows, row, {
      [getLyricsKey(track.id)]: lyricsJson,
    });
    const outdatedKeys = previous && !isTextUnchanged ? getTranslationKeys(previous.row) : [];
    if (outdatedKeys.length > 0) await table.removeContentRows(rows, outdatedKeys);
    return { ...entry, language: row.language, sizeBytes };
  }

  return {
    readEntry: (trackId) => runTask(async (rows) => (await readEntryRows(rows, trackId)).entry),

    markEntryUsed: (trackId, now) =>
      runTask(async (rows) => {
        const summary = await readSummary(rows, trackId);
        if (summary) await table.writeRows(rows, { ...summary.row, lastUsedAt: now });
      }),

    async writeEntry(track, entry) {
      const storedEntry = await runTask((rows) => storeEntry(rows, track, entry));
      await enforceSizeLimit();
      return storedEntry;
    },

    readTranslation: (entry, targetLang) =>
      runTask(async (rows) => {
        const key = getTranslationKey(entry.trackId, targetLang);
        const row = await readRow(rows, key, translationRowSchema);
        if (row?.sourceHash !== hashSourceLines(entry)) return null;
        if (row.lines.length !== getLyricsTexts(entry).length) return null;
        return { lyricsId: entry.id, targetLang, lines: row.lines, createdAt: row.createdAt };
      }),

    async writeTranslation(entry, { targetLang, lines, createdAt }, sourceLanguage) {
      await runTask(async (rows) => {
        const row = (await readSummary(rows, entry.trackId))?.row;
        if (row?.lyricsId !== entry.id) return;
        const sourceHash = hashSourceLines(entry);
        const json = JSON.stringify({ sourceHash, lines, createdAt } satisfies TranslationRow);
        const translations = [
          ...row.translations.filter((translation) => translation.targetLang !== targetLang),
          { targetLang, sizeBytes: measureSizeBytes(json) },
        ];
        await table.writeRows(
          rows,
          { ...row, language: sourceLanguage, translations },
          { [getTranslationKey(entry.trackId, targetLang)]: json },
        );
      });
      await enforceSizeLimit();
    },

    async listSummaries() {
      await table.loadIndex();
      return runTask(() => Promise.resolve(table.index.getSortedSummaries().slice()));
    },

    deleteEntry: (trackId) =>
      runTask(async (rows) => {
        const summary = await readSummary(rows, trackId);
        if (summary) await table.removeEntry(rows, summary.row);
      }),

    deleteAllEntries: () => runTask(table.removeAllEntries),

    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
