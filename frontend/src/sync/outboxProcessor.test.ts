import {
  buildMember,
  buildRoundEntry,
  buildSnapshot,
  buildTab,
  buildTable,
} from '../../test/factories';
import { createErrorResponse } from '../../test/fakes/FakeServer';
import { createFakeAdapters } from '../../test/fakes/adapters';
import { startServices, stopServices } from '../../test/services';
import { ROUNDS_ROUTE } from '../../test/tickets';
import { waitForDelay } from '../adapters/timers';
import { REQUEST_TIMEOUT_MS } from '../api/client';
import { createOrdersStore } from '../stores/ordersStore';
import { enqueueEntry } from './orderActions';
import { MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS } from './outboxProcessor';

const CHANGE_SET = { tables: [buildTable({ tab: buildTab(), revision: 2 })], tickets: [] };

async function enqueueRound(handleRound: () => unknown) {
  const adapters = createFakeAdapters({
    snapshot: buildSnapshot([buildTable({ tab: buildTab() })]),
  });
  adapters.network.setHandler(ROUNDS_ROUTE, handleRound);
  const services = await startServices(adapters);
  const entry = buildRoundEntry();
  enqueueEntry(services, entry);
  await jest.advanceTimersByTimeAsync(1);
  return { adapters, server: adapters.network, services, entry };
}

it('removes an entry that the server accepted', async () => {
  const { services } = await enqueueRound(() => CHANGE_SET);

  expect(services.ordersStore.getState().outbox).toEqual([]);
});

it('stores the response before it removes the entry', async () => {
  const { adapters, server } = await enqueueRound(() => CHANGE_SET);

  stopServices();
  server.isReachable = false;
  const restartedServices = await startServices(adapters);

  expect(restartedServices.floorStore.getState().tables).toEqual(CHANGE_SET.tables);
});

it.each([429, 500, 503])('retries after status %i with the same ID', async (status) => {
  const { server, entry } = await enqueueRound(() => createErrorResponse(status, 'unavailable'));

  await jest.advanceTimersByTimeAsync(MIN_RETRY_DELAY_MS);

  expect(server.listRequestBodies(ROUNDS_ROUTE)).toMatchObject([
    { id: entry.id },
    { id: entry.id },
  ]);
});

it('retries after the request timeout', async () => {
  const { server } = await enqueueRound(() => new Promise(() => {}));

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS + MIN_RETRY_DELAY_MS);

  expect(server.listRequestBodies(ROUNDS_ROUTE)).toHaveLength(2);
});

it('caps the retry delay after a long outage', async () => {
  const { server, services } = await enqueueRound(() => createErrorResponse(500, 'internal_error'));
  await jest.advanceTimersByTimeAsync(10 * 60_000);

  server.setHandler(ROUNDS_ROUTE, () => CHANGE_SET);
  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

  expect(services.ordersStore.getState().outbox).toEqual([]);
});

it("defers a tab's entry while an earlier one is pending", async () => {
  const { server, services, entry } = await enqueueRound(() => new Promise(() => {}));

  enqueueEntry(services, buildRoundEntry());
  await jest.advanceTimersByTimeAsync(MIN_RETRY_DELAY_MS);

  expect(server.listRequestBodies(ROUNDS_ROUTE)).toMatchObject([{ id: entry.id }]);
});

it("sends another tab's entry while one tab's is pending", async () => {
  const { server, services } = await enqueueRound(() => new Promise(() => {}));

  enqueueEntry(services, buildRoundEntry({ tab: buildTab({ id: 'tab-2' }) }));
  await jest.advanceTimersByTimeAsync(1);

  expect(server.listRequestBodies('POST /tabs/tab-2/rounds')).toHaveLength(1);
});

it.each([
  ['a conflict', 'rejected', () => createErrorResponse(409, 'table_changed')],
  ['an expired token', 'pending', () => createErrorResponse(401, 'unauthorized')],
  ["a captive portal's 403", 'pending', () => new Response('<html>', { status: 403 })],
  ["a captive portal's 200", 'pending', () => new Response('<html>')],
])('after %s the entry is %s', async (_cause, expectedStatus, handleRound) => {
  const { services } = await enqueueRound(handleRound);

  expect(services.ordersStore.getState().outbox).toMatchObject([{ status: expectedStatus }]);
});

it('shows a round that the server accepted while the first snapshot was in flight', async () => {
  const responseDelayMs = 1000;
  const adapters = createFakeAdapters({
    snapshot: buildSnapshot([buildTable({ tab: buildTab() })]),
  });
  const server = adapters.network;
  server.setHandler('GET /tables', async () => {
    const { snapshot } = server;
    await waitForDelay(responseDelayMs);
    return snapshot;
  });
  server.setHandler(ROUNDS_ROUTE, () => {
    server.snapshot = buildSnapshot(CHANGE_SET.tables, { revision: 2 });
    return CHANGE_SET;
  });
  createOrdersStore(adapters.storage, buildMember()).setState({ outbox: [buildRoundEntry()] });

  const { floorStore } = await startServices(adapters);
  await jest.advanceTimersByTimeAsync(responseDelayMs);

  expect(floorStore.getState().tables).toEqual(CHANGE_SET.tables);
});

it('logs a storage failure after a delivery', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const storageError = new Error('disk full');
  const { adapters } = await enqueueRound(() => waitForDelay(100).then(() => CHANGE_SET));
  jest.spyOn(adapters.storage, 'setItem').mockImplementationOnce(() => {
    throw storageError;
  });

  await jest.advanceTimersByTimeAsync(100);

  expect(logError).toHaveBeenCalledWith(expect.any(String), storageError);
});
