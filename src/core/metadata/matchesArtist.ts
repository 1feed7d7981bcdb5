import { splitArtistNames } from './artistRules';
import { createNameKey } from './createNameKey';

function createArtistKey(artist: string): string {
  return createNameKey(artist.replace(/^the /i, ''));
}

/** True when `credit` is `artist`, or a list with every name in `artist`. Both are normalized. */
export function matchesArtist(credit: string, artist: string): boolean {
  if (createArtistKey(credit) === createArtistKey(artist)) return true;
  const creditedKeys = new Set(splitArtistNames(credit).map(createArtistKey));
  const artistKeys = splitArtistNames(artist).map(createArtistKey);
  return artistKeys.length > 0 && artistKeys.every((key) => creditedKeys.has(key));
}
