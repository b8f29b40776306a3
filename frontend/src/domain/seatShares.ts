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
  const subtotalCents = sumLineAmounts(lines);
  const takeSharedCents = createAllocator(sumLineAmounts(listSeatLines(lines, null)), seats.length);
  const takeFeeCents = createAllocator(feeCents, subtotalCents);

  return seats.map((seat) => {
    const seatLines = listSeatLines(lines, seat);
    const sharedCents = takeSharedCents(1);
    const seatSubtotalCents = sumLineAmounts(seatLines) + sharedCents;
    const seatFeeCents = takeFeeCents(seatSubtotalCents);
    const totalCents = seatSubtotalCents + seatFeeCents;
    return { seat, lines: seatLines, sharedCents, feeCents: seatFeeCents, totalCents };
  });
}

/** A line's seat exceeds `guests` if the guest count was lowered after the order. */
function listSeats(lines: CheckLine[], guests: number): number[] {
  const guestSeats = Array.from({ length: guests }, (_guest, guestIndex) => guestIndex + 1);
  const lineSeats = lines.flatMap((line) => line.seat ?? []);
  return [...new Set([...guestSeats, ...lineSeats])].sort((first, second) => first - second);
}

/**
 * Returns a function that takes the next part of `totalCents`, by weight. It rounds the running
 * total instead of each part, so that the parts add up to `totalCents` exactly.
 */
function createAllocator(totalCents: number, totalWeight: number): (weight: number) => number {
  let takenWeight = 0;
  // BigInt: the product can exceed Number.MAX_SAFE_INTEGER.
  const getTakenCents = (): number =>
    Number((BigInt(totalCents) * BigInt(takenWeight)) / BigInt(totalWeight));

  return function takeCents(weight) {
    if (weight === 0) return 0;
    const previousCents = getTakenCents();
    takenWeight += weight;
    return getTakenCents() - previousCents;
  };
}
