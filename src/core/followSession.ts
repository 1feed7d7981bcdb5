import { createTrackId } from './createTrackId';
import type { MediaSession, PlaybackState, Track } from './model';
import { normalizeTrackMetadata } from './normalizeTrackMetadata';
import { computePosition } from './position';
import { filterPosition, type FilteredPosition } from './positionFilter';
import { isSessionPlaying } from './selectSession';

/** For this long after a track change, the player can still report the previous track's position. */
const STALE_POSITION_WINDOW_MS = 2000;
const RESET_POSITION_MS = 5000;

/** The track and position derived from successive readings of one session. */
export interface FollowedSession extends FilteredPosition {
  session: MediaSession;
  track: Track;
  trackChangedAt: number;
}

function createPlaybackState(session: MediaSession, trackId: string): PlaybackState {
  return {
    trackId,
    positionMs: session.positionMs,
    positionUpdatedAt: session.positionUpdatedAt,
    playing: isSessionPlaying(session),
    rate: session.state === 'playing' ? session.speed : 0,
    canSeek: session.canSeek,
  };
}

function startTrack(session: MediaSession, now: number): FollowedSession | null {
  const names = normalizeTrackMetadata(session);
  if (names === null) return null;
  const { title, artist, album, durationMs, sourcePackage } = session;
  const id = createTrackId(names, durationMs);
  const track = { id, title, artist, album, durationMs, sourcePackage };
  return {
    session,
    track,
    trackChangedAt: now,
    playback: createPlaybackState(session, id),
    hold: null,
  };
}

/** False for an unknown position and for a return to the start; true for jitter and other seeks. */
function isPositionContinuing(before: PlaybackState, after: PlaybackState, now: number): boolean {
  const expectedMs = computePosition(before, now);
  const positionMs = computePosition(after, now);
  if (expectedMs === null || positionMs === null) return false;
  return positionMs >= RESET_POSITION_MS || positionMs > expectedMs / 2;
}

function continueTrack(
  previous: FollowedSession,
  session: MediaSession,
  now: number,
): FollowedSession | null {
  const { track } = previous;
  const isSameRelease = session.artist === track.artist && session.album === track.album;
  if (session.id !== previous.session.id || !isSameRelease) return null;

  const reading = createPlaybackState(session, track.id);
  const isPreviousPositionReliable =
    previous.hold !== null || Math.abs(now - previous.trackChangedAt) >= STALE_POSITION_WINDOW_MS;
  const filtered = isPreviousPositionReliable
    ? filterPosition(previous, reading, track.durationMs, now)
    : { playback: reading, hold: null };
  const continued = { ...previous, ...filtered, session };

  if (session.title === track.title) {
    return session.durationMs === null || session.durationMs === track.durationMs
      ? continued
      : null;
  }

  // In car Bluetooth mode, a player replaces the title with each lyric line.
  if (track.durationMs === null || session.durationMs !== track.durationMs) return null;
  if (previous.hold?.kind === 'seek') return continued;
  // A jump to 0 together with a new title needs no confirmation.
  const playback = session.title === previous.session.title ? filtered.playback : reading;
  return isPositionContinuing(previous.playback, playback, now) ? continued : null;
}

/** Applies a reading of the selected session. Returns null for an advertisement. */
export function followSession(
  previous: FollowedSession | null,
  session: MediaSession,
  now: number,
): FollowedSession | null {
  if (session.isAdvertisement) return null;
  return (previous && continueTrack(previous, session, now)) ?? startTrack(session, now);
}
