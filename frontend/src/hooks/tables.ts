import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { playHaptic } from '../adapters/haptics';
import { unwrapResponse } from '../api/client';
import type { ChangeSet, Schemas, Table } from '../api/types';
import { findLabelPrefix } from '../domain/tableLabels';
import { SNAPSHOT_QUERY_KEY, storeChangeSet } from '../sync/queries';
import { useFloor, useZoneTables } from './floor';
import { useAppServices } from './services';

type TableChanges = Partial<Pick<Table, keyof Schemas['UpdateTableRequest']>>;

export function useTableLabels(): string[] {
  return useFloor(({ tables }) => tables.map((table) => table.label));
}

/** Returns the prefix that continues the numbering of the zone's tables. */
export function useSuggestedLabelPrefix(zoneId: string | undefined): string {
  const { t } = useTranslation();
  const labels = useZoneTables(zoneId).map((table) => table.label);
  return findLabelPrefix(labels) ?? t('tables.editor.defaultLabelPrefix');
}

/** `onCreated` gets the last new table's ID, even if the calling component has unmounted. */
export function useCreateTables(
  onCreated: (tableId: string | undefined) => void,
): UseMutationResult<ChangeSet, Error, Schemas['CreateTableBatchRequest']> {
  const { api, queryClient } = useAppServices();
  const creation = useMutation({
    mutationFn: (body: Schemas['CreateTableBatchRequest']) =>
      unwrapResponse(api.POST('/tables/batch', { body })),
    onSuccess: (changeSet) => {
      storeChangeSet(queryClient, changeSet);
      playHaptic('success');
      onCreated(changeSet.tables.at(-1)?.id);
    },
  });

  // If only the response was lost, the tables appear, and a retry would add as many again.
  const { isError, variables, reset } = creation;
  const createdTableId = useFloor(({ tables }) =>
    isError ? findLastCreatedTable(tables, variables.labels)?.id : undefined,
  );
  useEffect(() => {
    if (createdTableId === undefined) return;
    reset();
    onCreated(createdTableId);
  }, [createdTableId, onCreated, reset]);
  return creation;
}

/** Returns undefined unless each of `labels` has a table. */
function findLastCreatedTable(tables: Table[], labels: string[]): Table | undefined {
  const createdTables = labels.map((label) => tables.find((table) => table.label === label));
  return createdTables.includes(undefined) ? undefined : createdTables.at(-1);
}

export function useUpdateTable(tableId: string): UseMutationResult<ChangeSet, Error, TableChanges> {
  const { api, queryClient } = useAppServices();
  const params = { path: { table_id: tableId } };
  return useMutation({
    // A scope sends its mutations in order, so the later of two quick drags wins.
    scope: { id: tableId },
    mutationFn: (body) => unwrapResponse(api.PATCH('/tables/{table_id}', { params, body })),
    onSuccess: (changeSet) => storeChangeSet(queryClient, changeSet),
  });
}

export function useDeleteTable(tableId: string): UseMutationResult<ChangeSet, Error, void> {
  const { api, queryClient } = useAppServices();
  const params = { path: { table_id: tableId } };
  return useMutation({
    mutationFn: () => unwrapResponse(api.DELETE('/tables/{table_id}', { params })),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: SNAPSHOT_QUERY_KEY }),
  });
}
