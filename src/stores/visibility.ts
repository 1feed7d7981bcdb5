import type { Stores } from './createStores';
import { subscribeToValue } from './subscribeToValue';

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
  subscribeToValue(
    [stores.device, stores.navigation, stores.overlay],
    () => isLyricsViewVisible(stores),
    listener,
  );
}

/** Calls `listener` each time the Activity starts or stops. Returns a function that unsubscribes. */
export function subscribeToActivityVisibility(
  stores: Stores,
  listener: (isActivityVisible: boolean) => void,
): () => void {
  return subscribeToValue(
    [stores.device],
    () => stores.device.getState().isActivityVisible,
    listener,
  );
}
