import { normalizeArtist } from './metadata/artistRules';
import { splitCombinedTitle } from './metadata/splitCombinedTitle';
import { normalizeTitle } from './metadata/titleRules';
import type { TrackNames } from './metadata/trackNames';
import type { TrackMetadata } from './model';

// Format characters and unpaired surrogates. The two joiners are part of Persian and Indic spelling.
const INVISIBLE_CHARACTER_PATTERN = /(?!\u200c|\u200d)[\p{Cf}\p{Cs}]/gu;
const WHITESPACE_PATTERN = /[\s\p{Cc}]+/gu;

const AD_SUPPORTED_PLAYER_PATTERN = /spotify|pandora|deezer|soundcloud|youtube|iheart|tunein/;
const ADVERTISEMENT_TITLE_PATTERN =
  /^(?:advertisement|an[uú]ncio|publicidad|publicité|pubblicità|werbung|reklama|реклама|広告|[广廣]告|광고)$/i;
const SERVICE_NAME_PATTERN = /^(?:spotify|pandora|deezer)(?: free| premium)?$/i;

function cleanText(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(WHITESPACE_PATTERN, ' ')
    .trim()
    .normalize('NFC');
}

function isAdvertisement({ title, artist, sourcePackage }: TrackMetadata): boolean {
  if (ADVERTISEMENT_TITLE_PATTERN.test(title)) {
    return artist === '' || AD_SUPPORTED_PLAYER_PATTERN.test(sourcePackage);
  }
  return SERVICE_NAME_PATTERN.test(title) && (artist === '' || SERVICE_NAME_PATTERN.test(artist));
}

function cleanMetadata({ title, artist, sourcePackage }: TrackMetadata): TrackMetadata {
  return { title: cleanText(title), artist: cleanText(artist), sourcePackage };
}

function removeDecorations(metadata: TrackMetadata): TrackNames {
  const { title, artist } = splitCombinedTitle(metadata);
  return { title: normalizeTitle(title), artist: normalizeArtist(artist) };
}

/** Normalizes names that come from no player, such as those of a result. */
export function normalizeNames({ title, artist }: TrackNames): TrackNames {
  return removeDecorations(cleanMetadata({ title, artist, sourcePackage: '' }));
}

/** Returns the names to look up and to derive the track id from, or null for an advertisement. */
export function normalizeTrackMetadata(playerMetadata: TrackMetadata): TrackNames | null {
  const metadata = cleanMetadata(playerMetadata);
  return isAdvertisement(metadata) ? null : removeDecorations(metadata);
}
