import type { ExpectedTab, Line, Tab, Totals } from '../api/types';

const BASIS_POINTS_PER_PERCENT = 100;
const BASIS_POINTS_PER_WHOLE = 10_000;

type PricedLine = Pick<Line, 'priceCentsSnapshot' | 'qty' | 'status'>;

export function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function sumQuantities(lines: { qty: number }[]): number {
  return sumValues(lines.map((line) => line.qty));
}

export function listSentLines<TabLine extends PricedLine>(lines: TabLine[]): TabLine[] {
  return lines.filter((line) => line.status === 'sent');
}

export function calculateSubtotal(lines: PricedLine[]): number {
  return sumValues(listSentLines(lines).map((line) => line.priceCentsSnapshot * line.qty));
}

export function calculateTotals(
  subtotalCents: number,
  serviceFeePct: number,
  guests: number,
): Totals {
  const feeBasisPoints = Math.round(serviceFeePct * BASIS_POINTS_PER_PERCENT);
  // BigInt: the product can exceed Number.MAX_SAFE_INTEGER.
  const scaledFee = BigInt(subtotalCents) * BigInt(feeBasisPoints);
  const feeCents = divideRoundingHalfUp(scaledFee, BASIS_POINTS_PER_WHOLE);
  const totalCents = subtotalCents + feeCents;
  const perGuestCents = divideRoundingHalfUp(BigInt(totalCents), guests);
  return { subtotalCents, feeCents, totalCents, perGuestCents };
}

/** Describes `tab` as the waiter sees it, so that the server can detect a conflicting write. */
export function getExpectedTab(tab: Tab): ExpectedTab {
  return {
    tableId: tab.tableId,
    totalCents: tab.totals.totalCents,
    itemCount: sumQuantities(listSentLines(tab.lines)),
  };
}

function divideRoundingHalfUp(dividend: bigint, divisor: number): number {
  return Number((2n * dividend + BigInt(divisor)) / (2n * BigInt(divisor)));
}
