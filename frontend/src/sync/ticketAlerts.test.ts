import { sendRound, startPhone, type TestPhone } from '../../test/testPhone';
import {
  acceptRounds,
  buildServerTicket,
  buildTicketChangeSet,
  ROUNDS_ROUTE,
} from '../../test/tickets';
import type { Schemas } from '../api/types';
import { MAX_RETRY_COUNT, RETRY_INTERVAL_MS } from '../domain/printJobs';
import { PENDING_TIMEOUT_MS } from '../domain/unprintedTickets';
import { SCHEDULED_ALERT_DELAY_MS } from './ticketAlerts';

const ALERT_TIMEOUT_MS = PENDING_TIMEOUT_MS + SCHEDULED_ALERT_DELAY_MS;

let phone: TestPhone;

beforeEach(async () => {
  phone = await startPhone();
  acceptRounds(phone.server);
});

describe('a ticket that is being retried', () => {
  let ticketId: string;

  beforeEach(async () => {
    phone.printer.setFailure('paperOut');
    ticketId = await sendRound(phone);
  });

  async function exhaustRetriesWhileLocked(): Promise<void> {
    phone.adapters.alerts.deactivateApp();
    await jest.advanceTimersByTimeAsync(MAX_RETRY_COUNT * RETRY_INTERVAL_MS);
  }

  it('notifies a locked phone of its failure and the cause', async () => {
    await exhaustRetriesWhileLocked();

    expect(phone.adapters.alerts.state.notifications).toMatchObject([
      { title: 'T1 · Round 7 did not print', body: 'The printer is out of paper' },
    ]);
  });

  it('plays one sound for its failure', async () => {
    await exhaustRetriesWhileLocked();

    await jest.advanceTimersByTimeAsync(ALERT_TIMEOUT_MS);

    expect(phone.adapters.alerts.state.soundSources).toEqual(['notification']);
  });

  it('raises no notification while the app is active', async () => {
    await jest.advanceTimersByTimeAsync(ALERT_TIMEOUT_MS);

    expect(phone.adapters.alerts.state.notifications).toEqual([]);
  });

  it('raises no notification if a retry prints it', async () => {
    phone.adapters.alerts.deactivateApp();
    phone.printer.setFailure(null);

    await jest.advanceTimersByTimeAsync(ALERT_TIMEOUT_MS);

    expect(phone.adapters.alerts.state.soundSources).toEqual([]);
  });

  it('has no notification after another phone prints it', async () => {
    await exhaustRetriesWhileLocked();

    const ticket = buildServerTicket({ id: ticketId, status: 'printed', revision: 9 });
    phone.server.emitEvent('ticket.changed', ticket);
    await jest.advanceTimersByTimeAsync(1);

    expect(phone.adapters.alerts.state.notifications).toEqual([]);
  });

  it('has no notification after the app becomes active', async () => {
    await exhaustRetriesWhileLocked();

    phone.adapters.alerts.activateApp();
    await jest.advanceTimersByTimeAsync(1);

    expect(phone.adapters.alerts.state.notifications).toEqual([]);
  });

  it('notifies a phone that suspends the app', async () => {
    // A suspended app runs no timer. Clearing them also resets Jest's clock.
    const now = Date.now();
    jest.clearAllTimers();
    jest.setSystemTime(now);

    phone.adapters.alerts.deactivateApp();
    await jest.advanceTimersByTimeAsync(ALERT_TIMEOUT_MS);

    expect(phone.adapters.alerts.state.notifications).toMatchObject([
      { body: 'Open Cloche to finish printing' },
    ]);
  });
});

it("does not notify of a colleague's failure", async () => {
  phone.adapters.alerts.deactivateApp();

  phone.server.emitEvent('ticket.changed', buildServerTicket({ status: 'failed' }));
  await jest.advanceTimersByTimeAsync(1);

  expect(phone.adapters.alerts.state.notifications).toEqual([]);
});

it('cancels the scheduled alert when the server takes over a delegated ticket', async () => {
  phone = await startPhone({ isPaired: false });
  phone.server.setHandler(ROUNDS_ROUTE, ({ id }: Schemas['SendRoundRequest']) => {
    phone.adapters.alerts.deactivateApp();
    return buildTicketChangeSet({ id });
  });
  // A suspended app does not learn that another phone printed the ticket.
  phone.server.setHandler('GET /tables', () => new Promise(() => undefined));
  await sendRound(phone);

  await jest.advanceTimersByTimeAsync(ALERT_TIMEOUT_MS);

  expect(phone.adapters.alerts.state.soundSources).toEqual([]);
});
