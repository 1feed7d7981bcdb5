// Uploads, files and radio streams put the artist into the title.
import type { TrackMetadata } from '@/core/model';
import { normalizeArtist, TOPIC_CHANNEL_PATTERN } from './artistRules';
import { removeBracketGroups, splitOutsideBrackets } from './brackets';
import { isDecoration, isPartNumber, TRAILING_VIDEO_LABELS_PATTERN } from './labels';
import { matchesArtist } from './matchesArtist';
import { applyRules, createRemovalRule, createSuffixRule } from './nameRule';
import { DASH_SEPARATOR_PATTERN } from './titleRules';
import type { TrackNames } from './trackNames';

/** Players whose artist field is the uploader's channel. */
const UPLOAD_PLAYER_PATTERN =
  /youtube(?!\.music)|newpipe|libretube|soundcloud|bili|chrome|firefox|browser|brave/;
const VIDEO_MARKER_PATTERN = /\b(?:official|oficial|officiel|lyrics?|m\/?v|visuali[sz]er)\b/i;

const FILE_EXTENSION_PATTERN = /\.(?:mp[34]|m4a|aac|flac|ogg|opus|wav|wma|aiff?|ape|webm)$/i;
const TRACK_NUMBER_PATTERN = /^(?:(?:\d-)?\d{1,2}(?: - |\. |\.(?=\D))|0\d[ -])/;

const CJK_QUOTATION_PATTERN = /^([^「『《]*)[「『《]([^」』》]+)[」』》]/;
const FINAL_QUOTATION_PATTERN = /^(?:(.{1,100}?) )?['"“‘](.+)['"”’]$/;

const removeFileExtension = createRemovalRule(FILE_EXTENSION_PATTERN);
const replaceUnderscores = (title: string): string => title.replace(/[_ ]+/g, ' ');
const removeTrackNumber = createRemovalRule(TRACK_NUMBER_PATTERN);
const FILE_NAME_RULES = [removeFileExtension, replaceUnderscores, removeTrackNumber];

const removeSeriesName = createSuffixRule(/ (?:\||\/\/) |｜/);
const removeVideoLabels = createRemovalRule(TRAILING_VIDEO_LABELS_PATTERN);
const UPLOAD_RULES = [removeBracketGroups, removeSeriesName, removeVideoLabels];

function isSameArtist(text: string, artist: string): boolean {
  return artist !== '' && matchesArtist(normalizeArtist(text), artist);
}

/** Reads "Artist - Title", or "Title - Artist" when the second half is `artist`. */
function splitAtDash(title: string, artist: string): TrackNames | null {
  const halves = splitOutsideBrackets(title, DASH_SEPARATOR_PATTERN);
  if (halves === null) return null;
  const [first, second] = halves;
  if (isSameArtist(first, artist)) return { title: second, artist: first };
  if (isSameArtist(second, artist)) return { title: first, artist: second };
  if (isDecoration(second) && !DASH_SEPARATOR_PATTERN.test(second)) return null;
  return isPartNumber(second) ? null : { title: second, artist: first };
}

/** Reads "Artist 'Title'" and "Artist「Title」". */
function splitAtQuotation(title: string): TrackNames | null {
  const match = CJK_QUOTATION_PATTERN.exec(title) ?? FINAL_QUOTATION_PATTERN.exec(title);
  if (match === null) return null;
  return { title: (match[2] ?? '').trim(), artist: (match[1] ?? '').trim() };
}

function splitUploadTitle(uploadTitle: string, channel: string): TrackNames {
  const title = applyRules(uploadTitle, UPLOAD_RULES);
  const names = splitAtDash(title, channel) ?? { title, artist: channel };
  const quoted = splitAtQuotation(names.title);
  if (quoted === null || quoted.title === '') return names;
  if (quoted.artist === '') return { title: quoted.title, artist: names.artist };
  // Without a video label or the channel's name, the quotation is part of the song's title.
  const isCredit = VIDEO_MARKER_PATTERN.test(uploadTitle) || isSameArtist(quoted.artist, channel);
  return isCredit && names.title === title ? quoted : names;
}

function isUpload({ title, artist, sourcePackage }: TrackMetadata): boolean {
  if (TOPIC_CHANNEL_PATTERN.test(artist)) return false;
  if (UPLOAD_PLAYER_PATTERN.test(sourcePackage)) return true;
  // YouTube Music plays both catalogue tracks and uploads.
  return sourcePackage.includes('youtube') && VIDEO_MARKER_PATTERN.test(title);
}

/** Separates the artist from the title where the player combines them. Both stay decorated. */
export function splitCombinedTitle(metadata: TrackMetadata): TrackNames {
  const { title } = metadata;
  const artist = normalizeArtist(metadata.artist);
  if (isUpload(metadata)) return splitUploadTitle(title, artist);
  if (artist === '' || FILE_EXTENSION_PATTERN.test(title)) {
    const names = splitUploadTitle(applyRules(title, FILE_NAME_RULES), artist);
    return { title: names.title, artist: artist || names.artist };
  }
  // A catalogue title is split only when it repeats the artist and the rest is no edition.
  const names = splitAtDash(title, artist);
  const isRepeated = names !== null && isSameArtist(names.artist, artist);
  return isRepeated && !isDecoration(names.title) ? { ...names, artist } : { title, artist };
}
