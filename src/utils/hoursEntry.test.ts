import { formatHoursEntry, parseHoursEntry } from './hoursEntry';

it.each([
  ['0', 0],
  [' 2 ', 120],
  ['2h', 120],
  ['1,5', 90],
  ['1.5', 90],
  [',25', 15],
  ['1:30', 90],
  ['1h30', 90],
  ['1 h 30 min', 90],
  ['10000', 600_000],
])('reads "%s" as %i minutes', (text, expectedMinutes) => {
  expect(parseHoursEntry(text)).toBe(expectedMinutes);
});

it.each(['', '-1', '1.000', '1,000', '1:75', '1e3', 'two', '10001'])('refuses "%s"', (text) => {
  expect(parseHoursEntry(text)).toBeNull();
});

it.each([0, 5, 90, 600])('reads back the text that it formats for %i minutes', (minutes) => {
  expect(parseHoursEntry(formatHoursEntry(minutes))).toBe(minutes);
});
