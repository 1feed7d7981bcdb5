import type { Stores } from '@/stores/createStores';
import { selectIsPlaying } from '@/stores/playbackStore';
import { subscribeToValue } from '@/stores/subscribeToValue';
import type { OverlayController } from './controllerTypes';
import { createTimer } from './timer';

const AUTO_HIDE_DELAY_MS = 10 * 60_000;

/** With auto-show on, closes the overlay after it has been showing for 10 minutes without playback. */
export function startAutoHide(stores: Stores, overlay: OverlayController): void {
  const hideTimer = createTimer();
  let hideAt: number | null = null;

  function isOverlayIdle(): boolean {
    return (
      stores.settings.getState().autoShow &&
      stores.overlay.getState().state !== 'hidden' &&
      !selectIsPlaying(stores.playback.getState())
    );
  }

  function isScreenOn(): boolean {
    return stores.device.getState().isScreenOn;
  }

  // Timers stop with the screen, so the deadline is compared again when it turns on.
  function scheduleHide(): void {
    hideTimer.cancel();
    if (hideAt === null || !isScreenOn()) return;
    // The upper bound keeps a clock that was set back from extending the delay.
    const delayMs = Math.min(hideAt - Date.now(), AUTO_HIDE_DELAY_MS);
    if (delayMs <= 0) overlay.closeOverlay();
    else hideTimer.start(delayMs, overlay.closeOverlay);
  }

  subscribeToValue([stores.settings, stores.overlay, stores.playback], isOverlayIdle, (isIdle) => {
    hideAt = isIdle ? Date.now() + AUTO_HIDE_DELAY_MS : null;
    scheduleHide();
  });
  subscribeToValue([stores.device], isScreenOn, scheduleHide);
}
