import type { LyricsEntry, Track } from '@/core/model';
import type { LyricsCache } from '@/services/storage/storageTypes';
import type { Stores } from '@/stores/createStores';
import { selectEntry } from '@/stores/lyricsStore';
import { selectTrack } from '@/stores/playbackStore';
import type { ToastController } from './controllerTypes';

/**
 * Shows `entry` if `track` is the current track, and caches it. A failed write shows a toast and
 * returns false.
 */
export type WriteEntry = (track: Track, entry: LyricsEntry) => Promise<boolean>;

export function createEntryWriter(
  stores: Stores,
  cache: LyricsCache,
  toast: ToastController,
): WriteEntry {
  function showEntry(entry: LyricsEntry): void {
    if (selectTrack(stores.playback.getState())?.id !== entry.trackId) return;
    stores.lyrics.setState({ lookup: { status: 'found', entry } });
  }

  return async (track, entry) => {
    showEntry(entry);
    try {
      const storedEntry = await cache.writeEntry(track, entry);
      const isStillShown = selectEntry(stores.lyrics.getState()) === entry;
      if (isStillShown && storedEntry.id !== entry.id) showEntry(storedEntry);
      return true;
    } catch {
      toast.showToast("Couldn't save these lyrics on your phone.");
      return false;
    }
  };
}
