import type { ReactElement } from 'react';
import type { PrintableTicket } from '../../domain/tickets';
import { useMembership } from '../../hooks/services';
import { buildTicketRows } from '../../printing/ticketLayout';
import { Printout } from './Printout';

/** Draws `ticket` as the printer prints it. */
export function TicketPaper({ ticket }: { ticket: PrintableTicket }): ReactElement {
  return <Printout rows={buildTicketRows(ticket, useMembership().restaurant)} />;
}
