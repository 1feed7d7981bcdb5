import { buildResult } from '@test/builders';
import { findBestMatch, rankResults } from './matchResults';

const QUERY = { title: 'Song', artist: 'Band', durationMs: 201_000 };

function isMatch(resultFields, queryFields = {}) {
  return findBestMatch([buildResult(resultFields)], { ...QUERY, ...queryFields }) !== null;
}

function findBestId(fieldsOfResults) {
  return findBestMatch(fieldsOfResults.map(buildResult), QUERY).id;
}

it.each([
  ['MARÉE HAUTE', 'Maree haute'],
  ['Ｓｏｎｇ', 'Song'],
  ['Don’t Wake, Ferryman!', "Don't Wake Ferryman"],
  ['Rope & Rain', 'Rope and Rain'],
  ['Straße i Sør', 'Strasse i Sor'],
  ['ｶﾞﾗｽ', 'ガラス'],
  ['Song - 2011 Remaster', 'Song'],
  ['Band - Song (Official Video)', 'Song'],
  ['???', '???'],
])('matches the title %s to %s', (resultTitle, title) => {
  expect(isMatch({ title: resultTitle }, { title })).toBe(true);
});

it.each([
  ['Song Two', 'Song'],
  ['Song (Part II)', 'Song'],
  ['カラス', 'ガラス'],
  ['दिल', 'दाल'],
  ['!!!', '???'],
])('does not match the title %s to %s', (resultTitle, title) => {
  expect(isMatch({ title: resultTitle }, { title })).toBe(false);
});

it.each([
  ['The Band', 'Band'],
  ['Band feat. Sorrel', 'Band'],
  ['Band - Topic', 'Band'],
  ['Sorrel & Band', 'Band'],
  ['Sorrel & Band', 'Band, Sorrel'],
])('matches the artist %s to %s', (resultArtist, artist) => {
  expect(isMatch({ artist: resultArtist }, { artist })).toBe(true);
});

it.each([
  ['Band of Herons', 'Band'],
  ['Band & Dov', 'Band & Sorrel'],
  ['Band', ''],
  ['', 'Band'],
])('does not match the artist "%s" to "%s"', (resultArtist, artist) => {
  expect(isMatch({ artist: resultArtist }, { artist })).toBe(false);
});

it.each([
  [198_000, true],
  [204_000, true],
  [197_999, false],
  [204_001, false],
  [null, true],
])('for a track of 201 s, a result of %s ms matches: %s', (durationMs, expected) => {
  expect(isMatch({ durationMs })).toBe(expected);
});

it("lets the names decide when the track's duration is unknown", () => {
  expect(isMatch({ durationMs: 500_000 }, { durationMs: null })).toBe(true);
});

it('prefers a synced result to a closer plain one', () => {
  expect(
    findBestId([
      { id: 'plain', plainText: 'Rope' },
      { id: 'synced', durationMs: 203_000 },
    ]),
  ).toBe('synced');
});

it('prefers a plain match to a synced result of another length', () => {
  expect(
    findBestId([
      { id: 'synced', durationMs: 240_000 },
      { id: 'plain', plainText: 'Rope' },
    ]),
  ).toBe('plain');
});

it('prefers the closest known duration', () => {
  const durationsMs = [null, 203_000, 200_000];
  expect(findBestId(durationsMs.map((durationMs) => ({ id: `${durationMs}`, durationMs })))).toBe(
    '200000',
  );
});

it('prefers the undecorated title among equals', () => {
  expect(findBestId([{ id: 'remix', title: 'Song (Remix)' }, { id: 'original' }])).toBe('original');
});

it("prefers the player's own edition among equals", () => {
  const results = [{ id: 'original' }, { id: 'remix', title: 'Song (Remix)' }].map(buildResult);
  expect(findBestMatch(results, { ...QUERY, fullTitle: 'Song - Remix' }).id).toBe('remix');
});

it.each([
  ['Song (Spanish Version)', 'Song', false],
  ['Song', 'Song - Versión en Español', false],
  ['Song', 'Song（粤语版）', false],
  ['Song (English Ver.)', 'Song (Korean Ver.)', false],
  ['Song (Japanese Version)', 'Song -Japanese ver.-', true],
  ['Song', 'Song (Album Version)', true],
])('the result %s has the language of %s: %s', (title, fullTitle, expected) => {
  expect(isMatch({ title }, { fullTitle })).toBe(expected);
});

it('ranks full matches, then matching names, then the rest', () => {
  const results = [
    { id: 'cover', artist: 'Sorrel' },
    { id: 'live', title: 'Song (Live)', durationMs: 260_000 },
    { id: 'plain', plainText: 'Rope' },
    { id: 'synced' },
  ].map(buildResult);
  expect(rankResults(results, QUERY).map(({ id }) => id)).toEqual([
    'synced',
    'plain',
    'live',
    'cover',
  ]);
});
