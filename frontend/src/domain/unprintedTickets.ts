import type { Schemas, Tab, Table, Ticket } from '../api/types';
import type { OutboxEntry } from './outbox';
import { findJobWrite, isJobResolved, type PrintJob, type QueuedTicket } from './printJobs';
import { isWithinClaimPeriod } from './tickets';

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
  /** The preceding ticket is unprinted, so this one must wait. */
  isBlocked: boolean;
}

export type PrintFailure = UnprintedTicket & { problem: PrintProblem };
type TicketProgress = Omit<UnprintedTicket, 'isBlocked'>;

/** Merges the server's tickets with this phone's jobs, which are newer. The oldest comes first. */
export function listUnprintedTickets(state: PrintState): UnprintedTicket[] {
  const jobIds = new Set(state.printJobs.map((job) => job.id));
  // The job of a rejected round waits until the waiter puts the round on a table.
  const activeJobs = state.printJobs.filter(
    (job) => !isJobResolved(job) && findJobWrite(state.outbox, job)?.status !== 'rejected',
  );
  const tickets = [
    ...state.serverTickets
      .filter((ticket) => !jobIds.has(ticket.id))
      .map((ticket) => describeServerTicket(ticket, state)),
    ...activeJobs.map((job) => describeJob(job, state.isOnline)),
  ];

  const ticketIds = new Set(tickets.map(({ id }) => id));
  let unprintedRoundIds: Set<string> | undefined;

  function isUnprinted(ticketId: string | null): boolean {
    if (ticketId === null) return false;
    if (ticketIds.has(ticketId)) return true;
    // The event of a round's table can arrive without the event of its ticket.
    unprintedRoundIds ??= collectUnprintedRoundIds(state.tables);
    return !jobIds.has(ticketId) && unprintedRoundIds.has(ticketId);
  }

  return tickets
    .map((item) => ({ item, sendTime: Date.parse(item.ticket.content.occurredAt) }))
    .sort((first, second) => first.sendTime - second.sendTime)
    .map(({ item }) => ({ ...item, isBlocked: isUnprinted(item.ticket.precedingTicketId) }));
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

function collectUnprintedRoundIds(tables: Table[]): Set<string> {
  const rounds = tables
    .flatMap(({ tab }) => tab?.rounds ?? [])
    .filter((round) => round.ticketStatus !== 'printed' && !round.ticketDismissedByName);
  return new Set(rounds.map(({ id }) => id));
}

function describeServerTicket(ticket: Ticket, state: PrintState): TicketProgress {
  const timeoutAt = Date.parse(ticket.createdAt) - state.clockOffsetMs + PENDING_TIMEOUT_MS;
  const isRecent = isWithinClaimPeriod(ticket.content, Date.now() + state.clockOffsetMs);
  return {
    id: ticket.id,
    ticket,
    problem: getTicketProblem(ticket, timeoutAt),
    timeoutAt,
    isOwn: ticket.createdBy === state.memberId,
    hasJob: false,
    isDelegable: ticket.status === 'failed' && isRecent && state.isOnline,
  };
}

function getTicketProblem(ticket: Ticket, timeoutAt: number): PrintProblem | null {
  if (ticket.failureCause) return ticket.failureCause;
  if (ticket.status === 'failed') return 'unreachable';
  if (Date.now() < timeoutAt) return null;
  return ticket.printingDeviceId === null ? 'unclaimed' : 'timedOut';
}

function describeJob(job: PrintJob, isOnline: boolean): TicketProgress {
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
