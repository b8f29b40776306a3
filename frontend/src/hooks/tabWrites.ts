import { StackActions, useNavigation } from '@react-navigation/native';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { playHaptic } from '../adapters/haptics';
import { hasErrorCode } from '../api/errors';
import { showErrorToast, showToast } from '../stores/toastStore';
import type { MemberServices } from '../sync/memberServices';
import { SNAPSHOT_QUERY_KEY } from '../sync/queries';
import { useMemberServices } from './services';

interface TabWriteOptions<Input> {
  tabId: string;
  input: Input;
  sendWrite(services: MemberServices, writeId: string, input: Input): Promise<void>;
  successMessage: string;
  /** Called after a success or a conflict. After any other failure the waiter can retry. */
  onFinish(): void;
}

interface TabWrite {
  isSubmitting: boolean;
  error: Error | null;
  submitWrite(): void;
}

/** Sends a transfer or a close, reports its outcome, and returns to the map after a success. */
export function useTabWrite<Input>({
  tabId,
  input,
  sendWrite,
  successMessage,
  onFinish,
}: TabWriteOptions<Input>): TabWrite {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useMemberServices();
  const writeIdsByInput = useRef(new Map<string, string>());
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  /** The same input keeps its ID, so that a retry after a lost response is a replay. */
  function getWriteId(): string {
    const key = JSON.stringify(input);
    const writeId = writeIdsByInput.current.get(key) ?? services.adapters.generateId();
    writeIdsByInput.current.set(key, writeId);
    return writeId;
  }

  // These callbacks run even if the waiter has dismissed the sheet; those of `mutate` do not.
  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationKey: getMutationKey(tabId),
    mutationFn: (writeId: string) => sendWrite(services, writeId, input),
    onSuccess() {
      playHaptic('success');
      showToast(successMessage);
    },
    onError(failure) {
      void services.queryClient.invalidateQueries({ queryKey: SNAPSHOT_QUERY_KEY });
      if (isConflict(failure)) showToast(t('errors.table_changed'), 'error');
      else if (!isMounted.current) showErrorToast(failure);
    },
  });

  function submitWrite(): void {
    mutate(getWriteId(), {
      onSuccess() {
        onFinish();
        navigation.dispatch(StackActions.popTo('Home', { screen: 'Tables' }));
      },
      onError(failure) {
        if (isConflict(failure)) onFinish();
      },
    });
  }

  return {
    isSubmitting: isPending || isSuccess,
    error: isConflict(error) ? null : error,
    submitWrite,
  };
}

/** Returns whether this phone is transferring or closing the tab. */
export function useHasPendingTabWrite(tabId: string): boolean {
  return useIsMutating({ mutationKey: getMutationKey(tabId) }) > 0;
}

function getMutationKey(tabId: string): string[] {
  return ['tabWrite', tabId];
}

/** For a transfer, not_found means that the target table was deleted. */
function isConflict(error: Error | null): boolean {
  return hasErrorCode(error, 'table_changed') || hasErrorCode(error, 'not_found');
}
