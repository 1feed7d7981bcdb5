// Conversions between the data model and the rows of the cache database.
import { hashText } from '@/core/hashText';
import { getLyricsTexts } from '@/core/lyricsEntry';
import { measureSizeBytes } from '@/core/measureSizeBytes';
import type { LyricsContent, LyricsEntry, LyricsSummary } from '@/core/model';
import type { KeyValueStorage } from '@/services/dependencies/keyValueStorage';
import { parseRow } from './rowEncoding';
import {
  lyricsRowSchema,
  storageKeys,
  summaryRowSchema,
  type LyricsRow,
  type SummaryRow,
} from './schema';

const { getSummaryKey, getLyricsKey, getTranslationKey } = storageKeys;

/** A summary row, with the total size of its entry's rows. */
export interface StoredSummary extends LyricsSummary {
  row: SummaryRow;
}

export function createStoredSummary(row: SummaryRow, rowJson: string): StoredSummary {
  const { track, synced, manualMatch, lastUsedAt } = row;
  let sizeBytes = measureSizeBytes(rowJson) + row.lyricsSizeBytes;
  for (const translation of row.translations) sizeBytes += translation.sizeBytes;
  return { track, synced, manualMatch, lastUsedAt, sizeBytes, row };
}

/** Returns undefined unless `values[key]` is a valid summary of the track that `key` names. */
export function parseSummary(
  values: Record<string, string | null>,
  key: string,
): StoredSummary | undefined {
  const json = values[key] ?? '';
  const row = parseRow(summaryRowSchema, json);
  if (row === undefined || getSummaryKey(row.track.id) !== key) return undefined;
  return createStoredSummary(row, json);
}

export async function readSummary(
  rows: KeyValueStorage,
  trackId: string,
): Promise<StoredSummary | undefined> {
  const key = getSummaryKey(trackId);
  return parseSummary(await rows.getMany([key]), key);
}

/** `entry` is null unless the summary row and the lyrics row are both valid. */
export async function readEntryRows(
  rows: KeyValueStorage,
  trackId: string,
): Promise<{ summary: StoredSummary | undefined; entry: LyricsEntry | null }> {
  const values = await rows.getMany([getSummaryKey(trackId), getLyricsKey(trackId)]);
  const summary = parseSummary(values, getSummaryKey(trackId));
  const lyrics = parseRow(lyricsRowSchema, values[getLyricsKey(trackId)]);
  if (summary === undefined || lyrics === undefined) return { summary, entry: null };

  const entry: LyricsEntry = {
    ...lyrics,
    id: summary.row.lyricsId,
    trackId,
    synced: summary.synced,
    lines: lyrics.lines.map(([timeMs, text], index) => ({ index, timeMs, text })),
    language: summary.row.language,
    lastUsedAt: summary.lastUsedAt,
    sizeBytes: summary.sizeBytes,
    manualMatch: summary.manualMatch,
  };
  return { summary, entry };
}

export function serializeLyrics({ lines, plainText, fetchedAt, origin }: LyricsEntry): string {
  return JSON.stringify({
    lines: lines.map(({ timeMs, text }) => [timeMs, text]),
    plainText,
    fetchedAt,
    origin,
  } satisfies LyricsRow);
}

/** Ignores timestamps, so that a translation outlives a correction of the timing. */
export function hashSourceLines(content: LyricsContent): string {
  return hashText(JSON.stringify(getLyricsTexts(content)));
}

export function getTranslationKeys({ track, translations }: SummaryRow): string[] {
  return translations.map(({ targetLang }) => getTranslationKey(track.id, targetLang));
}

export function getEntryKeys(row: SummaryRow): string[] {
  return [getSummaryKey(row.track.id), getLyricsKey(row.track.id), ...getTranslationKeys(row)];
}
