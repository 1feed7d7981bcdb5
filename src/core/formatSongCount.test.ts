import { formatSongCount } from './formatSongCount';

it.each([
  [0, '0 songs'],
  [1, '1 song'],
  [12_000, '12,000 songs'],
])('formats %i as %s', (count, expected) => {
  expect(formatSongCount(count)).toBe(expected);
});
