import { z } from 'zod';
import type { Line, MenuItem } from '../api/types';
import { MAX_LINES_PER_ROUND, MAX_QTY } from './limits';
import { tabReferenceSchema } from './tabReference';
import { sumValues } from './totals';

export const draftLineSchema = z.object({
  id: z.string(),
  /** Null for a custom item. */
  menuItemId: z.string().nullable(),
  name: z.string(),
  /** The unit price without the options. */
  basePriceCents: z.number(),
  options: z.array(z.object({ id: z.string(), name: z.string(), priceCents: z.number() })),
  printToKitchen: z.boolean(),
  qty: z.number(),
  note: z.string(),
  seat: z.number().nullable(),
});

export const draftSchema = z.object({
  tab: tabReferenceSchema,
  lines: z.array(draftLineSchema),
  /** The line that was added or edited last. */
  lastLineId: z.string().nullable(),
});

export type DraftLine = z.infer<typeof draftLineSchema>;
export type Draft = z.infer<typeof draftSchema>;

export function createDraftLine(id: string, item: MenuItem, seat: number | null): DraftLine {
  return {
    id,
    menuItemId: item.id,
    name: item.name,
    basePriceCents: item.priceCents,
    options: [],
    printToKitchen: item.printToKitchen,
    qty: 1,
    note: '',
    seat,
  };
}

export function copySentLine(id: string, line: Line): DraftLine {
  const { menuItemId, options, printToKitchen, qty, note, seat } = line;
  const basePriceCents = line.priceCentsSnapshot - sumOptionPrices(line);
  return {
    id,
    menuItemId,
    name: line.nameSnapshot,
    basePriceCents,
    options,
    printToKitchen,
    qty,
    note,
    seat,
  };
}

export function getUnitPrice(line: DraftLine): number {
  return line.basePriceCents + sumOptionPrices(line);
}

export function calculateDraftSubtotal(lines: DraftLine[]): number {
  return sumValues(lines.map((line) => getUnitPrice(line) * line.qty));
}

export function exceedsRoundLimit(draft: Draft): boolean {
  return draft.lines.length > MAX_LINES_PER_ROUND;
}

/** Adds `line`, or replaces the line with its ID. An identical line absorbs it, up to MAX_QTY. */
export function upsertDraftLine(draft: Draft, line: DraftLine): Draft {
  const identicalLine = draft.lines.find(
    (other) => other.id !== line.id && isSameOrder(other, line) && other.qty + line.qty <= MAX_QTY,
  );
  if (identicalLine) {
    const combinedLine = { ...identicalLine, qty: identicalLine.qty + line.qty };
    return upsertDraftLine(removeDraftLine(draft, line.id), combinedLine);
  }

  const isReplacement = draft.lines.some((other) => other.id === line.id);
  const lines = isReplacement
    ? draft.lines.map((other) => (other.id === line.id ? line : other))
    : [...draft.lines, line];
  return { ...draft, lines, lastLineId: line.id };
}

export function removeDraftLine(draft: Draft, lineId: string): Draft {
  return { ...draft, lines: draft.lines.filter((line) => line.id !== lineId) };
}

/** Reverses the addition of `line`, and keeps whatever was added since. */
export function subtractDraftLine(draft: Draft, line: DraftLine): Draft {
  const addedLine =
    draft.lines.find((other) => other.id === line.id) ??
    draft.lines.find((other) => isSameOrder(other, line));
  if (!addedLine) return draft;
  const qty = addedLine.qty - line.qty;
  return qty > 0
    ? upsertDraftLine(draft, { ...addedLine, qty })
    : removeDraftLine(draft, addedLine.id);
}

function sumOptionPrices(line: Pick<DraftLine, 'options'>): number {
  return sumValues(line.options.map((option) => option.priceCents));
}

function isSameOrder(first: DraftLine, second: DraftLine): boolean {
  return first.menuItemId === second.menuItemId && getOrderKey(first) === getOrderKey(second);
}

function getOrderKey(line: DraftLine): string {
  const customItem = line.menuItemId === null && [
    line.name,
    line.basePriceCents,
    line.printToKitchen,
  ];
  const optionIds = line.options.map((option) => option.id).sort();
  return JSON.stringify([customItem, optionIds, line.note, line.seat]);
}
