import { normalizeArtist } from './artistRules';
import { removeBracketGroups, splitOutsideBrackets } from './brackets';
import { isDecoration, isPartNumber, TRAILING_VIDEO_LABELS_PATTERN } from './labels';
import { matchesArtist } from './matchesArtist';
import { applyRules, createRemovalRule, createSuffixRule, type NameRule } from './nameRule';
import { DASH_SEPARATOR_PATTERN, removePaddedTrackNumber } from './titleRules';
import type { TrackNames } from './trackNames';

/** Words that mark a title as that of a video. */
export const VIDEO_MARKER_PATTERN =
  /\b(?:official|oficial|officiel|lyrics?|m\/?v|music video|visuali[sz]er|live clip)\b|[([](?:audio|video|letra)[)\]]/i;

/** These separate the two names only when one of them is the channel's. */
const WEAK_SEPARATOR_PATTERNS = [/ [|/~•] |[-:] | -|[｜／]/, / by /i, /-/];
const CHANNEL_SUFFIX_PATTERN = / ?(?:music|official|tv)$/i;
/** Before hiragana, a quotation is part of a sentence. */
const CJK_QUOTATION_PATTERN = /^([^「｢『《〈]*)[「｢『《〈]([^」｣』》〉]+)[」｣』》〉](?![ぁ-ん])/;
const FINAL_QUOTATION_PATTERN = /^(?:(.{1,100}?) )?['"“‘«](.+)['"”’»]$/;
const EMOJI = '(?:[\\u2600-\\u27bf\\u2b50\\u{1f300}-\\u{1faff}]\\ufe0f?)';

const removeAnnouncement = createRemovalRule(/^(?:premiere|exclusive|free download): /i);
const removeHashtags = createSuffixRule(/ #\p{L}/u);
const removeSiteName = createRemovalRule(/ - YouTube$/);
const removeOuterEmoji = createRemovalRule(new RegExp(`^${EMOJI}{1,9}|${EMOJI}{1,9}$`, 'gu'));
const removeEmojiOrYearAfterBrackets = createSuffixRule(
  new RegExp(`(?<=[)\\]] ?)(?:${EMOJI}|\\d{4}$)`, 'u'),
);
const removeStarredNote = createRemovalRule(/ \*[^*]{1,40}\*$/);
/** Reads "[Any label] Artist - Title" as "Artist - Title". */
const removeLeadingLabel = createRemovalRule(/^\[[^\]]{1,40}\] ?(?=[^-–— ].* [-–—] )/);
/** Chinese lyric videos quote a line after the title. */
const removeQuotedLyric = createRemovalRule(/(?<=[^ ]) ?『[^『』]{1,100}』$/);
/** Chinese labels follow each name with its English form. */
const removeEnglishName: NameRule = (name) => name.replace(/^([一-鿿]{1,30}) [A-Z][ -~]*$/, '$1');
const removeSeriesName = createSuffixRule(/ (?:\|\|?|\/\/) |｜/);
const removeVideoLabels = createRemovalRule(TRAILING_VIDEO_LABELS_PATTERN);
const replaceUnderscoreSeparator: NameRule = (title) => title.replace(' _ ', ' - ');

/** In "Artist【Title】Official MV" and "Artist [ Title ] Official MV", the brackets are quotation marks. */
const replaceQuotingBrackets: NameRule = (title) =>
  title.replace(/^([^-–—【[]+)(?:【|\[ )([^】\]]+)[】\]](?= ?(?:official|官方|mv))/i, '$1「$2」');

const UPLOAD_RULES: readonly NameRule[] = [
  removeAnnouncement,
  removeHashtags,
  removeSiteName,
  removeOuterEmoji,
  removeEmojiOrYearAfterBrackets,
  removeStarredNote,
  removePaddedTrackNumber,
  replaceUnderscoreSeparator,
  removeLeadingLabel,
  replaceQuotingBrackets,
  removeBracketGroups,
  removeVideoLabels,
];

function isSameArtist(text: string, artist: string): boolean {
  return artist !== '' && matchesArtist(normalizeArtist(text), artist);
}

/** Splits `title` at `separator` when one half is `artist`, which is normalized. */
export function splitAtArtist(title: string, separator: RegExp, artist: string): TrackNames | null {
  const halves = splitOutsideBrackets(title, separator);
  if (halves === null) return null;
  const [first, second] = halves;
  if (isSameArtist(first, artist)) return { title: second, artist: first };
  const isReversed = isSameArtist(second, artist) && !isDecoration(second);
  return isReversed ? { title: first, artist: second } : null;
}

/** Reads "Artist - Title", unless what follows the dash is an edition or a part number. */
function splitAtDash(title: string): TrackNames | null {
  const halves = splitOutsideBrackets(title, DASH_SEPARATOR_PATTERN);
  if (halves === null) return null;
  const [first, rest] = halves;
  const [second = rest] = rest.split(DASH_SEPARATOR_PATTERN, 1);
  return isDecoration(second) || isPartNumber(second) ? null : { title: rest, artist: first };
}

/** Reads "Artist 'Title'" and "Artist「Title」". The artist is empty when there is none. */
function splitAtQuotation(title: string): TrackNames | null {
  const match = CJK_QUOTATION_PATTERN.exec(title) ?? FINAL_QUOTATION_PATTERN.exec(title);
  const quotation = match?.[2]?.trim();
  return quotation
    ? { title: quotation, artist: removeVideoLabels(match?.[1]?.trim() ?? '') }
    : null;
}

function removeSeriesAndLabels(title: string): string {
  return applyRules(title, [removeSeriesName, removeBracketGroups, removeVideoLabels]);
}

/** Tries each weak separator, for a title in which one of the halves is `channel`. */
function splitAtWeakSeparator(title: string, channel: string): TrackNames | null {
  const splits = WEAK_SEPARATOR_PATTERNS.map((pattern) => splitAtArtist(title, pattern, channel));
  return splits.find((names) => names !== null) ?? null;
}

/** Finds the song and its artist in the title of a video or a file. `channel` is normalized. */
export function splitUploadTitle(uploadTitle: string, channel: string): TrackNames {
  const fullTitle = applyRules(uploadTitle, UPLOAD_RULES);
  const title = removeSeriesAndLabels(fullTitle);
  const names =
    splitAtArtist(title, DASH_SEPARATOR_PATTERN, channel) ??
    splitAtArtist(title, DASH_SEPARATOR_PATTERN, channel.replace(CHANNEL_SUFFIX_PATTERN, '')) ??
    splitAtDash(title) ??
    splitAtWeakSeparator(fullTitle, channel);
  if (names !== null) {
    const songTitle = removeQuotedLyric(removeSeriesAndLabels(names.title));
    const quoted = splitAtQuotation(songTitle);
    return { title: quoted?.artist === '' ? quoted.title : songTitle, artist: names.artist };
  }

  const quoted = splitAtQuotation(title);
  if (quoted?.artist === '') return { title: quoted.title, artist: channel };
  // Without a video label or the channel's name, a quotation is part of the song's title.
  const isCredited =
    quoted !== null &&
    (VIDEO_MARKER_PATTERN.test(uploadTitle) || isSameArtist(quoted.artist, channel));
  if (!isCredited) return { title, artist: channel };
  return { title: removeEnglishName(quoted.title), artist: removeEnglishName(quoted.artist) };
}
