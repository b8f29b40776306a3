import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { unwrapResponse } from '../api/client';
import type { Account, Schemas } from '../api/types';
import type { SessionState } from '../stores/sessionStore';
import { showToast } from '../stores/toastStore';
import { createAccountQuery } from '../sync/queries';
import { useAppLocale } from './deviceSettings';
import { MemberServicesContext, useAppServices } from './services';

const INVITATION_POLL_INTERVAL_MS = 3000;

export function useSession(): SessionState {
  return useStore(useAppServices().sessionStore);
}

export function useAccountQuery(): UseQueryResult<Account> {
  return useQuery({
    ...createAccountQuery(useAppServices()),
    // A user without a membership has no socket, and GET /me accepts a new invitation.
    refetchInterval: ({ state }) => state.data?.member === null && INVITATION_POLL_INTERVAL_MS,
  });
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

export function useDeleteAccount(): UseMutationResult<unknown, Error, void> {
  const { t } = useTranslation();
  const { api, sessionStore } = useAppServices();
  const ordersStore = useContext(MemberServicesContext)?.ordersStore;
  return useMutation({
    mutationFn: () => unwrapResponse(api.DELETE('/me')),
    onSuccess() {
      sessionStore.setState({ token: null, hasExpired: false });
      ordersStore?.setState(ordersStore.getInitialState());
      showToast(t('auth.deletion.done'));
    },
  });
}
