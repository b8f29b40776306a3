import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { unwrapResponse, type ApiClient } from '../api/client';
import type { MenuCategory, OptionGroup, Schemas } from '../api/types';
import { MENU_QUERY_KEY } from '../sync/queries';
import { useAppServices } from './services';

export type MenuMutation<Variables, Data = unknown> = UseMutationResult<Data, Error, Variables>;

/** Sends the menu's writes in order. A write is pending until the cached menu has its result. */
export function useMenuMutation<Variables, Data>(
  sendRequest: (api: ApiClient, variables: Variables) => Promise<Data>,
): MenuMutation<Variables, Data> {
  const { api, queryClient } = useAppServices();
  return useMutation({
    scope: { id: 'menu' },
    mutationFn: (variables) => sendRequest(api, variables),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: MENU_QUERY_KEY }),
  });
}

/** Returns one ID for every attempt of a form, so that a retry does not add a second record. */
function useNewRecordId(): string {
  const [id] = useState(useAppServices().adapters.generateId);
  return id;
}

export function useCreateCategory(): MenuMutation<Schemas['CreateCategoryRequest'], MenuCategory> {
  return useMenuMutation((api, body) => unwrapResponse(api.POST('/menu/categories', { body })));
}

/** Creates a category if `categoryId` is undefined. */
export function useSaveCategory(
  categoryId?: string,
): MenuMutation<Schemas['CategoryRequest'], MenuCategory> {
  const id = useNewRecordId();
  return useMenuMutation((api, body) => {
    if (categoryId === undefined) {
      return unwrapResponse(api.POST('/menu/categories', { body: { ...body, id } }));
    }
    const params = { path: { category_id: categoryId } };
    return unwrapResponse(api.PATCH('/menu/categories/{category_id}', { params, body }));
  });
}

export function useDeleteCategory(categoryId: string): MenuMutation<void> {
  const params = { path: { category_id: categoryId } };
  return useMenuMutation((api) =>
    unwrapResponse(api.DELETE('/menu/categories/{category_id}', { params })),
  );
}

/** Saves the order of a category's items, or of the categories if `categoryId` is undefined. */
export function useSaveMenuOrder(categoryId?: string): MenuMutation<Schemas['ReorderRequest']> {
  return useMenuMutation((api, body) => {
    if (categoryId === undefined) return unwrapResponse(api.PUT('/menu/category-order', { body }));
    const params = { path: { category_id: categoryId } };
    return unwrapResponse(api.PUT('/menu/categories/{category_id}/item-order', { params, body }));
  });
}

export function useCreateItem(): MenuMutation<Schemas['CreateItemRequest']> {
  return useMenuMutation((api, body) => unwrapResponse(api.POST('/menu/items', { body })));
}

export function useUpdateItem(): MenuMutation<Schemas['UpdateItemRequest'] & { id: string }> {
  return useMenuMutation((api, { id, ...body }) =>
    unwrapResponse(api.PATCH('/menu/items/{item_id}', { params: { path: { item_id: id } }, body })),
  );
}

export function useDeleteItem(itemId: string): MenuMutation<void> {
  const params = { path: { item_id: itemId } };
  return useMenuMutation((api) => unwrapResponse(api.DELETE('/menu/items/{item_id}', { params })));
}

/** Creates a group if `groupId` is undefined. */
export function useSaveOptionGroup(
  groupId?: string,
): MenuMutation<Schemas['OptionGroupRequest'], OptionGroup> {
  const id = useNewRecordId();
  return useMenuMutation((api, body) => {
    if (groupId === undefined) {
      return unwrapResponse(api.POST('/menu/option-groups', { body: { ...body, id } }));
    }
    const params = { path: { group_id: groupId } };
    return unwrapResponse(api.PUT('/menu/option-groups/{group_id}', { params, body }));
  });
}

export function useDeleteOptionGroup(groupId: string): MenuMutation<void> {
  const params = { path: { group_id: groupId } };
  return useMenuMutation((api) =>
    unwrapResponse(api.DELETE('/menu/option-groups/{group_id}', { params })),
  );
}
