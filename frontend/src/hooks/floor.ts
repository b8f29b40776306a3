import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Tab, Table } from '../api/types';
import { findOpenTab, type Floor } from '../domain/floor';
import { createSnapshotQuery } from '../sync/queries';
import { useMemberServices } from './services';

/** Renders again only when the selected value changes, by shallow comparison. */
export function useFloor<Selection>(select: (floor: Floor) => Selection): Selection {
  return useStore(useMemberServices().floorStore, useShallow(select));
}

/** Returns undefined once the tab is closed, merged or rejected. */
export function useOpenTab(tabId: string): Tab | undefined {
  return useFloor((floor) => findOpenTab(floor, tabId));
}

/** The state of the floor's first load, for QueryContent. Read the data with useFloor. */
export function useFloorQuery(): UseQueryResult<boolean> {
  return useQuery({ ...createSnapshotQuery(useMemberServices()), select: () => true });
}

export function useZoneName(zoneId: string): string | undefined {
  return useFloor(({ zones }) => zones.find((zone) => zone.id === zoneId)?.name);
}

export function useZoneTables(zoneId: string | undefined): Table[] {
  return useFloor(({ tables }) => tables.filter((table) => table.zoneId === zoneId));
}
