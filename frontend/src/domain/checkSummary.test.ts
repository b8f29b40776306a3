import { summarizeLines } from '../../test/checks';
import { buildLine, buildRestaurant } from '../../test/factories';
import type { CheckSummary } from './checkSummary';

function formatSections({ sections }: CheckSummary): string[][] {
  return sections.map((rows) => rows.map(({ label, amount }) => `${label} ${amount}`));
}

it('lists the lines, the totals and the total per guest', () => {
  expect(formatSections(summarizeLines([buildLine()]))).toEqual([
    ['2× Soup $20.00'],
    ['Subtotal $20.00', 'Service fee 10% $2.00', 'Total $22.00'],
    ['Per guest (3) $7.33'],
  ]);
});

it('omits the fee row of a tab without a service fee', () => {
  const summary = summarizeLines([buildLine()], { serviceFeePct: 0 });

  expect(formatSections(summary)[1]).toEqual(['Subtotal $20.00', 'Total $20.00']);
});

it('combines lines that differ only in note and seat', () => {
  const summary = summarizeLines([buildLine(), buildLine({ qty: 1, note: 'Hot', seat: 2 })]);

  expect(formatSections(summary)[0]).toEqual(['3× Soup $30.00']);
});

it.each([{ priceCentsSnapshot: 1200 }, { options: [{ id: 'cup', name: 'Cup', priceCents: 0 }] }])(
  'keeps a line with %j separate',
  (difference) => {
    expect(summarizeLines([buildLine(), buildLine(difference)]).sections[0]).toHaveLength(2);
  },
);

it('omits cancelled lines', () => {
  const summary = summarizeLines([buildLine(), buildLine({ status: 'cancelled' })]);

  expect(formatSections(summary)[0]).toEqual(['2× Soup $20.00']);
});

it('lists the lines, the shared part and the fee of each seat', () => {
  const burrata = buildLine({ nameSnapshot: 'Burrata', priceCentsSnapshot: 1800, qty: 1, seat: 3 });

  expect(formatSections(summarizeLines([buildLine(), burrata], { isBySeat: true }))).toEqual([
    ['Shared, split evenly $20.00', '2× Soup $20.00'],
    ['Seat 1 $7.33', 'Part of shared items $6.67', 'Service fee 10% $0.66'],
    ['Seat 2 $7.34', 'Part of shared items $6.67', 'Service fee 10% $0.67'],
    ['Seat 3 $27.13', '1× Burrata $18.00', 'Part of shared items $6.66', 'Service fee 10% $2.47'],
    ['Subtotal $38.00', 'Service fee 10% $3.80', 'Total $41.80'],
  ]);
});

it('uses the fee of the tab after the restaurant changed its own', () => {
  const restaurant = buildRestaurant({ serviceFeePct: 20 });

  expect(formatSections(summarizeLines([buildLine()], { restaurant }))[1]).toContain(
    'Total $22.00',
  );
});

it('uses the language of the restaurant', () => {
  const restaurant = buildRestaurant({ language: 'fr' });

  expect(summarizeLines([buildLine()], { restaurant }).party).toBe('Table T1 · 3 couverts');
});

it('uses the time zone of the restaurant', () => {
  const restaurant = buildRestaurant({ language: 'fr', timeZone: 'Europe/Paris' });

  expect(summarizeLines([buildLine()], { restaurant }).dateTime).toContain('21:00');
});
