import type { ChangeSet, Schemas, Ticket } from '../src/api/types';
import { buildTicketContent } from '../src/domain/tickets';
import { buildLine, buildTab } from './factories';
import type { FakeServer } from './fakes/FakeServer';

export const ROUNDS_ROUTE = 'POST /tabs/tab-1/rounds';

/** By default, the pending and unassigned ticket of a round that Leo has just sent. */
export function buildServerTicket(overrides: Partial<Ticket> = {}): Ticket {
  const { createdAt = new Date().toISOString() } = overrides;
  const details = { waiterName: 'Leo', occurredAt: createdAt };
  return {
    id: 'round-1',
    tabId: 'tab-1',
    kind: 'round',
    round: 1,
    content: buildTicketContent(buildTab(), [buildLine()], details),
    precedingTicketId: null,
    status: 'pending',
    attempts: 0,
    failureCause: null,
    printingDeviceId: null,
    printedAt: null,
    dismissedBy: null,
    createdBy: 'member-2',
    createdAt,
    revision: 2,
    ...overrides,
  };
}

export function buildTicketChangeSet(overrides: Partial<Ticket> = {}): ChangeSet {
  return { tables: [], tickets: [buildServerTicket(overrides)] };
}

/** Makes the server accept each round as round 7, and each report about its ticket. */
export function acceptRounds(server: FakeServer, overrides: Partial<Ticket> = {}): void {
  let revision = 1;
  server.setHandler(ROUNDS_ROUTE, (body: Schemas['SendRoundRequest']) => {
    const { id, printingDeviceId = null } = body;
    const applyReport = (report?: Schemas['TicketReport'] | null): ChangeSet => {
      revision += 1;
      return buildTicketChangeSet({
        id,
        round: 7,
        printingDeviceId,
        revision,
        ...overrides,
        ...report,
      });
    };
    server.setHandler(`PATCH /tickets/${id}`, applyReport);
    return applyReport(body.ticketReport);
  });
}
