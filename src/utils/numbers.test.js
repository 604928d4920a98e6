import { formatNumber, formatSignedNumber, parseDecimal } from './numbers';

test.each([
  ['72.5', 72.5],
  ['72,5', 72.5],
  [' 72 ', 72],
  [',5', 0.5],
  ['0,125', 0.125],
  ['', null],
  ['1,250', NaN],
  ['7.2.1', NaN],
  ['1e3', NaN],
  ['72 kg', NaN],
])('parseDecimal(%j) is %p', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test('formatNumber hides floating point noise', () => {
  expect(formatNumber(5.2000001)).toBe('5.2');
});

test.each([
  [1.5, '+1.5'],
  [-0.9, '−0.9'],
  [-0.01, '0.0'],
])('formatSignedNumber(%p) is %s', (value, expected) => {
  expect(formatSignedNumber(value, 1)).toBe(expected);
});
