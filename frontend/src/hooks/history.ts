import { useFocusEffect } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import { unwrapResponse } from '../api/client';
import type { DaySummary, Schemas } from '../api/types';
import { hasAnyTabClosed } from '../domain/history';
import { useAppServices, useIsManager, useMemberServices } from './services';

// In this module, a `day` of undefined is the current business day, which the server determines.

const HISTORY_QUERY_NAME = 'history';

export type ClosedTabsQuery = UseInfiniteQueryResult<
  Omit<Schemas['ClosedTabsResponse'], 'nextCursor'> | undefined
>;

export function useClosedTabsQuery(day: string | undefined): ClosedTabsQuery {
  const { api } = useAppServices();
  return useInfiniteQuery({
    queryKey: [HISTORY_QUERY_NAME, 'tabs', day],
    queryFn: ({ pageParam: cursor }: { pageParam: string | undefined }) =>
      unwrapResponse(api.GET('/history/tabs', { params: { query: { day, cursor } } })),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages[0] && { ...pages[0], tabs: pages.flatMap((page) => page.tabs) },
  });
}

/** Its data is null for a waiter, who may not read the summary. */
export function useDaySummaryQuery(day: string | undefined): UseQueryResult<DaySummary | null> {
  const { api } = useAppServices();
  const isManager = useIsManager();
  return useQuery({
    queryKey: [HISTORY_QUERY_NAME, 'summary', day, isManager],
    queryFn: () =>
      isManager
        ? unwrapResponse(api.GET('/history/summary', { params: { query: { day } } }))
        : null,
  });
}

/**
 * Refetches the history when its screen gains focus, and then whenever a tab closes. Returns the
 * function that refetches it.
 */
export function useHistoryRefetch(): () => void {
  const { floorStore, queryClient } = useMemberServices();
  const refetchHistory = useCallback(
    () => void queryClient.invalidateQueries({ queryKey: [HISTORY_QUERY_NAME] }),
    [queryClient],
  );
  useFocusEffect(
    useCallback(() => {
      refetchHistory();
      return floorStore.subscribe((floor, previousFloor) => {
        if (hasAnyTabClosed(previousFloor, floor)) refetchHistory();
      });
    }, [floorStore, refetchHistory]),
  );
  return refetchHistory;
}
