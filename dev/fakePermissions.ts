import { createStore, type StoreApi } from 'zustand';
import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '@/services/dependencies/permissions';
import { createEmitter, type Emitter } from './emitter';
import type { FakeDevice } from './fakeDevice';

interface FakePermissionsState {
  status: PermissionStatus;
  /** The system settings page that covers the Activity. */
  openPage: PermissionName | 'appInfo' | null;
  isRevocationNotificationShown: boolean;
}

export interface FakePermissions extends Permissions {
  store: StoreApi<FakePermissionsState>;
  emitter: Emitter<PermissionStatus>;
  notificationRequestCount: number;
  revocationNotificationCount: number;
  isGranted: (name: PermissionName) => boolean;
  /** Grants or revokes, and reports the new status. */
  setStatus: (changes: Partial<PermissionStatus>) => void;
  /** Applies `changes` and resumes the Activity, which reports the status. */
  returnFromSettings: (changes?: Partial<PermissionStatus>) => void;
}

export function createFakePermissions(device: FakeDevice): FakePermissions {
  const store = createStore<FakePermissionsState>(() => ({
    status: { overlay: true, notificationAccess: true },
    openPage: null,
    isRevocationNotificationShown: false,
  }));
  const emitter = createEmitter<PermissionStatus>();

  function updateStatus(changes: Partial<PermissionStatus>): void {
    store.setState(({ status }) => ({ status: { ...status, ...changes } }));
  }

  device.store.subscribe((state, previousState) => {
    if (!state.isActivityVisible || previousState.isActivityVisible) return;
    store.setState({ openPage: null });
    emitter.emit(store.getState().status);
  });

  const permissions: FakePermissions = {
    store,
    emitter,
    notificationRequestCount: 0,
    revocationNotificationCount: 0,
    subscribe: emitter.subscribe,
    isGranted: (name) => store.getState().status[name],
    setStatus(changes) {
      updateStatus(changes);
      emitter.emit(store.getState().status);
    },
    returnFromSettings(changes = {}) {
      updateStatus(changes);
      device.setState({ isActivityVisible: true });
    },
    readStatus: () => Promise.resolve(store.getState().status),
    openSettingsPage(page) {
      store.setState({ openPage: page });
      device.setState({ isActivityVisible: false });
      return Promise.resolve();
    },
    requestNotificationPermission() {
      permissions.notificationRequestCount += 1;
      return Promise.resolve();
    },
    showRevocationNotification() {
      permissions.revocationNotificationCount += 1;
      store.setState({ isRevocationNotificationShown: true });
    },
    cancelRevocationNotification() {
      store.setState({ isRevocationNotificationShown: false });
    },
  };
  return permissions;
}
