import {
  buildLine,
  buildMembership,
  buildRoundEntry,
  buildSnapshot,
  buildTab,
  buildTable,
} from '../../test/factories';
import type { Tab } from '../api/types';
import { buildFloor } from './floor';
import type { OutboxEntry } from './outbox';
import { getExpectedTab } from './totals';

const TAB_WITH_SOUP = buildTab({ lines: [buildLine({ qty: 2 })] });
const OPENING: OutboxEntry = { ...buildRoundEntry({ id: 'tab-1' }), kind: 'openTab' };
const CANCELLATION: OutboxEntry = {
  ...buildRoundEntry(),
  kind: 'cancelLine',
  lineId: 'line-1',
  itemName: 'Soup',
  qty: 1,
  expectedQty: 2,
  reason: 'Cold',
};

function applyEntries(tab: Tab | null, entries: OutboxEntry[]) {
  return buildFloor(buildSnapshot([buildTable({ tab })]), entries, buildMembership()).tables[0];
}

it('shows a pending opening with its pending round', () => {
  expect(applyEntries(null, [OPENING, buildRoundEntry()])).toMatchObject({
    status: 'occupied',
    tab: { totals: { totalCents: 1100 } },
  });
});

it('numbers a pending round after the stored ones', () => {
  expect(applyEntries(TAB_WITH_SOUP, [buildRoundEntry()])?.tab?.rounds).toMatchObject([
    { number: 1 },
    { number: 2 },
  ]);
});

it('skips a round that the server already has', () => {
  expect(applyEntries(TAB_WITH_SOUP, [buildRoundEntry({ id: 'round-1' })])?.tab).toBe(
    TAB_WITH_SOUP,
  );
});

it('skips a rejected round', () => {
  expect(applyEntries(TAB_WITH_SOUP, [buildRoundEntry({ status: 'rejected' })])?.tab).toBe(
    TAB_WITH_SOUP,
  );
});

it("does not apply a pending round to another waiter's tab on the same table", () => {
  const otherTab = buildTab({ id: 'tab-2' });

  expect(applyEntries(otherTab, [OPENING, buildRoundEntry()])?.tab).toBe(otherTab);
});

it('splits a line for a pending partial cancellation', () => {
  expect(applyEntries(TAB_WITH_SOUP, [CANCELLATION])?.tab?.lines).toMatchObject([
    { id: 'line-1', qty: 1, status: 'sent' },
    { qty: 1, status: 'cancelled' },
  ]);
});

it('skips a cancellation that the server already has', () => {
  const tab = buildTab({ lines: [buildLine({ qty: 1 })] });

  expect(applyEntries(tab, [CANCELLATION])?.tab).toBe(tab);
});

it('shows a pending check as printed', () => {
  const check: OutboxEntry = {
    ...buildRoundEntry(),
    kind: 'printCheck',
    expectedTab: getExpectedTab(TAB_WITH_SOUP),
    isBySeat: false,
  };

  expect(applyEntries(TAB_WITH_SOUP, [check])?.status).toBe('checkPrinted');
});

it('reopens a tab with a printed check for a pending round', () => {
  expect(
    applyEntries({ ...TAB_WITH_SOUP, status: 'checkPrinted' }, [buildRoundEntry()])?.tab?.status,
  ).toBe('open');
});

it("merges another waiter's allergy note with a pending one", () => {
  const changes = { allergyNote: 'gluten', expectedAllergyNote: '' };
  const update: OutboxEntry = { ...buildRoundEntry(), kind: 'updateTab', changes };

  expect(applyEntries(buildTab({ allergyNote: 'nuts' }), [update])?.tab?.allergyNote).toBe(
    'nuts; gluten',
  );
});
