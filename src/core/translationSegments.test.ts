import { assembleTranslations, listDistinctSegments } from './translationSegments';

describe('listDistinctSegments', () => {
  it('lists a repeated line once', () => {
    expect(listDistinctSegments(['Uno', 'Dos', 'Uno '])).toEqual(['Uno', 'Dos']);
  });

  it('skips lines without a letter', () => {
    expect(listDistinctSegments(['', '  ', '♪ ♪', '...', '夜'])).toEqual(['夜']);
  });

  it('splits a line at its line breaks', () => {
    expect(listDistinctSegments(['Uno\nDos\r\nTres'])).toEqual(['Uno', 'Dos', 'Tres']);
  });
});

describe('assembleTranslations', () => {
  it('returns one element for each line', () => {
    const lines = assembleTranslations(['Uno', '', 'Dos', 'Uno'], ['Uno', 'Dos'], ['One', 'Two']);
    expect(lines).toEqual(['One', '', 'Two', 'One']);
  });

  it('keeps the line breaks of a line', () => {
    expect(assembleTranslations(['Uno\nDos'], ['Uno', 'Dos'], ['One', 'Two'])).toEqual([
      'One\nTwo',
    ]);
  });

  it('omits a translation that repeats the original', () => {
    expect(assembleTranslations(['La la la'], ['La la la'], ['la la la'])).toEqual(['']);
  });
});
