import cases from '../../../cases/totals.json';
import type { Line } from '../api/types';
import { calculateSubtotal, calculateTotals } from './totals';

it.each(cases)('calculates the totals: $name', ({ lines, serviceFeePct, guests, expected }) => {
  expect(calculateTotals(calculateSubtotal(lines as Line[]), serviceFeePct, guests)).toEqual(
    expected,
  );
});
