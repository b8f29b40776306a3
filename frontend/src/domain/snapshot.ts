import type { ChangeSet, Snapshot, SocketEvents } from '../api/types';
import { isTicketResolved } from './tickets';

interface RevisedRecord {
  id: string;
  revision: number;
}

/**
 * Applies an event or a write response. A printed ticket stays in `unprintedTickets` until the
 * snapshot reaches its revision, which rejects a late event about an earlier status.
 */
export function applyChangeSet(snapshot: Snapshot, changeSet: ChangeSet): Snapshot {
  return {
    ...snapshot,
    tables: upsertNewerRecords(snapshot.tables, changeSet.tables, snapshot.revision),
    unprintedTickets: upsertNewerRecords(
      snapshot.unprintedTickets,
      changeSet.tickets,
      snapshot.revision,
    ),
  };
}

/** Moves to the next revision if the snapshot has all of its records, so that a poll is a 304. */
export function advanceRevision(
  snapshot: Snapshot,
  { revision, tableIds, ticketIds }: SocketEvents['revision.completed'],
): Snapshot {
  const hasRecords = (records: RevisedRecord[], ids: string[]): boolean =>
    ids.every((id) => records.some((record) => record.id === id && record.revision >= revision));
  const isComplete =
    hasRecords(snapshot.tables, tableIds) && hasRecords(snapshot.unprintedTickets, ticketIds);
  return isComplete && revision === snapshot.revision + 1
    ? pruneResolvedTickets({ ...snapshot, revision })
    : snapshot;
}

/** Removes the resolved tickets whose late events the snapshot's own revision rejects. */
export function pruneResolvedTickets(snapshot: Snapshot): Snapshot {
  const unprintedTickets = snapshot.unprintedTickets.filter(
    (ticket) => !isTicketResolved(ticket) || ticket.revision > snapshot.revision,
  );
  return { ...snapshot, unprintedTickets };
}

/** Returns the records of `after` that are new or have another revision than in `before`. */
export function diffSnapshots(before: Snapshot, after: Snapshot): ChangeSet {
  return {
    tables: listChangedRecords(before.tables, after.tables),
    tickets: listChangedRecords(before.unprintedTickets, after.unprintedTickets),
  };
}

function upsertNewerRecords<Item extends RevisedRecord>(
  records: Item[],
  changedRecords: Item[],
  snapshotRevision: number,
): Item[] {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  for (const record of changedRecords) {
    const knownRevision = Math.max(snapshotRevision, recordsById.get(record.id)?.revision ?? 0);
    if (record.revision > knownRevision) recordsById.set(record.id, record);
  }
  return [...recordsById.values()];
}

function listChangedRecords<Item extends RevisedRecord>(before: Item[], after: Item[]): Item[] {
  const revisionsById = new Map(before.map((record) => [record.id, record.revision]));
  return after.filter((record) => record.revision !== revisionsById.get(record.id));
}
