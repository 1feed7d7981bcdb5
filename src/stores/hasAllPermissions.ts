import type { PermissionStatus } from '@/services/dependencies/permissions';

export function hasAllPermissions(status: PermissionStatus): boolean {
  return status.overlay && status.notificationAccess;
}
