import { act, screen } from '@testing-library/react-native';
import { setServerReachable } from '../../../test/connection';
import {
  buildLine,
  buildSnapshot,
  buildTab,
  buildTable,
  SERVICE_TIME,
} from '../../../test/factories';
import type { FakeServer } from '../../../test/fakes/FakeServer';
import { advanceTime, pressControl, renderScreen } from '../../../test/renderApp';
import { acceptRounds, buildServerTicket, ROUNDS_ROUTE } from '../../../test/tickets';
import { waitForDelay } from '../../adapters/timers';
import { REQUEST_TIMEOUT_MS } from '../../api/client';
import type { Tab, Ticket } from '../../api/types';
import { toastStore } from '../../stores/toastStore';
import { MAX_RETRY_DELAY_MS } from '../../sync/outboxProcessor';

const CLOSE_ROUTE = 'POST /tabs/tab-1/close';
const CHECK_WARNING = 'The check has not been printed';
const PRINTED_CHECK: Partial<Tab> = { status: 'checkPrinted', checkPrintedAt: SERVICE_TIME };
const FAILED_CHECK = buildServerTicket({
  kind: 'check',
  status: 'failed',
  createdAt: SERVICE_TIME,
});
const RESPONSE_DELAY_MS = 1000;

async function renderTab(
  overrides: Partial<Tab> = {},
  unprintedTickets: Ticket[] = [],
): Promise<FakeServer> {
  const tab = buildTab({ lines: [buildLine()], ...overrides });
  const snapshot = buildSnapshot([buildTable({ tab })], { unprintedTickets });
  return (await renderScreen('TabDetail', { tabId: tab.id }, { snapshot })).network;
}

it('warns if no check was requested', async () => {
  await renderTab();

  await pressControl('Close tab');

  expect(screen.getByText(CHECK_WARNING)).toBeOnTheScreen();
});

it('warns if the check failed to print', async () => {
  await renderTab(PRINTED_CHECK, [FAILED_CHECK]);

  await pressControl('Close tab');

  expect(screen.getByText(CHECK_WARNING)).toBeOnTheScreen();
});

it('warns while the dismissal of a failed check has not reached the server', async () => {
  await renderTab(PRINTED_CHECK, [FAILED_CHECK]);
  await pressControl('Not needed');

  await pressControl('Close tab');

  expect(screen.getByText(CHECK_WARNING)).toBeOnTheScreen();
});

it('does not warn after the check printed', async () => {
  await renderTab(PRINTED_CHECK);

  await pressControl('Close tab');

  expect(screen.queryByText(CHECK_WARNING)).not.toBeOnTheScreen();
});

it('warns about an unprinted kitchen ticket', async () => {
  await renderTab(PRINTED_CHECK, [buildServerTicket()]);

  await pressControl('Close tab');

  expect(screen.getByText('1 kitchen ticket has not printed')).toBeOnTheScreen();
});

it('closes an empty tab as "No order"', async () => {
  const server = await renderTab({ lines: [] });

  await pressControl('Close tab');
  await pressControl('Close T1 · No order');

  expect(server.listRequestBodies(CLOSE_ROUTE)).toMatchObject([{ expectedTab: { itemCount: 0 } }]);
});

it('refuses to close while offline', async () => {
  const server = await renderTab();
  await act(() => setServerReachable(server, false));

  await pressControl('Close tab');

  expect(screen.getByText('Closing a tab needs a connection')).toBeOnTheScreen();
});

it('shows one toast if the event of the close precedes its response', async () => {
  const server = await renderTab();
  const freeTable = buildTable({ revision: 2 });
  server.setHandler('GET /tabs/tab-1', () => buildTab({ status: 'closed' }));
  server.setHandler(CLOSE_ROUTE, async () => {
    await waitForDelay(RESPONSE_DELAY_MS);
    return { tables: [freeTable], tickets: [] };
  });
  const messages = new Set<string>();
  const unsubscribe = toastStore.subscribe(({ toast }) => toast && messages.add(toast.message));

  await pressControl('Close tab');
  await pressControl('Close T1 · $22.00');
  act(() => server.emitEvent('table.changed', freeTable));
  await advanceTime();
  await advanceTime(RESPONSE_DELAY_MS);
  await advanceTime();
  unsubscribe();

  expect([...messages]).toEqual(['Closed T1 · $22.00']);
});

describe('with a draft', () => {
  let server: FakeServer;

  beforeEach(async () => {
    server = await renderTab();
    await pressControl('Repeat round 1');
    await pressControl('Close tab');
  });

  describe('after Discard', () => {
    beforeEach(async () => {
      await pressControl('Discard');
      await pressControl('Close T1 · $22.00');
    });

    it('sends no round', () => {
      expect(server.listRequestBodies(ROUNDS_ROUTE)).toEqual([]);
    });

    it('closes at the total of the sent lines', () => {
      expect(server.listRequestBodies(CLOSE_ROUTE)).toHaveLength(1);
    });
  });

  describe('after Send and continue', () => {
    beforeEach(async () => {
      await pressControl('Send and continue');
      await pressControl('Close T1 · $44.00');
    });

    it('does not close while the round is pending', () => {
      expect(server.listRequestBodies(CLOSE_ROUTE)).toEqual([]);
    });

    it('closes once the server has the round', async () => {
      acceptRounds(server);

      await advanceTime(MAX_RETRY_DELAY_MS);

      expect(server.listRequestBodies(CLOSE_ROUTE)).toHaveLength(1);
    });

    it('shows an error if the pending round exceeds the timeout', async () => {
      await advanceTime(REQUEST_TIMEOUT_MS);

      expect(screen.getByText(/^No answer from the server/)).toBeOnTheScreen();
    });
  });
});
