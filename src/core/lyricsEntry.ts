import { createLyricLines } from './createLyricLines';
import { hashText } from './hashText';
import type { LyricsContent, LyricsEntry, LyricsOrigin, LyricsResult } from './model';

/** Limits for one provider record or one lyrics file. */
export const MAX_LYRICS_SIZE_BYTES = 512 * 1024;
export const MAX_LYRICS_LINE_COUNT = 5000;

interface LyricsEntryFields {
  trackId: string;
  content: LyricsContent;
  origin: LyricsOrigin;
  manualMatch: boolean;
  now: number;
}

export function createLyricsEntry(fields: LyricsEntryFields): LyricsEntry {
  const { trackId, content, origin, manualMatch, now } = fields;
  return {
    ...content,
    id: `${trackId}-${hashText(content.plainText ?? JSON.stringify(content.lines))}`,
    trackId,
    language: null,
    fetchedAt: now,
    lastUsedAt: now,
    sizeBytes: 0,
    manualMatch,
    origin,
  };
}

export function getResultContent(result: LyricsResult): LyricsContent {
  if (!result.synced) return { synced: false, lines: [], plainText: result.plainText };
  return { synced: true, lines: createLyricLines(result.lines), plainText: null };
}

/** Returns the text of each displayed line, empty lines included. */
export function getLyricsTexts(content: LyricsContent): string[] {
  return content.plainText?.split(/\r\n|\r|\n/) ?? content.lines.map((line) => line.text);
}
