import type { LyricLine } from './model';
import { NO_ACTIVE_LINE } from './position';

const MIN_GAP_DURATION_MS = 4000;

interface RowBase {
  /** The row stands for the lines from `lineIndex` to `lastLineIndex`, inclusive. */
  lineIndex: number;
  lastLineIndex: number;
  timeMs: number;
}

interface TextRow extends RowBase {
  kind: 'text';
  text: string;
  translation: string | null;
}

/** The intro, or a run of empty lines. */
export interface GapRow extends RowBase {
  kind: 'gap';
  endTimeMs: number;
}

export type LyricRow = TextRow | GapRow;

interface RowFocus {
  /** The row to centre. During a gap that has no row, it is the next row. */
  centerIndex: number;
  isCenterActive: boolean;
}

/** Returns null when `translation` adds nothing to `text`. */
export function getDistinctTranslation(text: string, translation = ''): string | null {
  const trimmedTranslation = translation.trim();
  const isSameText = trimmedTranslation.toLowerCase() === text.trim().toLowerCase();
  return trimmedTranslation === '' || isSameText ? null : trimmedTranslation;
}

/**
 * Returns a row for each line with text and for each gap of at least MIN_GAP_DURATION_MS.
 * `translations` is indexed like `lines`. A final gap ends at `durationMs`.
 */
export function createLyricRows(
  lines: readonly LyricLine[],
  translations: readonly string[] | null,
  durationMs: number | null,
): LyricRow[] {
  const rows: LyricRow[] = [];
  let gapStart: Omit<RowBase, 'lastLineIndex'> | null = { lineIndex: NO_ACTIVE_LINE, timeMs: 0 };

  function closeGap(lastLineIndex: number, endTimeMs: number): void {
    if (gapStart !== null && endTimeMs - gapStart.timeMs >= MIN_GAP_DURATION_MS) {
      rows.push({ kind: 'gap', ...gapStart, lastLineIndex, endTimeMs });
    }
    gapStart = null;
  }

  for (const { index, timeMs, text } of lines) {
    if (text.trim() === '') {
      gapStart ??= { lineIndex: index, timeMs };
      continue;
    }
    closeGap(index - 1, timeMs);
    const translation = getDistinctTranslation(text, translations?.[index]);
    rows.push({ kind: 'text', lineIndex: index, lastLineIndex: index, timeMs, text, translation });
  }
  if (durationMs !== null) closeGap(lines.length - 1, durationMs);
  return rows;
}

export function findRowFocus(rows: readonly LyricRow[], activeLineIndex: number): RowFocus {
  const index = rows.findIndex((row) => row.lastLineIndex >= activeLineIndex);
  const row = rows[index];
  if (row === undefined)
    return { centerIndex: Math.max(0, rows.length - 1), isCenterActive: false };
  return { centerIndex: index, isCenterActive: row.lineIndex <= activeLineIndex };
}
