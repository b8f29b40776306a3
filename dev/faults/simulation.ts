import { setTimeout as sleep } from 'node:timers/promises';
import { ApiSession, getData } from '../../e2e/support/ApiSession';
import { FakeKitchenPrinter, pairFakePrinter } from '../../frontend/test/fakes/FakeKitchenPrinter';
import type { Cluster } from '../cluster/Cluster';
import { waitUntil } from '../cluster/processes';
import { SimulatedPhone } from './SimulatedPhone';
import { SimulatedWaiter, type OrderLedger } from './SimulatedWaiter';
import {
  injectPhoneFaults,
  injectPrinterFaults,
  injectServerFaults,
  type TimeRange,
} from './faults';
import { SeededRandom } from './random';

export const MIN_ROUND_COUNT = 2000;
const PHONE_COUNT = 12;
const PAIRED_PHONE_COUNT = 10;
const SETTLE_TIMEOUT_MS = 240_000;

export interface SimulationResult {
  ledger: OrderLedger;
  manager: ApiSession;
  phones: SimulatedPhone[];
  printer: FakeKitchenPrinter;
  redisOutages: TimeRange[];
}

/** Runs a service under faults, then lets the phones settle without any. */
export async function runSimulation(cluster: Cluster): Promise<SimulationResult> {
  const [tokens] = await cluster.seedRestaurants({
    memberCount: PHONE_COUNT,
    tableCount: 40,
    itemCount: 40,
  });
  const api = await cluster.startApi();
  const manager = new ApiSession(tokens[0], api.url);
  const printer = Object.assign(new FakeKitchenPrinter(), { printDurationMs: 20 });
  const phones = await Promise.all(
    tokens.map((token, index) => startPhone(api.url, token, index, printer)),
  );
  const ledger: OrderLedger = { roundCount: 0, quantitiesByNote: {} };
  const waiters = phones.map(
    (phone, index) => new SimulatedWaiter(phone, ledger, new SeededRandom(`waiter.${index}`)),
  );

  let areFaultsDone = false;
  const isRunning = (): boolean => !areFaultsDone || ledger.roundCount < MIN_ROUND_COUNT;
  const faults = Promise.all([
    injectServerFaults(cluster, api),
    injectPrinterFaults(printer),
  ]).finally(() => (areFaultsDone = true));
  const [[redisOutages]] = await Promise.all([
    faults,
    runGuests(manager, isRunning),
    ...waiters.map((waiter, index) =>
      runWaiter(waiter, new SeededRandom(`delay.${index}`), isRunning),
    ),
    ...phones.map((phone, index) =>
      injectPhoneFaults(phone, new SeededRandom(`phone.${index}`), isRunning),
    ),
  ]);

  await waitUntil(
    'every outbox is empty and no ticket can print',
    async () => {
      waiters.forEach((waiter) => waiter.resolveRejections());
      if (phones.some((phone) => phone.services.ordersStore.getState().outbox.length > 0))
        return false;
      const { unprintedTickets } = await getData(manager.client.GET('/tables'));
      // A CANCELLED slip stays pending for as long as its round's ticket is failed.
      const unprintedIds = new Set<string | null>(unprintedTickets.map(({ id }) => id));
      return unprintedTickets.every(
        (ticket) => ticket.status === 'failed' || unprintedIds.has(ticket.precedingTicketId),
      );
    },
    SETTLE_TIMEOUT_MS,
  );
  return { ledger, manager, phones, printer, redisOutages };
}

async function startPhone(
  apiUrl: string,
  token: string,
  phoneIndex: number,
  printer: FakeKitchenPrinter,
): Promise<SimulatedPhone> {
  const { member, restaurant } = await getData(new ApiSession(token, apiUrl).client.GET('/me'));
  if (!member || !restaurant) throw new Error(`the user of phone ${phoneIndex} has no membership`);
  const random = new SeededRandom(`network.${phoneIndex}`);
  const phone = new SimulatedPhone({
    apiUrl,
    token,
    membership: { member, restaurant },
    printer,
    random,
  });
  if (phoneIndex < PAIRED_PHONE_COUNT) pairFakePrinter(phone.disk);
  phone.restartApp();
  return phone;
}

async function runWaiter(
  waiter: SimulatedWaiter,
  random: SeededRandom,
  isRunning: () => boolean,
): Promise<void> {
  while (isRunning()) {
    await waiter.performAction();
    await sleep(random.drawInteger(100, 500));
  }
}

async function runGuests({ client }: ApiSession, isRunning: () => boolean): Promise<void> {
  const random = new SeededRandom('guests');
  const { qrCodes } = await getData(client.GET('/tables/qr-codes'));
  while (isRunning()) {
    const token = random.drawItem(qrCodes)?.callToken ?? '';
    // A guest's request fails when its worker is killed.
    await Promise.allSettled([client.POST('/public/call', { body: { token } }), sleep(400)]);
  }
}
