import type { Line, Schemas, Ticket } from '../api/types';
import type { TabReference } from './tabReference';

const TICKET_CODE_LENGTH = 4;

export type TicketContent = Schemas['TicketContent'];
export type PrintableTicket = Pick<Ticket, 'id' | 'kind' | 'round' | 'content'> & {
  isReprint: boolean;
};

type TicketDetails = Pick<TicketContent, 'waiterName' | 'occurredAt'> &
  Partial<Pick<TicketContent, 'cancelReason' | 'fromTableLabel' | 'check'>>;

/** Builds the content that the server would, so that a ticket can print before its write syncs. */
export function buildTicketContent(
  tab: TabReference,
  lines: Line[],
  details: TicketDetails,
): TicketContent {
  return {
    tableLabel: tab.tableLabel,
    guests: tab.guests,
    allergyNote: tab.allergyNote,
    lines: lines.map((line) => ({
      qty: line.qty,
      name: line.nameSnapshot,
      options: line.options.map((option) => option.name),
      seat: line.seat,
      note: line.note,
      priceCents: line.priceCentsSnapshot,
    })),
    cancelReason: null,
    fromTableLabel: null,
    check: null,
    ...details,
  };
}

/** Identifies a ticket on paper and on screen, even if its round number was provisional. */
export function getTicketCode(ticketId: string): string {
  return `#${ticketId.slice(0, TICKET_CODE_LENGTH).toUpperCase()}`;
}
