import type { LyricsResult } from '@/core/model';

export type SourceResponse<Value> =
  | { status: 'succeeded'; value: Value }
  /** HTTP 404. */
  | { status: 'not-found' }
  /** HTTP 429, or no request because the backoff lasts until `retryAt`. */
  | { status: 'rate-limited'; retryAt: number }
  | { status: 'unreachable'; cause: 'timeout' | 'request-failed' | 'invalid-response' };

/** The injected provider behind the retry and backoff policy. Uses no timer and never rejects. */
export interface LyricsClient {
  search: (
    baseUrl: string,
    query: { title: string; artist: string; durationMs: number | null },
    /** A cancelled search is not retried after a timeout. */
    isCancelled?: () => boolean,
  ) => Promise<SourceResponse<LyricsResult[]>>;
  get: (baseUrl: string, resultId: string) => Promise<SourceResponse<LyricsResult>>;
}
