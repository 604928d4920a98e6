import { LABELS, searchSupplements } from './labelSearch';

test('the list has at least 400 distinct supplements', () => {
  const names = LABELS.filter(label => label.type === 'supplement').map(
    label => label.name,
  );

  expect(new Set(names).size).toBeGreaterThanOrEqual(400);
});

test.each([
  ['ashwaganda', 'Ashwagandha'],
  ['magnesum', 'Magnesium'],
  ['tumeric', 'Turmeric'],
  ['melitonin', 'Melatonin'],
  ['metforman', 'Metformin'],
  ['vit d', 'Vitamin D'],
  ['b12', 'Vitamin B12'],
  ['coq10', 'Coenzyme Q10 (CoQ10)'],
  ['omega 3', 'Omega-3'],
  ['  FISH OIL ', 'Fish oil'],
])('%j finds %s first', (query, expected) => {
  expect(searchSupplements(query)[0].name).toBe(expected);
});

test.each(['', 'a', '???', 'qqqqqqqq'])('%j finds nothing', query => {
  expect(searchSupplements(query)).toEqual([]);
});
