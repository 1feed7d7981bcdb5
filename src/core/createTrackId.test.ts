import { createTrackId } from './createTrackId';
import { hashText } from './hashText';

const NAMES = { title: 'Song', artist: 'Band' };

it.each([
  [200_500, 'band|song|201'],
  [201_499, 'band|song|201'],
  [null, 'band|song|'],
])('hashes the lower-case names with a duration of %s ms', (durationMs, text) => {
  expect(createTrackId(NAMES, durationMs)).toBe(hashText(text));
});
