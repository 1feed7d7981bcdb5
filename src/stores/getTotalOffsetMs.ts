import type { Stores } from './createStores';

/** The sum of the global offset and the current track's offset. */
export function getTotalOffsetMs(stores: Stores): number {
  return stores.settings.getState().globalOffsetMs + stores.sync.getState().trackOffsetMs;
}
