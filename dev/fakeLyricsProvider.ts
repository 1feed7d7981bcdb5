import type { LyricsResult } from '@/core/model';
import { CodedError, type ErrorCode } from '@/services/CodedError';
import type { LyricsProvider } from '@/services/dependencies/lyricsProvider';
import { createResponseGate, type ResponseGate } from './responseGate';

const ERROR_CODE_BY_FAILURE = {
  timeout: 'provider-timeout',
  'not-found': 'provider-not-found',
  'rate-limited': 'provider-rate-limited',
  'server-error': 'provider-unreachable',
  'invalid-body': 'provider-invalid-response',
} satisfies Record<string, ErrorCode>;

/** `not-found` is HTTP 404 and `rate-limited` is HTTP 429. */
export type ProviderFailure = keyof typeof ERROR_CODE_BY_FAILURE;

type ProviderRequest =
  | { method: 'search'; title: string; artist: string; durationMs: number | null }
  | { method: 'get'; trackId: string };

export interface FakeLyricsProvider extends LyricsProvider {
  results: LyricsResult[];
  /** Fails every request that is sent while it is set. A timeout rejects without the 8 s wait. */
  failure: ProviderFailure | null;
  /** Each element fails one request, in order, ahead of `failure`. */
  nextFailures: ProviderFailure[];
  requests: ProviderRequest[];
  gate: ResponseGate;
}

function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/**
 * Searches as loosely as a real service: every result whose title contains `title`, ignoring case,
 * accents and punctuation, with those by `artist` first. With an empty title, the artist decides.
 */
export function searchResults(
  results: readonly LyricsResult[],
  title: string,
  artist: string,
): LyricsResult[] {
  const [foldedTitle, foldedArtist] = [foldText(title), foldText(artist)];
  const hasArtist = (result: LyricsResult): boolean =>
    foldText(result.artist).includes(foldedArtist);
  if (foldedTitle === '') return results.filter(hasArtist);
  return results
    .filter((result) => foldText(result.title).includes(foldedTitle))
    .sort((first, second) => Number(hasArtist(second)) - Number(hasArtist(first)));
}

export function createFakeLyricsProvider(
  results: LyricsResult[] = [],
  isOnline: () => boolean = () => true,
): FakeLyricsProvider {
  async function sendRequest(request: ProviderRequest): Promise<void> {
    provider.requests.push(request);
    const failure = provider.nextFailures.shift() ?? provider.failure;
    await provider.gate.waitUntilOpen();
    if (!isOnline()) throw new CodedError('provider-unreachable', 'The device is offline.');
    if (failure) throw new CodedError(ERROR_CODE_BY_FAILURE[failure], `failure is ${failure}.`);
  }

  const provider: FakeLyricsProvider = {
    results,
    failure: null,
    nextFailures: [],
    requests: [],
    gate: createResponseGate(),
    async search(title, artist, durationMs) {
      await sendRequest({ method: 'search', title, artist, durationMs });
      return searchResults(provider.results, title, artist);
    },
    async get(trackId) {
      await sendRequest({ method: 'get', trackId });
      const result = provider.results.find(({ id }) => id === trackId);
      if (!result) throw new CodedError('provider-not-found', `No result: ${trackId}.`);
      return result;
    },
  };
  return provider;
}
