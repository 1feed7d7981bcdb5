import { hasErrorCode } from '@/services/CodedError';
import type { LyricsProvider } from '@/services/dependencies/lyricsProvider';
import type { LyricsClient, SourceResponse } from './lyricsClientTypes';

const BACKOFF_MS = 60_000;

type Request<Value> = (provider: LyricsProvider) => Promise<Value>;

export function createLyricsClient(
  createLyricsProvider: (baseUrl: string) => LyricsProvider,
): LyricsClient {
  const retryAtByBaseUrl = new Map<string, number>();

  function findBackoffDeadline(baseUrl: string): number | null {
    const now = Date.now();
    // The upper bound keeps a clock that was set back from extending the backoff.
    const retryAt = Math.min(retryAtByBaseUrl.get(baseUrl) ?? now, now + BACKOFF_MS);
    if (retryAt <= now) {
      retryAtByBaseUrl.delete(baseUrl);
      return null;
    }
    retryAtByBaseUrl.set(baseUrl, retryAt);
    return retryAt;
  }

  function handleFailure(baseUrl: string, error: unknown): SourceResponse<never> {
    if (hasErrorCode(error, 'provider-not-found')) return { status: 'not-found' };
    if (hasErrorCode(error, 'provider-rate-limited')) {
      const retryAt = Date.now() + BACKOFF_MS;
      retryAtByBaseUrl.set(baseUrl, retryAt);
      return { status: 'rate-limited', retryAt };
    }
    if (hasErrorCode(error, 'provider-timeout')) return { status: 'unreachable', cause: 'timeout' };
    const isInvalid = hasErrorCode(error, 'provider-invalid-response');
    return { status: 'unreachable', cause: isInvalid ? 'invalid-response' : 'request-failed' };
  }

  async function sendOnce<Value>(
    baseUrl: string,
    request: Request<Value>,
  ): Promise<SourceResponse<Value>> {
    const retryAt = findBackoffDeadline(baseUrl);
    if (retryAt !== null) return { status: 'rate-limited', retryAt };
    try {
      return { status: 'succeeded', value: await request(createLyricsProvider(baseUrl)) };
    } catch (error) {
      return handleFailure(baseUrl, error);
    }
  }

  async function sendWithRetry<Value>(
    baseUrl: string,
    request: Request<Value>,
    isCancelled?: () => boolean,
  ): Promise<SourceResponse<Value>> {
    const response = await sendOnce(baseUrl, request);
    const isTimeout = response.status === 'unreachable' && response.cause === 'timeout';
    return isTimeout && !isCancelled?.() ? sendOnce(baseUrl, request) : response;
  }

  return {
    search: (baseUrl, { title, artist, durationMs }, isCancelled) =>
      sendWithRetry(baseUrl, (provider) => provider.search(title, artist, durationMs), isCancelled),
    get: (baseUrl, resultId) => sendWithRetry(baseUrl, (provider) => provider.get(resultId)),
  };
}
