import { hashText } from './hashText';
import type { TrackNames } from './metadata/trackNames';

/** `title` and `artist` are normalized. `durationMs` is null when unknown. */
export function createTrackId(
  { title, artist }: TrackNames,
  durationMs: number | null,
  versionLanguage = '',
): string {
  const seconds = durationMs === null ? '' : Math.round(durationMs / 1000);
  const suffix = versionLanguage && `|${versionLanguage}`;
  return hashText(`${artist}|${title}|${seconds}${suffix}`.toLowerCase());
}
