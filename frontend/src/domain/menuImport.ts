import type { Schemas } from '../api/types';
import { i18n } from '../i18n';
import { joinDetails, type Formatters } from './formatters';

export type ImportAction = Schemas['ImportAction'];
export type ImportRow = Schemas['ImportRowResponse'];

export const MAX_UPLOAD_BYTES = 5 * 1024 * 1024;

// Skipped rows come first, since they need the manager's attention.
const ACTIONS_IN_DISPLAY_ORDER: ImportAction[] = ['skip', 'update', 'add', 'keep'];

export interface ImportGroup {
  action: ImportAction;
  rows: ImportRow[];
}

/** Returns one group for each action that has rows. */
export function groupImportRows(rows: ImportRow[]): ImportGroup[] {
  return ACTIONS_IN_DISPLAY_ORDER.map((action) => ({
    action,
    rows: rows.filter((row) => row.action === action),
  })).filter((group) => group.rows.length > 0);
}

export function countChangedRows(rows: ImportRow[]): number {
  return rows.filter(({ action }) => action === 'add' || action === 'update').length;
}

/** Returns why the row is skipped, or its price and the settings that it changes. */
export function describeImportRow(
  { problem, values, previousValues }: ImportRow,
  { formatMoney }: Formatters,
): string {
  if (problem) return i18n.t(`menu.import.problem.${problem.code}`, { value: problem.value });
  if (!values) return '';

  const { priceCents, active, printToKitchen } = values;
  const previous = previousValues ?? { priceCents, active: true, printToKitchen: true };
  const distinctPrices = [...new Set([previous.priceCents, priceCents])];
  return joinDetails([
    distinctPrices.map(formatMoney).join(' → '),
    active !== previous.active && i18n.t(active ? 'menu.status.shown' : 'menu.status.hidden'),
    printToKitchen !== previous.printToKitchen &&
      i18n.t(printToKitchen ? 'menu.status.printed' : 'menu.status.notPrinted'),
  ]);
}
