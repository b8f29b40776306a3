import type { Restaurant, Tab } from '../api/types';
import { i18n } from '../i18n';
import { getFormatters, joinDetails } from './formatters';
import {
  calculateSeatShares,
  listSeatLines,
  sumLineAmounts,
  type CheckLine,
  type SeatShare,
} from './seatShares';
import { buildTicketContent, type TicketContent } from './tickets';
import { calculateTotals, listSentLines } from './totals';

export interface CheckRow {
  label: string;
  amount: string;
  emphasis: 'none' | 'strong' | 'total';
}

/** A check's text in the restaurant's language. Screen, paper and PDF only lay it out. */
export interface CheckSummary {
  title: string;
  restaurantName: string;
  /** The table and its guest count. */
  party: string;
  dateTime: string;
  /** A rule precedes each section. */
  sections: CheckRow[][];
  disclaimer: string;
}

interface CheckOptions extends Pick<TicketContent, 'waiterName' | 'occurredAt'> {
  restaurantName: string;
  isBySeat: boolean;
}

export function buildCheckContent(tab: Tab, options: CheckOptions): TicketContent {
  const { restaurantName, isBySeat, ...origin } = options;
  const check = { restaurantName, serviceFeePct: tab.serviceFeePct, isBySeat };
  return buildTicketContent(tab, listSentLines(tab.lines), { ...origin, check });
}

export function buildCheckSummary(content: TicketContent, restaurant: Restaurant): CheckSummary {
  const { check, guests, lines, occurredAt, tableLabel } = content;
  if (!check) throw new Error('content.check must be set for a check, got null');

  const t = i18n.getFixedT(restaurant.language);
  const { formatDateTime, formatMoney, formatPercent } = getFormatters(
    restaurant,
    restaurant.language,
  );
  const totals = calculateTotals(sumLineAmounts(lines), check.serviceFeePct, guests);
  const feeLabel = t('common.serviceFee', { percent: formatPercent(check.serviceFeePct) });

  function createRow(
    label: string,
    cents: number,
    emphasis: CheckRow['emphasis'] = 'none',
  ): CheckRow {
    return { label, amount: formatMoney(cents), emphasis };
  }

  function buildLineRows(sectionLines: CheckLine[]): CheckRow[] {
    return combineIdenticalLines(sectionLines).map(({ qty, name, options, priceCents }) =>
      createRow(`${qty}× ${[name, ...options].join(', ')}`, priceCents * qty),
    );
  }

  function buildSharedRows(): CheckRow[] {
    const sharedLines = listSeatLines(lines, null);
    if (sharedLines.length === 0) return [];
    const heading = createRow(t('check.paper.shared'), sumLineAmounts(sharedLines), 'strong');
    return [heading, ...buildLineRows(sharedLines)];
  }

  function buildSeatRows(share: SeatShare): CheckRow[] {
    const heading = createRow(
      t('orders.seat.number', { seat: share.seat }),
      share.totalCents,
      'strong',
    );
    const rows = [heading, ...buildLineRows(share.lines)];
    if (share.sharedCents > 0) rows.push(createRow(t('check.paper.sharedPart'), share.sharedCents));
    if (share.feeCents > 0) rows.push(createRow(feeLabel, share.feeCents));
    return rows;
  }

  const totalRow = createRow(t('common.total'), totals.totalCents, 'total');
  const subtotalRow = createRow(t('common.subtotal'), totals.subtotalCents);
  const totalRows =
    check.serviceFeePct > 0
      ? [subtotalRow, createRow(feeLabel, totals.feeCents), totalRow]
      : [subtotalRow, totalRow];
  const perGuestRow = createRow(
    t('check.paper.perGuest', { guests }),
    totals.perGuestCents,
    'strong',
  );
  const sections = check.isBySeat
    ? [
        buildSharedRows(),
        ...calculateSeatShares(lines, guests, totals.feeCents).map(buildSeatRows),
        totalRows,
      ]
    : [buildLineRows(lines), totalRows, [perGuestRow]];

  return {
    title: t('check.title', { table: tableLabel }),
    restaurantName: check.restaurantName,
    party: joinDetails([
      t('check.paper.table', { table: tableLabel }),
      t('common.guestCount', { count: guests }),
    ]),
    dateTime: formatDateTime(occurredAt),
    sections: sections.filter((rows) => rows.length > 0),
    disclaimer: t('check.paper.disclaimer'),
  };
}

/** Ignores notes and seats, which a check's line does not show. */
function combineIdenticalLines(lines: CheckLine[]): CheckLine[] {
  const linesByKey = new Map<string, CheckLine>();
  for (const line of lines) {
    const key = JSON.stringify([line.name, [...line.options].sort(), line.priceCents]);
    linesByKey.set(key, { ...line, qty: line.qty + (linesByKey.get(key)?.qty ?? 0) });
  }
  return [...linesByKey.values()];
}
