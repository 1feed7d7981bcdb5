import { getLyricsTexts, MAX_LYRICS_LINE_COUNT, MAX_LYRICS_SIZE_BYTES } from './lyricsEntry';
import type { LyricsContent } from './model';
import { LINE_BREAK_PATTERN, parseLrc } from './parseLrc';

export type LyricsFileProblem = 'empty' | 'not-text' | 'not-utf-8' | 'too-large' | 'too-many-lines';

export type ParsedLyricsFile =
  { status: 'valid'; content: LyricsContent } | { status: 'invalid'; problem: LyricsFileProblem };

// eslint-disable-next-line no-control-regex -- Matches the control characters that are not whitespace.
const BINARY_CHARACTER_PATTERN = /[\u0000-\u0008\u000e-\u001f]/;
const ID_TAG_PATTERN = /^\[(?:ti|ar|al|au|by|re|ve|la|id|length|offset|tool|#) ?:.*\]$/i;

function parseContent(text: string): LyricsContent {
  const lines = parseLrc(text);
  if (lines.length > 0) return { synced: true, lines, plainText: null };
  const plainLines = text
    .split(LINE_BREAK_PATTERN)
    .map((line) => line.trim())
    .filter((line) => !ID_TAG_PATTERN.test(line));
  return { synced: false, lines: [], plainText: plainLines.join('\n').trim() };
}

function findContentProblem(content: LyricsContent): LyricsFileProblem | null {
  const texts = getLyricsTexts(content);
  if (texts.every((text) => text === '')) return 'empty';
  if (texts.length > MAX_LYRICS_LINE_COUNT) return 'too-many-lines';
  // Repeated timestamps can expand a small file beyond the limit.
  const characterCount = texts.reduce((count, text) => count + text.length, 0);
  return characterCount > MAX_LYRICS_SIZE_BYTES ? 'too-large' : null;
}

/** Reads the decoded `text` of a picked file as synced lyrics, or as plain lyrics when untimed. */
export function parseLyricsFile(text: string): ParsedLyricsFile {
  if (BINARY_CHARACTER_PATTERN.test(text)) return { status: 'invalid', problem: 'not-text' };
  if (text.includes('\ufffd')) return { status: 'invalid', problem: 'not-utf-8' };
  const content = parseContent(text);
  const problem = findContentProblem(content);
  return problem === null ? { status: 'valid', content } : { status: 'invalid', problem };
}
