import type { TrackMetadata } from '@/core/model';
import { normalizeArtist, TOPIC_CHANNEL_PATTERN } from './artistRules';
import { isDecoration, isPartNumber } from './labels';
import { applyRules, createRemovalRule, type NameRule } from './nameRule';
import { splitAtArtist, splitUploadTitle, VIDEO_MARKER_PATTERN } from './splitUploadTitle';
import { DASH_SEPARATOR_PATTERN } from './titleRules';
import type { TrackNames } from './trackNames';

/** Players whose artist field is the uploader's channel. */
const UPLOAD_PLAYER_PATTERN =
  /youtube(?!\.music)|newpipe|libretube|soundcloud|bili|chrome|firefox|browser|brave/;
const FILE_EXTENSION_PATTERN =
  /\.(?:mp[34]|m4a|aac|flac|ogg|opus|wav|wma|aiff?|ape|alac|ds[df]|mk[av]|wmv|webm)$/i;

const removeFileExtension = createRemovalRule(FILE_EXTENSION_PATTERN);
const replaceUnderscores: NameRule = (title) => title.replace(/[_ ]+/g, ' ');
const removeTrackNumber = createRemovalRule(
  /^(?:\d-)?(?:\d{1,2}(?: - |\.(?=\D))|0\d[ -])|^(?:\d-\d\d|\(?\d\d\)|[A-D]\d\.|\d{3} -(?= .* - )) /,
);
/** Reads "Artist - Album - 03 Title" as "Artist - Title". */
const removeAlbum = createRemovalRule(/(?<= - )[^-]{1,100} - \d\d (?:- )?/);
const FILE_NAME_RULES = [removeFileExtension, replaceUnderscores, removeTrackNumber, removeAlbum];

function isUpload({ title, artist, sourcePackage }: TrackMetadata): boolean {
  if (TOPIC_CHANNEL_PATTERN.test(artist)) return false;
  if (UPLOAD_PLAYER_PATTERN.test(sourcePackage)) return true;
  // YouTube Music plays both catalogue tracks and uploads.
  return sourcePackage.includes('youtube') && VIDEO_MARKER_PATTERN.test(title);
}

/** Separates the artist from the title of an upload, a file or a stream. Both stay decorated. */
export function splitCombinedTitle(metadata: TrackMetadata): TrackNames {
  const { title } = metadata;
  const artist = normalizeArtist(metadata.artist);
  if (isUpload(metadata)) return splitUploadTitle(removeFileExtension(title) || title, artist);
  if (artist === '' || FILE_EXTENSION_PATTERN.test(title)) {
    const names = splitUploadTitle(applyRules(title, FILE_NAME_RULES), artist);
    return { title: names.title, artist: artist || names.artist };
  }
  // A catalogue title is split only when it repeats the artist, and is not named after the artist.
  const songTitle = splitAtArtist(title, DASH_SEPARATOR_PATTERN, artist)?.title ?? title;
  return { title: isDecoration(songTitle) || isPartNumber(songTitle) ? title : songTitle, artist };
}
