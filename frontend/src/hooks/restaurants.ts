import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { unwrapResponse } from '../api/client';
import type { Restaurant, Schemas } from '../api/types';
import { ACCOUNT_QUERY_KEY } from '../sync/queries';
import { useAppServices, useMembership } from './services';

export function useCreateRestaurant(): UseMutationResult<
  Restaurant,
  Error,
  Schemas['CreateRestaurantRequest']
> {
  const { api, queryClient } = useAppServices();
  return useMutation({
    mutationFn: (body) => unwrapResponse(api.POST('/restaurants', { body })),
    // Also after a failure: the server may have created the restaurant and lost the response.
    onSettled: () => queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY }),
  });
}

export function useUpdateRestaurant(): UseMutationResult<
  Restaurant,
  Error,
  Schemas['UpdateRestaurantRequest']
> {
  const { api, queryClient } = useAppServices();
  const params = { path: { restaurant_id: useMembership().restaurant.id } };
  return useMutation({
    mutationFn: (body) =>
      unwrapResponse(api.PATCH('/restaurants/{restaurant_id}', { params, body })),
    onSuccess: () => queryClient.invalidateQueries(),
  });
}
