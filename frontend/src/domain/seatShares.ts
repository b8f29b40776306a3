import type { Schemas } from '../api/types';
import { sumValues } from './totals';

export type CheckLine = Schemas['TicketLine'];

export interface SeatShare {
  seat: number;
  lines: CheckLine[];
  /** The seat's part of the lines that have no seat. */
  sharedCents: number;
  feeCents: number;
  totalCents: number;
}

export function sumLineAmounts(lines: CheckLine[]): number {
  return sumValues(lines.map((line) => line.priceCents * line.qty));
}

export function listSeatLines(lines: CheckLine[], seat: number | null): CheckLine[] {
  return lines.filter((line) => line.seat === seat);
}

/** Divides the lines without a seat evenly, and `feeCents` in proportion to each seat's subtotal. */
export function calculateSeatShares(
  lines: CheckLine[],
  guests: number,
  feeCents: number,
): SeatShare[] {
  const seats = listSeats(lines, guests);
  const sharedTotalCents = sumLineAmounts(listSeatLines(lines, null));
  const sharedParts = allocateCents(
    sharedTotalCents,
    seats.map(() => 1),
  );
  // Each seat's unrounded subtotal, multiplied by the seat count to keep it an integer.
  const feeWeights = seats.map(
    (seat) => sumLineAmounts(listSeatLines(lines, seat)) * seats.length + sharedTotalCents,
  );
  // Reversed, so that the fee's extra cents go to other seats than those of the shared lines.
  const feeParts = allocateCents(feeCents, feeWeights.reverse()).reverse();

  return seats.map((seat, seatIndex) => {
    const seatLines = listSeatLines(lines, seat);
    const sharedCents = sharedParts[seatIndex] ?? 0;
    const seatFeeCents = feeParts[seatIndex] ?? 0;
    const totalCents = sumLineAmounts(seatLines) + sharedCents + seatFeeCents;
    return { seat, lines: seatLines, sharedCents, feeCents: seatFeeCents, totalCents };
  });
}

/** A line's seat exceeds `guests` if the guest count was lowered after the order. */
function listSeats(lines: CheckLine[], guests: number): number[] {
  const guestSeats = Array.from({ length: guests }, (_guest, guestIndex) => guestIndex + 1);
  const lineSeats = lines.flatMap((line) => line.seat ?? []);
  return [...new Set([...guestSeats, ...lineSeats])].sort((first, second) => first - second);
}

/** Divides `totalCents` by the largest remainder method. A tie favors the lower index. */
function allocateCents(totalCents: number, weights: number[]): number[] {
  if (totalCents === 0) return weights.map(() => 0);

  // BigInt: the products can exceed Number.MAX_SAFE_INTEGER.
  const totalWeight = BigInt(sumValues(weights));
  const parts = weights.map((weight) => {
    const product = BigInt(totalCents) * BigInt(weight);
    return { cents: Number(product / totalWeight), remainder: Number(product % totalWeight) };
  });
  const extraCentCount = totalCents - sumValues(parts.map(({ cents }) => cents));
  const partsByRemainder = [...parts].sort((first, second) => second.remainder - first.remainder);
  for (const part of partsByRemainder.slice(0, extraCentCount)) part.cents += 1;
  return parts.map(({ cents }) => cents);
}
