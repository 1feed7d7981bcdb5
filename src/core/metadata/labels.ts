// The vocabulary of decorations. No pattern has an unbounded quantifier, so each runs in linear
// time. The input has single spaces only.

function joinAlternatives(...alternatives: string[]): string {
  return `(?:${alternatives.join('|')})`;
}

const YEAR = '(?:19|20)\\d\\d';
/** After these words, a label is the end of a phrase, as in "Love in Stereo". */
const OUTSIDE_PHRASE = '(?<!\\b(?:in|for|of|my|your))';

/** Name an edition after any words, as in "Radio Edit" or "Dunmere Remix". */
const EDITION_NOUNS = joinAlternatives(
  're-?master(?:ed|izad[oa]|isée?|izzat[oa])?|re-?recorded|recording|sessions?',
  'version|versión|versão|versione|ver\\.?|edition|(?:re-)?edit(?:ed)?|\\d\\dth anniversary',
  'mix|re-?mix(?:ed)?|rmx|refix|vip|rework|reimagined|bootleg|mashup|ремикс|ремастер|версия',
  'mono|stereo|explicit|deluxe|extended|bonus track|spotify singles|amazon (?:music )?original',
  'en vivo|ao vivo|en directo|dal vivo|unplugged',
  'acoustic|acústic[oa]|acoustique|akusti(?:k|sch)|instrumental|inst\\.|orchestral|a ?capp?ella|karaoke|off vocal',
  'demo(?: \\d)?|outtake|take \\d{1,2}|alternate take|spee?d up|8d audio|slowed(?: down)?|reverb(?:ed)?|nightcore',
  'soundtrack|ost|tv size',
);

/** These also end song titles, as in "Take Cover", so they count only alone or after a qualifier. */
const AMBIGUOUS_EDITION_NOUNS =
  '(?:live|cut|cover|clean|master|single|bonus|dub|mixed|stripped|redux|lo-?fi)';
const EDITION_QUALIFIERS = joinAlternatives(
  `${EDITION_NOUNS}|${YEAR}|[/+;]`,
  "radio|short|director's|piano|guitar|vocal|club|digital|studio",
);

/** Name an edition before any words, as in "Live at Harrowick Hall". */
const EDITION_OPENINGS = joinAlternatives(
  '(?:live|recorded|en vivo|ao vivo|en directo|dal vivo) (?:(?:at|in?|from|on|en|em|no|na|nel|desde|aus|[aà]) |[@/(\\d])',
  'live[,/;]|recorded live|remastered |remix(?:ed)? by |versi(?:on|ón|one) |versão ',
  '(?:(?:theme |music )?from|featured in) (?:["“\'‘]|the (?:original|motion|film|movie|series|musical|album|first take))',
);

const EDITION_DATE = `(?:,? (?:in |en |em )?${YEAR}| '\\d\\d)?`;
const EDITION_PATTERN = new RegExp(
  joinAlternatives(
    `(?:^|${OUTSIDE_PHRASE}[ /+]|[\\u3040-\\ud7af])${EDITION_NOUNS}${EDITION_DATE}$`,
    `(?:^|${EDITION_QUALIFIERS} )${AMBIGUOUS_EDITION_NOUNS}${EDITION_DATE}$`,
    `^${EDITION_OPENINGS}`,
    '(?:版|バージョン|リマスター|ライブ|伴奏|[题題头頭尾插挿]曲|主題歌|버전)$',
  ),
  'i',
);

const VIDEO_LABELS = joinAlternatives(
  'official(?: (?:music|lyrics?|hd|4k|live|performance)){0,2} (?:video|audio|visuali[sz]er|m/?v)',
  '(?:music|lyrics?|performance) video|(?:with |w/ ?)?lyrics|visuali[sz]er',
  '(?:v[ií]deo|videoclip|clipe?|[aá]udio) (?:oficial|officiel|ufficiale)',
  'offizielles (?:musik)?video|官方(?:完整版|高清)? ?mv|ミュージックビデオ',
  'm/?v|pv|h[dq]|4k|(?:720|1080)p|free d(?:ownload|l)|dance practice|(?:live|special) clip',
);

const WHOLE_VIDEO_LABEL_PATTERN = new RegExp(
  `^(?:${VIDEO_LABELS}|official|audio|video|letra|premiere|out now)$`,
  'i',
);

/** Matches up to three labels, such as " Official Video HD", at the end of a title. */
export const TRAILING_VIDEO_LABELS_PATTERN = new RegExp(
  `(?: [-–—|]{1,2})?(?:(?:${OUTSIDE_PHRASE} |(?<=[」｣』》〉]))${VIDEO_LABELS}){1,3}(?: ${YEAR})?$`,
  'i',
);

const CREDIT_WORDS = joinAlternatives(
  'feat\\.|featuring |prod\\. |prod(?:\\.| |uced )by ',
  // After a number, "ft" is a unit.
  '(?<!(?:\\d|\\b(?:two|three|four|five|six|ten)) )ft[. ]',
);

/** Matches where a guest credit starts. After non-Latin text, it needs no space. */
const GUEST_CREDIT_PATTERN = new RegExp(`(?:^|,? |(?<=[^\\u0020-\\u024f]))${CREDIT_WORDS}`, 'i');

const PART_NUMBER_PATTERN = new RegExp(
  joinAlternatives(
    '^(?:parts?|pts?|parte|partie|teil|vol|volume|no|chapter|act)(?:\\. ?| )' +
      '(?:\\d|(?:[ivx]{1,5}|one|two|three|four|five)\\b)',
    '^(?:[ivx]{1,4}|reprise)$',
  ),
  'i',
);

/** Without its full stop, "feat" is a credit only in lower case and before a capital. */
export function removeGuestCredit(name: string): string {
  return name.split(GUEST_CREDIT_PATTERN, 1)[0]?.split(/ feat (?=[A-Z])/, 1)[0] ?? name;
}

export function isVideoLabel(text: string): boolean {
  return WHOLE_VIDEO_LABEL_PATTERN.test(text);
}

/** True when all of `text` is an edition, a video label or a guest credit. */
export function isDecoration(text: string): boolean {
  return (
    EDITION_PATTERN.test(text) || isVideoLabel(text) || text.search(GUEST_CREDIT_PATTERN) === 0
  );
}

/** True for "Part II" and the like, which tell different songs apart. */
export function isPartNumber(text: string): boolean {
  return PART_NUMBER_PATTERN.test(text);
}
