import { replaceEqualDeep } from '@tanstack/react-query';
import type { Snapshot, Table } from '../api/types';
import { buildFloor, type Floor } from '../domain/floor';
import { hasEqualProperties, replaceEqualList } from '../domain/structuralSharing';
import type { MemberServices } from './memberServices';
import { SNAPSHOT_QUERY_KEY } from './queries';

const UNLOADED_FLOOR: Floor = { zones: [], tables: [], unprintedTickets: [] };

type FloorSources = Pick<MemberServices, 'queryClient' | 'ordersStore' | 'getMembership'>;

export function readFloor({ queryClient, ordersStore, getMembership }: FloorSources): Floor {
  const snapshot = queryClient.getQueryData<Snapshot>(SNAPSHOT_QUERY_KEY);
  return snapshot
    ? buildFloor(snapshot, ordersStore.getState().outbox, getMembership())
    : UNLOADED_FLOOR;
}

/** Keeps the floor store equal to the snapshot with the outbox applied. */
export function startFloorUpdates(services: MemberServices): () => void {
  const { floorStore, ordersStore, queryClient } = services;
  let previousTables: Table[] = [];

  // An unchanged table keeps its identity, so its component does not render again.
  function updateFloor(): void {
    const storedFloor = floorStore.getState();
    const { zones, tables, unprintedTickets } = readFloor(services);
    // A stored table can be a copy. Comparing it with its source would visit each of its lines.
    const sharedTables = tables.map((table, index) => {
      const storedTable = storedFloor.tables[index];
      const isUnchanged = storedTable && table === previousTables[index];
      return isUnchanged ? storedTable : replaceEqualDeep(storedTable, table);
    });
    previousTables = tables;
    const floor = {
      zones,
      tables: replaceEqualList(storedFloor.tables, sharedTables),
      unprintedTickets: replaceEqualList(storedFloor.unprintedTickets, unprintedTickets),
    };
    if (!hasEqualProperties(floor, storedFloor)) floorStore.setState(floor);
  }

  updateFloor();
  const unsubscribeFromQueries = queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'success') updateFloor();
  });
  const unsubscribeFromOrders = ordersStore.subscribe((state, previousState) => {
    if (state.outbox !== previousState.outbox) updateFloor();
  });
  return () => {
    unsubscribeFromQueries();
    unsubscribeFromOrders();
  };
}
