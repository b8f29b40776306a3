import type { Line, Schemas, Ticket } from '../api/types';
import { getUnitPrice, type DraftLine } from './drafts';
import type { TabReference } from './tabReference';

const TICKET_CODE_LENGTH = 4;
export const CLAIM_PERIOD_MS = 10 * 60_000;

export type TicketContent = Schemas['TicketContent'];
export type PrintableTicket = Pick<Ticket, 'id' | 'kind' | 'round' | 'content'> & {
  isReprint: boolean;
};

type TicketSourceLine = Pick<
  Line,
  'qty' | 'nameSnapshot' | 'options' | 'seat' | 'note' | 'priceCentsSnapshot'
>;
type TicketDetails = Pick<TicketContent, 'waiterName' | 'occurredAt'> &
  Partial<Pick<TicketContent, 'cancelReason' | 'fromTableLabel' | 'check'>>;

/** Builds the content that the server would, so that a ticket can print before its write syncs. */
export function buildTicketContent(
  tab: TabReference,
  lines: TicketSourceLine[],
  details: TicketDetails,
): TicketContent {
  return {
    tableLabel: tab.tableLabel,
    guests: tab.guests,
    allergyNote: tab.allergyNote,
    lines: lines.map(buildTicketLine),
    cancelReason: null,
    fromTableLabel: null,
    check: null,
    ...details,
  };
}

export function buildTicketLine(line: TicketSourceLine): Schemas['TicketLine'] {
  return {
    qty: line.qty,
    name: line.nameSnapshot,
    options: line.options.map((option) => option.name),
    seat: line.seat,
    note: line.note,
    priceCents: line.priceCentsSnapshot,
  };
}

export function listKitchenLines(draftLines: DraftLine[]): TicketSourceLine[] {
  return draftLines
    .filter((line) => line.printToKitchen)
    .map((line) => ({ ...line, nameSnapshot: line.name, priceCentsSnapshot: getUnitPrice(line) }));
}

export function isTicketResolved(ticket: Ticket): boolean {
  return ticket.status === 'printed' || ticket.dismissedBy !== null;
}

/** An older ticket prints only at a member's request, since its guests may have left. */
export function isWithinClaimPeriod(content: TicketContent, serverTime: number): boolean {
  return serverTime < getClaimDeadline(content);
}

/** Returns the server's time at which the claim period ends. */
export function getClaimDeadline(content: TicketContent): number {
  return Date.parse(content.occurredAt) + CLAIM_PERIOD_MS;
}

/** Identifies a ticket on paper and on screen, even if its round number was provisional. */
export function getTicketCode(ticketId: string): string {
  return `#${ticketId.slice(0, TICKET_CODE_LENGTH).toUpperCase()}`;
}
