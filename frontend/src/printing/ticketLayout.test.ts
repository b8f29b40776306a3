import { buildRestaurant } from '../../test/factories';
import { decodeTicketTexts } from '../../test/printers/escPosDecoder';
import { buildPrintableTicket, buildPrintableLine } from '../../test/printers/factories';
import type { PrintableTicket } from '../domain/tickets';
import { encodeTicketRows } from './escPos/encoder';
import { buildTicketRows } from './ticketLayout';

function printTicket(ticket: PrintableTicket, restaurant = buildRestaurant()): string[] {
  return decodeTicketTexts(encodeTicketRows(buildTicketRows(ticket, restaurant), 58)).flat();
}

it('lays out a round', () => {
  const lines = [
    buildPrintableLine({ note: 'No croutons' }),
    buildPrintableLine({
      qty: 1,
      name: 'Steak frites',
      options: ['Medium rare', 'Pepper sauce'],
      seat: 1,
    }),
  ];

  expect(printTicket(buildPrintableTicket({ lines, allergyNote: 'nuts (seat 2)' }))).toEqual([
    'T1',
    'Round 1                  8:00 PM',
    'Ana · 3 guests             #7F3A',
    'ALLERGY: nuts (seat 2)',
    '--------------------------------',
    '2× Soup',
    '   * No croutons',
    '1× Steak frites',
    '   Medium rare',
    '   Pepper sauce',
    '   Seat 1',
    '--------------------------------',
  ]);
});

it('lays out a CANCELLED slip', () => {
  const ticket = buildPrintableTicket(
    { cancelReason: 'Entered by mistake' },
    { kind: 'cancellation' },
  );

  expect(printTicket(ticket).map((line) => line.trim())).toEqual([
    'CANCELLED',
    'T1',
    'Round 1                  8:00 PM',
    'Ana                        #7F3A',
    '--------------------------------',
    '2× Soup',
    'Reason: Entered by mistake',
    '--------------------------------',
  ]);
});

it('lays out a MOVED slip', () => {
  const ticket = buildPrintableTicket({ fromTableLabel: 'T5' }, { kind: 'transfer', round: null });

  expect(printTicket(ticket).map((line) => line.trim())).toEqual([
    'MOVED',
    'T5 > T1',
    'Serve at T1              8:00 PM',
    'Ana · 3 guests             #7F3A',
    '--------------------------------',
    '2× Soup',
    '--------------------------------',
  ]);
});

it('marks a reprint at the top', () => {
  const [firstLine] = printTicket(buildPrintableTicket({}, { isReprint: true }));

  expect(firstLine?.trim()).toBe('REPRINT');
});

it("uses the restaurant's language", () => {
  const restaurant = buildRestaurant({ language: 'fr' });

  expect(printTicket(buildPrintableTicket(), restaurant)).toContain(
    'Envoi 1                    20:00',
  );
});

it("uses the restaurant's time zone", () => {
  const restaurant = buildRestaurant({ timeZone: 'Europe/Paris' });

  expect(printTicket(buildPrintableTicket(), restaurant)).toContain(
    'Round 1                  9:00 PM',
  );
});
