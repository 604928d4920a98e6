import { getRangeLayout } from './rangeLayout';

test.each([
  [15.9, 16, 154],
  [0, 16, 154],
  [39, 40, null],
  [-1, 0, 5],
])('%p is drawn below the range %p to %p', (value, low, high) => {
  const { start, position } = getRangeLayout(value, low, high);

  expect(position).toBeLessThan(start);
});

test.each([
  [154.1, 16, 154],
  [91, null, 90],
])('%p is drawn above the range %p to %p', (value, low, high) => {
  const { end, position } = getRangeLayout(value, low, high);

  expect(position).toBeGreaterThan(end);
});

test('the middle of a range is the middle of the bar', () => {
  expect(getRangeLayout(15, 10, 20).position).toBeCloseTo(0.5);
});

test('an extreme value stays on the bar', () => {
  expect(getRangeLayout(1e9, 16, 154).position).toBeLessThan(1);
});
