import type { OutboxEntry } from './outbox';
import { findJobWrite, type PrintJob } from './printJobs';
import { listUnprintedTickets, type PrintState } from './unprintedTickets';

/** A job waits this long for the server's round number before it prints a provisional one. */
export const ACCEPTANCE_TIMEOUT_MS = 2000;

export interface ScheduledJob {
  job: PrintJob;
  startAt: number;
}

/** Returns the job that can start first. The jobs of one tab print in the order of the queue. */
export function findNextJob(state: PrintState): ScheduledJob | undefined {
  if (!state.printJobs.some((job) => job.status === 'pending')) return undefined;
  const unblockedIds = listUnprintedTickets(state)
    .filter(({ isBlocked }) => !isBlocked)
    .map(({ id }) => id);
  const jobs = state.printJobs.filter(
    (job) => job.status === 'pending' && unblockedIds.includes(job.id),
  );
  return jobs
    .filter((job) => job === jobs.find(({ ticket }) => ticket.tabId === job.ticket.tabId))
    .map((job) => ({ job, startAt: getStartTime(job, state.outbox, state.isOnline) }))
    .sort((first, second) => first.startAt - second.startAt)[0];
}

function getStartTime(job: PrintJob, outbox: OutboxEntry[], isOnline: boolean): number {
  if (!isOnline || !findJobWrite(outbox, job)) return job.nextAttemptAt;
  return Math.max(job.nextAttemptAt, job.queuedAt + ACCEPTANCE_TIMEOUT_MS);
}
