import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { unwrapResponse } from '../api/client';
import type { Menu, MenuItem } from '../api/types';
import { showErrorToast } from '../stores/toastStore';
import { createMenuQuery, MENU_QUERY_KEY } from '../sync/queries';
import { useAppServices } from './services';

export function useMenuQuery(): UseQueryResult<Menu> {
  return useQuery(createMenuQuery(useAppServices()));
}

export function useSetSoldOut(itemId: string): UseMutationResult<MenuItem, Error, boolean> {
  const { api, queryClient } = useAppServices();
  const params = { path: { item_id: itemId } };
  return useMutation({
    mutationFn: (soldOut) =>
      unwrapResponse(api.PUT('/menu/items/{item_id}/availability', { params, body: { soldOut } })),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: MENU_QUERY_KEY }),
    onError: showErrorToast,
  });
}
