import { removeBracketGroups } from './brackets';
import { removeGuestCredit } from './labels';
import { applyRules, createRemovalRule, createSuffixRule, type NameRule } from './nameRule';

const UNKNOWN_ARTIST_PATTERN =
  /^(?:<unknown>|\[unknown\]|unknown(?: artist)?|artista desco(?:nocido|nhecido)|artiste inconnu|unbekannter (?:künstler|interpret)|неизвестный исполнитель|未知(?:歌手|艺术家|藝術家)|不明なアーティスト|알 수 없는 아티스트)$/i;

/** YouTube's generated channels, whose titles are plain song titles. */
export const TOPIC_CHANNEL_PATTERN =
  / [-–] (?:Topic|Tema|Thema|Sujet|Tópico|Argomento|Konu|Тема|トピック|主[题題]|주제)$/;

const CJK_LETTER = '[\\u3040-\\u9fff\\uac00-\\ud7af]';
const CERTAIN_SEPARATOR_PATTERN = new RegExp(
  `[;；、／]| [/|] |(?<=${CJK_LETTER})/|/(?=${CJK_LETTER})`,
);
/** These also occur inside one artist's name. */
const POSSIBLE_SEPARATOR_PATTERN = /[,，&＆/×]| (?:and|with|x|vs\.?|\+|y|e|et|und|и) /i;

const removeStatusSuffix = createSuffixRule(/ [•·] /);
const removeOfflinePrefix = createRemovalRule(/^Ofln - /);
const removeTopicSuffix = createRemovalRule(TOPIC_CHANNEL_PATTERN);
const removeOfficialSuffix = createRemovalRule(
  /(?: -)? (?:official|oficial|officiel)(?: youtube)?(?: channel)?$|公式(?:チャンネル)?$|官方(?:频道|頻道)$/i,
);
const removeLaterArtists = createSuffixRule(CERTAIN_SEPARATOR_PATTERN);

/** A VEVO channel joins the words of the name, as in "VelmoraTideVEVO". */
function removeVevoSuffix(artist: string): string {
  if (!artist.endsWith('VEVO')) return artist;
  return artist.slice(0, -'VEVO'.length).replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2');
}

const ARTIST_RULES: readonly NameRule[] = [
  removeStatusSuffix,
  removeOfflinePrefix,
  removeTopicSuffix,
  removeVevoSuffix,
  removeOfficialSuffix,
  removeBracketGroups,
  removeGuestCredit,
  removeLaterArtists,
  removeBracketGroups,
];

/** Returns an empty string for a player's placeholder, such as "<unknown>". */
export function normalizeArtist(artist: string): string {
  return UNKNOWN_ARTIST_PATTERN.test(artist) ? '' : applyRules(artist, ARTIST_RULES);
}

/** Splits a normalized `artist` at everything that may separate two names. */
export function splitArtistNames(artist: string): string[] {
  return artist
    .split(POSSIBLE_SEPARATOR_PATTERN)
    .map((name) => name.trim())
    .filter((name) => name !== '');
}
