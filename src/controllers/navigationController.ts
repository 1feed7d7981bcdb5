import type { Device } from '@/services/dependencies/device';
import type { Stores } from '@/stores/createStores';
import type { ScreenRequest } from '@/stores/navigationStore';
import { subscribeToActivityVisibility } from '@/stores/visibility';
import type { NavigationController, ToastController } from './controllerTypes';
import { createTimer } from './timer';

/** Some vendors' builds of Android ignore a start from the background without an error. */
const ACTIVITY_START_TIMEOUT_MS = 4000;

interface Options {
  stores: Stores;
  device: Device;
  toast: ToastController;
}

export function createNavigationController(options: Options): NavigationController {
  const { stores, device, toast } = options;
  const activityStartTimer = createTimer();

  function reportActivityStartFailure(): void {
    activityStartTimer.cancel();
    toast.showToast('Open Cueline from your home screen to continue.', 'overlay');
  }

  function openScreen(request: ScreenRequest): void {
    stores.navigation.setState({ requestedScreen: request });
    if (stores.device.getState().isActivityVisible) return;
    activityStartTimer.start(ACTIVITY_START_TIMEOUT_MS, reportActivityStartFailure);
    device.openActivity().catch(reportActivityStartFailure);
  }

  subscribeToActivityVisibility(stores, activityStartTimer.cancel);

  return {
    openScreen,
    setCurrentScreen: (currentScreen) => {
      stores.navigation.setState({ currentScreen });
    },
    clearRequestedScreen: () => {
      stores.navigation.setState({ requestedScreen: null });
    },
  };
}
