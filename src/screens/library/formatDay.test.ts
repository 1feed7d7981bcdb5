import { formatDay } from './formatDay';

const NOW = new Date('2027-01-01T00:30').getTime();

it.each([
  ['2027-01-01T00:00', 'Today'],
  ['2026-12-31T23:59', 'Yesterday'],
  ['2026-12-31T00:00', 'Yesterday'],
  ['2026-12-30T23:59', '30 Dec'],
  ['2026-02-01T00:00', '1 Feb'],
  ['2026-01-31T12:00', '31 Jan 2026'],
])('formats the local time %s as %s', (localTime, expected) => {
  expect(formatDay(new Date(localTime).getTime(), NOW)).toBe(expected);
});
