import type { Membership, Snapshot, Tab, Table } from '../api/types';
import type { Draft } from './drafts';
import { listPendingEntries, type OutboxEntry } from './outbox';
import { applyEntryToTab, createPendingTab } from './pendingTabs';
import { isTicketResolved } from './tickets';
import { sumValues } from './totals';

/** What the screens show: the server's snapshot with this phone's pending writes applied. */
export type Floor = Omit<Snapshot, 'revision'>;

export function buildFloor(
  snapshot: Snapshot,
  outbox: OutboxEntry[],
  membership: Membership,
): Floor {
  const entries = listPendingEntries(outbox);
  const storedTabIds = new Set(snapshot.tables.map((table) => table.currentTabId));
  const openings = entries
    .filter((entry) => entry.kind === 'openTab')
    .filter((entry) => !storedTabIds.has(entry.id));

  function applyEntriesToTable(table: Table): Table {
    const opening = openings.find((entry) => entry.tab.tableId === table.id);
    const initialTab = table.tab ?? (opening && createPendingTab(opening, membership));
    if (!initialTab) return table;

    const tab = entries
      .filter((entry) => entry.tab.id === initialTab.id)
      .reduce((result, entry) => applyEntryToTab(result, entry, membership.member), initialTab);
    if (tab === table.tab) return table;
    const status = tab.status === 'checkPrinted' ? 'checkPrinted' : 'occupied';
    return { ...table, tab, currentTabId: tab.id, status };
  }

  return {
    zones: snapshot.zones,
    tables: snapshot.tables.map(applyEntriesToTable),
    unprintedTickets: snapshot.unprintedTickets.filter((ticket) => !isTicketResolved(ticket)),
  };
}

export function findTable(floor: Floor, tableId: string): Table | undefined {
  return floor.tables.find((table) => table.id === tableId);
}

export function findOpenTab(floor: Floor, tabId: string): Tab | undefined {
  return floor.tables.find((table) => table.currentTabId === tabId)?.tab ?? undefined;
}

/** Returns the drafts whose tab was closed, merged or rejected. */
export function listOrphanedDrafts(floor: Floor, drafts: Draft[]): Draft[] {
  // A restaurant always has a zone, so a floor without one has not loaded.
  if (floor.zones.length === 0) return [];
  return drafts.filter((draft) => !findOpenTab(floor, draft.tab.id));
}

export function summarizeFloor({
  tables,
}: Floor): Record<'tableCount' | 'openTableCount' | 'guestCount', number> {
  const guestCounts = tables.flatMap((table) => table.tab?.guests ?? []);
  return {
    tableCount: tables.length,
    openTableCount: guestCounts.length,
    guestCount: sumValues(guestCounts),
  };
}
