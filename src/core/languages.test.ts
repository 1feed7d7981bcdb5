import { findSupportedLanguage, LANGUAGES } from './languages';

describe('LANGUAGES', () => {
  it('has 59 distinct tags', () => {
    expect(new Set(LANGUAGES.map(({ tag }) => tag)).size).toBe(59);
  });

  it('is sorted by English name', () => {
    const names = LANGUAGES.map(({ englishName }) => englishName);
    expect(names).toEqual([...names].sort());
  });
});

describe('findSupportedLanguage', () => {
  it.each([
    ['en', 'en'],
    ['pt-BR', 'pt'],
    ['zh-Hant-TW', 'zh'],
    ['DE_at', 'de'],
    ['fil-PH', 'tl'],
    ['iw', 'he'],
    ['in-ID', 'id'],
    ['nb-NO', 'no'],
  ])('maps %s to %s', (bcp47Tag, expectedTag) => {
    expect(findSupportedLanguage(bcp47Tag)).toBe(expectedTag);
  });

  it.each(['und', 'ja-Latn', 'hi-Latn-IN', 'zu', '', 'constructor'])(
    'returns null for "%s"',
    (bcp47Tag) => {
      expect(findSupportedLanguage(bcp47Tag)).toBeNull();
    },
  );
});
