import { LANGUAGES } from '@/core/languages';

const LANGUAGE_NAMES = [
  ...LANGUAGES.flatMap(({ englishName, nativeName }) => [englishName, nativeName]),
  'mandarin|cantonese|spanglish|ingl[eé]s|française|italiana|eng|jpn?|kor|kr',
  '[国國粤粵台英日韩韓][语語文]',
].join('|');

const LANGUAGE_VERSION_PATTERN = new RegExp(
  `(?:^|[^a-z])(${LANGUAGE_NAMES}) ?(?:ver(?:sion|\\b)|版|バージョン|버전)|` +
    `vers(?:i[oó]ne?|ão) (?:e[nm] |in )?(${LANGUAGE_NAMES})(?![a-z])`,
  'i',
);

/**
 * Returns the lower-case language in a `title` such as "Song (Spanish Version)", else ''. Such a
 * version has the normalized names and often the duration of the original, and other lyrics.
 */
export function findVersionLanguage(title: string): string {
  const match = LANGUAGE_VERSION_PATTERN.exec(title);
  return (match?.[1] ?? match?.[2] ?? '').toLowerCase();
}
