import type { Draft, DraftLine } from './drafts';
import {
  dependsOnEntry,
  findNextEntry,
  type EntryOfKind,
  type OrderEntry,
  type OutboxEntry,
} from './outbox';
import type { TabReference } from './tabReference';
import { sumQuantities } from './totals';

/** Items whose tab is gone. They stay on the phone until the waiter assigns or cancels them. */
export interface UnassignedOrder {
  tab: TabReference;
  /** The rejected rounds and the cancellations of their lines, in their original order. */
  entries: OrderEntry[];
  draftLines: DraftLine[];
}

export type RejectionNotice = EntryOfKind<'cancelLine' | 'printCheck' | 'updateTab'>;

export function listUnassignedOrders(
  outbox: OutboxEntry[],
  orphanedDrafts: Draft[],
): UnassignedOrder[] {
  const entries = outbox
    .filter((entry) => entry.kind !== 'reportTicket')
    .filter((entry) => isPartOfRejectedRound(outbox, entry));
  const tabsById = new Map([...orphanedDrafts, ...entries].map(({ tab }) => [tab.id, tab]));
  return (
    [...tabsById.values()]
      // The order is complete only when the server has answered each of the tab's entries.
      .filter((tab) => !findNextEntry(outbox, tab.id))
      .map((tab) => ({
        tab,
        entries: entries.filter((entry) => entry.tab.id === tab.id),
        draftLines: orphanedDrafts.find((draft) => draft.tab.id === tab.id)?.lines ?? [],
      }))
  );
}

/** Returns the rejected cancellations, checks and allergy notes that are part of no order. */
export function listRejectionNotices(outbox: OutboxEntry[]): RejectionNotice[] {
  return outbox
    .filter(
      (entry) =>
        entry.kind === 'cancelLine' || entry.kind === 'printCheck' || entry.kind === 'updateTab',
    )
    .filter((entry) => entry.status === 'rejected' && !isPartOfRejectedRound(outbox, entry));
}

/** Returns the lines of the order's rounds, less the cancelled quantities. */
export function listRoundLines({ entries }: Pick<UnassignedOrder, 'entries'>): DraftLine[] {
  const cancellations = entries.filter((entry) => entry.kind === 'cancelLine');
  return entries
    .flatMap((entry) => (entry.kind === 'sendRound' ? entry.lines : []))
    .map((line) => {
      const cancelledQty = sumQuantities(cancellations.filter(({ lineId }) => lineId === line.id));
      return { ...line, qty: line.qty - cancelledQty };
    })
    .filter((line) => line.qty > 0);
}

export function clearSeats(order: UnassignedOrder): UnassignedOrder {
  const clearSeat = (line: DraftLine): DraftLine => ({ ...line, seat: null });
  const entries = order.entries.map((entry) =>
    entry.kind === 'sendRound' ? { ...entry, lines: entry.lines.map(clearSeat) } : entry,
  );
  return { ...order, entries, draftLines: order.draftLines.map(clearSeat) };
}

function isPartOfRejectedRound(outbox: OutboxEntry[], entry: OutboxEntry): boolean {
  if (entry.status !== 'rejected') return false;
  return outbox.some(
    (round) => round.kind === 'sendRound' && (round === entry || dependsOnEntry(entry, round)),
  );
}
