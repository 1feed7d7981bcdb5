import { readLrcFixture } from '@test/readLrcFixture';
import { parseLyricsFile } from './parseLyricsFile';

function createTimestamps(count) {
  return Array.from({ length: count }, (_, index) => `[${index}:00]`).join('');
}

it('reads a timed file as synced lyrics', () => {
  expect(parseLyricsFile('[00:01]Rope').content).toEqual({
    synced: true,
    lines: [{ index: 0, timeMs: 1000, text: 'Rope' }],
    plainText: null,
  });
});

it('reads an untimed file as plain lyrics', () => {
  expect(parseLyricsFile(readLrcFixture('untimed.txt')).content).toEqual({
    synced: false,
    lines: [],
    plainText: 'Rope and rain\nCafé lights below',
  });
});

it('omits ID tags from plain lyrics and keeps section names', () => {
  const text = '[ti:Rope]\r\n\r\n[Verse: Sorrel]\r\nRope\r\n\r\nRain\r\n';
  expect(parseLyricsFile(text).content.plainText).toBe('[Verse: Sorrel]\nRope\n\nRain');
});

it.each([
  ['only the credits are timed', '[00:00.00]Words: Sorrel\nRope\nRain\nTram'],
  [
    'every timestamp is 0',
    '[00:00.00]Words: Sorrel\n[00:00.00]Rope\n[00:00.00]Rain\n[00:00.00]Tram',
  ],
])('keeps all lines as plain lyrics when %s', (_, text) => {
  expect(parseLyricsFile(text).content.plainText).toBe('Words: Sorrel\nRope\nRain\nTram');
});

it('stays synced when each timed line has an untimed translation', () => {
  const text = '[ti:Rope]\n[00:01]Rope\nCuerda\n\n[00:02]Rain\nLluvia';
  expect(parseLyricsFile(text).content.synced).toBe(true);
});

it.each(['\u0000', '\u001a'])('ignores the end-of-file marker %j', (marker) => {
  expect(parseLyricsFile(`[00:01]Rope\r\n${marker}`).content.lines[0].text).toBe('Rope');
});

it('accepts 5,000 lines', () => {
  expect(parseLyricsFile(`${createTimestamps(5000)}Rope`).content.lines).toHaveLength(5000);
});

it.each([
  ['no characters', '', 'empty'],
  ['only whitespace', '\ufeff \r\n', 'empty'],
  ['only tags', '[ti:Rope]\n[ar:Band]', 'empty'],
  ['only timestamps', '[00:01]\n[00:02]', 'empty'],
  ['binary data', 'ID3\u0003\u0000\ufffd', 'not-text'],
  ['terminal escape codes', '\u001b[31m[00:01]Rope\n[00:02]Rain', 'not-text'],
  ['a legacy encoding', readLrcFixture('legacy-encoding.lrc'), 'not-utf-8'],
  ['5,001 lines', `${createTimestamps(5001)}Rope`, 'too-many-lines'],
  ['repeats that exceed 512 KB', createTimestamps(5000) + 'a'.repeat(200_000), 'too-large'],
])('rejects a file with %s', (_, text, problem) => {
  expect(parseLyricsFile(text)).toEqual({ status: 'invalid', problem });
});
