import type { OverlayWindow, OverlayWindowEvent } from '@/services/dependencies/overlayWindow';
import type { Stores } from '@/stores/createStores';
import { hasAllPermissions } from '@/stores/hasAllPermissions';
import type { OverlayStoreState } from '@/stores/overlayStore';
import { subscribeToActivityVisibility } from '@/stores/visibility';
import type { OverlayController, SettingsController, ToastController } from './controllerTypes';
import type { PermissionRequests } from './permissionsController';

type OverlayState = OverlayStoreState['state'];

interface Options {
  stores: Stores;
  overlayWindow: OverlayWindow;
  permissions: PermissionRequests;
  settings: SettingsController;
  toast: ToastController;
}

/** Keeps the overlay store and the native window equal. */
export function createOverlayController(options: Options): OverlayController {
  const { stores, overlayWindow, permissions, settings, toast } = options;

  function getState(): OverlayState {
    return stores.overlay.getState().state;
  }

  async function showWindow(): Promise<void> {
    await permissions.requestNotificationPermission();
    if (getState() !== 'hidden' || !hasAllPermissions(stores.permissions.getState())) return;

    const { overlayX, overlayY, overlayW, overlayH } = stores.settings.getState();
    const bounds = { x: overlayX, y: overlayY, width: overlayW, height: overlayH };
    // The window comes first, because a listener of the store can send it a command.
    const windowShown = overlayWindow.showOverlay(bounds);
    stores.overlay.setState({ state: 'expanded' });
    try {
      await windowShown;
    } catch {
      closeOverlay();
      toast.showToast('Android blocked the floating lyrics. Check Permissions in Settings.', 'app');
      await permissions.refreshPermissions();
    }
  }

  function closeOverlay(): void {
    if (getState() === 'hidden') return;
    overlayWindow.hideOverlay();
    stores.overlay.setState({ state: 'hidden', isDocked: false });
  }

  function setDocked(isDocked: boolean): void {
    if (getState() === 'hidden' || stores.overlay.getState().isDocked === isDocked) return;
    // The docked pill must take the tap that expands it.
    unlockOverlay();
    overlayWindow.setDocked(isDocked);
    stores.overlay.setState({ isDocked });
  }

  function setVisibleState(state: Exclude<OverlayState, 'hidden'>): void {
    if (getState() === 'hidden' || getState() === state) return;
    overlayWindow.setMinimized(state === 'minimized');
    overlayWindow.setLocked(state === 'locked');
    stores.overlay.setState({ state });
  }

  function unlockOverlay(): void {
    if (getState() === 'locked') setVisibleState('expanded');
  }

  function handleWindowEvent(event: OverlayWindowEvent): void {
    switch (event.kind) {
      case 'bounds-changed': {
        const { x, y, width, height } = event.bounds;
        settings.saveSettings({ overlayX: x, overlayY: y, overlayW: width, overlayH: height });
        return;
      }
      case 'hide-requested':
        closeOverlay();
        return;
      case 'unlock-requested':
        unlockOverlay();
        return;
      case 'window-lost':
        // The permission comes first: a revocation is reported only for a visible overlay.
        void permissions.refreshPermissions().then(closeOverlay);
        return;
      case 'service-refused':
        toast.showToast('Android may close these lyrics early to save battery.', 'overlay');
        return;
    }
  }

  overlayWindow.subscribe(handleWindowEvent);
  subscribeToActivityVisibility(stores, (isActivityVisible) => {
    if (isActivityVisible) unlockOverlay();
  });

  return {
    showOverlay: () => {
      void showWindow();
    },
    closeOverlay,
    setDocked,
    minimizeOverlay: () => {
      setVisibleState('minimized');
    },
    expandOverlay: () => {
      setDocked(false);
      setVisibleState('expanded');
    },
    lockOverlay: () => {
      setVisibleState('locked');
      toast.showToast('Locked. Unlock it in Cueline or from its notification.', 'overlay');
    },
  };
}
