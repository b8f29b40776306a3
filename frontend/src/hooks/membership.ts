import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { unwrapResponse } from '../api/client';
import type { Account, Member, Membership } from '../api/types';
import { showToast } from '../stores/toastStore';
import { ACCOUNT_QUERY_KEY } from '../sync/queries';
import { useAppServices, useMembership } from './services';

export function useUpdateDisplayName(): UseMutationResult<Member, Error, string> {
  const { api, queryClient } = useAppServices();
  return useMutation({
    mutationFn: (displayName) => unwrapResponse(api.PATCH('/me', { body: { displayName } })),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY }),
  });
}

export function useLeaveRestaurant(): UseMutationResult<unknown, Error, void> {
  const { api, queryClient } = useAppServices();
  return useMutation({
    mutationFn: () => unwrapResponse(api.DELETE('/me/membership')),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY }),
  });
}

/** Returns the membership that `account` has lost, if any, and the function that clears it. */
export function useEndedMembership(account: Account): [Membership | null, () => void] {
  const [lastAccount, setLastAccount] = useState(account);
  const { member, restaurant } = lastAccount;
  const hasEnded = member && restaurant && member.id !== account.member?.id;
  if (!hasEnded && account !== lastAccount) setLastAccount(account);
  return [hasEnded ? { member, restaurant } : null, () => setLastAccount(account)];
}

/** Explains why the manager screens appear or close. */
export function useRoleChangeToast(): void {
  const { t } = useTranslation();
  const { role } = useMembership().member;
  const previousRole = useRef(role);
  useEffect(() => {
    if (role !== previousRole.current) showToast(t(`staff.roles.${role}.assigned`), 'info');
    previousRole.current = role;
  }, [role, t]);
}
