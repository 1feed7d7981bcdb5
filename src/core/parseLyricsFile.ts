import { getLyricsTexts, MAX_LYRICS_LINE_COUNT, MAX_LYRICS_SIZE_BYTES } from './lyricsEntry';
import type { LyricsContent } from './model';
import { countUntimedLines, parseLrc, removeLrcTags } from './parseLrc';

export type LyricsFileProblem = 'empty' | 'not-text' | 'not-utf-8' | 'too-large' | 'too-many-lines';

type ParsedLyricsFile =
  { status: 'valid'; content: LyricsContent } | { status: 'invalid'; problem: LyricsFileProblem };

// eslint-disable-next-line no-control-regex -- Matches the control characters that are not whitespace.
const BINARY_CHARACTER_PATTERN = /[\u0000-\u0008\u000e-\u001f]/;
const END_OF_FILE_MARKERS = ['\n\u0000', '\n\u001a'];
/** A translation adds one untimed line for each timed one; more than this are the lyrics. */
const MAX_UNTIMED_LINE_RATIO = 2;

/** Plain lyrics often have timestamps on their credits only, or the timestamp 0 on every line. */
function parseContent(text: string): LyricsContent {
  const lines = parseLrc(text);
  const isSynced =
    lines.some((line) => line.timeMs > 0) &&
    countUntimedLines(text) <= lines.length * MAX_UNTIMED_LINE_RATIO;
  if (isSynced) return { synced: true, lines, plainText: null };
  return { synced: false, lines: [], plainText: removeLrcTags(text) };
}

function findContentProblem(content: LyricsContent): LyricsFileProblem | null {
  const texts = getLyricsTexts(content);
  if (texts.every((text) => text === '')) return 'empty';
  if (texts.length > MAX_LYRICS_LINE_COUNT) return 'too-many-lines';
  // Repeated timestamps can expand a small file beyond the limit.
  const characterCount = texts.reduce((count, text) => count + text.length, 0);
  return characterCount > MAX_LYRICS_SIZE_BYTES ? 'too-large' : null;
}

/** Reads the decoded text of a picked file as synced lyrics, or as plain lyrics when untimed. */
export function parseLyricsFile(fileText: string): ParsedLyricsFile {
  const text = END_OF_FILE_MARKERS.includes(fileText.slice(-2)) ? fileText.slice(0, -1) : fileText;
  if (BINARY_CHARACTER_PATTERN.test(text)) return { status: 'invalid', problem: 'not-text' };
  if (text.includes('\ufffd')) return { status: 'invalid', problem: 'not-utf-8' };
  const content = parseContent(text);
  const problem = findContentProblem(content);
  return problem === null ? { status: 'valid', content } : { status: 'invalid', problem };
}
