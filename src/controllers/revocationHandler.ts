import type { Permissions } from '@/services/dependencies/permissions';
import type { Stores } from '@/stores/createStores';
import { hasAllPermissions } from '@/stores/hasAllPermissions';
import { subscribeToValue } from '@/stores/subscribeToValue';
import type { OverlayController } from './controllerTypes';

interface Options {
  stores: Stores;
  permissions: Permissions;
  overlay: OverlayController;
}

/** Stops the overlay when a permission is revoked, and leads the user to Onboarding. */
export function startRevocationHandler({ stores, permissions, overlay }: Options): void {
  function handleRevocation(): void {
    const isOverlayExpected =
      stores.overlay.getState().state !== 'hidden' || stores.settings.getState().autoShow;
    overlay.closeOverlay();
    if (isOverlayExpected) permissions.showRevocationNotification();
    stores.navigation.setState({ requestedScreen: { name: 'Onboarding' } });
  }

  function handleGrant(): void {
    permissions.cancelRevocationNotification();
    if (stores.navigation.getState().requestedScreen?.name === 'Onboarding') {
      stores.navigation.setState({ requestedScreen: null });
    }
  }

  subscribeToValue(
    [stores.permissions],
    () => hasAllPermissions(stores.permissions.getState()),
    (isGranted) => {
      if (isGranted) handleGrant();
      else handleRevocation();
    },
  );
}
