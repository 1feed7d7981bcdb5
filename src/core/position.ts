import { clampNumber } from './clampNumber';
import type { LyricLine, PlaybackState } from './model';

export const NO_ACTIVE_LINE = -1;

type PositionReading = Pick<PlaybackState, 'positionMs' | 'positionUpdatedAt' | 'rate'>;

/** Extrapolates the player's position to `now`, without offsets. Null when it is unknown. */
export function computePosition(reading: PositionReading, now: number): number | null {
  if (reading.positionMs === null) return null;
  return reading.positionMs + (now - reading.positionUpdatedAt) * reading.rate;
}

/** Returns the index of the last line with `timeMs <= effectivePositionMs`, or NO_ACTIVE_LINE. */
export function findActiveLineIndex(
  lines: readonly LyricLine[],
  effectivePositionMs: number,
): number {
  let low = 0;
  let high = lines.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((lines[middle]?.timeMs ?? Infinity) <= effectivePositionMs) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}

/** `offsetMs` is the sum of the global offset and the track's offset. */
export function computeSeekTarget(
  lineTimeMs: number,
  offsetMs: number,
  durationMs: number | null,
): number {
  return clampNumber(lineTimeMs - offsetMs, 0, durationMs ?? Infinity);
}
