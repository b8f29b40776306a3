import { calculateSeatShares, sumLineAmounts, type CheckLine } from './seatShares';
import { calculateTotals, sumValues } from './totals';

function buildCheckLine(priceCents: number, seat: number | null, qty = 1): CheckLine {
  return { name: 'Soup', options: [], note: '', priceCents, seat, qty };
}

it('divides the lines without a seat evenly', () => {
  const shares = calculateSeatShares([buildCheckLine(1000, null)], 3, 0);

  expect(shares.map((share) => share.sharedCents)).toEqual([334, 333, 333]);
});

it('divides the fee in proportion to each subtotal', () => {
  const shares = calculateSeatShares([buildCheckLine(1000, 1), buildCheckLine(3000, 2)], 3, 400);

  expect(shares.map((share) => share.feeCents)).toEqual([100, 300, 0]);
});

it.each([1000, 4400, 4401, 9998])(
  'keeps equal seats within 1 cent when they share %i',
  (priceCents) => {
    const { feeCents } = calculateTotals(priceCents, 10, 3);

    const shares = calculateSeatShares([buildCheckLine(priceCents, null)], 3, feeCents);

    const totals = shares.map((share) => share.totalCents);
    expect(Math.max(...totals) - Math.min(...totals)).toBeLessThanOrEqual(1);
  },
);

it('includes a seat that exceeds the guest count', () => {
  const shares = calculateSeatShares([buildCheckLine(1000, 10)], 2, 0);

  expect(shares.map((share) => share.seat)).toEqual([1, 2, 10]);
});

it('divides a subtotal of zero', () => {
  const shares = calculateSeatShares([buildCheckLine(0, null)], 2, 0);

  expect(shares.map((share) => share.totalCents)).toEqual([0, 0]);
});

describe.each([1, 3, 7, 30])('with %i guests', (guests) => {
  it.each([1, 333, 1005, 99_999_999])('adds up to the total at a price of %i', (priceCents) => {
    const lines = [
      buildCheckLine(priceCents, null, 97),
      buildCheckLine(priceCents, 1),
      buildCheckLine(499, 2),
    ];
    const { feeCents, totalCents } = calculateTotals(sumLineAmounts(lines), 12.35, guests);

    const shares = calculateSeatShares(lines, guests, feeCents);

    expect(sumValues(shares.map((share) => share.totalCents))).toBe(totalCents);
  });
});
