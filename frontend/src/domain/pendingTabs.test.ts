import { buildMembership, buildRoundEntry, buildTab } from '../../test/factories';
import type { OutboxEntry } from './outbox';
import { applyEntryToTab } from './pendingTabs';

const { member } = buildMembership();
const CHECK_UNDO: OutboxEntry = {
  ...buildRoundEntry({ occurredAt: '2026-01-10T20:30:00.000Z' }),
  kind: 'reportTicket',
  ticketId: 'check-1',
  report: { status: 'printed', isUndone: true },
};

it('reopens a tab for a pending undo of its check', () => {
  const tab = buildTab({ status: 'checkPrinted', checkPrintedAt: '2026-01-10T20:29:58+00:00' });

  expect(applyEntryToTab(tab, CHECK_UNDO, member).status).toBe('open');
});

it('keeps a check that was printed after a pending undo', () => {
  const tab = buildTab({ status: 'checkPrinted', checkPrintedAt: '2026-01-10T20:31:00+00:00' });

  expect(applyEntryToTab(tab, CHECK_UNDO, member).status).toBe('checkPrinted');
});
