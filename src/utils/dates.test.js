import { formatDuration, formatRelativeDay, parseDate } from './dates';

test('a date-only string is local midnight', () => {
  expect(parseDate('2026-12-12')).toEqual(new Date(2026, 11, 12));
});

test.each([
  ['2027-01-10', 'Today'],
  ['2027-01-09', 'Yesterday'],
  ['2027-01-07', 'Thursday'],
  ['2027-01-03', '3 Jan 2027'],
])('on 10 January, %s is "%s"', (date, expected) => {
  expect(formatRelativeDay(date, new Date(2027, 0, 10, 8))).toBe(expected);
});

test.each([
  [444, '7h 24m'],
  [45, '45m'],
  [119.7, '2h 0m'],
])('%p minutes is "%s"', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});
