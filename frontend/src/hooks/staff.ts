import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { unwrapResponse, type ApiClient } from '../api/client';
import type { Member, MemberRole, Schemas, StaffMember } from '../api/types';
import { joinDetails } from '../domain/formatters';
import { filterByStatus } from '../domain/staff';
import { ACCOUNT_QUERY_KEY } from '../sync/queries';
import { useAppServices, useIsManager } from './services';

const STAFF_QUERY_KEY = ['staff'];

type StaffMutation<Input> = UseMutationResult<Member, Error, Input>;

/** Sends no request for a waiter, whom the server refuses. */
export function useStaffQuery(): UseQueryResult<StaffMember[]> {
  const { api } = useAppServices();
  return useQuery({
    queryKey: STAFF_QUERY_KEY,
    queryFn: async () => (await unwrapResponse(api.GET('/members'))).members,
    enabled: useIsManager(),
  });
}

/** Returns the counts, as in "5 active · 1 invited", or a description until they have loaded. */
export function useStaffSummary(): string {
  const { t } = useTranslation();
  const { data: staff } = useStaffQuery();
  if (!staff) return t('staff.description');
  const invitedCount = filterByStatus(staff, 'invited').length;
  return joinDetails([
    t('staff.activeCount', { count: staff.length - invitedCount }),
    invitedCount > 0 && t('staff.invitedCount', { count: invitedCount }),
  ]);
}

export function useInviteMember(): StaffMutation<Schemas['InviteMemberRequest']> {
  return useStaffMutation((api, body) => unwrapResponse(api.POST('/members', { body })));
}

export function useResendInvitation(memberId: string): StaffMutation<void> {
  const params = { path: { member_id: memberId } };
  return useStaffMutation((api) =>
    unwrapResponse(api.POST('/members/{member_id}/resend', { params })),
  );
}

export function useChangeRole(memberId: string): StaffMutation<MemberRole> {
  const params = { path: { member_id: memberId } };
  return useStaffMutation((api, role) =>
    unwrapResponse(api.PATCH('/members/{member_id}', { params, body: { role } })),
  );
}

export function useRemoveMember(memberId: string): StaffMutation<void> {
  const params = { path: { member_id: memberId } };
  return useStaffMutation((api) => unwrapResponse(api.DELETE('/members/{member_id}', { params })));
}

function useStaffMutation<Input>(
  sendRequest: (api: ApiClient, input: Input) => Promise<Member>,
): StaffMutation<Input> {
  const { api, queryClient } = useAppServices();
  return useMutation({
    mutationFn: (input) => sendRequest(api, input),
    // The account has the acting manager's own role.
    onSuccess: () =>
      Promise.all(
        [STAFF_QUERY_KEY, ACCOUNT_QUERY_KEY].map((queryKey) =>
          queryClient.invalidateQueries({ queryKey }),
        ),
      ),
  });
}
