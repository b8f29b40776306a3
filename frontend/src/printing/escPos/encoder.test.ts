import fc from 'fast-check';
import { buildRestaurant } from '../../../test/factories';
import {
  countColumns,
  decodeTickets,
  decodeTicketTexts,
} from '../../../test/printers/escPosDecoder';
import { buildPrintableTicket, buildPrintableLine } from '../../../test/printers/factories';
import { PAPER_WIDTHS_MM, type PaperWidthMm } from '../../domain/printers';
import type { PrintableTicket } from '../../domain/tickets';
import { buildTicketRows } from '../ticketLayout';
import {
  createBannerRow,
  createColumnsRow,
  createTextRow,
  RULE_ROW,
  type TicketRow,
} from '../ticketRows';
import { encodeTicketRows } from './encoder';
import { sanitizeText } from './sanitizer';

function printRows(rows: TicketRow[], paperWidthMm: PaperWidthMm = 58): string[] {
  return decodeTicketTexts(encodeTicketRows(rows, paperWidthMm)).flat();
}

function encodeTicket(ticket: PrintableTicket, paperWidthMm: PaperWidthMm = 58): Uint8Array {
  return encodeTicketRows(buildTicketRows(ticket, buildRestaurant()), paperWidthMm);
}

it('encodes a row between the initialization and cut commands', () => {
  const bytes = encodeTicketRows([createTextRow('2× Soup')], 58);

  expect(Buffer.from(bytes).toString('hex')).toMatch(
    /^1b401c2e1b4d001b7402329e20536f7570(20)*0a0a0a0a0a1d56010a$/,
  );
});

it('prints the accents and signs of code page 850', () => {
  expect(printRows([createTextRow('Pão, crème 2×')])).toEqual(['Pão, crème 2×']);
});

it('replaces "←", which encodes to the escape byte', () => {
  expect(printRows([createTextRow('crème ← 2×')])).toEqual(['crème < 2×']);
});

it('prints a cut command in a note as text', () => {
  const ticket = buildPrintableTicket({ lines: [buildPrintableLine({ note: '\x1dV\x01' })] });

  expect(decodeTicketTexts(encodeTicket(ticket))).toEqual([
    expect.arrayContaining([expect.stringMatching(/\* +V$/)]),
  ]);
});

it.each([
  [58, 32],
  [80, 42],
] as const)('fills %i mm paper with %i columns', (paperWidthMm, columnCount) => {
  expect(printRows([RULE_ROW], paperWidthMm)).toEqual(['-'.repeat(columnCount)]);
});

it('aligns wrapped lines after the prefix', () => {
  const row = createTextRow('Slow-roasted lamb shoulder with rosemary', { prefix: '12× ' });

  expect(printRows([row])).toEqual(['12× Slow-roasted lamb shoulder', '    with rosemary']);
});

it('wraps a label beside its value', () => {
  const row = createColumnsRow('Slow-roasted lamb shoulder with rosemary', '$26.00');

  expect(printRows([row])).toEqual(['Slow-roasted lamb         $26.00', 'shoulder with rosemary']);
});

it('moves a value that leaves no room for its label to the next line', () => {
  const row = createColumnsRow('Total', '$1,234,567.89', { size: 'huge' });

  expect(printRows([row]).map((line) => line.trim())).toEqual(['Total', '$1,234,567.89']);
});

it('inverts a banner across the whole paper', () => {
  const characters = decodeTickets(encodeTicketRows([createBannerRow('CANCELLED')], 58)).flat(2);

  expect(countColumns(characters.filter(({ isInverted }) => isInverted))).toBe(32);
});

it("applies a row's style to that row only", () => {
  const rows = [createBannerRow('A'), createTextRow('B', { size: 'large' }), createTextRow('C')];

  const characters = decodeTickets(encodeTicketRows(rows, 58)).flat(2);

  expect(characters.filter(({ character }) => character !== ' ')).toMatchObject([
    { character: 'A', width: 2, height: 2, isBold: true, isInverted: true },
    { character: 'B', width: 1, height: 2, isBold: false, isInverted: false },
    { character: 'C', width: 1, height: 1, isBold: false, isInverted: false },
  ]);
});

describe('with arbitrary Unicode', () => {
  const PARAMETERS = { seed: 850, numRuns: 300 };
  // Uniform code points are mostly unassigned, so the risky ranges get their own generators.
  const characterArbitrary = fc.oneof(
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
    fc.nat(0xff).map((codeUnit) => String.fromCharCode(codeUnit)),
    fc.nat(0xffff).map((codeUnit) => String.fromCharCode(codeUnit)),
    fc.constantFrom(...'☺☻♥♦♣♠•◘○◙♂♀♪♫☼►◄↕‼¶§▬↨↑↓→←∟↔▲▼⌂'),
  );
  const textArbitrary = fc.string({ unit: characterArbitrary, maxLength: 40, size: 'max' });
  const paperWidthArbitrary = fc.constantFrom(...PAPER_WIDTHS_MM);
  const lineArbitrary = fc
    .record({
      name: textArbitrary,
      note: textArbitrary,
      options: fc.array(textArbitrary, { maxLength: 2 }),
    })
    .map(buildPrintableLine);
  const contentArbitrary = fc.record({
    tableLabel: textArbitrary,
    waiterName: textArbitrary,
    allergyNote: textArbitrary,
    cancelReason: textArbitrary,
    fromTableLabel: textArbitrary,
    lines: fc.array(lineArbitrary, { minLength: 1, maxLength: 2 }),
    check: fc.record({
      restaurantName: textArbitrary,
      serviceFeePct: fc.constant(10),
      isBySeat: fc.boolean(),
    }),
  });
  const ticketArbitrary = fc
    .tuple(contentArbitrary, fc.constantFrom('round', 'cancellation', 'transfer', 'check'))
    .map(([content, kind]) => buildPrintableTicket(content, { kind }));

  function listControlBytes(bytes: Uint8Array): number[] {
    return [...bytes].filter((byte) => (byte < 0x20 && byte !== 0x0a) || byte === 0x7f);
  }

  it('adds no control byte to a row', () => {
    const expectedBytes = listControlBytes(encodeTicketRows([createTextRow('A')], 58));

    fc.assert(
      fc.property(textArbitrary, (text) => {
        const bytes = encodeTicketRows([createTextRow(`A${text}`)], 58);

        expect(listControlBytes(bytes)).toEqual(expectedBytes);
      }),
      PARAMETERS,
    );
  });

  it('lets no field inject a command', () => {
    fc.assert(
      fc.property(ticketArbitrary, paperWidthArbitrary, (ticket, paperWidthMm) => {
        expect(decodeTickets(encodeTicket(ticket, paperWidthMm))).toHaveLength(1);
      }),
      PARAMETERS,
    );
  });

  it('never exceeds the paper width', () => {
    fc.assert(
      fc.property(ticketArbitrary, (ticket) => {
        const lines = decodeTickets(encodeTicket(ticket, 58)).flat();

        expect(Math.max(...lines.map(countColumns))).toBeLessThanOrEqual(32);
      }),
      PARAMETERS,
    );
  });

  it('loses no character when it wraps', () => {
    fc.assert(
      fc.property(textArbitrary, fc.constantFrom('normal', 'huge'), (text, size) => {
        const printedText = printRows([createTextRow(text, { size, isIndented: true })]).join('');

        expect(printedText.replaceAll(' ', '')).toBe(sanitizeText(text).replaceAll(' ', ''));
      }),
      PARAMETERS,
    );
  });
});
