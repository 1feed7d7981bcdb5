import { isLongMedia } from '@/core/isLongMedia';
import type { MediaSessions } from '@/services/dependencies/mediaSessions';
import type { Stores } from '@/stores/createStores';
import { selectIsPlaying, selectTrack } from '@/stores/playbackStore';
import { subscribeToValue } from '@/stores/subscribeToValue';
import type { OverlayController } from './controllerTypes';
import type { PermissionRequests } from './permissionsController';

/** After the overlay is closed, auto-show resumes when playback starts after a stop this long. */
const SUPPRESSION_RESET_MS = 60_000;

interface Options {
  stores: Stores;
  mediaSessions: MediaSessions;
  overlay: OverlayController;
  permissions: PermissionRequests;
}

/** Shows the overlay when a song starts. Uses no timer: none fires while the React host is paused. */
export function startAutoShow({ stores, mediaSessions, overlay, permissions }: Options): void {
  let isSuppressed = false;
  let stoppedAt = -Infinity;

  function isEnabled(): boolean {
    return stores.settings.getState().autoShow;
  }

  /** Buffering does not count, because the duration is often unknown until it ends. */
  function isSongAdvancing(): boolean {
    const state = stores.playback.getState();
    const track = selectTrack(state);
    return track !== null && !isLongMedia(track) && (state.playback?.rate ?? 0) > 0;
  }

  mediaSessions.setBackgroundStartEnabled(isEnabled());
  subscribeToValue([stores.settings], isEnabled, (autoShow) => {
    mediaSessions.setBackgroundStartEnabled(autoShow);
    isSuppressed = false;
    if (autoShow) void permissions.requestNotificationPermission();
  });

  subscribeToValue(
    [stores.overlay],
    () => stores.overlay.getState().state === 'hidden',
    (isHidden) => {
      isSuppressed = isHidden;
    },
  );

  subscribeToValue(
    [stores.playback],
    () => selectIsPlaying(stores.playback.getState()),
    (isPlaying) => {
      if (!isPlaying) stoppedAt = Date.now();
      else if (Date.now() - stoppedAt >= SUPPRESSION_RESET_MS) isSuppressed = false;
    },
  );

  subscribeToValue([stores.playback], isSongAdvancing, (isAdvancing) => {
    if (isAdvancing && isEnabled() && !isSuppressed) overlay.showOverlay();
  });
}
