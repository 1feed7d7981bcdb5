import type { LyricLine } from './model';

function joinTexts(earlierText: string | undefined, text: string): string {
  if (!earlierText || earlierText === text) return text;
  return text === '' ? earlierText : `${earlierText}\n${text}`;
}

/** Sorts `timedTexts` by time, and joins the texts that share a timestamp with a line break. */
export function createLyricLines(timedTexts: readonly Omit<LyricLine, 'index'>[]): LyricLine[] {
  const textsByTimeMs = new Map<number, string>();
  for (const { timeMs, text } of timedTexts) {
    textsByTimeMs.set(timeMs, joinTexts(textsByTimeMs.get(timeMs), text));
  }
  return [...textsByTimeMs]
    .sort(([firstTimeMs], [secondTimeMs]) => firstTimeMs - secondTimeMs)
    .map(([timeMs, text], index) => ({ index, timeMs, text }));
}
