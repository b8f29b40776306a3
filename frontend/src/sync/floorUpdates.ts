import { replaceEqualDeep } from '@tanstack/react-query';
import type { Snapshot } from '../api/types';
import { buildFloor, type Floor } from '../domain/floor';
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

  function updateFloor(): void {
    // An unchanged table keeps its identity, so its component does not render again.
    floorStore.setState((floor) => replaceEqualDeep(floor, readFloor(services)), true);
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
