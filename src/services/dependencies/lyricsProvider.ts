import type { LyricsResult } from '@/core/model';

/** Each call is one request. A failure rejects with a `provider-...` CodedError. */
export interface LyricsProvider {
  search: (title: string, artist: string, durationMs: number | null) => Promise<LyricsResult[]>;
  /** `trackId` is the provider's id for the track: the `id` of a result. */
  get: (trackId: string) => Promise<LyricsResult>;
}
