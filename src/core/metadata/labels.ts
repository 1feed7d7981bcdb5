// The vocabulary of decorations. No pattern has an unbounded quantifier, so each runs in linear
// time. The input has single spaces only.

const YEAR = '(?:19|20)\\d\\d';

const EDITION_NOUNS = [
  're-?master(?:ed|izad[oa]|isée?|izzat[oa])?|master',
  'version|versión|versão|versione|ver\\.?|edition|edit|cut',
  '(?:re-?)?mix|rmx|rework|bootleg|dub|vip|mashup|cover',
  'mono|stereo|explicit|clean|deluxe|extended|bonus(?: track)?|single|re-?recorded',
  'live|en vivo|ao vivo|en directo|dal vivo|unplugged|sessions?|recording',
  'acoustic|acústic[oa]|acoustique|instrumental|a ?capp?ella|karaoke|off vocal',
  'demo|outtake|take \\d{1,2}|sped up|slowed(?: down)?|reverb|nightcore',
  'soundtrack|ost|tv size',
].join('|');

const EDITION_OPENINGS = [
  '(?:live|recorded|en vivo|ao vivo|en directo) (?:at|in|from|on|en|em|no|na|desde|aus|à|@|[-/,(\\d])',
  'live[,/;]|recorded live|remastered |remix(?:ed)? by |versi(?:on|ón|one) |versão ',
  '(?:theme |music )?from (?:["“\'‘]|the (?:original|motion|film|movie|series|musical|album))',
].join('|');

const EDITION_PATTERN = new RegExp(
  [
    `(?:^|[ /+])(?:${EDITION_NOUNS})(?:,? (?:${YEAR}|'\\d\\d))?$`,
    `^(?:${EDITION_OPENINGS})`,
    '(?:版|バージョン|リマスター|ライブ|伴奏|[主题題片头頭尾插挿]曲|主題歌|버전)$',
  ].join('|'),
  'i',
);

const VIDEO_LABELS = [
  'official(?: (?:music|lyrics?|hd|4k|live|performance)){0,2} (?:video|audio|visuali[sz]er|m/?v)',
  '(?:music|lyrics?|performance) video|(?:with |w/ ?)?lyrics|visuali[sz]er',
  '(?:v[ií]deo|videoclip|clipe?|[aá]udio) (?:oficial|officiel|ufficiale)|offizielles (?:musik)?video',
  'm/?v|pv|h[dq]|4k|(?:720|1080)p|free download',
].join('|');

const VIDEO_LABEL = `(?:${VIDEO_LABELS}|官方(?:完整版|高清)? ?mv|ミュージックビデオ)`;
const WHOLE_VIDEO_LABEL_PATTERN = new RegExp(
  `^(?:${VIDEO_LABEL}|official|audio|video|letra|premiere|free)$`,
  'i',
);

/** Matches up to three labels, such as " Official Video HD", at the end of a title. */
export const TRAILING_VIDEO_LABELS_PATTERN = new RegExp(
  `(?: [-–—|])?(?:(?: |(?<=[」』》]))${VIDEO_LABEL}){1,3}$`,
  'i',
);

/** Matches where a guest credit starts. "Feat" without a period and "ft" after a number are words. */
export const FEATURING_PATTERN = /(?:^|,? |(?<=[^ -ɏ]))(?:feat\.|featuring |(?<!\d )ft[. ])/i;

const PART_NUMBER_PATTERN =
  /^(?:(?:parts?|pts?|parte|partie|teil|vol|volume|no|chapter|act)(?:\. ?| )(?:\d|(?:[ivx]{1,5}|one|two|three|four|five)\b)|[ivx]{1,4}$)/i;

/** True when `text` names an edition or a recording, such as "2014 Remaster" or "Live at Leeds". */
export function isEditionLabel(text: string): boolean {
  return EDITION_PATTERN.test(text);
}

export function isVideoLabel(text: string): boolean {
  return WHOLE_VIDEO_LABEL_PATTERN.test(text);
}

export function isDecoration(text: string): boolean {
  return isEditionLabel(text) || isVideoLabel(text) || text.search(FEATURING_PATTERN) === 0;
}

/** True for "Part II" and the like, which tell different songs apart. */
export function isPartNumber(text: string): boolean {
  return PART_NUMBER_PATTERN.test(text);
}
