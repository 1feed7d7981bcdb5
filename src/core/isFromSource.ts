import type { LyricsOrigin } from './model';

/** A result id has a meaning only at the source that issued it. */
export function isFromSource(
  origin: LyricsOrigin,
  baseUrl: string,
): origin is Extract<LyricsOrigin, { kind: 'provider' }> {
  return origin.kind === 'provider' && origin.baseUrl === baseUrl;
}
