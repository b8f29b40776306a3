import { z } from 'zod';
import type { StoreApi } from 'zustand';
import type { KeyValueStorage } from '../adapters/storage';
import type { Member } from '../api/types';
import { draftSchema, type Draft } from '../domain/drafts';
import { outboxEntrySchema, type OrderEntry, type OutboxEntry } from '../domain/outbox';
import { printJobSchema, type PrintJob } from '../domain/printJobs';
import { createTabReference, type TabReference } from '../domain/tabReference';
import { createPersistedStore } from './persistedStore';

// One storage key, so that Send clears the draft and enqueues the round and its job in one write.
const ordersSchema = z.object({
  drafts: z.array(draftSchema),
  outbox: z.array(outboxEntrySchema),
  printJobs: z.array(printJobSchema),
});

export type OrdersState = z.infer<typeof ordersSchema>;
export type OrdersStore = StoreApi<OrdersState>;

export function createOrdersStore(storage: KeyValueStorage, member: Member): OrdersStore {
  return createPersistedStore<OrdersState>({
    storage,
    key: `orders.${member.userId}.${member.restaurantId}`,
    version: 1,
    schema: ordersSchema,
    initialState: { drafts: [], outbox: [], printJobs: [] },
  });
}

export function findDraft(state: OrdersState, tabId: string): Draft | undefined {
  return state.drafts.find((draft) => draft.tab.id === tabId);
}

/** Returns the tab's draft, or an empty one. */
export function getDraft(state: OrdersState, tab: TabReference): Draft {
  return { lines: [], lastLineId: null, ...findDraft(state, tab.id), tab: createTabReference(tab) };
}

export function findPrintJob(state: OrdersState, jobId: string): PrintJob | undefined {
  return state.printJobs.find((job) => job.id === jobId);
}

/** Returns the labels of the tables with work that only this phone has. */
export function listUnsentTableLabels({ drafts, outbox, printJobs }: OrdersState): string[] {
  const entries = outbox.filter((entry) => entry.kind !== 'reportTicket');
  const labels = [...entries, ...drafts].map(({ tab }) => tab.tableLabel);
  return [...new Set([...labels, ...printJobs.map(({ ticket }) => ticket.content.tableLabel)])];
}

// The functions below return the next state, so that several can share one setState call.

export function setDraft(state: OrdersState, draft: Draft): OrdersState {
  const { drafts } = deleteDraft(state, draft.tab.id);
  return { ...state, drafts: draft.lines.length > 0 ? [...drafts, draft] : drafts };
}

export function deleteDraft(state: OrdersState, tabId: string): OrdersState {
  return { ...state, drafts: state.drafts.filter((draft) => draft.tab.id !== tabId) };
}

/** Also gives the tab's draft and earlier entries the entry's newer tab reference. */
export function appendEntry(state: OrdersState, entry: OrderEntry): OrdersState {
  function refreshTab<Holder extends { tab: { id: string } }>(holder: Holder): Holder {
    return holder.tab.id === entry.tab.id ? { ...holder, tab: entry.tab } : holder;
  }
  return {
    ...state,
    drafts: state.drafts.map(refreshTab),
    outbox: [...state.outbox.map(refreshTab), entry],
  };
}

export function removeEntry(state: OrdersState, entry: OutboxEntry): OrdersState {
  return { ...state, outbox: state.outbox.filter(({ id }) => id !== entry.id) };
}

/** A job that replaces one with its ID keeps that one's index in the queue. */
export function setPrintJob(state: OrdersState, job: PrintJob): OrdersState {
  const printJobs = findPrintJob(state, job.id)
    ? state.printJobs.map((other) => (other.id === job.id ? job : other))
    : [...state.printJobs, job];
  return { ...state, printJobs };
}

export function removePrintJob(state: OrdersState, job: Pick<PrintJob, 'id'>): OrdersState {
  return { ...state, printJobs: state.printJobs.filter(({ id }) => id !== job.id) };
}
