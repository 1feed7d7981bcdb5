import type { Stores } from '@/stores/createStores';
import type { ScreenName } from '@/stores/navigationStore';
import { subscribeToValue } from '@/stores/subscribeToValue';
import { subscribeToActivityVisibility } from '@/stores/visibility';
import type { OverlayController } from './controllerTypes';

/**
 * Docks the overlay on the app's screens, whose controls it would cover, and undocks it on Home.
 * An overlay that the user has expanded stays so until the next of the events below.
 */
export function startOverlayDocking(stores: Stores, overlay: OverlayController): void {
  function findScreenUnderOverlay(): ScreenName | null {
    const { currentScreen, isFilePickerOpen } = stores.navigation.getState();
    const isAppInFront = stores.device.getState().isActivityVisible || isFilePickerOpen;
    return isAppInFront && stores.overlay.getState().state !== 'hidden' ? currentScreen : null;
  }

  function updateDocking(): void {
    const screen = findScreenUnderOverlay();
    // Settings previews each change in the overlay itself, and decides when to dock it.
    if (screen !== 'Settings') overlay.setDocked(screen !== null && screen !== 'Home');
  }

  subscribeToValue(
    [stores.device, stores.navigation, stores.overlay],
    findScreenUnderOverlay,
    updateDocking,
  );
  subscribeToActivityVisibility(stores, updateDocking);
  subscribeToValue(
    [stores.navigation],
    () => stores.navigation.getState().requestedScreen,
    updateDocking,
  );
  subscribeToValue(
    [stores.overlay],
    () => stores.overlay.getState().state,
    (state) => {
      if (state === 'minimized') updateDocking();
    },
  );
}
