import { CommonActions, type NavigationAction } from '@react-navigation/native';
import type { PrintFailure } from '../../domain/unprintedTickets';

/** Opens the ticket of a single failure, or else the list, limited to `tabId` if it is given. */
export function createShowAction(failures: PrintFailure[], tabId?: string): NavigationAction {
  const ticket = failures.length === 1 ? failures[0]?.ticket : undefined;
  return ticket
    ? CommonActions.navigate('Ticket', { ticketId: ticket.id, tabId: ticket.tabId })
    : CommonActions.navigate('PrintFailures', { tabId });
}
