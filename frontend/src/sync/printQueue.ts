import { PrintError } from '../adapters/printers';
import { hasErrorCode } from '../api/errors';
import type { Snapshot } from '../api/types';
import { joinAllergyNotes } from '../domain/allergyNotes';
import { findOpenTab } from '../domain/floor';
import {
  applyAttempt,
  isJobObsolete,
  type AttemptFailure,
  type PrintJob,
  type QueuedTicket,
} from '../domain/printJobs';
import { findNextJob, isJobExclusive } from '../domain/printSchedule';
import { isTicketResolved, type PrintableTicket } from '../domain/tickets';
import { isOnline } from '../stores/connectionStore';
import { findPrintJob, removePrintJob, setPrintJob } from '../stores/ordersStore';
import type { MemberServices } from './memberServices';
import { setReportedJob } from './printActions';
import { readPrintState, watchPrintState } from './printState';
import { fetchTicket, SNAPSHOT_QUERY_KEY } from './queries';

/** Prints this phone's pending jobs, one at a time. */
export function startPrintQueue(services: MemberServices): () => void {
  const { ordersStore } = services;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isPrinting = false;
  let isStopped = false;

  function processQueue(): void {
    removeObsoleteJobs(services);
    clearTimeout(timer);
    if (isPrinting) return;
    const next = findNextJob(readPrintState(services));
    if (!next) return;
    if (next.startAt > Date.now()) timer = setTimeout(processQueue, next.startAt - Date.now());
    else void processJob(next.job);
  }

  async function processJob(job: PrintJob): Promise<void> {
    isPrinting = true;
    const otherCopy = await checkOtherCopy(services, job);
    if (isStopped) return;
    if (otherCopy === 'resolved') ordersStore.setState((state) => removePrintJob(state, job));
    else await attemptJob(job.id, otherCopy === 'possible');
    isPrinting = false;
    if (!isStopped) processQueue();
  }

  async function attemptJob(jobId: string, mayBeDuplicate: boolean): Promise<void> {
    const job = findPrintJob(ordersStore.getState(), jobId);
    if (job?.status !== 'pending') return;

    // Stored before the first byte is sent, so that a restart in mid-print marks the next copy.
    ordersStore.setState((state) => setPrintJob(state, { ...job, isReprint: true }));
    const isReprint = job.isReprint || mayBeDuplicate;
    const failure = await sendToPrinter(services, {
      ...refreshRoundTicket(services, job.ticket),
      isReprint,
    });

    const currentJob = findPrintJob(ordersStore.getState(), jobId);
    if (isStopped || currentJob?.status !== 'pending') return;
    const nextJob = applyAttempt({ ...currentJob, isReprint: job.isReprint }, failure);
    const hasNewOutcome = nextJob.status !== 'pending' || nextJob.failureCause !== job.failureCause;
    ordersStore.setState((state) =>
      hasNewOutcome ? setReportedJob(services, state, nextJob) : setPrintJob(state, nextJob),
    );
  }

  const unsubscribe = watchPrintState(services, processQueue);
  return () => {
    isStopped = true;
    unsubscribe();
    clearTimeout(timer);
  };
}

/**
 * Finds out whether another phone has printed the job's ticket. The server can rule that out only
 * for a ticket that it never had, since an offline phone reports its reprint later.
 */
async function checkOtherCopy(
  services: MemberServices,
  job: PrintJob,
): Promise<'impossible' | 'possible' | 'resolved'> {
  if (isJobExclusive(job)) return 'impossible';
  if (!isOnline(services.connectionStore.getState())) return 'possible';
  try {
    return isTicketResolved(await fetchTicket(services, job.id)) ? 'resolved' : 'possible';
  } catch (error) {
    return hasErrorCode(error, 'not_found') ? 'impossible' : 'possible';
  }
}

/** A round that prints late must name the guests' current table and all of their allergies. */
function refreshRoundTicket({ floorStore }: MemberServices, ticket: QueuedTicket): QueuedTicket {
  const tab = findOpenTab(floorStore.getState(), ticket.tabId);
  if (!tab || ticket.kind !== 'round') return ticket;
  const allergyNote = joinAllergyNotes([ticket.content.allergyNote, tab.allergyNote]) || null;
  return { ...ticket, content: { ...ticket.content, tableLabel: tab.tableLabel, allergyNote } };
}

/** Returns null if the ticket printed. */
async function sendToPrinter(
  { kitchenPrinter }: MemberServices,
  ticket: PrintableTicket,
): Promise<AttemptFailure | null> {
  try {
    await kitchenPrinter.print(ticket);
    return null;
  } catch (error) {
    if (error instanceof PrintError) return error;
    console.error(`printing ticket ${ticket.id} threw an error that is not a PrintError`, error);
    return { failureCause: 'unreachable', mayHavePrinted: true };
  }
}

function removeObsoleteJobs({ ordersStore, queryClient }: MemberServices): void {
  // Unlike the floor, the cached snapshot keeps a ticket that an event has just resolved.
  const tickets = queryClient.getQueryData<Snapshot>(SNAPSHOT_QUERY_KEY)?.unprintedTickets ?? [];
  const resolvedIds = tickets.filter(isTicketResolved).map(({ id }) => id);
  const state = ordersStore.getState();
  const jobs = state.printJobs.filter((job) => isJobObsolete(job, state.outbox, resolvedIds));
  if (jobs.length > 0) ordersStore.setState(jobs.reduce(removePrintJob, state));
}
