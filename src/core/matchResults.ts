import { createNameKey } from './metadata/createNameKey';
import { findVersionLanguage } from './metadata/findVersionLanguage';
import { matchesArtist } from './metadata/matchesArtist';
import type { TrackNames } from './metadata/trackNames';
import type { LyricsResult } from './model';
import { normalizeNames } from './normalizeTrackMetadata';

export const DURATION_TOLERANCE_MS = 3000;

/** `title` and `artist` are normalized. */
export interface LyricsQuery extends TrackNames {
  durationMs: number | null;
  /** The title with its decorations. Defaults to `title`. */
  fullTitle?: string;
}

/** Returns the results with the names of `query`: synced first, then by closeness of duration. */
function findNameMatches(results: readonly LyricsResult[], query: LyricsQuery): LyricsResult[] {
  const titleKey = createNameKey(query.title);
  const { fullTitle = query.title } = query;
  const fullTitleKey = createNameKey(fullTitle);
  const language = findVersionLanguage(fullTitle);
  function hasQueryNames(result: LyricsResult): boolean {
    const { title, artist } = normalizeNames(result);
    return (
      createNameKey(title) === titleKey &&
      matchesArtist(artist, query.artist) &&
      findVersionLanguage(result.title) === language
    );
  }
  const isSameEdition = (result: LyricsResult): boolean =>
    createNameKey(result.title) === fullTitleKey;
  // An unknown duration sorts after every duration within the tolerance.
  const getDistanceMs = (result: LyricsResult): number =>
    computeDistanceMs(result, query) ?? DURATION_TOLERANCE_MS + 1;

  return results.filter(hasQueryNames).sort(
    (first, second) =>
      Number(second.synced) - Number(first.synced) ||
      getDistanceMs(first) - getDistanceMs(second) ||
      Number(isSameEdition(second)) - Number(isSameEdition(first)) ||
      // The shorter title has fewer decorations.
      first.title.length - second.title.length,
  );
}

function computeDistanceMs(result: LyricsResult, query: LyricsQuery): number | null {
  if (result.durationMs === null || query.durationMs === null) return null;
  return Math.abs(result.durationMs - query.durationMs);
}

function isWithinTolerance(result: LyricsResult, query: LyricsQuery): boolean {
  return (computeDistanceMs(result, query) ?? 0) <= DURATION_TOLERANCE_MS;
}

/** Returns the best result that has the names and the duration of `query`, or null. */
export function findBestMatch(
  results: readonly LyricsResult[],
  query: LyricsQuery,
): LyricsResult | null {
  return findNameMatches(results, query).find((result) => isWithinTolerance(result, query)) ?? null;
}

/** Orders all `results`: full matches, then matching names, then the rest in their given order. */
export function rankResults(results: readonly LyricsResult[], query: LyricsQuery): LyricsResult[] {
  const nameMatches = findNameMatches(results, query);
  const fullMatches = nameMatches.filter((result) => isWithinTolerance(result, query));
  return [...new Set([...fullMatches, ...nameMatches, ...results])];
}
