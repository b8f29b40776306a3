import type { TFunction } from 'i18next';
import type { PrintContext } from '../adapters/printers';
import type { Restaurant, Schemas } from '../api/types';
import { getFormatters, joinDetails } from '../domain/formatters';
import { getTicketCode, type PrintableTicket } from '../domain/tickets';
import { i18n } from '../i18n';
import { buildCheckRows } from './checkLayout';
import {
  createBannerRow,
  createColumnsRow,
  createTextRow,
  RULE_ROW,
  type TicketRow,
  type TicketTextStyle,
} from './ticketRows';

const TITLE_STYLE: TicketTextStyle = { size: 'huge', isBold: true };
const HEADING_STYLE: TicketTextStyle = { size: 'large', isBold: true };
const ACCENT_SAMPLE = '2× Pão, crème brûlée, jalapeño';

/** The one layout of a ticket, on paper and on screen, in the restaurant's language and time zone. */
export function buildTicketRows(ticket: PrintableTicket, restaurant: Restaurant): TicketRow[] {
  const t = i18n.getFixedT(restaurant.language);
  const rows =
    ticket.kind === 'check'
      ? buildCheckRows(ticket.content, restaurant)
      : buildKitchenRows(ticket, restaurant);
  return ticket.isReprint ? [createBannerRow(t('printer.ticket.reprint'), 'large'), ...rows] : rows;
}

export function buildTestTicketRows(context: PrintContext, printedAtMs: number): TicketRow[] {
  const { printer, paperWidthMm, restaurant } = context;
  const t = i18n.getFixedT(restaurant.language);
  const { formatTime } = getFormatters(restaurant, restaurant.language);
  return [
    createBannerRow(t('printer.ticket.test')),
    createTextRow(restaurant.name, HEADING_STYLE),
    createColumnsRow(printer.printerName, formatTime(printedAtMs)),
    createColumnsRow(t('printer.paperWidth'), t('printer.millimeters', { width: paperWidthMm })),
    RULE_ROW,
    createTextRow(ACCENT_SAMPLE, { isBold: true }),
    createTextRow(t('printer.ticket.testHint')),
    RULE_ROW,
  ];
}

function buildKitchenRows(ticket: PrintableTicket, restaurant: Restaurant): TicketRow[] {
  const { waiterName, guests, occurredAt, allergyNote, lines, cancelReason } = ticket.content;
  const t = i18n.getFixedT(restaurant.language);
  const { formatTime } = getFormatters(restaurant, restaurant.language);
  const guestCount = ticket.kind !== 'cancellation' && t('common.guestCount', { count: guests });

  const rows: TicketRow[] = [];
  if (ticket.kind === 'cancellation') rows.push(createBannerRow(t('printer.ticket.cancelled')));
  if (ticket.kind === 'transfer') rows.push(createBannerRow(t('printer.ticket.moved')));
  rows.push(
    createTextRow(formatTitle(ticket), TITLE_STYLE),
    createColumnsRow(formatHeading(ticket, t), formatTime(occurredAt), HEADING_STYLE),
    createColumnsRow(joinDetails([waiterName, guestCount]), getTicketCode(ticket.id)),
  );
  if (allergyNote) {
    const allergyText = t('printer.ticket.allergy', { note: allergyNote });
    rows.push(createTextRow(allergyText, { isBold: true, isInverted: true }));
  }
  rows.push(RULE_ROW, ...lines.flatMap((line) => buildLineRows(line, t)));
  if (cancelReason) {
    const reasonText = t('printer.ticket.reason', { reason: cancelReason });
    rows.push(createTextRow(reasonText, { isIndented: true }));
  }
  return [...rows, RULE_ROW];
}

function formatTitle({ content: { fromTableLabel, tableLabel } }: PrintableTicket): string {
  return fromTableLabel === null ? tableLabel : `${fromTableLabel} > ${tableLabel}`;
}

function formatHeading({ kind, round, content }: PrintableTicket, t: TFunction): string {
  if (kind === 'transfer') return t('printer.ticket.serveAt', { table: content.tableLabel });
  return round === null ? '' : t('printer.ticket.round', { round });
}

function buildLineRows(line: Schemas['TicketLine'], t: TFunction): TicketRow[] {
  const { qty, name, options, seat, note } = line;
  const details = seat === null ? options : [...options, t('printer.ticket.seat', { seat })];
  const rows = [
    createTextRow(name, { ...HEADING_STYLE, prefix: `${qty}× ` }),
    ...details.map((detail) => createTextRow(detail, { isIndented: true })),
  ];
  if (note) rows.push(createTextRow(note, { prefix: '* ', isBold: true, isIndented: true }));
  return rows;
}
