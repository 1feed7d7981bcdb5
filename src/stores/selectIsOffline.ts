import type { DeviceState } from '@/services/dependencies/device';

/** False on a network that Android has not validated, since it can be usable. */
export function selectIsOffline({ network }: DeviceState): boolean {
  return network === 'none';
}
