import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { listOrphanedDrafts } from '../domain/floor';
import { listPendingEntries, type OutboxEntry } from '../domain/outbox';
import { listUnassignedOrders, type UnassignedOrder } from '../domain/unassignedOrders';
import type { OrdersState } from '../stores/ordersStore';
import { useClockOffset, useHasTimePassed } from './clock';
import { useFloor } from './floor';
import { useMemberServices } from './services';

const SYNC_BADGE_DELAY_MS = 600;

/** Renders again only when the selected value changes, by shallow comparison. */
export function useOrders<Selection>(select: (state: OrdersState) => Selection): Selection {
  return useStore(useMemberServices().ordersStore, useShallow(select));
}

/** Returns whether a matching entry has been pending for longer than a usual request takes. */
export function useIsSyncDelayed(isMatch: (entry: OutboxEntry) => boolean): boolean {
  const clockOffsetMs = useClockOffset();
  const occurredAt = useOrders(
    ({ outbox }) => listPendingEntries(outbox).find(isMatch)?.occurredAt,
  );
  return useHasTimePassed(
    occurredAt ? Date.parse(occurredAt) - clockOffsetMs + SYNC_BADGE_DELAY_MS : null,
  );
}

export function useUnassignedOrders(): UnassignedOrder[] {
  const outbox = useOrders((state) => state.outbox);
  const floor = useFloor((state) => state);
  // Selecting only the orphaned drafts keeps each added item from rendering the map's banners.
  const orphanedDrafts = useOrders(({ drafts }) => listOrphanedDrafts(floor, drafts));
  return listUnassignedOrders(outbox, orphanedDrafts);
}
