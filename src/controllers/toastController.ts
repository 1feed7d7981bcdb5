import type { Stores } from '@/stores/createStores';
import type { ToastController } from './controllerTypes';
import { createTimer } from './timer';

const TOAST_DURATION_MS = 4000;

export function createToastController(stores: Stores): ToastController {
  const dismissTimer = createTimer();
  return {
    showToast: (text, root = stores.device.getState().isActivityVisible ? 'app' : 'overlay') => {
      stores.toast.setState({ toast: { text, root } });
      dismissTimer.start(TOAST_DURATION_MS, () => {
        stores.toast.setState({ toast: null });
      });
    },
  };
}
