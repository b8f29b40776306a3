import type { Restaurant } from '../api/types';
import { buildCheckSummary, type CheckRow } from '../domain/checkSummary';
import type { TicketContent } from '../domain/tickets';
import {
  createColumnsRow,
  createTextRow,
  RULE_ROW,
  type TicketRow,
  type TicketTextStyle,
} from './ticketRows';

const STYLES_BY_EMPHASIS: Record<CheckRow['emphasis'], TicketTextStyle> = {
  none: {},
  strong: { isBold: true },
  total: { size: 'large', isBold: true },
};

export function buildCheckRows(content: TicketContent, restaurant: Restaurant): TicketRow[] {
  const summary = buildCheckSummary(content, restaurant);
  return [
    createTextRow(summary.restaurantName, { size: 'large', isBold: true, isCentered: true }),
    createTextRow(summary.party, { isCentered: true }),
    createTextRow(summary.dateTime, { isCentered: true }),
    ...summary.sections.flatMap((rows) => [RULE_ROW, ...rows.map(buildAmountRow)]),
    RULE_ROW,
    createTextRow(summary.disclaimer, { isCentered: true }),
  ];
}

function buildAmountRow({ label, amount, emphasis }: CheckRow): TicketRow {
  return createColumnsRow(label, amount, STYLES_BY_EMPHASIS[emphasis]);
}
