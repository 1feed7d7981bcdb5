// Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel points. The marks of other
// scripts, such as Japanese voicing marks and Indic vowel signs, make a different word.
const ACCENT_PATTERN = /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]|\u0640|[\ufe00-\ufe0f]/g;
const NON_WORD_PATTERN = /[^\p{L}\p{N}\p{M}]/gu;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Partial<Record<string, string>> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '&': 'and',
};

/** Returns a key that is equal for names differing only in case, accents, width or punctuation. */
export function createNameKey(name: string): string {
  const lowerCaseName = name.normalize('NFKD').toLowerCase();
  const key = lowerCaseName
    .replace(ACCENT_PATTERN, '')
    .replace(/[ßæœøłđıς&]/g, (letter) => BASE_LETTERS[letter] ?? letter)
    .replace(NON_WORD_PATTERN, '');
  // A name such as "???" has nothing but punctuation to compare.
  return key || lowerCaseName;
}
