import type { Tab, Table } from '../api/types';
import { joinAllergyNotes } from '../domain/allergyNotes';
import { upsertDraftLine } from '../domain/drafts';
import { findOpenTab } from '../domain/floor';
import { MAX_GUESTS_AT_OPENING } from '../domain/limits';
import { isJobResolved, mayHaveReachedKitchen, type PrintJob } from '../domain/printJobs';
import { createTabReference } from '../domain/tabReference';
import { buildTicketLine, listKitchenLines } from '../domain/tickets';
import {
  clearSeats,
  listRejectionNotices,
  listRoundLines,
  type UnassignedOrder,
} from '../domain/unassignedOrders';
import { i18n } from '../i18n';
import {
  appendEntry,
  deleteDraft,
  findPrintJob,
  getDraft,
  removeEntry,
  removePrintJob,
  setDraft,
  setPrintJob,
  type OrdersState,
} from '../stores/ordersStore';
import type { MemberServices } from './memberServices';
import { openTab, updateTab } from './orderActions';
import { createSlipJob, replaceJobTicket } from './ticketWrites';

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

  const allergyNote = addAllergyNote(services, tab, order.tab.allergyNote);
  const reference = createTabReference({ ...tab, allergyNote });
  let state = removeOrder(services.ordersStore.getState(), order);
  // At another occupied table, the order's seat numbers belong to other guests.
  const { entries, draftLines } =
    table.tab && table.id !== order.tab.tableId ? clearSeats(order) : order;
  for (const entry of entries) {
    state = appendEntry(state, { ...entry, tab: reference, status: 'pending' });
    const job = findPrintJob(state, entry.id);
    if (!job) continue;
    const content = { ...job.ticket.content, tableLabel: tab.tableLabel, allergyNote };
    state = replaceJobTicket(
      services,
      state,
      { ...job, queuedAt: Date.now() },
      { ...job.ticket, tabId, content },
    );
  }
  const draft = draftLines.reduce(upsertDraftLine, getDraft(state, reference));
  services.ordersStore.setState(setDraft(state, draft));
  return tabId;
}

/** Joins `note` to the tab's allergy note, and returns the result. */
export function addAllergyNote(
  services: MemberServices,
  tab: Tab,
  note: string | null,
): string | null {
  const allergyNote = joinAllergyNotes([tab.allergyNote, note]) || null;
  if (allergyNote && allergyNote !== tab.allergyNote) {
    updateTab(services, tab, { allergyNote, expectedAllergyNote: tab.allergyNote ?? '' });
  }
  return allergyNote;
}

export function cancelOrder(services: MemberServices, order: UnassignedOrder): void {
  const state = order.entries.reduce(
    removePrintJob,
    removeOrder(services.ordersStore.getState(), order),
  );
  services.ordersStore.setState(createCancellationJobs(services, order).reduce(setPrintJob, state));
}

/** Returns a CANCELLED slip for each round of `order` that the kitchen may be cooking. */
function createCancellationJobs(services: MemberServices, order: UnassignedOrder): PrintJob[] {
  const state = services.ordersStore.getState();
  const deliveredCancellations = order.entries.filter((entry) => {
    const job = findPrintJob(state, entry.id);
    return entry.kind === 'cancelLine' && job && isJobResolved(job);
  });
  const translate = i18n.getFixedT(services.getMembership().restaurant.language);

  return order.entries.flatMap((entry) => {
    const job = findPrintJob(state, entry.id);
    const lines = listKitchenLines(listRoundLines({ entries: [entry, ...deliveredCancellations] }));
    if (!job || !mayHaveReachedKitchen(job) || lines.length === 0) return [];
    return createSlipJob(services, job.ticket, 'cancellation', {
      lines: lines.map(buildTicketLine),
      cancelReason: translate('tickets.orderCancelled'),
    });
  });
}

function removeOrder(state: OrdersState, order: UnassignedOrder): OrdersState {
  // The order's tab reference has the allergy note, so its own notice is no longer needed.
  const allergyNotices = listRejectionNotices(state.outbox).filter(
    ({ kind, tab }) => kind === 'updateTab' && tab.id === order.tab.id,
  );
  const stateWithoutEntries = [...order.entries, ...allergyNotices].reduce(removeEntry, state);
  // A tab that rejected a round but is still open keeps its own draft.
  return order.draftLines.length > 0
    ? deleteDraft(stateWithoutEntries, order.tab.id)
    : stateWithoutEntries;
}
