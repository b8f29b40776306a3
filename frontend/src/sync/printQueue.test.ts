import { setServerReachable } from '../../test/connection';
import { buildLine, buildRound, buildTab } from '../../test/factories';
import { FakeKitchenPrinter } from '../../test/fakes/FakeKitchenPrinter';
import { createErrorResponse } from '../../test/fakes/FakeServer';
import { startServices, stopServices } from '../../test/services';
import {
  cancelFirstLine,
  getTab,
  listProblems,
  sendRound,
  startPhone,
  type TestPhone,
} from '../../test/testPhone';
import { acceptRounds, buildServerTicket, ROUNDS_ROUTE } from '../../test/tickets';
import { createPrintJob, MAX_RETRY_COUNT, RETRY_INTERVAL_MS } from '../domain/printJobs';
import { ACCEPTANCE_TIMEOUT_MS, EXCLUSIVE_PERIOD_MS } from '../domain/printSchedule';
import { PENDING_TIMEOUT_MS } from '../domain/unprintedTickets';
import { printCheck } from './orderActions';
import { dismissTickets, printTicketCopy, reprintTickets } from './printActions';

const ALL_RETRIES_MS = MAX_RETRY_COUNT * RETRY_INTERVAL_MS;

let phone: TestPhone;

beforeEach(async () => {
  phone = await startPhone();
  acceptRounds(phone.server);
});

async function applyToUnprintedTickets(action: typeof reprintTickets): Promise<void> {
  action(phone.services, phone.services.unprintedTicketsStore.getState());
  await jest.advanceTimersByTimeAsync(1);
}

it("prints a round with the server's round number", async () => {
  await sendRound(phone);

  expect(phone.printer.printedTickets).toMatchObject([{ round: 7, isReprint: false }]);
});

it('assigns the ticket to this device', async () => {
  await sendRound(phone);

  expect(phone.server.listRequestBodies(ROUNDS_ROUTE)).toMatchObject([
    { printingDeviceId: 'device-1' },
  ]);
});

it('removes the job once the server has its report', async () => {
  await sendRound(phone);

  expect(phone.services.ordersStore.getState()).toMatchObject({ outbox: [], printJobs: [] });
});

describe('a round without a response', () => {
  beforeEach(async () => {
    phone.server.setHandler(ROUNDS_ROUTE, () => new Promise(() => {}));
    await sendRound(phone);
  });

  it('does not print before the timeout', () => {
    expect(phone.printer.printedTickets).toEqual([]);
  });

  it('prints with a provisional round number after the timeout', async () => {
    await jest.advanceTimersByTimeAsync(ACCEPTANCE_TIMEOUT_MS);

    expect(phone.printer.printedTickets).toMatchObject([{ round: 1 }]);
  });
});

describe('a round without kitchen items', () => {
  beforeEach(async () => {
    await setServerReachable(phone.server, false);
    await sendRound(phone, { menuItemId: null, name: 'Lemonade', printToKitchen: false });
    await jest.advanceTimersByTimeAsync(PENDING_TIMEOUT_MS);
  });

  it('prints nothing', () => {
    expect(phone.printer.attemptCount).toBe(0);
  });

  it('shows no failure', () => {
    expect(listProblems(phone)).toEqual([]);
  });
});

it('prints one job at a time', async () => {
  phone.printer.printDurationMs = 1000;

  await sendRound(phone);
  await sendRound(phone);

  expect(phone.printer.attemptCount).toBe(1);
});

it('prints three first copies when three phones share a printer with one connection', async () => {
  const sharedPrinter = new FakeKitchenPrinter();
  sharedPrinter.printDurationMs = 1500;
  const phones = [phone, await startPhone(), await startPhone()];
  for (const { printer, server } of phones) {
    acceptRounds(server);
    printer.print = async (ticket) => {
      const printing = sharedPrinter.print(ticket);
      sharedPrinter.setFailure('unreachable');
      await printing;
      sharedPrinter.setFailure(null);
    };
  }

  for (const sender of phones) await sendRound(sender);
  await jest.advanceTimersByTimeAsync(ALL_RETRIES_MS);

  expect(sharedPrinter.printedTickets.map(({ isReprint }) => isReprint)).toEqual([
    false,
    false,
    false,
  ]);
});

describe('an offline round that syncs', () => {
  beforeEach(async () => {
    await setServerReachable(phone.server, false);
    await sendRound(phone);
    await setServerReachable(phone.server, true);
    await jest.advanceTimersByTimeAsync(PENDING_TIMEOUT_MS);
  });

  it('does not print again', () => {
    expect(phone.printer.printedTickets).toHaveLength(1);
  });

  it('reports its ticket as printed', () => {
    expect(phone.server.listRequestBodies(ROUNDS_ROUTE)).toMatchObject([
      { ticketReport: { status: 'printed' } },
    ]);
  });
});

it('marks the copy after a restart in mid-print as REPRINT', async () => {
  phone.printer.printDurationMs = 1000;
  await sendRound(phone);

  stopServices();
  await startServices(phone.adapters);

  expect(phone.printer.printedTickets).toMatchObject([{ isReprint: false }, { isReprint: true }]);
});

it.each([true, false])(
  'after a failure with mayHavePrinted %s, isReprint is the same',
  async (mayHavePrinted) => {
    phone.printer.setFailure('unreachable', { mayHavePrinted });
    await sendRound(phone);

    phone.printer.setFailure(null);
    await jest.advanceTimersByTimeAsync(RETRY_INTERVAL_MS);

    expect(phone.printer.printedTickets).toMatchObject([{ isReprint: mayHavePrinted }]);
  },
);

it('reports a check from the system dialog as printed', async () => {
  printCheck(phone.services, getTab(phone), false, { isAlreadyPrinted: true });
  await jest.advanceTimersByTimeAsync(1);

  expect(phone.server.listRequestBodies('POST /tabs/tab-1/check')).toMatchObject([
    { ticketReport: { status: 'printed' } },
  ]);
});

it('shows the failure of an extra copy', async () => {
  phone.printer.setFailure('paperOut');

  printTicketCopy(phone.services, 'tab-1', { ...buildServerTicket(), isReprint: true });
  await jest.advanceTimersByTimeAsync(ALL_RETRIES_MS);

  expect(listProblems(phone)).toEqual(['paperOut']);
});

describe('a CANCELLED slip whose round is pending on another phone', () => {
  beforeEach(async () => {
    const rounds = [buildRound({ ticketStatus: 'pending' })];
    phone = await startPhone({ tab: buildTab({ lines: [buildLine()], rounds }) });
    await cancelFirstLine(phone);
    await jest.advanceTimersByTimeAsync(PENDING_TIMEOUT_MS);
  });

  it('does not print', () => {
    expect(phone.printer.attemptCount).toBe(0);
  });

  it('shows as timed out', () => {
    expect(listProblems(phone)).toEqual(['timedOut']);
  });
});

it.each([
  [EXCLUSIVE_PERIOD_MS - 1000, false],
  [EXCLUSIVE_PERIOD_MS, true],
])('a slip that was blocked for %d ms prints with isReprint %s', async (delayMs, isReprint) => {
  const slip = { kind: 'cancellation', precedingTicketId: 'round-0' } as const;
  const roundTicket = buildServerTicket({ id: 'round-0', printingDeviceId: 'device-2' });
  phone.server.snapshot.unprintedTickets = [roundTicket];
  phone.server.emitEvent('ticket.changed', roundTicket);
  phone.server.setHandler('GET /tickets/round-1', () => buildServerTicket(slip));
  phone.services.ordersStore.setState({ printJobs: [createPrintJob(buildServerTicket(slip))] });
  await jest.advanceTimersByTimeAsync(delayMs);

  phone.server.emitEvent('ticket.changed', { ...roundTicket, status: 'printed', revision: 3 });
  await jest.advanceTimersByTimeAsync(1);

  expect(phone.printer.printedTickets).toMatchObject([{ kind: 'cancellation', isReprint }]);
});

it('marks a copy as REPRINT once other phones show its missing permission', async () => {
  phone.printer.setFailure('permissionDenied');
  await sendRound(phone);

  phone.printer.setFailure(null);
  await jest.advanceTimersByTimeAsync(RETRY_INTERVAL_MS);

  expect(phone.printer.printedTickets).toMatchObject([{ isReprint: true }]);
});

describe('while the printer is off', () => {
  let ticketId: string;

  beforeEach(async () => {
    phone.printer.setFailure('unreachable');
    ticketId = await sendRound(phone);
  });

  it('shows no failure before the last retry', async () => {
    await jest.advanceTimersByTimeAsync(ALL_RETRIES_MS - 100);

    expect(listProblems(phone)).toEqual([]);
  });

  it('reports the failure after the third retry', async () => {
    await jest.advanceTimersByTimeAsync(ALL_RETRIES_MS);

    expect(phone.server.listRequestBodies(`PATCH /tickets/${ticketId}`)).toMatchObject([
      { status: 'failed', attempts: 4, failureCause: 'unreachable' },
    ]);
  });

  it('marks a requested copy as REPRINT', async () => {
    await jest.advanceTimersByTimeAsync(ALL_RETRIES_MS);
    phone.printer.setFailure(null);

    await applyToUnprintedTickets(reprintTickets);

    expect(phone.printer.printedTickets).toMatchObject([{ id: ticketId, isReprint: true }]);
  });

  it('reports a dismissal', async () => {
    await applyToUnprintedTickets(dismissTickets);

    expect(phone.server.listRequestBodies(`PATCH /tickets/${ticketId}`)).toMatchObject([
      { isDismissed: true },
    ]);
  });

  it('fails without further retries once the printer is forgotten', async () => {
    phone.services.kitchenPrinter.forgetPrinter();

    await jest.advanceTimersByTimeAsync(RETRY_INTERVAL_MS);

    expect(listProblems(phone)).toEqual(['noPrinter']);
  });

  it.each([{ status: 'printed' }, { dismissedBy: 'member-2' }] as const)(
    'stops when another phone reports %j',
    async (changes) => {
      phone.printer.setFailure(null);

      phone.server.emitEvent(
        'ticket.changed',
        buildServerTicket({ id: ticketId, revision: 9, ...changes }),
      );
      await jest.advanceTimersByTimeAsync(ALL_RETRIES_MS);

      expect(phone.printer.printedTickets).toEqual([]);
    },
  );
});

describe('a CANCELLED slip', () => {
  beforeEach(async () => {
    await setServerReachable(phone.server, false);
    phone.printer.setFailure('unreachable');
    await sendRound(phone);
  });

  it('follows a ticket that is waiting for a retry', async () => {
    phone.printer.setFailure(null);

    await cancelFirstLine(phone);
    await jest.advanceTimersByTimeAsync(RETRY_INTERVAL_MS);

    expect(phone.printer.printedTickets).toMatchObject([
      { kind: 'round' },
      { kind: 'cancellation' },
    ]);
  });

  it('follows the reprint of a failed ticket', async () => {
    await jest.advanceTimersByTimeAsync(ALL_RETRIES_MS);
    phone.printer.setFailure(null);

    await cancelFirstLine(phone);
    await applyToUnprintedTickets(reprintTickets);

    expect(phone.printer.printedTickets).toMatchObject([
      { kind: 'round' },
      { kind: 'cancellation' },
    ]);
  });
});

describe('after a minute without the Bluetooth permission', () => {
  let ticketRoute: string;

  beforeEach(async () => {
    phone.printer.setFailure('permissionDenied');
    ticketRoute = `/tickets/${await sendRound(phone)}`;
    await jest.advanceTimersByTimeAsync(60_000);
  });

  it('the ticket is pending with no attempt used', () => {
    expect(phone.server.listRequestBodies(`PATCH ${ticketRoute}`)).toMatchObject([
      { status: 'pending', attempts: 0, failureCause: 'permissionDenied' },
    ]);
  });

  it.each([
    ['still pending', [{ isReprint: true }], () => buildServerTicket()],
    ['not stored', [{ isReprint: false }], () => createErrorResponse(404, 'not_found')],
    ['printed', [], () => buildServerTicket({ status: 'printed' })],
    ['unknown', [{ isReprint: true }], () => createErrorResponse(500, 'internal_error')],
  ])(
    'a ticket that is %s on the server prints as %j once it is granted',
    async (_status, expectedTickets, handler) => {
      phone.server.setHandler(`GET ${ticketRoute}`, handler);

      phone.printer.setFailure(null);
      await jest.advanceTimersByTimeAsync(RETRY_INTERVAL_MS);

      expect(phone.printer.printedTickets).toMatchObject(expectedTickets);
    },
  );
});
