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
  const tickets = useStore(useMemberServices().unprintedTicketsStore)
    .map(({ ticket }) => ticket)
    .filter((ticket) => isTicketOfTab(ticket, tab));
  const checks = tickets.filter(({ kind }) => kind === 'check');
  return {
    isCheckPrinted:
      checkPrintedAt !== null &&
      checks.every(({ content }) => Date.parse(content.occurredAt) !== Date.parse(checkPrintedAt)),
    unprintedTicketCount: tickets.length - checks.length,
  };
}
