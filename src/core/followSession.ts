import { createTrackId } from './createTrackId';
import { findVersionLanguage } from './metadata/findVersionLanguage';
import type { MediaSession, PlaybackState, Track } from './model';
import { normalizeTrackMetadata } from './normalizeTrackMetadata';
import { computePosition } from './position';
import { filterPosition, type FilteredPosition } from './positionFilter';
import { isSessionPlaying } from './selectSession';

/** For this long after a track starts, the player can still report the previous position or title. */
const STALE_READING_WINDOW_MS = 2000;
const RESET_POSITION_MS = 5000;

/** The track and position derived from successive readings of one session. */
export interface FollowedSession extends FilteredPosition {
  session: MediaSession;
  track: Track;
  /** When the track changed, or its position last returned to the start. */
  startedAt: number;
  /** Since when the session has had its title together with a known duration. */
  titleChangedAt: number;
}

type FollowedTrack = Omit<FollowedSession, 'session' | 'titleChangedAt'>;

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

function startTrack(session: MediaSession, now: number): FollowedTrack | null {
  const names = normalizeTrackMetadata(session);
  if (names === null) return null;
  const { title, artist, album, durationMs, sourcePackage } = session;
  const id = createTrackId(names, durationMs, findVersionLanguage(title));
  const track = { id, title, artist, album, durationMs, sourcePackage };
  return { track, startedAt: now, playback: createPlaybackState(session, id), hold: null };
}

/** False for an unknown position and for a return to the start; true for jitter and other seeks. */
function isPositionContinuing(
  { playback, hold }: FilteredPosition,
  reading: PlaybackState,
  now: number,
): boolean {
  const expectedMs = computePosition(playback, now);
  const positionMs = computePosition(reading, now);
  if (expectedMs === null || positionMs === null) return false;
  // No poll runs in the background, so the reading that confirms a restart can be much later.
  const elapsedMs = hold?.kind === 'restart' ? (now - hold.startedAt) * playback.rate : 0;
  return positionMs - elapsedMs >= RESET_POSITION_MS || positionMs > (expectedMs + elapsedMs) / 2;
}

function hasRestarted(previous: FilteredPosition, reading: PlaybackState, now: number): boolean {
  const wasPastStart = (computePosition(previous.playback, now) ?? 0) >= RESET_POSITION_MS;
  return wasPastStart && !isPositionContinuing(previous, reading, now);
}

function isSameRelease({ artist, album }: MediaSession, track: Track): boolean {
  // In car Bluetooth mode, some players move the title into the artist field.
  const hasBothNames = [track.title, track.artist].every(
    (name) => name !== '' && artist.includes(name),
  );
  return album === track.album && (artist === track.artist || hasBothNames);
}

function continueTrack(
  previous: FollowedSession,
  session: MediaSession,
  now: number,
): FollowedTrack | null {
  const { track, startedAt, titleChangedAt } = previous;
  if (session.id !== previous.session.id || !isSameRelease(session, track)) return null;

  const hasJustStarted = Math.abs(now - startedAt) < STALE_READING_WINDOW_MS;
  const reading = createPlaybackState(session, track.id);
  const filtered =
    hasJustStarted && previous.hold === null
      ? { playback: reading, hold: null }
      : filterPosition(previous, reading, track.durationMs, now);
  const continued = { ...filtered, track, startedAt };

  if (session.title === track.title) {
    if (session.durationMs !== null && session.durationMs !== track.durationMs) return null;
    const isRestart = hasRestarted(previous, filtered.playback, now);
    return isRestart ? { ...continued, startedAt: now } : continued;
  }

  // A title that is older than the track's start belongs to the previous track.
  if (hasJustStarted && startedAt - titleChangedAt >= STALE_READING_WINDOW_MS) return null;

  // In car Bluetooth mode, a player replaces the title with each lyric line.
  if (track.durationMs === null || session.durationMs !== track.durationMs) return null;
  if (previous.hold?.kind === 'seek') return continued;
  // A jump to 0 together with a new title needs no confirmation.
  const playback = session.title === previous.session.title ? filtered.playback : reading;
  return isPositionContinuing(previous, playback, now) ? continued : null;
}

/** Applies a reading of the selected session. Returns null for an advertisement. */
export function followSession(
  previous: FollowedSession | null,
  session: MediaSession,
  now: number,
): FollowedSession | null {
  if (session.isAdvertisement) return null;
  const followed = (previous && continueTrack(previous, session, now)) ?? startTrack(session, now);
  const isTitleUnchanged =
    previous?.session.title === session.title && previous.track.durationMs !== null;
  const titleChangedAt = isTitleUnchanged ? previous.titleChangedAt : now;
  return followed && { ...followed, session, titleChangedAt };
}
