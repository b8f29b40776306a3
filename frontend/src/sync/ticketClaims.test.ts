import { setServerReachable } from '../../test/connection';
import { createErrorResponse } from '../../test/fakes/FakeServer';
import { listProblems, sendRound, startPhone, type TestPhone } from '../../test/testPhone';
import {
  acceptRounds,
  buildServerTicket,
  buildTicketChangeSet,
  ROUNDS_ROUTE,
} from '../../test/tickets';
import type { Ticket } from '../api/types';
import { CLAIM_PERIOD_MS } from '../domain/tickets';
import { PENDING_TIMEOUT_MS } from '../domain/unprintedTickets';
import { CLAIM_DELAY_MS } from './ticketClaims';

const CLAIM_ROUTE = 'POST /tickets/round-1/claim';

/** Announces a ticket. By default the server grants its claim. */
async function publishTicket(
  { server }: TestPhone,
  overrides: Partial<Ticket> = {},
  handleClaim: () => unknown = () =>
    buildTicketChangeSet({ ...overrides, printingDeviceId: 'device-1', revision: 3 }),
): Promise<void> {
  const ticket = buildServerTicket(overrides);
  server.snapshot.unprintedTickets = [ticket];
  server.setHandler(CLAIM_ROUTE, handleClaim);
  server.emitEvent('ticket.changed', ticket);
  await jest.advanceTimersByTimeAsync(1);
}

describe('a phone with a printer', () => {
  let phone: TestPhone;

  beforeEach(async () => {
    phone = await startPhone();
  });

  it.each([
    ['an unassigned ticket', false, {}],
    [
      'its own MOVED slip',
      false,
      { kind: 'transfer', printingDeviceId: 'device-1', createdBy: 'member-1' },
    ],
    ['the retry of a failed ticket', true, { attempts: 4 }],
    ['a ticket of its previous user', true, { printingDeviceId: 'device-1' }],
  ] as const)('prints %s with isReprint %s', async (_description, isReprint, overrides) => {
    await publishTicket(phone, overrides);

    expect(phone.printer.printedTickets).toMatchObject([{ id: 'round-1', isReprint }]);
  });

  it('prints nothing if its claim is refused', async () => {
    await publishTicket(phone, {}, () => createErrorResponse(409, 'not_claimable'));

    expect(phone.printer.attemptCount).toBe(0);
  });

  it('repeats a claim that failed', async () => {
    await publishTicket(phone, {}, () => createErrorResponse(500, 'internal_error'));

    await jest.advanceTimersByTimeAsync(CLAIM_DELAY_MS);

    expect(phone.server.listRequestBodies(CLAIM_ROUTE)).toHaveLength(2);
  });

  it("does not claim another device's ticket", async () => {
    await publishTicket(phone, { printingDeviceId: 'device-2' });

    expect(phone.server.listRequestBodies(CLAIM_ROUTE)).toEqual([]);
  });

  it('does not claim a ticket older than the claim period', async () => {
    await publishTicket(phone, { createdAt: new Date(Date.now() - CLAIM_PERIOD_MS).toISOString() });

    expect(phone.server.listRequestBodies(CLAIM_ROUTE)).toEqual([]);
  });

  describe('after a failed print attempt', () => {
    beforeEach(async () => {
      acceptRounds(phone.server);
      phone.printer.setFailure('unreachable');
      await sendRound(phone);
      await publishTicket(phone);
    });

    it('does not claim a ticket before the delay', () => {
      expect(phone.server.listRequestBodies(CLAIM_ROUTE)).toHaveLength(0);
    });

    it('claims a ticket after the delay', async () => {
      await jest.advanceTimersByTimeAsync(CLAIM_DELAY_MS);

      expect(phone.server.listRequestBodies(CLAIM_ROUTE)).toHaveLength(1);
    });
  });
});

describe('a phone without a printer', () => {
  let phone: TestPhone;

  beforeEach(async () => {
    phone = await startPhone({ isPaired: false });
  });

  it('leaves its ticket unassigned', async () => {
    await sendRound(phone);

    expect(phone.server.listRequestBodies(ROUNDS_ROUTE)[0]).not.toHaveProperty('printingDeviceId');
  });

  it('shows no problem for an unclaimed ticket before the timeout', async () => {
    await publishTicket(phone);

    expect(listProblems(phone)).toEqual([]);
  });

  it('shows a ticket that no phone claims within the timeout', async () => {
    await publishTicket(phone);

    await jest.advanceTimersByTimeAsync(PENDING_TIMEOUT_MS);

    expect(listProblems(phone)).toEqual(['unclaimed']);
  });

  it('shows an offline round as a failure at once', async () => {
    await setServerReachable(phone.server, false);

    await sendRound(phone);

    expect(listProblems(phone)).toEqual(['offline']);
  });
});
