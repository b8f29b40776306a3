import { hasErrorCode } from '../api/errors';
import type { Tab } from '../api/types';
import { upsertDraftLine } from '../domain/drafts';
import { listOrphanedDrafts } from '../domain/floor';
import { isOnline } from '../stores/connectionStore';
import {
  deleteDraft,
  findDraft,
  getDraft,
  setDraft,
  type OrdersState,
} from '../stores/ordersStore';
import type { MemberServices } from './memberServices';
import { createTabQuery } from './queries';

/** Returns the tab `tabId`, or the last of its successors if transfers emptied it. */
export async function fetchFinalTab(services: MemberServices, tabId: string): Promise<Tab> {
  const tab = await services.queryClient.fetchQuery(createTabQuery(services, tabId));
  return tab.successorTabId === null ? tab : fetchFinalTab(services, tab.successorTabId);
}

/** Moves the draft of a merged tab to the tab that received its lines. */
export function startDraftForwarding(services: MemberServices): () => void {
  const { connectionStore, floorStore, ordersStore } = services;
  const checkedTabIds = new Set<string>();
  let isStopped = false;

  function forwardOrphanedDrafts(): void {
    if (!isOnline(connectionStore.getState())) return;
    for (const { tab } of listOrphanedDrafts(
      floorStore.getState(),
      ordersStore.getState().drafts,
    )) {
      if (!checkedTabIds.has(tab.id)) void forwardDraft(tab.id);
    }
  }

  async function forwardDraft(tabId: string): Promise<void> {
    checkedTabIds.add(tabId);
    try {
      const finalTab = await fetchFinalTab(services, tabId);
      if (isStopped || finalTab.status === 'closed') return;
      // A moved tab is missing between the events of its two tables, and can still be merged later.
      if (finalTab.id === tabId) checkedTabIds.delete(tabId);
      else ordersStore.setState((state) => moveDraft(state, tabId, finalTab));
    } catch (error) {
      // The server never stored a rejected tab. Any other failure is retried after a response.
      if (!hasErrorCode(error, 'not_found')) checkedTabIds.delete(tabId);
    }
  }

  const unsubscribeFromFloor = floorStore.subscribe(forwardOrphanedDrafts);
  const unsubscribeFromConnection = connectionStore.subscribe(forwardOrphanedDrafts);
  return () => {
    isStopped = true;
    unsubscribeFromFloor();
    unsubscribeFromConnection();
  };
}

/** Clears the seats, since the same numbers on `successor` belong to other guests. */
function moveDraft(state: OrdersState, tabId: string, successor: Tab): OrdersState {
  const lines = findDraft(state, tabId)?.lines.map((line) => ({ ...line, seat: null })) ?? [];
  return setDraft(
    deleteDraft(state, tabId),
    lines.reduce(upsertDraftLine, getDraft(state, successor)),
  );
}
