import { formatSize } from './formatSize';

it.each([
  [0, '0 KB'],
  [1, '1 KB'],
  [12_288, '12 KB'],
  [1_022_976, '999 KB'],
  [1_022_977, '1 MB'],
  [1_468_006, '1.4 MB'],
  [52_428_800, '50 MB'],
])('formats %i bytes as %s', (sizeBytes, expected) => {
  expect(formatSize(sizeBytes)).toBe(expected);
});
