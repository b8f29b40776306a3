import { buildSnapshot, buildTable } from '../../test/factories';
import { buildServerTicket } from '../../test/tickets';
import { advanceRevision, applyChangeSet } from './snapshot';

it('replaces a table with a newer revision', () => {
  const newerTable = buildTable({ revision: 2, label: 'T9' });

  const snapshot = applyChangeSet(buildSnapshot(), { tables: [newerTable], tickets: [] });

  expect(snapshot.tables).toEqual([newerTable]);
});

it('keeps a newer table when an older event arrives late', () => {
  const newerTable = buildTable({ revision: 3 });

  const snapshot = applyChangeSet(buildSnapshot([newerTable]), {
    tables: [buildTable({ revision: 2 })],
    tickets: [],
  });

  expect(snapshot.tables).toEqual([newerTable]);
});

it('does not restore a deleted table from an event older than the snapshot', () => {
  const snapshot = applyChangeSet(buildSnapshot([], { revision: 5 }), {
    tables: [buildTable({ revision: 4 })],
    tickets: [],
  });

  expect(snapshot.tables).toEqual([]);
});

it.each([
  ['advances to a revision whose records it has', 2, 2, 2],
  ['does not advance past a missed event', 1, 2, 1],
  ['does not advance past a missed revision', 3, 3, 1],
])('%s', (_behavior, tableRevision, completedRevision, expectedRevision) => {
  const snapshot = buildSnapshot([buildTable({ revision: tableRevision })], { revision: 1 });
  const event = { revision: completedRevision, tableIds: ['table-1'], ticketIds: [] };

  expect(advanceRevision(snapshot, event).revision).toBe(expectedRevision);
});

it('removes a printed ticket when its revision completes', () => {
  const unprintedTickets = [buildServerTicket({ status: 'printed', revision: 2 })];
  const snapshot = buildSnapshot([], { revision: 1, unprintedTickets });
  const event = { revision: 2, tableIds: [], ticketIds: ['round-1'] };

  expect(advanceRevision(snapshot, event).unprintedTickets).toEqual([]);
});
