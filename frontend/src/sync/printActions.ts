import type { Schemas } from '../api/types';
import type { OutboxEntry } from '../domain/outbox';
import {
  buildTicketReport,
  createCopyJob,
  createPrintJob,
  findJobWrite,
  type PrintJob,
  type QueuedTicket,
} from '../domain/printJobs';
import type { PrintableTicket } from '../domain/tickets';
import type { UnprintedTicket } from '../domain/unprintedTickets';
import { getServerTime } from '../stores/connectionStore';
import { findPrintJob, setPrintJob, type OrdersState } from '../stores/ordersStore';
import type { MemberServices } from './memberServices';
import { hasPrinter } from './printState';

// The claiming phone marks a ticket that has attempts as REPRINT.
const RETRY_REPORT: Schemas['TicketReport'] = { status: 'pending', attempts: 1, isRetry: true };

/** Prints a copy of `ticket` on this phone, and shows a failure on this phone only. */
export function printTicketCopy(
  services: MemberServices,
  tabId: string,
  ticket: PrintableTicket,
): void {
  const job = createCopyJob({ ...ticket, tabId, precedingTicketId: null }, ticket.isReprint);
  const state = services.ordersStore.getState();
  if (findPrintJob(state, job.id)?.status === 'pending') return;
  services.ordersStore.setState(setPrintJob(state, job));
}

/** Restarts the attempts, on this phone if it has a printer and on any other one if not. */
export function reprintTickets(services: MemberServices, tickets: UnprintedTicket[]): void {
  let state = services.ordersStore.getState();
  for (const { id, ticket } of tickets) {
    const isLocal = findPrintJob(state, id)?.isLocal ?? false;
    const job = createPrintJob(ticket, { id, isLocal, isReprint: true });
    state =
      hasPrinter(services) || isLocal
        ? setPrintJob(state, job)
        : setReportedJob(services, state, { ...job, status: 'delegated' }, RETRY_REPORT);
  }
  services.ordersStore.setState(state);
}

/** Records that the member told the kitchen in person. */
export function dismissTickets(services: MemberServices, tickets: UnprintedTicket[]): void {
  let state = services.ordersStore.getState();
  for (const { id, ticket } of tickets) {
    const job = findPrintJob(state, id) ?? createPrintJob(ticket);
    state = setReportedJob(services, state, { ...job, status: 'dismissed' });
  }
  services.ordersStore.setState(state);
}

/** Withdraws a check that was recorded as printed. */
export function undoPrintedCheck(services: MemberServices, ticket: QueuedTicket): void {
  const job = createPrintJob(ticket, { status: 'printed' });
  services.ordersStore.setState((state) =>
    setReportedJob(services, state, job, { status: 'printed', isUndone: true }),
  );
}

/** Returns `state` with `job` and with an outbox entry for `report`. */
export function setReportedJob(
  services: MemberServices,
  state: OrdersState,
  job: PrintJob,
  report: Schemas['TicketReport'] | null = buildTicketReport(job),
): OrdersState {
  const nextState = setPrintJob(state, job);
  // A rejected write carries the report when it is sent again.
  if (!report || findJobWrite(state.outbox, job)?.status === 'rejected') return nextState;

  const entry: OutboxEntry = {
    kind: 'reportTicket',
    id: services.adapters.generateId(),
    tab: { id: job.ticket.tabId },
    occurredAt: new Date(getServerTime(services.connectionStore)).toISOString(),
    status: 'pending',
    ticketId: job.id,
    report,
  };
  return { ...nextState, outbox: [...state.outbox, entry] };
}
