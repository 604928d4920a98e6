import { getLabBand, getTrendDomain } from './trendLayout';

const NO_RANGE = { refLow: null, refHigh: null };

test('the domain includes the nearest lab limit', () => {
  const [, max] = getTrendDomain([60, 62], null, {
    refLow: null,
    refHigh: 100,
  });

  expect(max).toBeGreaterThan(100);
});

test('a distant lab limit is cropped', () => {
  const [, max] = getTrendDomain([46, 12], null, { refLow: 16, refHigh: 300 });

  expect(max).toBeLessThan(60);
});

test('the domain includes the personal range', () => {
  const [min, max] = getTrendDomain([40, 60], { low: 30, high: 70 }, NO_RANGE);

  expect(min).toBeLessThan(30);
  expect(max).toBeGreaterThan(70);
});

test('a single value of zero gets a domain with a height', () => {
  const [min, max] = getTrendDomain([0], null, NO_RANGE);

  expect(max).toBeGreaterThan(min);
});

test('a one-sided range fills the chart to its edge', () => {
  expect(getLabBand([50, 110], { refLow: 60, refHigh: null })).toEqual({
    y1: 60,
    y2: 110,
  });
});
