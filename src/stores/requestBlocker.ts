import type { Stores } from './createStores';
import { selectIsOffline } from './selectIsOffline';

/** Returns why no request can be sent to the lyrics source, or null when one can. */
export function findRequestBlocker(stores: Stores): 'no-source' | 'offline' | null {
  if (stores.settings.getState().lyricsBaseUrl === '') return 'no-source';
  if (selectIsOffline(stores.device.getState())) return 'offline';
  return null;
}
