import { formatHeight, formatWeight } from './bodyUnits';

test.each([
  ['metric', '168 cm'],
  ['us', '5 ft 6 in'],
])('a height in %s units is "%s"', (unitSystem, expected) => {
  expect(formatHeight(168, unitSystem)).toBe(expected);
});

test.each([
  ['metric', '64.2 kg'],
  ['us', '141.5 lb'],
])('a weight in %s units is "%s"', (unitSystem, expected) => {
  expect(formatWeight(64.2, unitSystem)).toBe(expected);
});
