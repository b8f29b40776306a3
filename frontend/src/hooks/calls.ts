import {
  keepPreviousData,
  useMutation,
  useMutationState,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { playHaptic } from '../adapters/haptics';
import { waitForDelay } from '../adapters/timers';
import { unwrapResponse, type ApiClient } from '../api/client';
import { hasErrorCode } from '../api/errors';
import type { Schemas } from '../api/types';
import {
  formatElapsedTime,
  listDisplayedCalls,
  listOpenCalls,
  type DisplayedCall,
  type OpenCall,
} from '../domain/calls';
import { showErrorToast, showToast } from '../stores/toastStore';
import { SNAPSHOT_QUERY_KEY, storeChangeSet } from '../sync/queries';
import { useClockValue } from './clock';
import { useIsOnline } from './connection';
import { useFloor } from './floor';
import { useAppServices } from './services';

/** How long "You're taking T4" shows before the next call replaces it. */
export const ATTEND_CONFIRMATION_MS = 1500;
const ATTEND_MUTATION_KEY = ['attendCall'];
const ATTENDED_CALLS_POLL_INTERVAL_MS = 60_000;
const WAITING_TIME_REFRESH_INTERVAL_MS = 1000;

export type AttendedCall = Schemas['AttendedCallResponse'];

interface AttendAction {
  accessibilityLabel: string;
  unavailableReason: string | false;
  onPress(): void;
}

export function useOpenCalls(): OpenCall[] {
  const tables = useFloor((floor) => floor.tables.filter((table) => table.openCall));
  const zones = useFloor((floor) => floor.zones);
  return listOpenCalls({ tables, zones });
}

/** Returns the open calls and those that this phone has just attended, oldest first. */
export function useDisplayedCalls(): DisplayedCall[] {
  const attendingCalls = useMutationState({
    filters: { mutationKey: ATTEND_MUTATION_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables as OpenCall,
  });
  return listDisplayedCalls(useOpenCalls(), attendingCalls);
}

/** Returns the time since the guest called, and renders again every second. */
export function useWaitingTime(call: OpenCall): string {
  return useClockValue(WAITING_TIME_REFRESH_INTERVAL_MS, (now) =>
    formatElapsedTime(call.createdAt, now),
  );
}

export function useAttendedCallsQuery(): UseQueryResult<AttendedCall[]> {
  const { api } = useAppServices();
  const openCallIds = useOpenCalls().map((call) => call.id);
  return useQuery({
    // No event reports an attended call, but each one changes the IDs of the open calls.
    queryKey: ['attendedCalls', openCallIds],
    queryFn: () => fetchAttendedCalls(api),
    placeholderData: keepPreviousData,
    gcTime: 0,
    refetchInterval: ATTENDED_CALLS_POLL_INTERVAL_MS,
  });
}

/** Returns the props of a control that attends `call`. */
export function useAttendAction(call: OpenCall): AttendAction {
  const { t } = useTranslation();
  const { api, queryClient } = useAppServices();
  const isOnline = useIsOnline();

  async function attendCall({ id }: OpenCall): Promise<void> {
    const confirmationDelay = waitForDelay(ATTEND_CONFIRMATION_MS);
    const request = api.POST('/calls/{call_id}/attend', { params: { path: { call_id: id } } });
    storeChangeSet(queryClient, await unwrapResponse(request));
    await confirmationDelay;
  }

  async function showAttendingMember({ id, tableLabel }: OpenCall): Promise<void> {
    const attendedCalls = await fetchAttendedCalls(api);
    const name = attendedCalls.find((attendedCall) => attendedCall.id === id)?.attendedByName;
    showToast(
      name ? t('calls.alreadyAttended', { name, table: tableLabel }) : t('errors.already_attended'),
      'info',
    );
  }

  const { mutate } = useMutation({
    mutationKey: ATTEND_MUTATION_KEY,
    mutationFn: attendCall,
    onMutate({ tableLabel }) {
      playHaptic('success');
      AccessibilityInfo.announceForAccessibility(t('calls.attending', { table: tableLabel }));
    },
    onError(error, failedCall) {
      if (hasErrorCode(error, 'already_attended')) {
        void queryClient.invalidateQueries({ queryKey: SNAPSHOT_QUERY_KEY });
        showAttendingMember(failedCall).catch(() => showErrorToast(error));
      } else {
        showErrorToast(error);
      }
    },
  });

  return {
    accessibilityLabel: t('calls.attendTable', { table: call.tableLabel }),
    unavailableReason: !isOnline && t('calls.attendOffline'),
    onPress: () => mutate(call),
  };
}

async function fetchAttendedCalls(api: ApiClient): Promise<AttendedCall[]> {
  const { calls } = await unwrapResponse(api.GET('/calls/attended'));
  return calls;
}
