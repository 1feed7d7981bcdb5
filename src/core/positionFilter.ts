import type { PlaybackState } from './model';
import { computePosition } from './position';

const SEEK_HOLD_MS = 2000;
const SEEK_TOLERANCE_MS = 1500;
const RESTART_HOLD_MS = 900;
/** A position below this counts as 0: it covers a hold at up to double speed. */
const RESTART_POSITION_MS = 2000;
/** A position this close to either end of the track is not mid-song. */
const TRACK_EDGE_MS = 3000;

/** While a hold lasts, the player's reported position is not applied. */
type PositionHold = { startedAt: number; durationMs: number } & (
  { kind: 'seek'; targetMs: number; playbackBeforeSeek: PlaybackState } | { kind: 'restart' }
);

export interface FilteredPosition {
  playback: PlaybackState;
  hold: PositionHold | null;
}

/** Returns 0 after the wall clock has moved back, so that a hold cannot outlast its duration. */
export function getRemainingHoldMs(hold: PositionHold, now: number): number {
  const elapsedMs = now - hold.startedAt;
  return elapsedMs < 0 ? 0 : Math.max(0, hold.durationMs - elapsedMs);
}

/** Freezes the position at `targetMs` until the player confirms the seek or the hold expires. */
export function holdSeekTarget(
  previous: FilteredPosition,
  targetMs: number,
  now: number,
): FilteredPosition {
  const { playback, hold } = previous;
  const playbackBeforeSeek = hold?.kind === 'seek' ? hold.playbackBeforeSeek : playback;
  return {
    playback: { ...playback, positionMs: targetMs, positionUpdatedAt: now, rate: 0 },
    hold: { kind: 'seek', startedAt: now, durationMs: SEEK_HOLD_MS, targetMs, playbackBeforeSeek },
  };
}

function isHoldReleased(hold: PositionHold, positionMs: number, now: number): boolean {
  if (getRemainingHoldMs(hold, now) === 0) return true;
  if (hold.kind === 'restart') return positionMs >= RESTART_POSITION_MS;

  // After a short seek, a reading from before it is also within the tolerance.
  const stalePositionMs = computePosition(hold.playbackBeforeSeek, now) ?? Infinity;
  const targetDistanceMs = Math.abs(positionMs - hold.targetMs);
  return targetDistanceMs <= Math.min(SEEK_TOLERANCE_MS, Math.abs(positionMs - stalePositionMs));
}

function isMidSong(positionMs: number | null, durationMs: number | null): boolean {
  if (positionMs === null) return false;
  return positionMs > TRACK_EDGE_MS && positionMs < (durationMs ?? Infinity) - TRACK_EDGE_MS;
}

/** Applies `reading`, unless it precedes our seek or is an unconfirmed jump to 0 from mid-song. */
export function filterPosition(
  previous: FilteredPosition,
  reading: PlaybackState,
  durationMs: number | null,
  now: number,
): FilteredPosition {
  const accepted = { playback: reading, hold: null };
  const positionMs = computePosition(reading, now);
  if (positionMs === null) return accepted;

  const heldPlayback = { ...previous.playback, playing: reading.playing };
  if (previous.hold !== null) {
    if (isHoldReleased(previous.hold, positionMs, now)) return accepted;
    return { playback: heldPlayback, hold: previous.hold };
  }

  const expectedPositionMs = computePosition(previous.playback, now);
  if (positionMs < RESTART_POSITION_MS && isMidSong(expectedPositionMs, durationMs)) {
    const hold = { kind: 'restart', startedAt: now, durationMs: RESTART_HOLD_MS } as const;
    return { playback: heldPlayback, hold };
  }
  return accepted;
}
