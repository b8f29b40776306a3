import { calculateSeatShares, sumLineAmounts, type CheckLine } from './seatShares';
import { calculateTotals, sumValues } from './totals';

function buildCheckLine(priceCents: number, seat: number | null, qty = 1): CheckLine {
  return { name: 'Soup', options: [], note: '', priceCents, seat, qty };
}

it('divides the lines without a seat evenly', () => {
  const shares = calculateSeatShares([buildCheckLine(1000, null)], 3, 0);

  expect(shares.map((share) => share.sharedCents)).toEqual([333, 333, 334]);
});

it('divides the fee in proportion to each subtotal', () => {
  const shares = calculateSeatShares([buildCheckLine(1000, 1), buildCheckLine(3000, 2)], 3, 400);

  expect(shares.map((share) => share.feeCents)).toEqual([100, 300, 0]);
});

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
