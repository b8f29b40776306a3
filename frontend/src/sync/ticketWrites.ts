import type { ChangeSet, Schemas } from '../api/types';
import type { OutboxEntry } from '../domain/outbox';
import {
  buildTicketReport,
  createCopyJob,
  createPrintJob,
  mayHaveReachedKitchen,
  type PrintJob,
  type QueuedTicket,
} from '../domain/printJobs';
import type { TicketContent } from '../domain/tickets';
import { listRejectionNotices } from '../domain/unassignedOrders';
import { getServerTime } from '../stores/connectionStore';
import {
  findPrintJob,
  removeEntry,
  removePrintJob,
  setPrintJob,
  type OrdersState,
} from '../stores/ordersStore';
import type { MemberServices } from './memberServices';

// These functions keep a print job consistent with the write that creates its ticket.

type TicketFields = Pick<Schemas['SendRoundRequest'], 'printingDeviceId' | 'ticketReport'>;

export function buildTicketFields(services: MemberServices, entry: OutboxEntry): TicketFields {
  const job = findPrintJob(services.ordersStore.getState(), entry.id);
  if (!job || job.status === 'delegated') return {};
  return { printingDeviceId: services.deviceId, ticketReport: buildTicketReport(job) };
}

/** Replaces the provisional ticket of the accepted `entry` with the server's. */
export function applyAcceptedTicket(
  services: MemberServices,
  state: OrdersState,
  entry: OutboxEntry,
  changeSet: ChangeSet,
): OrdersState {
  const job = findPrintJob(state, entry.id);
  const ticket = changeSet.tickets.find(({ id }) => id === entry.id);
  return job && ticket ? replaceJobTicket(services, state, job, ticket) : state;
}

/** Corrects a round that the kitchen may have with another table, or without an allergy or a line. */
export function replaceJobTicket(
  services: MemberServices,
  state: OrdersState,
  job: PrintJob,
  ticket: QueuedTicket,
): OrdersState {
  const nextState = setPrintJob(state, { ...job, ticket });
  if (ticket.kind !== 'round' || !mayHaveReachedKitchen(job)) return nextState;

  const [printed, current] = [job.ticket.content, ticket.content];
  if (current.tableLabel !== printed.tableLabel) {
    const fromTableLabel = printed.tableLabel;
    return setPrintJob(nextState, createSlipJob(services, ticket, 'transfer', { fromTableLabel }));
  }
  const hasNewAllergy = current.allergyNote !== null && current.allergyNote !== printed.allergyNote;
  const isIncomplete = hasNewAllergy || current.lines.length > printed.lines.length;
  return isIncomplete ? setPrintJob(nextState, createCopyJob(ticket, true)) : nextState;
}

/** Creates the job of a slip that corrects `roundTicket` and has no record on the server. */
export function createSlipJob(
  services: MemberServices,
  roundTicket: QueuedTicket,
  kind: 'cancellation' | 'transfer',
  contentChanges: Partial<TicketContent>,
): PrintJob {
  const content = {
    ...roundTicket.content,
    ...contentChanges,
    occurredAt: new Date(getServerTime(services.connectionStore)).toISOString(),
  };
  const id = services.adapters.generateId();
  const slip = { ...roundTicket, id, kind, content, precedingTicketId: roundTicket.id };
  return createPrintJob(slip, { isLocal: true });
}

/** Removes the jobs of rejected cancellations and checks, which must no longer print. */
export function removeRejectedJobs(state: OrdersState): OrdersState {
  let nextState = state;
  for (const entry of listRejectionNotices(state.outbox)) {
    const job = findPrintJob(state, entry.id);
    if (!job) continue;
    nextState = removePrintJob(nextState, job);
    // No guest has a check that never printed, so it needs no notice.
    if (entry.kind === 'printCheck' && !mayHaveReachedKitchen(job)) {
      nextState = removeEntry(nextState, entry);
    }
  }
  return nextState;
}
