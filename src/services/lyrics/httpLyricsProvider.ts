import axios, { isAxiosError } from 'axios';
import { CodedError } from '@/services/CodedError';
import type { LyricsProvider } from '@/services/dependencies/lyricsProvider';
import { parseGetResponse, parseSearchResponse } from './parseResponse';

const REQUEST_TIMEOUT_MS = 8000;
/** Android reports a timeout as ERR_NETWORK, so only the elapsed time identifies it. */
const MIN_TIMEOUT_ELAPSED_MS = REQUEST_TIMEOUT_MS - 500;

function convertRequestError(error: unknown, elapsedMs: number): CodedError {
  const { code, status } = isAxiosError(error) ? error : {};
  if (status === 404) return new CodedError('provider-not-found', 'The response status is 404.');
  if (status === 429) return new CodedError('provider-rate-limited', 'The response status is 429.');
  const isTimeout =
    code === 'ETIMEDOUT' ||
    code === 'ECONNABORTED' ||
    (code === 'ERR_NETWORK' && elapsedMs >= MIN_TIMEOUT_ELAPSED_MS);
  if (isTimeout) return new CodedError('provider-timeout', `No response after ${elapsedMs} ms.`);
  return new CodedError('provider-unreachable', `The request failed: ${String(error)}`);
}

async function readBody(sendRequest: () => Promise<{ data: unknown }>): Promise<unknown> {
  const startedAt = Date.now();
  try {
    return (await sendRequest()).data;
  } catch (error) {
    throw convertRequestError(error, Date.now() - startedAt);
  }
}

/** The client of the API in docs/lyrics-api.md. */
export function createHttpLyricsProvider(baseUrl: string): LyricsProvider {
  const http = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: { Accept: 'application/json' },
    // React Native stores and sends cookies by default, which would let a source link requests.
    withCredentials: false,
  });

  return {
    async search(title, artist, durationMs) {
      // axios omits a null parameter.
      const params = { title, artist, durationMs };
      return parseSearchResponse(await readBody(() => http.get('/search', { params })));
    },
    async get(trackId) {
      return parseGetResponse(
        await readBody(() => http.get(`/lyrics/${encodeURIComponent(trackId)}`)),
      );
    },
  };
}
