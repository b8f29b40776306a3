import {
  buildDraft,
  buildDraftLine,
  buildSnapshot,
  buildTab,
  buildTable,
} from '../../test/factories';
import { createFakeAdapters } from '../../test/fakes/adapters';
import { startServices } from '../../test/services';
import { setDraft } from '../stores/ordersStore';
import { SNAPSHOT_POLL_INTERVAL_MS } from './liveSync';

const RENAMED_TABLE = buildTable({ label: 'T9', revision: 3 });

async function startPhone(snapshot = buildSnapshot()) {
  const adapters = createFakeAdapters({ snapshot });
  const services = await startServices(adapters);
  return {
    server: adapters.network,
    services,
    getTables: () => services.floorStore.getState().tables,
  };
}

it('applies a table.changed event', async () => {
  const { server, getTables } = await startPhone();

  server.emitEvent('table.changed', RENAMED_TABLE);

  expect(getTables()).toEqual([RENAMED_TABLE]);
});

it('repairs a missed event at the next poll', async () => {
  const { server, getTables } = await startPhone();
  server.snapshot = buildSnapshot([RENAMED_TABLE], { revision: 3 });

  await jest.advanceTimersByTimeAsync(SNAPSHOT_POLL_INTERVAL_MS);

  expect(getTables()).toEqual([RENAMED_TABLE]);
});

it.each([
  ['postpones the poll after the next revision', 2, 1],
  ['polls on time after a gap in the revisions', 3, 2],
])('%s', async (_behavior, revision, expectedRequestCount) => {
  const { server } = await startPhone();
  await jest.advanceTimersByTimeAsync(SNAPSHOT_POLL_INTERVAL_MS / 2);

  server.emitEvent('revision.completed', { revision, tableIds: [], ticketIds: [] });
  await jest.advanceTimersByTimeAsync(SNAPSHOT_POLL_INTERVAL_MS / 2);

  expect(server.listRequestBodies('GET /tables')).toHaveLength(expectedRequestCount);
});

it('refetches when the socket reconnects', async () => {
  const { server, getTables } = await startPhone();
  server.snapshot = buildSnapshot([RENAMED_TABLE], { revision: 3 });

  server.emitConnectionEvent('connect');
  await jest.advanceTimersByTimeAsync(1);

  expect(getTables()).toEqual([RENAMED_TABLE]);
});

it('keeps an event that arrives while an older snapshot is in flight', async () => {
  const { server, getTables } = await startPhone();
  server.setHandler('GET /tables', () => {
    server.emitEvent('table.changed', RENAMED_TABLE);
    return buildSnapshot([buildTable({ revision: 2 })], { revision: 2 });
  });

  await jest.advanceTimersByTimeAsync(SNAPSHOT_POLL_INTERVAL_MS);

  expect(getTables()).toEqual([RENAMED_TABLE]);
});

it('accepts the lower revisions of a server that was restored from a backup', async () => {
  const { server, getTables } = await startPhone(buildSnapshot([RENAMED_TABLE], { revision: 3 }));
  server.snapshot = buildSnapshot();

  await jest.advanceTimersByTimeAsync(SNAPSHOT_POLL_INTERVAL_MS);

  expect(getTables()).toEqual(server.snapshot.tables);
});

it('keeps the cached snapshot on a 304', async () => {
  const { server, getTables } = await startPhone();
  server.setHandler('GET /tables', () => new Response(null, { status: 304 }));

  await jest.advanceTimersByTimeAsync(SNAPSHOT_POLL_INTERVAL_MS);

  expect(getTables()).toEqual(server.snapshot.tables);
});

it('leaves a draft intact on a refetch', async () => {
  const { server, services } = await startPhone(buildSnapshot([buildTable({ tab: buildTab() })]));
  const draft = buildDraft([buildDraftLine()]);
  services.ordersStore.setState((state) => setDraft(state, draft));
  server.snapshot = buildSnapshot([buildTable({ tab: buildTab({ guests: 5 }), revision: 2 })], {
    revision: 2,
  });

  await jest.advanceTimersByTimeAsync(SNAPSHOT_POLL_INTERVAL_MS);

  expect(services.ordersStore.getState().drafts).toEqual([draft]);
});
