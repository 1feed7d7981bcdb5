import { Lrc } from 'lrc-kit';
import { createLyricLines } from './createLyricLines';
import type { LyricLine } from './model';

export const LINE_BREAK_PATTERN = /\r\n|[\n\r\u0085\u2028\u2029]/;

// Optional hours, minutes, seconds and an optional fraction. Hours need a fraction to follow,
// because [01:02:25] means 1 min 2.25 s.
const TIME = String.raw`(?:(\d{1,2}):(?=\d\d?:\d\d?[.,]\d))?(\d{1,4}) ?[:：.] ?(\d{1,3})(?: ?[.,:：] ?(\d{1,9}))?`;
// Editors put invisible direction marks before the timestamps of right-to-left lines. Some
// services append "-1" to the timestamps of credits.
const LEADING_TIMESTAMP_PATTERN = new RegExp(
  String.raw`[ \p{Cf}]*[[［【] ?(-?)${TIME}(?:-\d)? ?[\]］】]`,
  'guy',
);
const WORD_TIMESTAMP_PATTERN = new RegExp(
  String.raw`[<[]${TIME}[>\]]|<\d{1,7}(?:,\d{1,7}){1,2}>`,
  'g',
);
/** A duet's voice, or the placeholder of a missing translation. */
const MARKER_PATTERN = /^(?:v\d{1,4}:|[MFD]: |\/\/$)/;
const ID_TAG = String.raw`\[ ?(?:ti|ar|al|au|by|re|ve|la|id|length|offset|tool|#) ?:`;
const ID_TAG_PATTERN = new RegExp(String.raw`^${ID_TAG}.*\]$`, 'i');
const INLINE_ID_TAG_PATTERN = new RegExp(String.raw`${ID_TAG}[^[\]]{0,200}\](?=\[)`, 'gi');
const OFFSET_TAG_PATTERN = /^\[ ?offset ?:/i;

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Gives an ID tag that precedes another tag a line of its own. */
function splitSourceLines(text: string): string[] {
  return text.replace(INLINE_ID_TAG_PATTERN, '$&\n').split(LINE_BREAK_PATTERN);
}

/** Reads the timestamps at the start of `line`, and its text without word timestamps. */
function parseTimedLine(line: string): { timesMs: number[]; text: string } {
  const matches = [...line.matchAll(LEADING_TIMESTAMP_PATTERN)];
  if (matches.length === 0) return { timesMs: [], text: line };
  const standardTags = matches.map(([, sign, hours = 0, minutes, seconds = 0, fraction = 0]) =>
    sign === '-' ? '[0:0]' : `[${Number(hours) * 60 + Number(minutes)}:${seconds}.${fraction}]`,
  );
  // lrc-kit receives the tags only: it would copy the text once for each of them.
  const { lyrics } = Lrc.parse(standardTags.join(''), { enhanced: false });
  const textStart = matches.reduce((length, [tag]) => length + tag.length, 0);
  const text = collapseWhitespace(line.slice(textStart).replace(WORD_TIMESTAMP_PATTERN, ''));
  return {
    timesMs: lyrics.map(({ timestamp }) => Math.round(timestamp * 1000)),
    text: text.replace(MARKER_PATTERN, '').trim(),
  };
}

/** A positive offset makes every line earlier. */
function readOffsetMs(sourceLines: readonly string[]): number {
  const offsetTag = sourceLines.find((line) => OFFSET_TAG_PATTERN.test(line)) ?? '';
  const offsetMs = parseInt(Lrc.parse(offsetTag.toLowerCase()).info.offset ?? '', 10);
  return Number.isSafeInteger(offsetMs) ? offsetMs : 0;
}

/**
 * Returns the timed lines of an .lrc file in time order, or an empty array when it has none.
 * Texts that share a timestamp are joined with a line break, in file order.
 */
export function parseLrc(text: string): LyricLine[] {
  const sourceLines = splitSourceLines(text)
    .filter((line) => line !== '')
    .map(collapseWhitespace);
  const timedTexts = sourceLines
    .map(parseTimedLine)
    .flatMap((line) => line.timesMs.map((timeMs) => ({ timeMs, text: line.text })));
  const offsetMs = readOffsetMs(sourceLines);
  return createLyricLines(timedTexts).map((line) => ({
    ...line,
    timeMs: Math.max(0, line.timeMs - offsetMs),
  }));
}

function listLyricLines(text: string): string[] {
  return splitSourceLines(text)
    .map((line) => line.trim())
    .filter((line) => !ID_TAG_PATTERN.test(line));
}

function isUntimedText(line: string): boolean {
  return line !== '' && line.search(LEADING_TIMESTAMP_PATTERN) === -1;
}

/** Counts the lines with text that `parseLrc` ignores, apart from ID tags. */
export function countUntimedLines(text: string): number {
  return listLyricLines(text).filter(isUntimedText).length;
}

/** Returns the text of an .lrc file without its ID tags and timestamps. */
export function removeLrcTags(text: string): string {
  return listLyricLines(text)
    .map((line) => line && parseTimedLine(line).text)
    .join('\n')
    .trim();
}
