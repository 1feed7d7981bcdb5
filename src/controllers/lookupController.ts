import { isSameRecording } from '@/core/isSameRecording';
import { createLyricsEntry } from '@/core/lyricsEntry';
import type { Track } from '@/core/model';
import type { LyricsClient } from '@/services/lyrics/lyricsClientTypes';
import type { LyricsCache } from '@/services/storage/storageTypes';
import type { Stores } from '@/stores/createStores';
import { selectEntry, setLookupStatus } from '@/stores/lyricsStore';
import { selectTrack } from '@/stores/playbackStore';
import { subscribeToValue } from '@/stores/subscribeToValue';
import type { LookupController, ToastController } from './controllerTypes';
import type { WriteEntry } from './entryWriter';
import { createRequestScheduler } from './requestScheduler';

interface Options {
  stores: Stores;
  cache: LyricsCache;
  lyricsClient: LyricsClient;
  writeEntry: WriteEntry;
  toast: ToastController;
}

/** Finds the current track's lyrics: first in the cache, then at the lyrics source. */
export function createLookupController(options: Options): LookupController {
  const { stores, cache, writeEntry, toast } = options;
  const requests = createRequestScheduler({ ...options, onResolve: deleteProvisionalEntry });
  let currentTrack: Track | null = null;
  /** The id under which the current track's lyrics were fetched before its duration arrived. */
  let provisionalTrackId: string | null = null;

  function reportCacheFailure(): null {
    toast.showToast("Couldn't use the lyrics saved on your phone.");
    return null;
  }

  // That entry would list the song twice, and offline show lyrics that the duration rules out.
  function deleteProvisionalEntry(resolvedTrack: Track): void {
    if (resolvedTrack !== currentTrack || provisionalTrackId === null) return;
    cache.deleteEntry(provisionalTrackId).catch(reportCacheFailure);
    provisionalTrackId = null;
  }

  async function lookUpTrack(track: Track): Promise<void> {
    const entry = await cache.readEntry(track.id).catch(reportCacheFailure);
    const shownEntry = selectEntry(stores.lyrics.getState());
    if (track !== currentTrack || shownEntry?.trackId === track.id) return;

    const now = Date.now();
    if (shownEntry?.manualMatch && !entry?.manualMatch) {
      // The user chose these lyrics before the final duration arrived.
      const { synced, lines, plainText, origin } = shownEntry;
      const content = { synced, lines, plainText };
      const fields = { trackId: track.id, content, origin, manualMatch: true, now };
      await writeEntry(track, createLyricsEntry(fields));
    } else if (entry !== null) {
      stores.lyrics.setState({ lookup: { status: 'found', entry } });
      deleteProvisionalEntry(track);
      await cache.markEntryUsed(track.id, now).catch(reportCacheFailure);
    } else {
      requests.scheduleRequest(track);
    }
  }

  function handleTrackChange(): void {
    requests.cancelRequest();
    const previousTrack = currentTrack;
    currentTrack = selectTrack(stores.playback.getState());
    if (currentTrack === null) {
      setLookupStatus(stores.lyrics, 'no-track');
      return;
    }
    const entry = selectEntry(stores.lyrics.getState());
    const keepsLyrics = entry && previousTrack && isSameRecording(previousTrack, currentTrack);
    const isProvisional = keepsLyrics && previousTrack.durationMs === null && !entry.manualMatch;
    provisionalTrackId = isProvisional ? previousTrack.id : null;
    if (!keepsLyrics) setLookupStatus(stores.lyrics, 'searching');
    void lookUpTrack(currentTrack);
  }

  subscribeToValue(
    [stores.playback],
    () => selectTrack(stores.playback.getState())?.id,
    handleTrackChange,
  );

  return { retryLookup: requests.forceRequest };
}
