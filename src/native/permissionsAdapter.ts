import type { Permissions } from '@/services/dependencies/permissions';
import type { Spec } from './specs/NativePermissions';
import { subscribeToEvent } from './subscribeToEvent';

export function createPermissionsAdapter(nativeModule: Spec): Permissions {
  return {
    readStatus: () => nativeModule.readStatus(),
    subscribe: (listener) => subscribeToEvent(nativeModule, nativeModule.onStatusChange, listener),
    openSettingsPage: (page) => nativeModule.openSettingsPage(page),
    requestNotificationPermission: () => nativeModule.requestNotificationPermission(),
    showRevocationNotification: () => {
      nativeModule.showRevocationNotification();
    },
    cancelRevocationNotification: () => {
      nativeModule.cancelRevocationNotification();
    },
  };
}
