import type { LyricLine, PlaybackState } from '@/core/model';
import {
  computePosition,
  computeSeekTarget,
  findActiveLineIndex,
  NO_ACTIVE_LINE,
} from '@/core/position';
import type { Stores } from '@/stores/createStores';
import { getTotalOffsetMs } from '@/stores/getTotalOffsetMs';
import { selectEntry } from '@/stores/lyricsStore';
import { selectTrack } from '@/stores/playbackStore';
import { subscribeToValue } from '@/stores/subscribeToValue';
import { isLyricsViewVisible, subscribeToVisibility } from '@/stores/visibility';
import type { SyncController, ToastController } from './controllerTypes';
import type { PlaybackController } from './playbackController';
import { createTimer } from './timer';

const MAX_IGNORED_CORRECTION_MS = 500;
/** setTimeout overflows above 2^31 ms and then fires at once. */
const MAX_TIMER_DELAY_MS = 3_600_000;
const NO_LINES: LyricLine[] = [];

interface Options {
  stores: Stores;
  playback: PlaybackController;
  toast: ToastController;
}

/** Keeps `activeLineIndex` current with one timer, set for the next line's timestamp. */
export function createSyncController({ stores, playback, toast }: Options): SyncController {
  const nextLineTimer = createTimer();

  function getLines(): LyricLine[] {
    return selectEntry(stores.lyrics.getState())?.lines ?? NO_LINES;
  }

  function computeEffectivePosition(state: PlaybackState | null, now: number): number | null {
    const positionMs = state && computePosition(state, now);
    return positionMs === null ? null : positionMs + getTotalOffsetMs(stores);
  }

  /** `minLineIndex` keeps the highlight from moving back. */
  function updateActiveLine(minLineIndex = NO_ACTIVE_LINE): void {
    const state = stores.playback.getState().playback;
    const positionMs = computeEffectivePosition(state, Date.now());
    const lines = getLines();
    const activeLineIndex =
      positionMs === null
        ? NO_ACTIVE_LINE
        : Math.max(findActiveLineIndex(lines, positionMs), minLineIndex);

    nextLineTimer.cancel();
    const nextLine = lines[activeLineIndex + 1];
    if (state?.rate && positionMs !== null && nextLine && isLyricsViewVisible(stores)) {
      const delayMs = Math.ceil((nextLine.timeMs - positionMs) / state.rate);
      nextLineTimer.start(Math.min(delayMs, MAX_TIMER_DELAY_MS), () => {
        updateActiveLine(activeLineIndex);
      });
    }
    if (activeLineIndex !== stores.sync.getState().activeLineIndex) {
      stores.sync.setState({ activeLineIndex });
    }
  }

  function isSmallCorrection(before: PlaybackState | null, after: PlaybackState | null): boolean {
    const now = Date.now();
    const expectedMs = computeEffectivePosition(before, now);
    const positionMs = computeEffectivePosition(after, now);
    const activeLine = getLines()[stores.sync.getState().activeLineIndex];
    if (expectedMs === null || positionMs === null || activeLine === undefined) return false;
    // The line's own time bounds a series of small corrections.
    return Math.max(expectedMs, activeLine.timeMs) - positionMs < MAX_IGNORED_CORRECTION_MS;
  }

  function resetActiveLine(): void {
    updateActiveLine();
  }

  stores.playback.subscribe((state, previousState) => {
    const isJitter = isSmallCorrection(previousState.playback, state.playback);
    updateActiveLine(isJitter ? stores.sync.getState().activeLineIndex : NO_ACTIVE_LINE);
  });
  subscribeToValue([stores.lyrics], getLines, resetActiveLine);
  subscribeToValue([stores.settings, stores.sync], () => getTotalOffsetMs(stores), resetActiveLine);
  subscribeToVisibility(stores, resetActiveLine);

  function seekToLine(lineIndex: number): void {
    const playbackState = stores.playback.getState();
    const track = selectTrack(playbackState);
    const line = getLines()[lineIndex];
    if (track === null || line === undefined) return;
    if (!playbackState.playback?.canSeek) {
      toast.showToast('This player does not support seeking', 'overlay');
      return;
    }
    const targetMs = computeSeekTarget(line.timeMs, getTotalOffsetMs(stores), track.durationMs);
    playback.seekToPosition(targetMs).catch(() => {
      toast.showToast("The player didn't respond", 'overlay');
    });
    resetActiveLine();
  }

  return { seekToLine };
}
