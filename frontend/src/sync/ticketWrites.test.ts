import { setServerReachable } from '../../test/connection';
import { buildLine, buildTab, buildTable } from '../../test/factories';
import { createErrorResponse } from '../../test/fakes/FakeServer';
import {
  cancelFirstLine,
  getTab,
  sendRound,
  startPhone,
  type TestPhone,
} from '../../test/testPhone';
import { acceptRounds, buildServerTicket, ROUNDS_ROUTE } from '../../test/tickets';
import { findTable } from '../domain/floor';
import { RETRY_INTERVAL_MS } from '../domain/printJobs';
import { ACCEPTANCE_TIMEOUT_MS } from '../domain/printSchedule';
import {
  listRejectionNotices,
  listUnassignedOrders,
  type UnassignedOrder,
} from '../domain/unassignedOrders';
import { printCheck } from './orderActions';
import { assignOrder, cancelOrder } from './unassignedOrderActions';

let phone: TestPhone;

function rejectRequests(route: string): void {
  phone.server.setHandler(route, () => createErrorResponse(409, 'table_changed'));
}

function getUnassignedOrder(): UnassignedOrder {
  const [order] = listUnassignedOrders(phone.services.ordersStore.getState().outbox, []);
  if (!order) throw new Error('the outbox has no unassigned order');
  return order;
}

async function assignOrderToTable(tableId: string): Promise<void> {
  const table = findTable(phone.services.floorStore.getState(), tableId);
  if (!table) throw new Error(`table ${tableId} does not exist`);
  acceptRounds(phone.server);
  assignOrder(phone.services, getUnassignedOrder(), table);
  await jest.advanceTimersByTimeAsync(ACCEPTANCE_TIMEOUT_MS);
}

async function cancelUnassignedOrder(): Promise<void> {
  cancelOrder(phone.services, getUnassignedOrder());
  await jest.advanceTimersByTimeAsync(ACCEPTANCE_TIMEOUT_MS);
}

describe('a round that printed offline', () => {
  beforeEach(async () => {
    phone = await startPhone();
    await setServerReachable(phone.server, false);
    await sendRound(phone, { qty: 3 });
    rejectRequests(ROUNDS_ROUTE);
  });

  describe('when it is rejected and put on the same table', () => {
    beforeEach(async () => {
      await setServerReachable(phone.server, true);
      await assignOrderToTable('table-1');
    });

    it('does not print again', () => {
      expect(phone.printer.printedTickets).toHaveLength(1);
    });

    it('is resent with the status printed', () => {
      expect(phone.server.listRequestBodies(ROUNDS_ROUTE)[1]).toMatchObject({
        ticketReport: { status: 'printed' },
      });
    });
  });

  it('gets a MOVED slip when it is rejected and put on another table', async () => {
    await setServerReachable(phone.server, true);

    await assignOrderToTable('table-2');

    expect(phone.printer.printedTickets).toMatchObject([
      { kind: 'round' },
      { kind: 'transfer', content: { fromTableLabel: 'T1', tableLabel: 'T2' } },
    ]);
  });

  it('gets a MOVED slip when its tab has moved meanwhile', async () => {
    acceptRounds(phone.server, { content: { ...buildServerTicket().content, tableLabel: 'T2' } });

    await setServerReachable(phone.server, true);

    expect(phone.printer.printedTickets).toMatchObject([{ kind: 'round' }, { kind: 'transfer' }]);
  });

  it('prints again, marked REPRINT, when its tab got an allergy note meanwhile', async () => {
    acceptRounds(phone.server, {
      content: { ...buildServerTicket().content, allergyNote: 'nuts' },
    });

    await setServerReachable(phone.server, true);

    expect(phone.printer.printedTickets[1]).toMatchObject({
      isReprint: true,
      content: { allergyNote: 'nuts' },
    });
  });

  it('gets a CANCELLED slip for its remaining quantity when it is rejected and cancelled', async () => {
    await cancelFirstLine(phone);
    await setServerReachable(phone.server, true);

    await cancelUnassignedOrder();

    expect(phone.printer.printedTickets.slice(1)).toMatchObject([
      { kind: 'cancellation', content: { lines: [{ qty: 1 }] } },
      { kind: 'cancellation', content: { lines: [{ qty: 2 }] } },
    ]);
  });
});

describe('a round that was rejected before it printed', () => {
  beforeEach(async () => {
    phone = await startPhone();
    rejectRequests(ROUNDS_ROUTE);
    await sendRound(phone);
    await jest.advanceTimersByTimeAsync(ACCEPTANCE_TIMEOUT_MS);
  });

  it('prints once, for the table that it is put on', async () => {
    await assignOrderToTable('table-2');

    expect(phone.printer.printedTickets).toMatchObject([
      { kind: 'round', content: { tableLabel: 'T2' } },
    ]);
  });

  it('prints nothing when it is cancelled', async () => {
    await cancelUnassignedOrder();

    expect(phone.printer.printedTickets).toEqual([]);
  });
});

it.each([{ tableLabel: 'T9' }, { allergyNote: 'nuts' }])(
  "prints a delayed round with its tab's later change %j",
  async (changes) => {
    phone = await startPhone();
    acceptRounds(phone.server);
    phone.printer.setFailure('unreachable');
    await sendRound(phone);

    phone.server.emitEvent('table.changed', buildTable({ tab: buildTab(changes), revision: 9 }));
    phone.printer.setFailure(null);
    await jest.advanceTimersByTimeAsync(RETRY_INTERVAL_MS);

    expect(phone.printer.printedTickets).toMatchObject([{ content: changes }]);
  },
);

it('clears the seats of a rejected round that is put on another occupied table', async () => {
  phone = await startPhone();
  rejectRequests(ROUNDS_ROUTE);
  await sendRound(phone, { seat: 1 });
  const otherTab = buildTab({ id: 'tab-2', tableId: 'table-2' });
  phone.server.emitEvent('table.changed', buildTable({ tab: otherTab, revision: 2 }));

  await assignOrderToTable('table-2');

  expect(phone.server.listRequestBodies('POST /tabs/tab-2/rounds')[0]).toMatchObject({
    lines: [{ seat: null }],
  });
});

describe('on a tab with a printed round', () => {
  beforeEach(async () => {
    phone = await startPhone({ tab: buildTab({ lines: [buildLine()] }) });
    rejectRequests('POST /lines/line-1/cancel');
    rejectRequests('POST /tabs/tab-1/check');
  });

  it('a rejected cancellation prints no slip', async () => {
    await cancelFirstLine(phone);
    await jest.advanceTimersByTimeAsync(ACCEPTANCE_TIMEOUT_MS);

    expect(phone.printer.printedTickets).toEqual([]);
  });

  it.each([
    ['printed offline', 1, false],
    ['never printed', 0, true],
  ])(
    'a rejected check that %s leaves %i notices',
    async (_description, noticeCount, isReachable) => {
      await setServerReachable(phone.server, isReachable);
      printCheck(phone.services, getTab(phone), false);
      await jest.advanceTimersByTimeAsync(1);

      await setServerReachable(phone.server, true);

      expect(listRejectionNotices(phone.services.ordersStore.getState().outbox)).toHaveLength(
        noticeCount,
      );
    },
  );
});
