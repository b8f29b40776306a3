import type { Line, Menu, Tab, Table } from '../api/types';
import { prepareRoundLines } from '../domain/draftMenuRules';
import { MAX_LINES_PER_ROUND } from '../domain/limits';
import type { EntryOfKind, OutboxEntry, TabChanges } from '../domain/outbox';
import { applyTabChanges } from '../domain/pendingTabs';
import { createTabReference, type TabReference } from '../domain/tabReference';
import { getExpectedTab } from '../domain/totals';
import { getServerTime } from '../stores/connectionStore';
import { appendEntry, getDraft, setDraft, type OrdersState } from '../stores/ordersStore';
import type { MemberServices } from './memberServices';

// Each action is stored on the phone and returns at once. The outbox processor delivers it.

type EntryFields = Pick<OutboxEntry, 'id' | 'tab' | 'occurredAt' | 'status'>;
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
  const entry: OutboxEntry = { ...createEntryFields(services, tab), kind: 'sendRound', lines };
  enqueueEntry(services, entry, setDraft(state, remainingDraft));
  return true;
}

export function cancelLine(
  services: MemberServices,
  tab: Tab,
  line: Line,
  cancellation: Cancellation,
): void {
  enqueueEntry(services, {
    ...createEntryFields(services, tab),
    ...cancellation,
    kind: 'cancelLine',
    lineId: line.id,
    itemName: line.nameSnapshot,
    expectedQty: line.qty,
  });
}

export function printCheck(services: MemberServices, tab: Tab, isBySeat: boolean): void {
  const expectedTab = getExpectedTab(tab);
  enqueueEntry(services, {
    ...createEntryFields(services, tab),
    kind: 'printCheck',
    expectedTab,
    isBySeat,
  });
}

export function createEntryFields(services: MemberServices, tab: TabReference): EntryFields {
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
  entry: OutboxEntry,
  state: OrdersState = services.ordersStore.getState(),
): void {
  services.ordersStore.setState(appendEntry(state, entry));
}
