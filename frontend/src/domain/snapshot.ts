import type { ChangeSet, Snapshot } from '../api/types';

interface RevisedRecord {
  id: string;
  revision: number;
}

/**
 * Applies an event or a write response. A printed ticket stays in `unprintedTickets` until the next
 * snapshot, so that its revision keeps out a late event about an earlier status.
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
