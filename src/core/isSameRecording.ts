import { DURATION_TOLERANCE_MS } from './matchResults';
import type { Track } from './model';

/** True when `track` is `previous` with its missing duration reported, or slightly corrected. */
export function isSameRecording(previous: Track, track: Track): boolean {
  if (previous.title !== track.title || previous.artist !== track.artist) return false;
  if (previous.durationMs === null) return true;
  return Math.abs((track.durationMs ?? Infinity) - previous.durationMs) <= DURATION_TOLERANCE_MS;
}
