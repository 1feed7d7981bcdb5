import type { Track } from './model';

const MAX_SONG_DURATION_MS = 20 * 60_000;

/** Long media, such as a podcast or a film, gets no automatic request and no auto-show. */
export function isLongMedia(track: Track): boolean {
  return track.durationMs !== null && track.durationMs > MAX_SONG_DURATION_MS;
}
