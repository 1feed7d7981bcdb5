import type { Stores } from '@/stores/createStores';
import type { ScreenName } from '@/stores/navigationStore';
import { subscribeToValue } from '@/stores/subscribeToValue';
import type { OverlayController } from './controllerTypes';

/** Docks the overlay on the app's screens, whose controls it would cover, and undocks it on Home. */
export function startOverlayDocking(stores: Stores, overlay: OverlayController): void {
  function findScreenUnderOverlay(): ScreenName | null {
    const { currentScreen, isFilePickerOpen } = stores.navigation.getState();
    const isAppInFront = stores.device.getState().isActivityVisible || isFilePickerOpen;
    return isAppInFront && stores.overlay.getState().state !== 'hidden' ? currentScreen : null;
  }

  subscribeToValue(
    [stores.device, stores.navigation, stores.overlay],
    findScreenUnderOverlay,
    (screen) => {
      // Settings shows each change in the overlay itself, and docks it only for text input.
      if (screen === 'Settings') return;
      overlay.setDocked(screen !== null && screen !== 'Home');
    },
  );
}
