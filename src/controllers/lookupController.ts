import { clampNumber } from '@/core/clampNumber';
import { isLongMedia } from '@/core/isLongMedia';
import { createLyricsEntry, getResultContent } from '@/core/lyricsEntry';
import type { LyricsEntry, Track } from '@/core/model';
import { normalizeTrackMetadata } from '@/core/normalizeTrackMetadata';
import { findLyrics } from '@/services/lyrics/findLyrics';
import type { LyricsClient } from '@/services/lyrics/lyricsClientTypes';
import type { LyricsCache } from '@/services/storage/storageTypes';
import type { Stores } from '@/stores/createStores';
import { selectEntry, type LyricsLookup } from '@/stores/lyricsStore';
import { selectTrack } from '@/stores/playbackStore';
import { findRequestBlocker } from '@/stores/requestBlocker';
import { subscribeToValue } from '@/stores/subscribeToValue';
import { isLyricsViewVisible, subscribeToVisibility } from '@/stores/visibility';
import type { LookupController, ToastController } from './controllerTypes';
import type { WriteEntry } from './entryWriter';
import { createTimer } from './timer';

/** Skipped tracks get no request. */
const REQUEST_DELAY_MS = 500;
const MISSING_DURATION_DELAY_MS = 1500;

type MissingStatus = Exclude<LyricsLookup['status'], 'found'>;

type RequestState =
  | { phase: 'reading-cache' | 'in-flight' | 'not-found' | 'unreachable' }
  | { phase: 'waiting' | 'rate-limited'; sendAt: number; maxDelayMs: number };

/** The lookup of one track. Asynchronous work checks that its job is still the current one. */
interface LookupJob {
  track: Track;
  request: RequestState;
  isUserRequested: boolean;
}

interface Options {
  stores: Stores;
  cache: LyricsCache;
  lyricsClient: LyricsClient;
  writeEntry: WriteEntry;
  toast: ToastController;
}

function createWaitingRequest(delayMs: number): RequestState {
  return { phase: 'waiting', sendAt: Date.now() + delayMs, maxDelayMs: delayMs };
}

function hasOnlyGainedDuration(previous: Track, track: Track): boolean {
  const hasSameNames = previous.title === track.title && previous.artist === track.artist;
  return hasSameNames && previous.durationMs === null;
}

/** Finds the current track's lyrics: first in the cache, then at the lyrics source. */
export function createLookupController(options: Options): LookupController {
  const { stores, cache, lyricsClient, writeEntry, toast } = options;
  const requestTimer = createTimer();
  let currentJob: LookupJob | null = null;

  function getShownEntry(): LyricsEntry | null {
    return selectEntry(stores.lyrics.getState());
  }

  /** False after a track change, and once the track has lyrics, such as a manual match. */
  function isJobOpen(job: LookupJob): boolean {
    return job === currentJob && getShownEntry()?.trackId !== job.track.id;
  }

  function hasTrackPlayed(): boolean {
    const { nowPlaying } = stores.playback.getState();
    return nowPlaying.kind === 'track' && nowPlaying.hasPlayed;
  }

  function setStatus(status: MissingStatus): void {
    if (stores.lyrics.getState().lookup.status === status) return;
    stores.lyrics.setState({ lookup: { status } });
  }

  function findBlocker(job: LookupJob): MissingStatus | null {
    const blocker = findRequestBlocker(stores);
    if (blocker !== null || job.isUserRequested) return blocker;
    if (isLongMedia(job.track)) return 'long-media';
    return hasTrackPlayed() ? null : 'not-played';
  }

  /** Derives the status and the request timer from the current job. */
  function updateJob(): void {
    requestTimer.cancel();
    const job = currentJob;
    if (job === null || !isJobOpen(job) || job.request.phase === 'reading-cache') return;
    const { request } = job;
    if (request.phase === 'not-found') {
      setStatus('not-found');
      return;
    }

    const blocker = findBlocker(job);
    const { phase } = request;
    const status = phase === 'unreachable' || phase === 'rate-limited' ? phase : 'searching';
    // Lyrics found before the duration arrived stay until the source rules them out.
    if (getShownEntry() === null) setStatus(blocker ?? status);

    if (blocker !== null || !('sendAt' in request) || !isLyricsViewVisible(stores)) return;
    // maxDelayMs bounds the delay after the wall clock has moved back.
    const delayMs = clampNumber(request.sendAt - Date.now(), 0, request.maxDelayMs);
    requestTimer.start(delayMs, () => {
      void sendRequest(job);
    });
  }

  function setRequest(job: LookupJob, request: RequestState): void {
    job.request = request;
    updateJob();
  }

  async function sendRequest(job: LookupJob): Promise<void> {
    const { track } = job;
    const names = normalizeTrackMetadata(track);
    if (names === null || !isJobOpen(job)) return;
    const baseUrl = stores.settings.getState().lyricsBaseUrl;
    const request: RequestState = { phase: 'in-flight' };
    setRequest(job, request);

    const query = { ...names, durationMs: track.durationMs };
    const response = await findLyrics(lyricsClient, baseUrl, query);
    if (!isJobOpen(job) || job.request !== request) return;

    const now = Date.now();
    if (response.status === 'succeeded') {
      const content = getResultContent(response.value);
      const origin = { kind: 'provider', baseUrl, resultId: response.value.id } as const;
      const fields = { trackId: track.id, content, origin, manualMatch: false, now };
      await writeEntry(track, createLyricsEntry(fields));
    } else if (response.status === 'rate-limited') {
      const { retryAt } = response;
      setRequest(job, { phase: 'rate-limited', sendAt: retryAt, maxDelayMs: retryAt - now });
    } else {
      setRequest(job, { phase: response.status });
    }
  }

  function reportCacheFailure(): null {
    toast.showToast("Couldn't use the lyrics saved on your phone.");
    return null;
  }

  async function readCache(job: LookupJob): Promise<void> {
    const { track } = job;
    const entry = await cache.readEntry(track.id).catch(reportCacheFailure);
    if (!isJobOpen(job)) return;

    const shownEntry = getShownEntry();
    const now = Date.now();
    if (shownEntry?.manualMatch && !entry?.manualMatch) {
      // The user chose these lyrics before the duration arrived.
      const { synced, lines, plainText, origin } = shownEntry;
      const content = { synced, lines, plainText };
      const fields = { trackId: track.id, content, origin, manualMatch: true, now };
      await writeEntry(track, createLyricsEntry(fields));
    } else if (entry !== null) {
      stores.lyrics.setState({ lookup: { status: 'found', entry } });
      await cache.markEntryUsed(track.id, now).catch(reportCacheFailure);
    } else {
      const delayMs = track.durationMs === null ? MISSING_DURATION_DELAY_MS : REQUEST_DELAY_MS;
      setRequest(job, createWaitingRequest(delayMs));
    }
  }

  function startJob(): void {
    requestTimer.cancel();
    const previousTrack = currentJob?.track;
    const track = selectTrack(stores.playback.getState());
    currentJob = track && { track, request: { phase: 'reading-cache' }, isUserRequested: false };
    if (currentJob === null) {
      setStatus('no-track');
      return;
    }
    const isSameSong = previousTrack && hasOnlyGainedDuration(previousTrack, currentJob.track);
    if (!isSameSong || getShownEntry() === null) setStatus('searching');
    void readCache(currentJob);
  }

  function restartRequest(): void {
    if (currentJob === null || currentJob.request.phase === 'reading-cache') return;
    setRequest(currentJob, createWaitingRequest(0));
  }

  function handleNetworkChange(): void {
    const phase = currentJob?.request.phase;
    if (phase === 'unreachable' || phase === 'in-flight') restartRequest();
    else updateJob();
  }

  function getNetworkKey(): string {
    const { network, isNetworkValidated } = stores.device.getState();
    return `${network}:${String(isNetworkValidated)}`;
  }

  subscribeToValue([stores.playback], () => selectTrack(stores.playback.getState())?.id, startJob);
  subscribeToValue([stores.playback], hasTrackPlayed, updateJob);
  subscribeToValue(
    [stores.settings],
    () => stores.settings.getState().lyricsBaseUrl,
    restartRequest,
  );
  subscribeToValue([stores.device], getNetworkKey, handleNetworkChange);
  subscribeToVisibility(stores, updateJob);

  return {
    retryLookup: () => {
      if (currentJob !== null) currentJob.isUserRequested = true;
      restartRequest();
    },
  };
}
