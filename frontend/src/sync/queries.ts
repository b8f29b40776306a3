import type { QueryClient, QueryObserverOptions } from '@tanstack/react-query';
import { unwrapResponse } from '../api/client';
import type { Account, ChangeSet, Menu, Snapshot, Tab, Ticket } from '../api/types';
import { applyChangeSet, diffSnapshots, pruneResolvedTickets } from '../domain/snapshot';
import type { AppServices } from './appServices';

// The queries that the sync code shares with the screens. Every other query lives in hooks/.

export const ACCOUNT_QUERY_KEY = ['account'];
export const SNAPSHOT_QUERY_KEY = ['snapshot'];
export const MENU_QUERY_KEY = ['menu'];

export function createAccountQuery({ api }: AppServices): QueryObserverOptions<Account> {
  return { queryKey: ACCOUNT_QUERY_KEY, queryFn: () => unwrapResponse(api.GET('/me')) };
}

export function createSnapshotQuery({
  api,
  queryClient,
}: AppServices): QueryObserverOptions<Snapshot> {
  async function fetchSnapshot(): Promise<Snapshot> {
    const before = queryClient.getQueryData<Snapshot>(SNAPSHOT_QUERY_KEY);
    const result = await api.GET('/tables', {
      headers: createConditionalHeaders(before?.revision),
    });
    const after = queryClient.getQueryData<Snapshot>(SNAPSHOT_QUERY_KEY);
    if (after && result.response.status === 304) return pruneResolvedTickets(after);

    const snapshot = await unwrapResponse(result);
    // Records that arrived while the request was in flight may be newer than its response.
    return before && after ? applyChangeSet(snapshot, diffSnapshots(before, after)) : snapshot;
  }
  return { queryKey: SNAPSHOT_QUERY_KEY, queryFn: fetchSnapshot, refetchOnMount: false };
}

export function createMenuQuery({ api, queryClient }: AppServices): QueryObserverOptions<Menu> {
  async function fetchMenu(): Promise<Menu> {
    const cachedMenu = queryClient.getQueryData<Menu>(MENU_QUERY_KEY);
    const result = await api.GET('/menu', {
      headers: createConditionalHeaders(cachedMenu?.version),
    });
    return cachedMenu && result.response.status === 304 ? cachedMenu : unwrapResponse(result);
  }
  return { queryKey: MENU_QUERY_KEY, queryFn: fetchMenu, refetchOnMount: false };
}

/** Reads a tab from the server, which also has the closed ones. */
export function createTabQuery({ api }: AppServices, tabId: string): QueryObserverOptions<Tab> {
  return {
    queryKey: ['tab', tabId],
    queryFn: () =>
      unwrapResponse(api.GET('/tabs/{tab_id}', { params: { path: { tab_id: tabId } } })),
  };
}

export function fetchTicket({ api }: AppServices, ticketId: string): Promise<Ticket> {
  const params = { path: { ticket_id: ticketId } };
  return unwrapResponse(api.GET('/tickets/{ticket_id}', { params }));
}

/** Applies an event or a write response to the cached snapshot. */
export function storeChangeSet(queryClient: QueryClient, changeSet: ChangeSet): void {
  queryClient.setQueryData<Snapshot>(
    SNAPSHOT_QUERY_KEY,
    (snapshot) => snapshot && applyChangeSet(snapshot, changeSet),
  );
}

function createConditionalHeaders(version: number | string | undefined): Record<string, string> {
  return version === undefined ? {} : { 'If-None-Match': `"${version}"` };
}
