import type { Line, Member, Membership, Round, Tab } from '../api/types';
import { joinAllergyNotes } from './allergyNotes';
import { getUnitPrice } from './drafts';
import type { EntryOfKind, OrderEntry, OutboxEntry, TabChanges } from './outbox';
import { calculateSubtotal, calculateTotals } from './totals';

// These functions predict what the server does with an entry, so that no tap waits for it.

export function createPendingTab(
  entry: Pick<OrderEntry, 'tab' | 'occurredAt'>,
  { member, restaurant }: Membership,
): Tab {
  return {
    ...entry.tab,
    status: 'open',
    openedBy: member.id,
    openedByName: member.displayName,
    openedAt: entry.occurredAt,
    checkPrintedAt: null,
    closedAt: null,
    successorTabId: null,
    serviceFeePct: restaurant.serviceFeePct,
    totalCents: null,
    totals: calculateTotals(0, restaurant.serviceFeePct, entry.tab.guests),
    rounds: [],
    lines: [],
    transfers: [],
  };
}

/** Returns `tab` unchanged if it already has the entry, whose response may still be in flight. */
export function applyEntryToTab(tab: Tab, entry: OutboxEntry, member: Member): Tab {
  switch (entry.kind) {
    case 'updateTab':
      return applyTabChanges(tab, entry.changes);
    case 'sendRound':
      return appendRound(tab, entry, member);
    case 'cancelLine':
      return cancelLine(tab, entry, member);
    case 'printCheck':
      return markCheckPrinted(tab, entry);
    case 'reportTicket':
      return entry.report.isUndone ? withdrawCheck(tab, entry.occurredAt) : tab;
    case 'openTab':
      return tab;
  }
}

export function applyTabChanges(tab: Tab, changes: TabChanges): Tab {
  const { guests, customerName, allergyNote } = { ...tab, ...changes };
  const { expectedAllergyNote = tab.allergyNote } = changes;
  const keptNote = expectedAllergyNote === tab.allergyNote ? null : tab.allergyNote;
  const changedTab = {
    ...tab,
    guests,
    customerName: customerName || null,
    allergyNote: joinAllergyNotes([keptNote, allergyNote]) || null,
  };
  return guests === tab.guests ? changedTab : recalculateTab(changedTab);
}

function appendRound(tab: Tab, entry: EntryOfKind<'sendRound'>, member: Member): Tab {
  if (tab.rounds.some((round) => round.id === entry.id)) return tab;

  const round: Round = {
    id: entry.id,
    number: tab.rounds.length + 1,
    sentAt: entry.occurredAt,
    sentBy: member.id,
    sentByName: member.displayName,
    originLabel: null,
    ticketStatus: entry.lines.some((line) => line.printToKitchen) ? 'pending' : 'printed',
    ticketDismissedByName: null,
  };
  const lines = entry.lines.map((line): Line => ({
    id: line.id,
    round: round.number,
    ticketId: entry.id,
    menuItemId: line.menuItemId,
    nameSnapshot: line.name,
    priceCentsSnapshot: getUnitPrice(line),
    options: line.options,
    printToKitchen: line.printToKitchen,
    qty: line.qty,
    note: line.note,
    seat: line.seat,
    status: 'sent',
    addedBy: member.id,
    createdAt: entry.occurredAt,
    cancellationId: null,
    cancelReason: null,
    cancelledByName: null,
  }));
  return recalculateTab({
    ...tab,
    rounds: [...tab.rounds, round],
    lines: [...tab.lines, ...lines],
  });
}

function cancelLine(tab: Tab, entry: EntryOfKind<'cancelLine'>, member: Member): Tab {
  const line = tab.lines.find(({ id }) => id === entry.lineId);
  // A mismatch means that the server has this cancellation already, or will reject it.
  if (line?.status !== 'sent' || line.qty !== entry.expectedQty) return tab;

  const cancelledLine: Line = {
    ...line,
    qty: entry.qty,
    status: 'cancelled',
    cancellationId: entry.id,
    cancelReason: entry.reason,
    cancelledByName: member.displayName,
  };
  const remainder = { ...line, qty: line.qty - entry.qty };
  const replacements =
    remainder.qty > 0 ? [remainder, { ...cancelledLine, id: entry.id }] : [cancelledLine];
  return recalculateTab({
    ...tab,
    lines: tab.lines.flatMap((other) => (other === line ? replacements : other)),
  });
}

function markCheckPrinted(tab: Tab, entry: EntryOfKind<'printCheck'>): Tab {
  if (tab.totals.totalCents !== entry.expectedTab.totalCents) return tab;
  return { ...tab, status: 'checkPrinted', checkPrintedAt: entry.occurredAt };
}

/** Keeps a check that another phone printed after `undoneAt`. */
function withdrawCheck(tab: Tab, undoneAt: string): Tab {
  const hasLaterCheck =
    tab.checkPrintedAt !== null && Date.parse(tab.checkPrintedAt) > Date.parse(undoneAt);
  return hasLaterCheck ? tab : invalidateCheck(tab);
}

/** Updates the totals, which also invalidates a printed check. */
function recalculateTab(tab: Tab): Tab {
  const totals = calculateTotals(calculateSubtotal(tab.lines), tab.serviceFeePct, tab.guests);
  return invalidateCheck({ ...tab, totals });
}

function invalidateCheck(tab: Tab): Tab {
  return { ...tab, status: 'open', checkPrintedAt: null };
}
