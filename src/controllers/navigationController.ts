import type { Device } from '@/services/dependencies/device';
import type { Stores } from '@/stores/createStores';
import type { ScreenName, ScreenRequest } from '@/stores/navigationStore';
import { subscribeToActivityVisibility } from '@/stores/visibility';
import type { NavigationController, OverlayController, ToastController } from './controllerTypes';

interface Options {
  stores: Stores;
  device: Device;
  overlay: OverlayController;
  toast: ToastController;
}

export function createNavigationController(options: Options): NavigationController {
  const { stores, device, overlay, toast } = options;
  /** The screen for which `openScreen` minimized the overlay. */
  let uncoveredScreen: ScreenName | null = null;

  function restoreOverlay(): void {
    if (uncoveredScreen !== null) overlay.expandOverlay();
  }

  function openScreen(request: ScreenRequest): void {
    if (uncoveredScreen !== null || stores.overlay.getState().state === 'expanded') {
      overlay.minimizeOverlay();
      uncoveredScreen = request.name;
    }
    stores.navigation.setState({ requestedScreen: request });
    if (stores.device.getState().isActivityVisible) return;

    device.openActivity().catch(() => {
      restoreOverlay();
      toast.showToast('Open Cueline from your home screen to continue.', 'overlay');
    });
  }

  function setCurrentScreen(currentScreen: ScreenName | null): void {
    const previousScreen = stores.navigation.getState().currentScreen;
    stores.navigation.setState({ currentScreen });
    if (previousScreen === uncoveredScreen && currentScreen !== previousScreen) restoreOverlay();
  }

  stores.overlay.subscribe(() => {
    uncoveredScreen = null;
  });
  subscribeToActivityVisibility(stores, (isActivityVisible) => {
    if (!isActivityVisible && !stores.navigation.getState().isFilePickerOpen) restoreOverlay();
  });

  return {
    openScreen,
    setCurrentScreen,
    clearRequestedScreen: () => {
      stores.navigation.setState({ requestedScreen: null });
    },
  };
}
