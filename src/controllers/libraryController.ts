import { isFromSource } from '@/core/isFromSource';
import { createLyricsEntry, getResultContent } from '@/core/lyricsEntry';
import type { LyricsEntry, Track } from '@/core/model';
import type { LyricsClient } from '@/services/lyrics/lyricsClientTypes';
import type { LyricsCache } from '@/services/storage/storageTypes';
import type { Stores } from '@/stores/createStores';
import { findRequestBlocker } from '@/stores/requestBlocker';
import type { LibraryController, RefreshOutcome, ToastController } from './controllerTypes';
import type { WriteEntry } from './entryWriter';

interface Options {
  stores: Stores;
  cache: LyricsCache;
  lyricsClient: LyricsClient;
  writeEntry: WriteEntry;
  toast: ToastController;
}

type RefreshFailure = Exclude<RefreshOutcome['status'], 'refreshed'>;

const REFRESH_FAILURE_MESSAGES: Record<RefreshFailure, string> = {
  'not-found': 'The source no longer has these lyrics.',
  'no-source': 'These lyrics came from another source.',
  offline: "You're offline.",
  'rate-limited': 'The lyrics source is busy. Try again in a minute.',
  unreachable: "Couldn't reach the lyrics source.",
};

export function createLibraryController({
  stores,
  cache,
  lyricsClient,
  writeEntry,
  toast,
}: Options): LibraryController {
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

  function readEntry(trackId: string): Promise<LyricsEntry | null> {
    return cache.readEntry(trackId).catch(() => null);
  }

  function reportRefreshFailure(status: RefreshFailure): RefreshOutcome {
    toast.showToast(`${REFRESH_FAILURE_MESSAGES[status]}\nYour saved copy is unchanged.`);
    return { status };
  }

  async function refreshEntry(track: Track, entry: LyricsEntry): Promise<RefreshOutcome> {
    const { origin } = entry;
    if (!isFromSource(origin, stores.settings.getState().lyricsBaseUrl)) {
      return reportRefreshFailure('no-source');
    }
    const blocker = findRequestBlocker(stores);
    if (blocker !== null) return reportRefreshFailure(blocker);

    const response = await lyricsClient.get(origin.baseUrl, origin.resultId);
    if (response.status !== 'succeeded') return reportRefreshFailure(response.status);

    // The user may have deleted or replaced the entry during the request.
    const storedEntry = await readEntry(track.id);
    if (storedEntry?.id !== entry.id) return { status: 'not-found' };

    const newEntry = createLyricsEntry({
      trackId: track.id,
      content: getResultContent(response.value),
      origin,
      manualMatch: storedEntry.manualMatch,
      now: Date.now(),
    });
    if (await writeEntry(track, newEntry)) {
      toast.showToast(newEntry.id === entry.id ? 'Already up to date' : 'Lyrics updated');
    }
    return { status: 'refreshed', entry: newEntry };
  }

  async function deleteEntry(trackId: string): Promise<void> {
    try {
      await cache.deleteEntry(trackId);
      toast.showToast('Lyrics deleted');
    } catch {
      toast.showToast("Couldn't delete these lyrics. Try again.");
    }
  }

  async function clearLibrary(): Promise<void> {
    try {
      await cache.deleteAllEntries();
    } catch {
      toast.showToast("Couldn't clear the library. Try again.");
    }
  }

  return { loadLibrary, readEntry, refreshEntry, deleteEntry, clearLibrary };
}
