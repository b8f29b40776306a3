import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useStore } from 'zustand';
import { unwrapResponse } from '../api/client';
import type { Account, Schemas } from '../api/types';
import type { SessionState } from '../stores/sessionStore';
import { createAccountQuery } from '../sync/queries';
import { useAppLocale } from './deviceSettings';
import { useAppServices } from './services';

export function useSession(): SessionState {
  return useStore(useAppServices().sessionStore);
}

export function useAccountQuery(): UseQueryResult<Account> {
  return useQuery(createAccountQuery(useAppServices()));
}

export function useRequestCode(): UseMutationResult<unknown, Error, string> {
  const { api } = useAppServices();
  const { language } = useAppLocale();
  return useMutation({
    mutationFn: (email) => unwrapResponse(api.POST('/auth/codes', { body: { email, language } })),
  });
}

export function useSignIn(): UseMutationResult<
  Schemas['SessionResponse'],
  Error,
  Schemas['CreateSessionRequest']
> {
  const { api, sessionStore } = useAppServices();
  return useMutation({
    mutationFn: (body) => unwrapResponse(api.POST('/auth/sessions', { body })),
    onSuccess: ({ token }) => sessionStore.setState({ token, hasExpired: false }),
  });
}

export function useSignOut(): UseMutationResult<unknown, Error, void> {
  const { api, sessionStore } = useAppServices();
  return useMutation({
    mutationFn: () => unwrapResponse(api.DELETE('/auth/sessions/current')),
    // Also signs out offline: the phone has the token's only copy, and the server's hash expires.
    onSettled: () => sessionStore.setState({ token: null, hasExpired: false }),
  });
}
