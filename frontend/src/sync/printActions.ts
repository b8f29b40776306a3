import type { Schemas } from '../api/types';
import {
  buildTicketReport,
  createCopyJob,
  createPrintJob,
  findJobWrite,
  type PrintJob,
} from '../domain/printJobs';
import type { PrintableTicket } from '../domain/tickets';
import type { UnprintedTicket } from '../domain/unprintedTickets';
import { getServerTime } from '../stores/connectionStore';
import { findPrintJob, setPrintJob } from '../stores/ordersStore';
import type { MemberServices } from './memberServices';
import { hasPrinter } from './printState';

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
export function reprintTicket(services: MemberServices, { id, ticket }: UnprintedTicket): void {
  const isLocal = findPrintJob(services.ordersStore.getState(), id)?.isLocal ?? false;
  const job = createPrintJob(ticket, { id, isLocal, isReprint: true });
  if (hasPrinter(services) || isLocal) storeAndReportJob(services, job);
  // The claiming phone marks a ticket that has attempts as REPRINT.
  else
    storeAndReportJob(
      services,
      { ...job, status: 'delegated' },
      { status: 'pending', attempts: 1 },
    );
}

/** Records that the member told the kitchen in person. */
export function dismissTicket(services: MemberServices, { id, ticket }: UnprintedTicket): void {
  const job = findPrintJob(services.ordersStore.getState(), id) ?? createPrintJob(ticket);
  storeAndReportJob(services, { ...job, status: 'dismissed' });
}

/** Stores `job` and the outbox entry for `report` in one write. */
export function storeAndReportJob(
  services: MemberServices,
  job: PrintJob,
  report: Schemas['TicketReport'] | null = buildTicketReport(job),
): void {
  const state = setPrintJob(services.ordersStore.getState(), job);
  const outbox = [...state.outbox];
  // A rejected write carries the report when it is sent again.
  if (report && findJobWrite(outbox, job)?.status !== 'rejected') {
    outbox.push({
      kind: 'reportTicket',
      id: services.adapters.generateId(),
      tab: { id: job.ticket.tabId },
      occurredAt: new Date(getServerTime(services.connectionStore)).toISOString(),
      status: 'pending',
      ticketId: job.id,
      report,
    });
  }
  services.ordersStore.setState({ ...state, outbox });
}
