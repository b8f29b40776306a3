import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Tab } from '../api/types';
import { createTabQuery } from '../sync/queries';
import { useAppServices } from './services';

/** Reads a closed tab from the server, since the floor has only the open ones. */
export function useClosedTabQuery(tabId: string): UseQueryResult<Tab> {
  return useQuery(createTabQuery(useAppServices(), tabId));
}
