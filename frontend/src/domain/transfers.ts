import type { Schemas, Tab } from '../api/types';
import { calculateSubtotal, calculateTotals, listSentLines, sumQuantities } from './totals';

export type LineSelection = Schemas['LineSelection'];

interface TransferTotals {
  /** Null if the transfer frees the source table. */
  sourceCents: number | null;
  targetCents: number;
}

export function getSelectedQty(selections: LineSelection[], lineId: string): number {
  return selections.find(({ id }) => id === lineId)?.qty ?? 0;
}

/** A `qty` of 0 removes the line from the selection. */
export function setSelectedQty(
  selections: LineSelection[],
  lineId: string,
  qty: number,
): LineSelection[] {
  const otherSelections = selections.filter(({ id }) => id !== lineId);
  return qty > 0 ? [...otherSelections, { id: lineId, qty }] : otherSelections;
}

/** Returns both tabs' totals after a transfer of `selections`. */
export function calculateTransferTotals(
  source: Tab,
  target: Tab,
  selections: LineSelection[],
): TransferTotals {
  const sentLines = listSentLines(source.lines);
  const movedCents = calculateSubtotal(
    sentLines.map((line) => ({ ...line, qty: getSelectedQty(selections, line.id) })),
  );
  const isSourceEmptied = sumQuantities(selections) === sumQuantities(sentLines);
  return {
    sourceCents: isSourceEmptied ? null : calculateChangedTotal(source, -movedCents),
    targetCents: calculateChangedTotal(target, movedCents),
  };
}

function calculateChangedTotal(tab: Tab, subtotalChangeCents: number): number {
  const subtotalCents = tab.totals.subtotalCents + subtotalChangeCents;
  return calculateTotals(subtotalCents, tab.serviceFeePct, tab.guests).totalCents;
}
