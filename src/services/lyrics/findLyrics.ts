import { findBestMatch, type LyricsQuery } from '@/core/matchResults';
import { splitArtistNames } from '@/core/metadata/artistRules';
import type { LyricsResult } from '@/core/model';
import type { LyricsClient, SourceResponse } from './lyricsClientTypes';

/** Finds the result that matches `query`. A miss for a list of artists is retried with the first. */
export async function findLyrics(
  client: LyricsClient,
  baseUrl: string,
  query: LyricsQuery,
  isCancelled: () => boolean,
): Promise<SourceResponse<LyricsResult>> {
  async function searchForMatch(artist: string): Promise<SourceResponse<LyricsResult>> {
    const artistQuery = { ...query, artist };
    const response = await client.search(baseUrl, artistQuery, isCancelled);
    if (response.status !== 'succeeded') return response;
    const match = findBestMatch(response.value, artistQuery);
    return match === null ? { status: 'not-found' } : { status: 'succeeded', value: match };
  }

  // A title alone, such as "Track 01" or the name of a voice recording, identifies no song.
  if (query.artist === '') return { status: 'not-found' };
  const response = await searchForMatch(query.artist);
  const [firstName, ...otherNames] = splitArtistNames(query.artist);
  const isArtistList = firstName !== undefined && otherNames.length > 0;
  if (response.status !== 'not-found' || !isArtistList || isCancelled()) return response;
  return searchForMatch(firstName);
}
