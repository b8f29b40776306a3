import { parseDecimalInput } from './decimalInput';

it.each([
  ['12,50', 2, 1250],
  ['12.5', 2, 1250],
  [' 12 ', 2, 1200],
  ['.99', 2, 99],
  ['1200', 0, 1200],
  ['1.250', 3, 1250],
])('parses "%s" with %i decimals as %i', (text, decimals, expectedValue) => {
  expect(parseDecimalInput(text, decimals)).toBe(expectedValue);
});

it.each(['', '.', '-1', '1,250', '1.250,00', '1e3'])('rejects "%s" with 2 decimals', (text) => {
  expect(parseDecimalInput(text, 2)).toBeNull();
});
