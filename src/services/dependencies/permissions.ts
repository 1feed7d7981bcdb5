import type { Subscribe } from './subscription';

export type PermissionName = 'overlay' | 'notificationAccess';
export type PermissionStatus = Record<PermissionName, boolean>;

export interface Permissions {
  readStatus: () => Promise<PermissionStatus>;
  /** Reports the status when the Activity resumes and when Android signals a possible change. */
  subscribe: Subscribe<PermissionStatus>;
  /** Rejects with `activity-not-found` when the device lacks the page. */
  openSettingsPage: (page: PermissionName | 'appInfo') => Promise<void>;
  /** Requests POST_NOTIFICATIONS where Android needs it. Requires a visible Activity. */
  requestNotificationPermission: () => Promise<void>;
  /** Posts the single notification about a revoked permission. Tapping it opens the app. */
  showRevocationNotification: () => void;
  cancelRevocationNotification: () => void;
}
