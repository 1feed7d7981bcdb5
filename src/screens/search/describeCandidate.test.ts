import { buildResult } from '@test/builders';
import { describeDurationDifference, getFirstLine } from './describeCandidate';

it.each([
  [201_400, 'same length', true],
  [198_000, '3 s shorter', true],
  [242_000, '41 s longer', false],
  [326_000, '2:05 longer', false],
])('describes %i ms against 201 s as "%s"', (durationMs, text, isWithinTolerance) => {
  expect(describeDurationDifference(durationMs, 201_000)).toEqual({ text, isWithinTolerance });
});

it.each([
  [null, 201_000],
  [201_000, null],
])('describes no difference between %s and %s', (resultDurationMs, trackDurationMs) => {
  expect(describeDurationDifference(resultDurationMs, trackDurationMs)).toBeNull();
});

it.each([
  { plainText: '\n Rope\r\nRain' },
  {
    lines: [
      { timeMs: 0, text: ' ' },
      { timeMs: 1, text: 'Rope\nCuerda' },
    ],
  },
])('finds the first line with text in %j', (fields) => {
  expect(getFirstLine(buildResult(fields))).toBe('Rope');
});
