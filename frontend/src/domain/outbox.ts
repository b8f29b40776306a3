import { z } from 'zod';
import type { Schemas } from '../api/types';
import { draftLineSchema } from './drafts';
import { tabReferenceSchema } from './tabReference';

const entrySchema = z.object({
  /** The idempotency key. An openTab entry has its tab's ID. */
  id: z.string(),
  tab: tabReferenceSchema,
  occurredAt: z.string(),
  status: z.enum(['pending', 'rejected']),
});

export const outboxEntrySchema = z.discriminatedUnion('kind', [
  entrySchema.extend({ kind: z.literal('openTab') }),
  entrySchema.extend({
    kind: z.literal('updateTab'),
    changes: z
      .object({
        guests: z.number(),
        customerName: z.string(),
        allergyNote: z.string(),
        /** The note that the waiter saw. If the tab has another one by now, both are kept. */
        expectedAllergyNote: z.string(),
      })
      .partial(),
  }),
  entrySchema.extend({ kind: z.literal('sendRound'), lines: z.array(draftLineSchema) }),
  entrySchema.extend({
    kind: z.literal('cancelLine'),
    lineId: z.string(),
    itemName: z.string(),
    qty: z.number(),
    expectedQty: z.number(),
    reason: z.string(),
  }),
  entrySchema.extend({
    kind: z.literal('printCheck'),
    expectedTab: z.object({ tableId: z.string(), totalCents: z.number(), itemCount: z.number() }),
    isBySeat: z.boolean(),
  }),
  entrySchema.extend({
    kind: z.literal('reportTicket'),
    // The ticket's tab may be closed, and then the phone knows only its ID.
    tab: tabReferenceSchema.pick({ id: true }),
    ticketId: z.string(),
    report: z.custom<Schemas['TicketReport']>(),
  }),
]);

/** A write that is stored on the phone until the server has it. */
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;
export type EntryOfKind<Kind extends OutboxEntry['kind']> = Extract<OutboxEntry, { kind: Kind }>;
export type OrderEntry = Exclude<OutboxEntry, { kind: 'reportTicket' }>;
export type TabChanges = EntryOfKind<'updateTab'>['changes'];

export function listPendingEntries(outbox: OutboxEntry[]): OutboxEntry[] {
  return outbox.filter((entry) => entry.status === 'pending');
}

export function findNextEntry(outbox: OutboxEntry[], tabId: string): OutboxEntry | undefined {
  return outbox.find((entry) => entry.status === 'pending' && entry.tab.id === tabId);
}

/**
 * Marks `rejectedEntry` and the entries that depend on it as rejected. Those that hold nothing for
 * the waiter to resolve are removed; their details remain in the others' tab reference.
 */
export function rejectEntry(outbox: OutboxEntry[], rejectedEntry: OutboxEntry): OutboxEntry[] {
  const rejectedEntries = [rejectedEntry];
  return outbox.flatMap((entry) => {
    const isDependent = rejectedEntries.some((earlierEntry) => dependsOnEntry(entry, earlierEntry));
    if (entry.id !== rejectedEntry.id && !isDependent) return entry;
    rejectedEntries.push(entry);
    return needsResolution(entry) ? { ...entry, status: 'rejected' } : [];
  });
}

export function dependsOnEntry(entry: OutboxEntry, earlierEntry: OutboxEntry): boolean {
  if (entry.tab.id !== earlierEntry.tab.id) return false;
  if (earlierEntry.kind === 'openTab') return true;
  if (entry.kind === 'reportTicket') return entry.ticketId === earlierEntry.id;
  if (entry.kind === 'cancelLine' && earlierEntry.kind === 'sendRound') {
    return earlierEntry.lines.some((line) => line.id === entry.lineId);
  }
  return false;
}

function needsResolution(entry: OutboxEntry): boolean {
  if (entry.kind === 'updateTab') return Boolean(entry.changes.allergyNote);
  return ['sendRound', 'cancelLine', 'printCheck'].includes(entry.kind);
}
