import type { OutboxEntry } from './outbox';
import { findJobWrite, type PrintJob } from './printJobs';
import {
  isJobActive,
  isTicketBlocked,
  PENDING_TIMEOUT_MS,
  type PrintState,
} from './unprintedTickets';

/** A job waits this long for the server's round number before it prints a provisional one. */
export const ACCEPTANCE_TIMEOUT_MS = 2000;

/** The driver abandons an unmarked ticket that it cannot start to write within this delay. */
export const MAX_CONNECTION_DELAY_MS = 10_000;
export const EXCLUSIVE_PERIOD_MS = PENDING_TIMEOUT_MS - MAX_CONNECTION_DELAY_MS;

interface ScheduledJob {
  job: PrintJob;
  startAt: number;
}

/** Returns the job that can start first. The jobs of one tab print in the order of the queue. */
export function findNextJob(state: PrintState): ScheduledJob | undefined {
  const jobs = state.printJobs
    .filter((job) => job.status === 'pending' && isJobActive(job, state.outbox))
    .filter((job) => !isTicketBlocked(job.ticket, state));
  return jobs
    .filter((job) => job === jobs.find(({ ticket }) => ticket.tabId === job.ticket.tabId))
    .map((job) => ({ job, startAt: getStartTime(job, state.outbox, state.isOnline) }))
    .sort((first, second) => first.startAt - second.startAt)[0];
}

/** Returns whether an attempt that starts now prints before any other phone offers Reprint. */
export function isJobExclusive(job: PrintJob): boolean {
  if (job.isLocal) return true;
  return !job.hasReportedFailure && Date.now() - job.queuedAt < EXCLUSIVE_PERIOD_MS;
}

function getStartTime(job: PrintJob, outbox: OutboxEntry[], isOnline: boolean): number {
  if (!isOnline || !findJobWrite(outbox, job)) return job.nextAttemptAt;
  return Math.max(job.nextAttemptAt, job.queuedAt + ACCEPTANCE_TIMEOUT_MS);
}
