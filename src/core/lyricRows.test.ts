import { createLyricRows, findRowFocus } from './lyricRows';

function buildLines(...lines: [number, string][]) {
  return lines.map(([timeMs, text], index) => ({ index, timeMs, text }));
}

function listKinds(lines, durationMs: number | null = null) {
  return createLyricRows(lines, null, durationMs).map((row) => row.kind);
}

describe('createLyricRows', () => {
  it.each([
    [3999, ['text']],
    [4000, ['gap', 'text']],
  ])('gives an intro of %d ms the rows %j', (timeMs, expectedKinds) => {
    expect(listKinds(buildLines([timeMs, 'One']))).toEqual(expectedKinds);
  });

  it('has no row for an empty line shorter than 4 s', () => {
    expect(listKinds(buildLines([0, 'One'], [1000, ''], [4999, 'Two']))).toEqual(['text', 'text']);
  });

  it('merges consecutive empty lines into one gap', () => {
    const lines = buildLines([0, 'One'], [1000, ''], [3000, ' '], [6000, 'Two']);
    expect(createLyricRows(lines, null, null)[1]).toEqual({
      kind: 'gap',
      lineIndex: 1,
      lastLineIndex: 2,
      timeMs: 1000,
      endTimeMs: 6000,
    });
  });

  it('ends a final gap at the track duration', () => {
    const rows = createLyricRows(buildLines([0, 'One'], [1000, '']), null, 9000);
    expect(rows[1]).toMatchObject({ kind: 'gap', endTimeMs: 9000 });
  });

  it('has no final gap when the duration is unknown', () => {
    expect(listKinds(buildLines([0, 'One'], [1000, '']))).toEqual(['text']);
  });

  it('matches translations by line index across an omitted line', () => {
    const lines = buildLines([0, 'One'], [1000, ''], [2000, 'Two']);
    expect(createLyricRows(lines, ['Uno', '', 'Dos'], null)[1]).toMatchObject({
      translation: 'Dos',
    });
  });

  it('omits a translation that repeats its line', () => {
    const [row] = createLyricRows(buildLines([0, 'La la la']), ['la la la'], null);
    expect(row).toMatchObject({ translation: null });
  });
});

describe('findRowFocus', () => {
  const lines = buildLines([1000, 'One'], [2000, ''], [3000, 'Two'], [4000, '']);
  const rows = createLyricRows(lines, null, null);

  it.each([
    ['a short intro', -1, { centerIndex: 0, isCenterActive: false }],
    ['a line with text', 2, { centerIndex: 1, isCenterActive: true }],
    ['a short gap', 1, { centerIndex: 1, isCenterActive: false }],
    ['the end of the lyrics', 3, { centerIndex: 1, isCenterActive: false }],
  ])('finds the focus during %s', (_, activeLineIndex, expectedFocus) => {
    expect(findRowFocus(rows, activeLineIndex)).toEqual(expectedFocus);
  });
});
