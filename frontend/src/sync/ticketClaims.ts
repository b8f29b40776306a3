import { unwrapResponse } from '../api/client';
import { ApiError, NetworkError } from '../api/errors';
import type { Ticket } from '../api/types';
import { createPrintJob } from '../domain/printJobs';
import { isTicketResolved, isWithinClaimPeriod } from '../domain/tickets';
import { isTicketBlocked } from '../domain/unprintedTickets';
import { getServerTime } from '../stores/connectionStore';
import { findPrintJob, setPrintJob } from '../stores/ordersStore';
import type { MemberServices } from './memberServices';
import { hasPrinter, readPrintState, watchPrintState } from './printState';
import { storeChangeSet } from './queries';

/** A phone whose last attempt failed claims this much later, so that a phone in range wins. */
export const CLAIM_DELAY_MS = 3000;

/** Creates jobs for the pending tickets that are unassigned or assigned to this device. */
export function startTicketClaims(services: MemberServices): () => void {
  const { api, deviceId, ordersStore } = services;
  const timersByTicketId = new Map<string, ReturnType<typeof setTimeout>>();
  const ticketIdsSeenUnassigned = new Set<string>();
  let hasLastAttemptFailed = false;
  let isStopped = false;

  function scheduleClaims(): void {
    const { printJobs } = ordersStore.getState();
    if (printJobs.some((job) => job.status === 'printed')) hasLastAttemptFailed = false;
    else if (printJobs.some((job) => job.failureCause)) hasLastAttemptFailed = true;

    for (const { id, printingDeviceId } of listClaimableTickets(services)) {
      if (printingDeviceId === null) ticketIdsSeenUnassigned.add(id);
      if (!timersByTicketId.has(id)) scheduleClaim(id, hasLastAttemptFailed ? CLAIM_DELAY_MS : 0);
    }
  }

  function scheduleClaim(ticketId: string, delayMs: number): void {
    timersByTicketId.set(
      ticketId,
      setTimeout(() => void claimTicket(ticketId), delayMs),
    );
  }

  /** Repeats until the ticket has a job or is no longer claimable. */
  async function claimTicket(ticketId: string): Promise<void> {
    if (isClaimable(ticketId)) await requestClaim(ticketId);
    if (isClaimable(ticketId)) scheduleClaim(ticketId, CLAIM_DELAY_MS);
    else timersByTicketId.delete(ticketId);
  }

  function isClaimable(ticketId: string): boolean {
    return !isStopped && listClaimableTickets(services).some(({ id }) => id === ticketId);
  }

  // Also sent for a ticket that this device already has, since its cached status may be outdated.
  async function requestClaim(ticketId: string): Promise<void> {
    try {
      const params = { path: { ticket_id: ticketId } };
      const changeSet = await unwrapResponse(
        api.POST('/tickets/{ticket_id}/claim', { params, body: { deviceId } }),
      );
      if (isStopped) return;
      changeSet.tickets.forEach(enqueueClaimedTicket);
      storeChangeSet(services.queryClient, changeSet);
    } catch (error) {
      if (!(error instanceof ApiError || error instanceof NetworkError)) throw error;
    }
  }

  function enqueueClaimedTicket(ticket: Ticket): void {
    const state = ordersStore.getState();
    if (ticket.status === 'failed' || isTicketResolved(ticket) || findPrintJob(state, ticket.id))
      return;

    // Jobs are stored per user, so an earlier user of this phone may have printed the ticket.
    const isOwnSlip = ticket.kind === 'transfer' && ticket.createdBy === services.memberId;
    const isInherited = !ticketIdsSeenUnassigned.has(ticket.id) && !isOwnSlip;
    const job = createPrintJob(ticket, {
      isReprint: ticket.attempts > 0 || isInherited,
      queuedAt: Date.parse(ticket.createdAt) - services.connectionStore.getState().clockOffsetMs,
    });
    ordersStore.setState(setPrintJob(state, job));
  }

  const unsubscribe = watchPrintState(services, scheduleClaims);
  return () => {
    isStopped = true;
    unsubscribe();
    timersByTicketId.forEach((timer) => clearTimeout(timer));
  };
}

function listClaimableTickets(services: MemberServices): Ticket[] {
  const state = readPrintState(services);
  if (!state.isOnline || !hasPrinter(services)) return [];

  const jobIds = new Set(state.printJobs.map(({ id }) => id));
  return state.serverTickets
    .filter((ticket) => ticket.status === 'pending' && !jobIds.has(ticket.id))
    .filter((ticket) =>
      ticket.printingDeviceId === null
        ? isWithinClaimPeriod(ticket.content, getServerTime(services.connectionStore))
        : ticket.printingDeviceId === services.deviceId,
    )
    .filter((ticket) => !isTicketBlocked(ticket, state));
}
