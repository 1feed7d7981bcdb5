import { clampNumber } from '@/core/clampNumber';
import { isLongMedia } from '@/core/isLongMedia';
import { createLyricsEntry, getResultContent } from '@/core/lyricsEntry';
import type { LyricsEntry, Track } from '@/core/model';
import { normalizeTrackMetadata } from '@/core/normalizeTrackMetadata';
import { findLyrics } from '@/services/lyrics/findLyrics';
import type { LyricsClient } from '@/services/lyrics/lyricsClientTypes';
import type { Stores } from '@/stores/createStores';
import { selectEntry, setLookupStatus, type MissingStatus } from '@/stores/lyricsStore';
import { findRequestBlocker } from '@/stores/requestBlocker';
import { subscribeToValue } from '@/stores/subscribeToValue';
import { isLyricsViewVisible, subscribeToVisibility } from '@/stores/visibility';
import type { WriteEntry } from './entryWriter';
import { createTimer } from './timer';

/** Skipped tracks get no request. */
const REQUEST_DELAY_MS = 500;
const MISSING_DURATION_DELAY_MS = 1500;

type RequestState =
  | { phase: 'in-flight' | 'not-found' | 'unreachable' }
  | { phase: 'waiting' | 'rate-limited'; sendAt: number; maxDelayMs: number };

/** The request for one track. Asynchronous work checks that its job is still the current one. */
interface RequestJob {
  track: Track;
  request: RequestState;
  isUserRequested: boolean;
}

interface RequestScheduler {
  scheduleRequest: (track: Track) => void;
  /** A response that arrives later is discarded. */
  cancelRequest: () => void;
  /** Sends the scheduled request now, also for long media or a session that has not played. */
  forceRequest: () => void;
}

interface Options {
  stores: Stores;
  lyricsClient: LyricsClient;
  writeEntry: WriteEntry;
  /** Called once the source's lyrics for `track` are stored, or it has none. */
  onResolve: (track: Track) => void;
}

function createWaitingRequest(delayMs: number): RequestState {
  return { phase: 'waiting', sendAt: Date.now() + delayMs, maxDelayMs: delayMs };
}

/** Asks the lyrics source about one track as soon as that is allowed, and publishes the outcome. */
export function createRequestScheduler(options: Options): RequestScheduler {
  const { stores, lyricsClient, writeEntry, onResolve } = options;
  const requestTimer = createTimer();
  let currentJob: RequestJob | null = null;

  function getShownEntry(): LyricsEntry | null {
    return selectEntry(stores.lyrics.getState());
  }

  /** False after a track change, and once the track has lyrics, such as a manual match. */
  function isJobOpen(job: RequestJob): boolean {
    return job === currentJob && getShownEntry()?.trackId !== job.track.id;
  }

  function hasTrackPlayed(): boolean {
    const { nowPlaying } = stores.playback.getState();
    return nowPlaying.kind === 'track' && nowPlaying.hasPlayed;
  }

  function findBlocker(job: RequestJob): MissingStatus | null {
    const blocker = findRequestBlocker(stores);
    if (blocker !== null || job.isUserRequested) return blocker;
    if (isLongMedia(job.track)) return 'long-media';
    return hasTrackPlayed() ? null : 'not-played';
  }

  /** Derives the status and the request timer from the current job. */
  function updateJob(): void {
    requestTimer.cancel();
    const job = currentJob;
    if (job === null || !isJobOpen(job)) return;
    const { request } = job;
    if (request.phase === 'not-found') {
      setLookupStatus(stores.lyrics, 'not-found');
      return;
    }

    const blocker = findBlocker(job);
    const { phase } = request;
    const status = phase === 'unreachable' || phase === 'rate-limited' ? phase : 'searching';
    // Lyrics found before the final duration arrived stay until the source rules them out.
    if (getShownEntry() === null) setLookupStatus(stores.lyrics, blocker ?? status);

    if (blocker !== null || !('sendAt' in request) || !isLyricsViewVisible(stores)) return;
    // maxDelayMs bounds the delay after the wall clock has moved back.
    const delayMs = clampNumber(request.sendAt - Date.now(), 0, request.maxDelayMs);
    requestTimer.start(delayMs, () => {
      void sendRequest(job);
    });
  }

  function setRequest(job: RequestJob, request: RequestState): void {
    job.request = request;
    updateJob();
  }

  async function sendRequest(job: RequestJob): Promise<void> {
    const { track } = job;
    const names = normalizeTrackMetadata(track);
    if (names === null || !isJobOpen(job)) return;
    const baseUrl = stores.settings.getState().lyricsBaseUrl;
    const request: RequestState = { phase: 'in-flight' };
    setRequest(job, request);

    const isCancelled = (): boolean => !isJobOpen(job) || job.request !== request;
    const query = { ...names, fullTitle: track.title, durationMs: track.durationMs };
    const response = await findLyrics(lyricsClient, baseUrl, query, isCancelled);
    if (isCancelled()) return;

    const now = Date.now();
    if (response.status === 'succeeded') {
      const content = getResultContent(response.value);
      const origin = { kind: 'provider', baseUrl, resultId: response.value.id } as const;
      const fields = { trackId: track.id, content, origin, manualMatch: false, now };
      if (await writeEntry(track, createLyricsEntry(fields))) onResolve(track);
    } else if (response.status === 'rate-limited') {
      const { retryAt } = response;
      setRequest(job, { phase: 'rate-limited', sendAt: retryAt, maxDelayMs: retryAt - now });
    } else {
      setRequest(job, { phase: response.status });
      if (response.status === 'not-found') onResolve(track);
    }
  }

  function restartRequest(): void {
    if (currentJob !== null) setRequest(currentJob, createWaitingRequest(0));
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

  subscribeToValue([stores.playback], hasTrackPlayed, updateJob);
  subscribeToValue(
    [stores.settings],
    () => stores.settings.getState().lyricsBaseUrl,
    restartRequest,
  );
  subscribeToValue([stores.device], getNetworkKey, handleNetworkChange);
  subscribeToVisibility(stores, updateJob);

  return {
    scheduleRequest(track) {
      const delayMs = track.durationMs === null ? MISSING_DURATION_DELAY_MS : REQUEST_DELAY_MS;
      currentJob = { track, request: createWaitingRequest(delayMs), isUserRequested: false };
      updateJob();
    },
    cancelRequest() {
      currentJob = null;
      requestTimer.cancel();
    },
    forceRequest() {
      if (currentJob !== null) currentJob.isUserRequested = true;
      restartRequest();
    },
  };
}
