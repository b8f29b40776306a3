import type { Line, Menu, Tab, Table } from '../api/types';
import { buildCheckContent } from '../domain/checkSummary';
import { prepareRoundLines } from '../domain/draftMenuRules';
import { MAX_LINES_PER_ROUND } from '../domain/limits';
import type { EntryOfKind, OrderEntry, TabChanges } from '../domain/outbox';
import { applyTabChanges } from '../domain/pendingTabs';
import { createPrintJob, type QueuedTicket } from '../domain/printJobs';
import { createTabReference, type TabReference } from '../domain/tabReference';
import { buildTicketContent, listKitchenLines } from '../domain/tickets';
import { getExpectedTab } from '../domain/totals';
import { getServerTime } from '../stores/connectionStore';
import {
  appendEntry,
  getDraft,
  setDraft,
  setPrintJob,
  type OrdersState,
} from '../stores/ordersStore';
import type { MemberServices } from './memberServices';
import { hasPrinter } from './printState';

// Each action is stored on the phone and returns at once. The outbox processor delivers it.

type EntryFields = Pick<OrderEntry, 'id' | 'tab' | 'occurredAt' | 'status'>;
export type Party = Pick<TabReference, 'guests' | 'customerName'>;
export type Cancellation = Pick<EntryOfKind<'cancelLine'>, 'qty' | 'reason'>;

/** Returns the new tab's ID. */
export function openTab(services: MemberServices, table: Table, party: Party): string {
  const id = services.adapters.generateId();
  const tab = { ...party, id, tableId: table.id, tableLabel: table.label, allergyNote: null };
  enqueueEntry(services, { ...createEntryFields(services, tab), id, kind: 'openTab' });
  return id;
}

export function updateTab(services: MemberServices, tab: Tab, changes: TabChanges): void {
  const fields = createEntryFields(services, applyTabChanges(tab, changes));
  enqueueEntry(services, { ...fields, kind: 'updateTab', changes });
}

/** Turns the tab's draft into a round. Returns false if there is none, as after a repeated tap. */
export function sendDraft(services: MemberServices, tab: Tab, menu: Menu): boolean {
  const state = services.ordersStore.getState();
  const draft = getDraft(state, tab);
  if (draft.lines.length === 0) return false;

  // Only the joined drafts of merged tabs can exceed the limit. The excess stays a draft.
  const lines = prepareRoundLines(menu, draft.lines.slice(0, MAX_LINES_PER_ROUND));
  const remainingDraft = { ...draft, lines: draft.lines.slice(MAX_LINES_PER_ROUND) };
  const fields = createEntryFields(services, tab);
  const ticket: QueuedTicket = {
    id: fields.id,
    tabId: tab.id,
    kind: 'round',
    round: tab.rounds.length + 1,
    content: buildTicketContent(tab, listKitchenLines(lines), getTicketOrigin(services, fields)),
    precedingTicketId: null,
  };
  const nextState = addTicketJob(services, setDraft(state, remainingDraft), ticket);
  enqueueEntry(services, { ...fields, kind: 'sendRound', lines }, nextState);
  return true;
}

export function cancelLine(
  services: MemberServices,
  tab: Tab,
  line: Line,
  { qty, reason }: Cancellation,
): void {
  const entry: OrderEntry = {
    ...createEntryFields(services, tab),
    kind: 'cancelLine',
    lineId: line.id,
    itemName: line.nameSnapshot,
    qty,
    expectedQty: line.qty,
    reason,
  };
  const details = { ...getTicketOrigin(services, entry), cancelReason: reason };
  const ticket: QueuedTicket = {
    id: entry.id,
    tabId: tab.id,
    kind: 'cancellation',
    round: line.round,
    content: buildTicketContent(tab, [{ ...line, qty }], details),
    precedingTicketId: line.ticketId,
  };
  enqueueEntry(services, entry, addTicketJob(services, services.ordersStore.getState(), ticket));
}

/** With `isAlreadyPrinted`, only records a check that the system print dialog has printed. */
export function printCheck(
  services: MemberServices,
  tab: Tab,
  isBySeat: boolean,
  { isAlreadyPrinted = false } = {},
): QueuedTicket {
  const entry: OrderEntry = {
    ...createEntryFields(services, tab),
    kind: 'printCheck',
    expectedTab: getExpectedTab(tab),
    isBySeat,
  };
  const restaurantName = services.getMembership().restaurant.name;
  const options = { ...getTicketOrigin(services, entry), restaurantName, isBySeat };
  const ticket: QueuedTicket = {
    id: entry.id,
    tabId: tab.id,
    kind: 'check',
    round: null,
    content: buildCheckContent(tab, options),
    precedingTicketId: null,
  };
  const state = services.ordersStore.getState();
  const nextState = isAlreadyPrinted
    ? setPrintJob(state, createPrintJob(ticket, { status: 'printed' }))
    : addTicketJob(services, state, ticket);
  enqueueEntry(services, entry, nextState);
  return ticket;
}

function createEntryFields(services: MemberServices, tab: TabReference): EntryFields {
  return {
    id: services.adapters.generateId(),
    tab: createTabReference(tab),
    occurredAt: new Date(getServerTime(services.connectionStore)).toISOString(),
    status: 'pending',
  };
}

/** Stores `entry`, and the changes that `state` already has, in one write. */
export function enqueueEntry(
  services: MemberServices,
  entry: OrderEntry,
  state: OrdersState = services.ordersStore.getState(),
): void {
  services.ordersStore.setState(appendEntry(state, entry));
}

function getTicketOrigin(
  services: MemberServices,
  { occurredAt }: EntryFields,
): Record<'waiterName' | 'occurredAt', string> {
  return { waiterName: services.getMembership().member.displayName, occurredAt };
}

function addTicketJob(
  services: MemberServices,
  state: OrdersState,
  ticket: QueuedTicket,
): OrdersState {
  if (ticket.content.lines.length === 0) return state;
  const status = hasPrinter(services) ? 'pending' : 'delegated';
  return setPrintJob(state, createPrintJob(ticket, { status }));
}
