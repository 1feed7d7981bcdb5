import { formatDuration } from './formatDuration';

it.each([
  [-400, '0:00'],
  [59_999, '0:59'],
  [201_000, '3:21'],
  [3_725_000, '1:02:05'],
])('formats %d ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});
