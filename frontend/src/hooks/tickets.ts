import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Tab } from '../api/types';
import type { QueuedTicket } from '../domain/printJobs';
import { rebuildRoundTicket } from '../domain/roundTickets';
import {
  isPrintFailure,
  isTicketOfTab,
  type PrintFailure,
  type UnprintedTicket,
} from '../domain/unprintedTickets';
import { fetchTicket } from '../sync/queries';
import { useOpenTab } from './floor';
import { useMemberServices } from './services';

/** Renders again only when the selected value changes, by shallow comparison. */
export function useUnprintedTickets<Selection>(
  select: (tickets: UnprintedTicket[]) => Selection,
): Selection {
  return useStore(useMemberServices().unprintedTicketsStore, useShallow(select));
}

export function usePrintFailures(): PrintFailure[] {
  return useUnprintedTickets((tickets) => tickets.filter(isPrintFailure));
}

export function useTabPrintFailures(tab: Tab | null): PrintFailure[] {
  return useUnprintedTickets((tickets) =>
    tickets.filter(isPrintFailure).filter(({ ticket }) => tab && isTicketOfTab(ticket, tab)),
  );
}

/** Also finds an extra copy of the ticket that this phone has not printed yet. */
export function useUnprintedTicket(ticketId: string): UnprintedTicket | undefined {
  return useUnprintedTickets((tickets) => tickets.find(({ ticket }) => ticket.id === ticketId));
}

/** Reads a ticket from the server. The phone's own data covers the wait and being offline. */
export function useTicketQuery(
  ticketId: string,
  tabId: string,
): Pick<UseQueryResult<QueuedTicket>, 'data' | 'error' | 'refetch'> {
  const services = useMemberServices();
  const tab = useOpenTab(tabId);
  const unprintedTicket = useUnprintedTicket(ticketId)?.ticket;
  // A slip that only this phone has would disappear as soon as it prints.
  const [initialTicket] = useState(unprintedTicket);
  const { data, error, refetch } = useQuery({
    queryKey: ['ticket', ticketId],
    queryFn: () => fetchTicket(services, ticketId),
    enabled: !initialTicket,
  });
  return {
    data: initialTicket ?? data ?? (tab && rebuildRoundTicket(tab, ticketId)),
    error,
    refetch,
  };
}
