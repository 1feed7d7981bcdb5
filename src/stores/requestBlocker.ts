import type { Stores } from './createStores';

/** Returns why no request can be sent to the lyrics source, or null when one can. */
export function findRequestBlocker(stores: Stores): 'no-source' | 'offline' | null {
  if (stores.settings.getState().lyricsBaseUrl === '') return 'no-source';
  if (stores.device.getState().network === 'none') return 'offline';
  return null;
}
