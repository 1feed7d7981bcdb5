import { createLyricsEntry, getResultContent } from '@/core/lyricsEntry';
import type { LyricsEntry, Track } from '@/core/model';
import type { LyricsClient } from '@/services/lyrics/lyricsClientTypes';
import type { LyricsCache } from '@/services/storage/storageTypes';
import type { Stores } from '@/stores/createStores';
import { findRequestBlocker } from '@/stores/requestBlocker';
import type { LibraryController, RefreshOutcome, ToastController } from './controllerTypes';
import type { WriteEntry } from './entryWriter';

interface LibraryControllerDependencies {
  stores: Stores;
  cache: LyricsCache;
  lyricsClient: LyricsClient;
  writeEntry: WriteEntry;
  toast: ToastController;
}

export function createLibraryController({
  stores,
  cache,
  lyricsClient,
  writeEntry,
  toast,
}: LibraryControllerDependencies): LibraryController {
  let isSubscribed = false;
  let latestReadId = 0;

  async function readSummaries(): Promise<void> {
    const readId = ++latestReadId;
    const summaries = await cache.listSummaries().catch(() => null);
    if (readId !== latestReadId) return;
    if (summaries === null) {
      stores.library.setState({ status: 'failed' });
      return;
    }
    const totalSizeBytes = summaries.reduce((total, summary) => total + summary.sizeBytes, 0);
    stores.library.setState({ status: 'loaded', summaries, totalSizeBytes });
  }

  function loadLibrary(): void {
    if (!isSubscribed) cache.subscribe(() => void readSummaries());
    isSubscribed = true;
    if (stores.library.getState().status === 'loaded') return;
    stores.library.setState({ status: 'loading' });
    void readSummaries();
  }

  async function refreshEntry(track: Track, entry: LyricsEntry): Promise<RefreshOutcome> {
    const { origin } = entry;
    const blocker = findRequestBlocker(stores);
    if (blocker !== null) return { status: blocker };
    const { lyricsBaseUrl } = stores.settings.getState();
    if (origin.kind !== 'provider' || origin.baseUrl !== lyricsBaseUrl)
      return { status: 'no-source' };

    const response = await lyricsClient.get(origin.baseUrl, origin.resultId);
    if (response.status !== 'succeeded') return { status: response.status };

    // The user may have deleted or replaced the entry during the request.
    const storedEntry = await readEntry(track.id);
    if (storedEntry?.id !== entry.id) return { status: 'not-found' };

    const refreshedEntry = createLyricsEntry({
      trackId: track.id,
      content: getResultContent(response.value),
      origin,
      manualMatch: storedEntry.manualMatch,
      now: Date.now(),
    });
    await writeEntry(track, refreshedEntry);
    return { status: 'refreshed', entry: refreshedEntry };
  }

  function readEntry(trackId: string): Promise<LyricsEntry | null> {
    return cache.readEntry(trackId).catch(() => null);
  }

  return {
    loadLibrary,
    readEntry,
    refreshEntry,
    deleteEntry: (trackId) =>
      cache.deleteEntry(trackId).catch(() => {
        toast.showToast("Couldn't delete these lyrics. Try again.");
      }),
    clearLibrary: () =>
      cache.deleteAllEntries().catch(() => {
        toast.showToast("Couldn't clear the library. Try again.");
      }),
  };
}
