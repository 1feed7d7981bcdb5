import { shallow } from 'zustand/shallow';
import type { Permissions } from '@/services/dependencies/permissions';
import type { Stores } from '@/stores/createStores';
import type { PermissionsController, ToastController } from './controllerTypes';

interface Options {
  stores: Stores;
  permissions: Permissions;
  toast: ToastController;
}

export interface PermissionRequests {
  refreshPermissions: () => Promise<void>;
  /** Shows Android's notification prompt, at most once per process and only over the Activity. */
  requestNotificationPermission: () => Promise<void>;
}

export function createPermissionsController({
  stores,
  permissions,
  toast,
}: Options): PermissionsController & PermissionRequests {
  let hasRequestedNotifications = false;

  permissions.subscribe((status) => {
    stores.permissions.setState(status);
  });

  return {
    refreshPermissions: async () => {
      // A failed read keeps the last known status.
      const status = await permissions.readStatus().catch(() => null);
      // A store update without a change means that the user has returned from Android's settings.
      if (status === null || shallow(status, stores.permissions.getState())) return;
      stores.permissions.setState(status);
    },
    requestNotificationPermission: async () => {
      if (hasRequestedNotifications || !stores.device.getState().isActivityVisible) return;
      hasRequestedNotifications = true;
      await permissions.requestNotificationPermission().catch(() => {
        hasRequestedNotifications = false;
      });
    },
    openSettingsPage: (page) => {
      permissions.openSettingsPage(page).catch(() => {
        toast.showToast("This phone has no shortcut to that page. Open Android's Settings.");
      });
    },
  };
}
