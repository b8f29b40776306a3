import { useStore } from 'zustand';
import type { Tab } from '../api/types';
import { isTicketOfTab } from '../domain/unprintedTickets';
import { useMemberServices } from './services';

interface TabPrintStatus {
  /** The tab's current check is on paper. A failed earlier one does not count. */
  isCheckPrinted: boolean;
  /** Counts the kitchen's tickets, without checks. */
  unprintedTicketCount: number;
}

export function useTabPrintStatus(tab: Tab): TabPrintStatus {
  const { checkPrintedAt } = tab;
  const { ordersStore, unprintedTicketsStore } = useMemberServices();
  const tickets = useStore(unprintedTicketsStore)
    .map(({ ticket }) => ticket)
    .filter((ticket) => isTicketOfTab(ticket, tab));
  const checks = tickets.filter(({ kind }) => kind === 'check');
  // The server returns the tab to open when it learns of the dismissal.
  const dismissedChecks = useStore(ordersStore, (state) => state.printJobs)
    .filter(({ status, ticket }) => status === 'dismissed' && ticket.kind === 'check')
    .map(({ ticket }) => ticket);
  return {
    isCheckPrinted:
      checkPrintedAt !== null &&
      [...checks, ...dismissedChecks].every(
        ({ content }) => Date.parse(content.occurredAt) !== Date.parse(checkPrintedAt),
      ),
    unprintedTicketCount: tickets.length - checks.length,
  };
}
