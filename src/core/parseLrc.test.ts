import { readLrcFixture } from '@test/readLrcFixture';
import { parseLrc } from './parseLrc';

const parseTimes = (text) => parseLrc(text).map((line) => line.timeMs);
const parseTexts = (text) => parseLrc(text).map((line) => line.text);

it.each([
  'baseline.lrc',
  'bom-crlf.lrc',
  'repeated-timestamps.lrc',
  'timestamp-formats.lrc',
  'tags-and-offset.lrc',
  'word-timestamps.lrc',
])('reads the three lines of %s', (fileName) => {
  expect(parseLrc(readLrcFixture(fileName))).toEqual([
    { index: 0, timeMs: 12_500, text: 'Rope and rain' },
    { index: 1, timeMs: 17_000, text: 'Café lights below' },
    { index: 2, timeMs: 62_250, text: 'Rope and rain' },
  ]);
});

it('joins texts that share a timestamp, in file order', () => {
  expect(parseTexts(readLrcFixture('bilingual.lrc'))).toEqual([
    'Rope and rain\nCuerda y lluvia',
    'Café lights below\nLuces del café abajo',
  ]);
});

it.each([
  ['a repeated text', '[00:01]Rope\n[00:01]Rope'],
  ['the placeholder of a missing translation', '[00:01]Rope\n[00:01]//'],
  ['an empty text before', '[00:01]\n[00:01]Rope'],
  ['an empty text after', '[00:01]Rope\n[00:01]'],
])('does not join %s', (_, text) => {
  expect(parseTexts(text)).toEqual(['Rope']);
});

it.each([
  ['[01:02.345]', 62_345],
  ['[01:02.05]', 62_050],
  ['[01:02,25]', 62_250],
  ['[01.02.25]', 62_250],
  ['[1:2]', 62_000],
  ['[ 01 : 02.25 ]', 62_250],
  ['［01：02.25］', 62_250],
  ['[00:01:02.25]', 62_250],
  ['[1:00:02,250]', 3_602_250],
  ['[01:02.25-1]', 62_250],
  ['[-00:00.40]', 0],
  ['[ti:Rope][ar:Band][01:02.25]', 62_250],
  ['[100:00.00]', 6_000_000],
  ['\t\u200f[01:02.25]', 62_250],
])('reads the timestamp %s', (timestamp, timeMs) => {
  expect(parseLrc(`${timestamp}Rope`)).toEqual([{ index: 0, timeMs, text: 'Rope' }]);
});

it.each(['\n', '\r', '\r\n', '\u2028'])('splits lines at %j', (lineBreak) => {
  expect(parseTexts(`[00:01]Rope${lineBreak}[00:02]Rain`)).toEqual(['Rope', 'Rain']);
});

it.each([
  '[00:00.00]<00:00.00>Rope <00:00.50>and rain',
  '[00:01.00]Rope [00:01.50]and [00:01.80]rain[00:02.00]',
  '[00:01.00] <00:01.00> Rope <00:01.50> and rain <00:02.00>',
  '[00:01.00]<0,200,0>Rope <200,300,0>and rain',
])('removes the word timestamps from %s', (text) => {
  expect(parseTexts(text)).toEqual(['Rope and rain']);
});

it.each(['v1: ', 'v2:', 'F: '])('removes the voice marker "%s"', (marker) => {
  expect(parseTexts(`[00:01]${marker}Rope`)).toEqual(['Rope']);
});

it('applies an offset tag that shares its line with other tags', () => {
  expect(parseTimes('[ti:Rope][offset:500][00:01]Rope')).toEqual([500]);
});

it('keeps brackets that are not timestamps', () => {
  expect(parseTexts('[00:01][Chorus] <00:01.20>I <3 rain')).toEqual(['[Chorus] I <3 rain']);
});

it('keeps a timed empty line, which marks an interlude', () => {
  expect(parseTexts('[00:01]Rope\n[00:05]\n[00:20]Rain')).toEqual(['Rope', '', 'Rain']);
});

it.each([
  ['[offset:-500]', 1500],
  ['[OFFSET : 250]', 750],
  ['[offset:2000]', 0],
  ['[offset:soon]', 1000],
])('applies %s to a line at 1 s', (tag, timeMs) => {
  expect(parseTimes(`[00:01]Rope\n${tag}`)).toEqual([timeMs]);
});

it.each(['', '[ti:Rope]\n[length:03:21]', readLrcFixture('untimed.txt')])(
  'returns no lines for %j',
  (text) => {
    expect(parseLrc(text)).toEqual([]);
  },
);
