import { formatDuration } from '@/core/formatDuration';
import { DURATION_TOLERANCE_MS } from '@/core/matchResults';
import type { LyricsResult } from '@/core/model';

export interface DurationDifference {
  text: string;
  isWithinTolerance: boolean;
}

/** Returns null when either duration is unknown. */
export function describeDurationDifference(
  resultDurationMs: number | null,
  trackDurationMs: number | null,
): DurationDifference | null {
  if (resultDurationMs === null || trackDurationMs === null) return null;
  const distanceMs = Math.abs(resultDurationMs - trackDurationMs);
  const isWithinTolerance = distanceMs <= DURATION_TOLERANCE_MS;
  const seconds = Math.round(distanceMs / 1000);
  if (seconds === 0) return { text: 'same length', isWithinTolerance };
  const amount = seconds < 60 ? `${seconds} s` : formatDuration(seconds * 1000);
  const direction = resultDurationMs > trackDurationMs ? 'longer' : 'shorter';
  return { text: `${amount} ${direction}`, isWithinTolerance };
}

/** Returns the first line that has text. */
export function getFirstLine(result: LyricsResult): string {
  const text = result.synced
    ? result.lines.find((line) => line.text.trim() !== '')?.text
    : result.plainText;
  return /\S.*/.exec(text ?? '')?.[0] ?? '';
}
