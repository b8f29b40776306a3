import type { Table } from '../api/types';
import { upsertDraftLine } from '../domain/drafts';
import { findOpenTab } from '../domain/floor';
import { MAX_GUESTS_AT_OPENING } from '../domain/limits';
import { createTabReference } from '../domain/tabReference';
import { joinAllergyNotes, type UnassignedOrder } from '../domain/unassignedOrders';
import {
  appendEntry,
  deleteDraft,
  getDraft,
  removeEntry,
  setDraft,
  type OrdersState,
} from '../stores/ordersStore';
import type { MemberServices } from './memberServices';
import { openTab, updateTab } from './orderActions';

/** Resends the order to `table` with its original IDs, and returns the ID of the table's tab. */
export function assignOrder(
  services: MemberServices,
  order: UnassignedOrder,
  table: Table,
): string {
  const guests = Math.min(order.tab.guests, MAX_GUESTS_AT_OPENING);
  const tabId =
    table.currentTabId ??
    openTab(services, table, { guests, customerName: order.tab.customerName });
  const tab = findOpenTab(services.floorStore.getState(), tabId);
  if (!tab) throw new Error(`table ${table.id} does not have the open tab ${tabId}`);

  const allergyNote = joinAllergyNotes([tab.allergyNote, order.tab.allergyNote]) || null;
  if (allergyNote && allergyNote !== tab.allergyNote) updateTab(services, tab, { allergyNote });

  const reference = createTabReference({ ...tab, allergyNote });
  let state = removeOrder(services.ordersStore.getState(), order);
  for (const entry of order.entries) {
    state = appendEntry(state, { ...entry, tab: reference, status: 'pending' });
  }
  const draft = order.draftLines.reduce(upsertDraftLine, getDraft(state, reference));
  services.ordersStore.setState(setDraft(state, draft));
  return tabId;
}

export function cancelOrder(services: MemberServices, order: UnassignedOrder): void {
  services.ordersStore.setState((state) => removeOrder(state, order));
}

function removeOrder(state: OrdersState, order: UnassignedOrder): OrdersState {
  const stateWithoutEntries = order.entries.reduce(removeEntry, state);
  // A tab that rejected a round but is still open keeps its own draft.
  return order.draftLines.length > 0
    ? deleteDraft(stateWithoutEntries, order.tab.id)
    : stateWithoutEntries;
}
