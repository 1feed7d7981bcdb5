const LETTER_PATTERN = /\p{L}/u;
// Hebrew, Arabic, Syriac, Thaana and their presentation forms.
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
// Scripts that stack marks: Arabic, the Indic scripts, Thai, Lao, Myanmar, Khmer and Vietnamese.
const STACKED_SCRIPT_PATTERN =
  /[\u0600-\u109F\u1780-\u17FF\u1EA0-\u1EFF\uFB50-\uFDFF\uFE70-\uFEFC]/;
// Kana, Han and Hangul.
const FULL_HEIGHT_SCRIPT_PATTERN = /[\u3040-\u9FFF\uAC00-\uD7AF]/;

/** The first letter decides, as in the Unicode bidirectional algorithm. */
export function isRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT_PATTERN.test(LETTER_PATTERN.exec(text)?.[0] ?? '');
}

/** Android clips glyphs at the text's bounds, so the line height has to fit the script. */
export function computeLineHeight(text: string, fontSize: number): number {
  if (STACKED_SCRIPT_PATTERN.test(text)) return Math.round(fontSize * 1.6);
  if (FULL_HEIGHT_SCRIPT_PATTERN.test(text)) return Math.round(fontSize * 1.3);
  return Math.round(fontSize * 1.2);
}
