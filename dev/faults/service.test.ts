import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import { getData } from '../../e2e/support/ApiSession';
import type { Floor } from '../../frontend/src/domain/floor';
import { Cluster } from '../cluster/Cluster';
import { waitUntil } from '../cluster/processes';
import { SEED } from './random';
import { MIN_ROUND_COUNT, runSimulation, type SimulationResult } from './simulation';

const SIMULATION_TIMEOUT_MS = 30 * 60_000;

let cluster: Cluster;
let result: SimulationResult;

before(
  async () => {
    cluster = await Cluster.start();
    result = await runSimulation(cluster);
  },
  { timeout: SIMULATION_TIMEOUT_MS },
);

after(() => cluster.stop());

async function countRows(tableAndCondition: string): Promise<number> {
  return (await cluster.queryRows(`SELECT FROM ${tableAndCondition}`)).length;
}

function indexRecords({ tables, unprintedTickets }: Floor) {
  return new Map([...tables, ...unprintedTickets].map((record) => [record.id, record]));
}

test(`the service has at least ${MIN_ROUND_COUNT} rounds`, () => {
  assert.ok(result.ledger.roundCount >= MIN_ROUND_COUNT);
});

test('the service covers every kind of write and failure', async (context) => {
  const counts = {
    rounds: result.ledger.roundCount,
    transfers: await countRows('transfer_logs'),
    cancellations: await countRows("tab_lines WHERE status = 'cancelled'"),
    calls: await countRows('waiter_calls'),
    lostResponses: result.phones.reduce((sum, phone) => sum + phone.lostResponseCount, 0),
    failedTickets: await countRows("kitchen_tickets WHERE status = 'failed'"),
  };
  context.diagnostic(JSON.stringify({ seed: SEED, ...counts }));

  assert.ok(Object.values(counts).every((count) => count > 0));
});

test('every line is stored with the quantity that was sent', async () => {
  const rows = await cluster.queryRows<{ note: string; qty: number }>(
    'SELECT note, sum(qty) AS qty FROM tab_lines GROUP BY note',
  );

  const storedQuantities = new Map(rows.map(({ note, qty }) => [note, qty]));
  const mismatchedLines = Object.entries(result.ledger.quantitiesByNote).filter(
    ([note, qty]) => storedQuantities.get(note) !== qty,
  );
  assert.equal(mismatchedLines.length, 0);
});

test('each round has exactly one ticket', async () => {
  assert.equal(await countRows("kitchen_tickets WHERE kind = 'round'"), result.ledger.roundCount);
});

test('every ticket is printed, visibly failed or dismissed by a waiter', async () => {
  const tickets = await cluster.queryRows<{ id: string }>(
    "SELECT id FROM kitchen_tickets WHERE content -> 'lines' <> '[]' AND dismissed_by IS NULL",
  );
  const { unprintedTickets } = await getData(result.manager.client.GET('/tables'));

  const accountedIds = new Set(
    [...result.printer.printedTickets, ...unprintedTickets].map(({ id }) => id),
  );
  assert.deepEqual(
    tickets.filter(({ id }) => !accountedIds.has(id)),
    [],
  );
});

test('every second copy is marked REPRINT', () => {
  const { printedTickets } = result.printer;
  const printedIds = printedTickets.map(({ id }) => id);

  const secondCopies = printedTickets.filter(({ id }, index) => printedIds.indexOf(id) < index);

  assert.deepEqual(
    secondCopies.filter((ticket) => !ticket.isReprint),
    [],
  );
});

test("every phone ends with the server's state", async () => {
  async function hasConverged(): Promise<boolean> {
    const expectedRecords = indexRecords(await getData(result.manager.client.GET('/tables')));
    return result.phones.every(({ services }) =>
      isDeepStrictEqual(indexRecords(services.floorStore.getState()), expectedRecords),
    );
  }

  await assert.doesNotReject(waitUntil("every phone has the server's state", hasConverged));
});

for (const tableName of ['tab_lines', 'waiter_calls']) {
  test(`${tableName} are still created while Redis is stopped or frozen`, async () => {
    const counts = await Promise.all(
      result.redisOutages.map(({ start, end }) =>
        countRows(`${tableName} WHERE created_at BETWEEN '${start}' AND '${end}'`),
      ),
    );

    assert.deepEqual(
      counts.map((count) => count > 0),
      [true, true],
    );
  });
}

test('no request raises an unexpected exception', () => {
  const errorLines = cluster
    .readLog('gunicorn')
    .split('\n')
    .filter((line) => line.includes('unexpected exception'));

  assert.deepEqual(errorLines, []);
});
