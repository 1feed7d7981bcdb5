import fc from 'fast-check';
import { buildTrack } from '@test/builders';
import { searchSummaries } from './searchSummaries';

function buildSummary([title, artist]: string[]) {
  const track = buildTrack({ title, artist });
  return { track, synced: true, manualMatch: false, lastUsedAt: 0, sizeBytes: 0 };
}

const SUMMARIES = [
  ['Paper Lanterns', 'Northbound Atlas'],
  ['Marée Haute', 'Les Phares Bleus'],
  ['Copper Sky', 'Northbound Atlas'],
  ['夜明けの地図', 'ミナト航路'],
  ["Don't Wake the River", 'Sjø & Straße'],
  ['Night Rider', 'Low Meridian'],
  ['새벽 기차', '푸른 정거장'],
].map(buildSummary);

function searchTitles(query: string) {
  return searchSummaries(SUMMARIES, query).map(({ track }) => track.title);
}

it.each([
  ['a title in another case', 'PAPER', ['Paper Lanterns']],
  ['the start of a word', 'lant', ['Paper Lanterns']],
  ['an artist, in the given order', 'northbound', ['Paper Lanterns', 'Copper Sky']],
  ['words of the artist and the title', 'atlas - sky', ['Copper Sky']],
  ['a title without its accents', 'maree', ['Marée Haute']],
  ['a title with added accents', 'cöppér', ['Copper Sky']],
  ['letters that have no separate accent', 'sjo strasse', ["Don't Wake the River"]],
  ['a title without its punctuation', 'dont', ["Don't Wake the River"]],
  ['Japanese', '地図', ['夜明けの地図']],
  ['Korean', '기차', ['새벽 기차']],
  ['a missing letter', 'lantrns', ['Paper Lanterns']],
  ['a wrong letter', 'hauts', ['Marée Haute']],
  ['two swapped letters', 'paepr', ['Paper Lanterns']],
  ['two typos in a long word', 'miridien', ['Night Rider']],
  ['a typo in each word', 'coper atlaz', ['Copper Sky']],
])('finds %s', (_, query, expected) => {
  expect(searchTitles(query)).toEqual(expected);
});

it('leaves out near matches when there is an exact one', () => {
  expect(searchTitles('river')).toEqual(["Don't Wake the River"]);
});

it.each(['volcano', 'skx', 'paper meridian'])('finds nothing for "%s"', (query) => {
  expect(searchTitles(query)).toEqual([]);
});

it('returns every summary for a blank query', () => {
  expect(searchSummaries(SUMMARIES, '  ')).toEqual(SUMMARIES);
});

it('finds any word of four letters or more with one letter replaced', () => {
  const property = fc.property(fc.stringMatching(/^[a-y]{4,20}$/), fc.nat(), (title, position) => {
    const index = position % title.length;
    const query = `${title.slice(0, index)}z${title.slice(index + 1)}`;

    expect(searchSummaries([buildSummary([title, ''])], query)).toHaveLength(1);
  });
  fc.assert(property, { seed: 20270110 });
});
