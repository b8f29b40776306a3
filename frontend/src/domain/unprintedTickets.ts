import type { Round, Schemas, Tab, Table, Ticket } from '../api/types';
import type { OutboxEntry } from './outbox';
import { findJobWrite, isJobResolved, type PrintJob, type QueuedTicket } from './printJobs';
import { getClaimDeadline, isWithinClaimPeriod } from './tickets';

/** A ticket that is pending for longer counts as a failure. */
export const PENDING_TIMEOUT_MS = 30_000;

export interface PrintState {
  printJobs: PrintJob[];
  outbox: OutboxEntry[];
  /** The server's tickets that are neither printed nor dismissed. */
  serverTickets: Ticket[];
  tables: Table[];
  memberId: string;
  isOnline: boolean;
  clockOffsetMs: number;
}

export type PrintProblem =
  | Schemas['PrintFailureCause']
  // This phone has no printer and cannot reach the server.
  | 'offline'
  // The ticket is pending past PENDING_TIMEOUT_MS, without or with a phone that prints it.
  | 'unclaimed'
  | 'timedOut';

export interface UnprintedTicket {
  /** The ID that the ticket's print job has, or would have. */
  id: string;
  ticket: QueuedTicket;
  /** Null while the ticket is still expected to print. */
  problem: PrintProblem | null;
  /** The time of the phone's clock at which PENDING_TIMEOUT_MS ends. */
  timeoutAt: number;
  /** This member sent the ticket, or this phone is printing it. */
  isOwn: boolean;
  /** This phone has a job for the ticket. */
  hasJob: boolean;
  /** A phone without a printer can have another one retry the ticket. */
  isDelegable: boolean;
}

export type PrintFailure = UnprintedTicket & { problem: PrintProblem };

/** Merges the server's tickets with this phone's jobs, which are newer. The oldest comes first. */
export function listUnprintedTickets(state: PrintState): UnprintedTicket[] {
  const jobIds = new Set(state.printJobs.map((job) => job.id));
  const tickets = [
    ...state.serverTickets
      .filter((ticket) => !jobIds.has(ticket.id))
      .map((ticket) => describeServerTicket(ticket, state)),
    ...state.printJobs
      .filter((job) => isJobActive(job, state.outbox))
      .map((job) => describeJob(job, state.isOnline)),
  ];
  return tickets
    .map((item) => ({ item, sendTime: Date.parse(item.ticket.content.occurredAt) }))
    .sort((first, second) => first.sendTime - second.sendTime)
    .map(({ item }) => item);
}

/** Returns the phone's times at which the clock alone changes one of `tickets`. */
export function listDeadlines(tickets: UnprintedTicket[], clockOffsetMs: number): number[] {
  return tickets.flatMap(({ ticket, problem, timeoutAt, isDelegable }) => {
    if (!problem) return timeoutAt;
    return isDelegable ? getClaimDeadline(ticket.content) - clockOffsetMs : [];
  });
}

/** The job of a rejected round waits until the waiter puts the round on a table. */
export function isJobActive(job: PrintJob, outbox: OutboxEntry[]): boolean {
  return !isJobResolved(job) && findJobWrite(outbox, job)?.status !== 'rejected';
}

/** Returns whether `ticket` must wait, because its preceding ticket is unprinted. */
export function isTicketBlocked({ precedingTicketId }: QueuedTicket, state: PrintState): boolean {
  if (precedingTicketId === null) return false;
  const job = state.printJobs.find(({ id }) => id === precedingTicketId);
  if (job) return isJobActive(job, state.outbox);
  return (
    state.serverTickets.some(({ id }) => id === precedingTicketId) ||
    // The event of a round's table can arrive without the event of its ticket.
    state.tables.some(({ tab }) =>
      tab?.rounds.some((round) => round.id === precedingTicketId && isRoundUnprinted(round)),
    )
  );
}

export function isPrintFailure(item: UnprintedTicket): item is PrintFailure {
  return item.problem !== null;
}

/** A ticket also belongs to the tab that a transfer moved its lines to. */
export function isTicketOfTab(ticket: QueuedTicket, tab: Tab): boolean {
  return (
    ticket.tabId === tab.id ||
    tab.lines.some((line) => line.ticketId === ticket.id || line.cancellationId === ticket.id)
  );
}

function isRoundUnprinted(round: Round): boolean {
  return round.ticketStatus !== 'printed' && !round.ticketDismissedByName;
}

function describeServerTicket(ticket: Ticket, state: PrintState): UnprintedTicket {
  const timeoutAt = Date.parse(ticket.createdAt) - state.clockOffsetMs + PENDING_TIMEOUT_MS;
  return {
    id: ticket.id,
    ticket,
    problem: getTicketProblem(ticket, timeoutAt),
    timeoutAt,
    isOwn: ticket.createdBy === state.memberId,
    hasJob: false,
    isDelegable:
      ticket.status === 'failed' &&
      state.isOnline &&
      isWithinClaimPeriod(ticket.content, Date.now() + state.clockOffsetMs),
  };
}

function getTicketProblem(ticket: Ticket, timeoutAt: number): PrintProblem | null {
  if (ticket.failureCause) return ticket.failureCause;
  if (ticket.status === 'failed') return 'unreachable';
  if (Date.now() < timeoutAt) return null;
  return ticket.printingDeviceId === null ? 'unclaimed' : 'timedOut';
}

function describeJob(job: PrintJob, isOnline: boolean): UnprintedTicket {
  const timeoutAt = job.queuedAt + PENDING_TIMEOUT_MS;
  const problem = getJobProblem(job, isOnline, timeoutAt);
  return {
    id: job.id,
    ticket: job.ticket,
    problem,
    timeoutAt,
    isOwn: true,
    hasJob: true,
    isDelegable: false,
  };
}

function getJobProblem(job: PrintJob, isOnline: boolean, timeoutAt: number): PrintProblem | null {
  if (job.status === 'delegated' && !isOnline) return 'offline';
  if (job.status === 'failed' || job.failureCause === 'permissionDenied') return job.failureCause;
  return Date.now() < timeoutAt ? null : (job.failureCause ?? 'timedOut');
}
