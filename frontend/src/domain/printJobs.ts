import { z } from 'zod';
import type { Schemas, Ticket } from '../api/types';
import type { OutboxEntry } from './outbox';
import type { TicketContent } from './tickets';

export const MAX_RETRY_COUNT = 3;
export const RETRY_INTERVAL_MS = 5000;

const queuedTicketSchema = z.object({
  id: z.string(),
  tabId: z.string(),
  kind: z.custom<Ticket['kind']>(),
  round: z.number().nullable(),
  content: z.custom<TicketContent>(),
  precedingTicketId: z.string().nullable(),
});

export const printJobSchema = z.object({
  /** The ticket's ID, except for an extra copy of a ticket (see createCopyJob). */
  id: z.string(),
  ticket: queuedTicketSchema,
  /** `delegated`: this phone has no printer, and another one prints the ticket after the sync. */
  status: z.enum(['pending', 'delegated', 'printed', 'failed', 'dismissed']),
  /** The server does not track this job, so only this phone shows its failure. */
  isLocal: z.boolean(),
  /** The next copy is marked REPRINT. */
  isReprint: z.boolean(),
  /** The server was told of a failure while the job was pending, so other phones offer Reprint. */
  hasReportedFailure: z.boolean().optional(),
  attempts: z.number(),
  failureCause: z.custom<Schemas['PrintFailureCause']>().nullable(),
  // Both are times of the phone's clock, in milliseconds.
  queuedAt: z.number(),
  nextAttemptAt: z.number(),
});

export type QueuedTicket = z.infer<typeof queuedTicketSchema>;
/** This phone's record of a ticket, kept until the server has its outcome. */
export type PrintJob = z.infer<typeof printJobSchema>;

export interface AttemptFailure {
  failureCause: Schemas['PrintFailureCause'];
  mayHavePrinted: boolean;
}

export function createPrintJob(ticket: QueuedTicket, overrides: Partial<PrintJob> = {}): PrintJob {
  return {
    id: ticket.id,
    ticket: queuedTicketSchema.parse(ticket),
    status: 'pending',
    isLocal: false,
    isReprint: false,
    attempts: 0,
    failureCause: null,
    queuedAt: Date.now(),
    nextAttemptAt: 0,
    ...overrides,
  };
}

/** The job has its own ID, so that its outcome does not replace the ticket's. */
export function createCopyJob(ticket: QueuedTicket, isReprint: boolean): PrintJob {
  return createPrintJob(ticket, { id: `copy:${ticket.id}`, isLocal: true, isReprint });
}

/** Returns `job` after an attempt, which succeeded if `failure` is null. */
export function applyAttempt(job: PrintJob, failure: AttemptFailure | null): PrintJob {
  if (!failure)
    return { ...job, status: 'printed', attempts: job.attempts + 1, failureCause: null };

  const { failureCause, mayHavePrinted } = failure;
  const attempts = failureCause === 'permissionDenied' ? job.attempts : job.attempts + 1;
  const isFinal = attempts > MAX_RETRY_COUNT || failureCause === 'noPrinter';
  return {
    ...job,
    status: isFinal ? 'failed' : 'pending',
    isReprint: job.isReprint || mayHavePrinted,
    hasReportedFailure: job.hasReportedFailure || failureCause === 'permissionDenied',
    attempts,
    failureCause,
    nextAttemptAt: Date.now() + RETRY_INTERVAL_MS,
  };
}

/** Returns what the server must know about `job`, or null while it has no outcome to report. */
export function buildTicketReport(job: PrintJob): Schemas['TicketReport'] | null {
  const { status, attempts, failureCause } = job;
  if (job.isLocal || status === 'delegated') return null;
  if (status === 'pending' && failureCause !== 'permissionDenied') return null;
  const isDismissed = status === 'dismissed';
  return { status: isDismissed ? 'failed' : status, attempts, failureCause, isDismissed };
}

export function isJobResolved(job: PrintJob): boolean {
  return job.status === 'printed' || job.status === 'dismissed';
}

export function mayHaveReachedKitchen(job: PrintJob): boolean {
  return isJobResolved(job) || job.isReprint;
}

/** Returns the write that creates the job's ticket, until the server accepts it. */
export function findJobWrite(outbox: OutboxEntry[], job: PrintJob): OutboxEntry | undefined {
  return outbox.find((entry) => entry.id === job.id);
}

/** Returns whether the server's record of the ticket supersedes `job`. */
export function isJobObsolete(
  job: PrintJob,
  outbox: OutboxEntry[],
  resolvedTicketIds: string[],
): boolean {
  if (job.isLocal) return isJobResolved(job);
  if (!isJobResolved(job) && resolvedTicketIds.includes(job.id)) return true;
  const hasReport = outbox.some(
    (entry) => entry.kind === 'reportTicket' && entry.ticketId === job.id,
  );
  return job.status !== 'pending' && !hasReport && !findJobWrite(outbox, job);
}
