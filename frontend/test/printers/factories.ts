import type { PrintContext } from '../../src/adapters/printers';
import type { Schemas } from '../../src/api/types';
import type { PrintableTicket, TicketContent } from '../../src/domain/tickets';
import { buildRestaurant, SERVICE_TIME } from '../factories';
import { FAKE_PRINTER } from '../fakes/FakeKitchenPrinter';

export function buildPrintableLine(
  overrides: Partial<Schemas['TicketLine']> = {},
): Schemas['TicketLine'] {
  return {
    qty: 2,
    name: 'Soup',
    options: [],
    seat: null,
    note: '',
    priceCents: 1000,
    ...overrides,
  };
}

export function buildPrintableTicket(
  contentOverrides: Partial<TicketContent> = {},
  overrides: Partial<PrintableTicket> = {},
): PrintableTicket {
  const content: TicketContent = {
    tableLabel: 'T1',
    waiterName: 'Ana',
    guests: 3,
    allergyNote: null,
    occurredAt: SERVICE_TIME,
    lines: [buildPrintableLine()],
    cancelReason: null,
    fromTableLabel: null,
    check: null,
    ...contentOverrides,
  };
  return { id: '7f3a0000', kind: 'round', round: 1, isReprint: false, content, ...overrides };
}

export function buildPrintContext(overrides: Partial<PrintContext> = {}): PrintContext {
  return { printer: FAKE_PRINTER, paperWidthMm: 58, restaurant: buildRestaurant(), ...overrides };
}

/** The default ticket on 58 mm paper. */
export const DEFAULT_TICKET_LINES = [
  'T1',
  'Round 1                  8:00 PM',
  'Ana · 3 guests             #7F3A',
  '--------------------------------',
  '2× Soup',
  '--------------------------------',
];
