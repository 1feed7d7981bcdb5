import type { Stores } from './createStores';

/** True while Home or the overlay is on screen. Timers and automatic requests depend on it. */
export function isLyricsViewVisible(stores: Stores): boolean {
  const { isScreenOn, isActivityVisible } = stores.device.getState();
  const isHomeVisible = isActivityVisible && stores.navigation.getState().currentScreen === 'Home';
  return isScreenOn && (isHomeVisible || stores.overlay.getState().state !== 'hidden');
}

/** Calls `listener` each time the result of `isLyricsViewVisible` changes. */
export function subscribeToVisibility(
  stores: Stores,
  listener: (isVisible: boolean) => void,
): void {
  let wasVisible = isLyricsViewVisible(stores);
  function notifyOnChange(): void {
    const isVisible = isLyricsViewVisible(stores);
    if (isVisible === wasVisible) return;
    wasVisible = isVisible;
    listener(isVisible);
  }
  stores.device.subscribe(notifyOnChange);
  stores.navigation.subscribe(notifyOnChange);
  stores.overlay.subscribe(notifyOnChange);
}
