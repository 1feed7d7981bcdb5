import { clampNumber } from '@/core/clampNumber';
import { isSameRecording } from '@/core/isSameRecording';
import type { Track } from '@/core/model';
import { OFFSET_RANGE_MS } from '@/core/settings';
import type { Preferences } from '@/services/storage/storageTypes';
import type { Stores } from '@/stores/createStores';
import { selectTrack } from '@/stores/playbackStore';
import { subscribeToValue } from '@/stores/subscribeToValue';
import type { OffsetController, ToastController } from './controllerTypes';

interface Options {
  stores: Stores;
  preferences: Preferences;
  toast: ToastController;
}

/** Loads and saves the current track's offset. */
export function createOffsetController({ stores, preferences, toast }: Options): OffsetController {
  let offsetLoad = Promise.resolve();
  /** The current track, once the user has changed its offset. */
  let adjustedTrack: Track | null = null;

  function getTrack(): Track | null {
    return selectTrack(stores.playback.getState());
  }

  async function loadOffset(trackId: string | undefined): Promise<void> {
    stores.sync.setState({ trackOffsetMs: 0 });
    if (trackId === undefined) return;
    try {
      const trackOffsetMs = await preferences.readTrackOffset(trackId);
      if (getTrack()?.id === trackId) stores.sync.setState({ trackOffsetMs });
    } catch {
      toast.showToast("Couldn't read the timing saved for this song.");
    }
  }

  async function saveOffset(track: Track): Promise<void> {
    const previousTrack = adjustedTrack;
    adjustedTrack = track;
    try {
      await preferences.writeTrackOffset(track, stores.sync.getState().trackOffsetMs);
      // An offset left under the id without a duration would be stale at the start of the next play.
      if (previousTrack?.durationMs === null && previousTrack.id !== track.id) {
        await preferences.writeTrackOffset(previousTrack, 0);
      }
    } catch {
      toast.showToast("Couldn't save the timing for this song.", 'overlay');
    }
  }

  async function updateOffset(computeOffset: (offsetMs: number) => number): Promise<void> {
    const track = getTrack();
    await offsetLoad;
    if (track === null || getTrack()?.id !== track.id) return;

    const requestedOffsetMs = computeOffset(stores.sync.getState().trackOffsetMs);
    const trackOffsetMs = clampNumber(requestedOffsetMs, OFFSET_RANGE_MS.min, OFFSET_RANGE_MS.max);
    stores.sync.setState({ trackOffsetMs });
    await saveOffset(track);
  }

  function handleTrackChange(): void {
    const track = getTrack();
    if (track && adjustedTrack && isSameRecording(adjustedTrack, track)) {
      // The user set the offset before the final duration arrived and changed the track id.
      void saveOffset(track);
      return;
    }
    adjustedTrack = null;
    offsetLoad = loadOffset(track?.id);
  }

  subscribeToValue([stores.playback], () => getTrack()?.id, handleTrackChange);

  return {
    adjustTrackOffset: (deltaMs) => {
      void updateOffset((offsetMs) => offsetMs + deltaMs);
    },
    resetTrackOffset: () => {
      void updateOffset(() => 0);
    },
  };
}
