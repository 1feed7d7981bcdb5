import { useEffect, useState } from 'react';
import { useApp } from '@/hooks/useApp';
import { useAppStore } from '@/hooks/useAppStore';
import type { PermissionName } from '@/services/dependencies/permissions';

interface PermissionRequest {
  isGranted: boolean;
  /** The user went to Android's page to grant the permission and returned without it. */
  hasFailed: boolean;
  openSettingsPage: () => void;
}

export function usePermissionRequest(name: PermissionName): PermissionRequest {
  const { stores, controllers } = useApp();
  const isGranted = useAppStore('permissions', (status) => status[name]);
  const [isAwaitingReturn, setIsAwaitingReturn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!isAwaitingReturn) return;
    // The store is set each time the Activity resumes, also when no permission has changed.
    return stores.permissions.subscribe((status) => {
      setIsAwaitingReturn(false);
      setHasFailed(!status[name]);
    });
  }, [isAwaitingReturn, name, stores]);

  return {
    isGranted,
    hasFailed: hasFailed && !isGranted,
    openSettingsPage: () => {
      setIsAwaitingReturn(!isGranted);
      controllers.permissions.openSettingsPage(name);
    },
  };
}
