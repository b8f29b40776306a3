import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { unwrapResponse } from '../api/client';
import type { ChangeSet, Schemas, Zone } from '../api/types';
import { SNAPSHOT_QUERY_KEY } from '../sync/queries';
import { useFloor } from './floor';
import { useAppServices } from './services';

/** Renames the zone, or creates one if `zoneId` is undefined. */
export function useSaveZone(
  zoneId: string | undefined,
): UseMutationResult<Zone, Error, Schemas['ZoneRequest']> {
  const { api, queryClient } = useAppServices();
  return useMutation({
    mutationFn: (body) =>
      unwrapResponse(
        zoneId === undefined
          ? api.POST('/zones', { body })
          : api.PATCH('/zones/{zone_id}', { params: { path: { zone_id: zoneId } }, body }),
      ),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: SNAPSHOT_QUERY_KEY }),
  });
}

export function useDeleteZone(zoneId: string): UseMutationResult<ChangeSet, Error, void> {
  const { api, queryClient } = useAppServices();
  const params = { path: { zone_id: zoneId } };
  return useMutation({
    mutationFn: () => unwrapResponse(api.DELETE('/zones/{zone_id}', { params })),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: SNAPSHOT_QUERY_KEY }),
  });
}

/** The selection falls back to the first zone, also when the selected one is deleted. */
export function useSelectedZone(
  initialZoneId?: string,
): [string | undefined, (zoneId: string | undefined) => void] {
  const [selectedZoneId, setSelectedZoneId] = useState(initialZoneId);
  const zoneId = useFloor(
    ({ zones }) => (zones.find(({ id }) => id === selectedZoneId) ?? zones[0])?.id,
  );
  return [zoneId, setSelectedZoneId];
}
