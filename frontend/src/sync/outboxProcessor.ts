import { ApiError, getErrorMessage, NetworkError } from '../api/errors';
import type { ChangeSet } from '../api/types';
import { findNextEntry, listPendingEntries, rejectEntry, type OutboxEntry } from '../domain/outbox';
import { i18n } from '../i18n';
import { isOnline } from '../stores/connectionStore';
import { removeEntry } from '../stores/ordersStore';
import { showToast } from '../stores/toastStore';
import type { MemberServices } from './memberServices';
import { sendEntry } from './outboxRequests';
import { SNAPSHOT_QUERY_KEY, storeChangeSet } from './queries';
import { applyAcceptedTicket, removeRejectedJobs } from './ticketWrites';

export const MIN_RETRY_DELAY_MS = 500;
export const MAX_RETRY_DELAY_MS = 8000;
// After a 401 the processor stops, and the entry waits for its user's next session.
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** Sends the pending entries: in order within a tab, and independently between tabs. */
export function startOutboxProcessor(services: MemberServices): () => void {
  const { connectionStore, ordersStore } = services;
  const activeTabIds = new Set<string>();
  const retryTriggers = new Set<() => void>();
  let isStopped = false;

  function processOutbox(): void {
    for (const { tab } of listPendingEntries(ordersStore.getState().outbox)) {
      if (!activeTabIds.has(tab.id)) void processTab(tab.id);
    }
  }

  async function processTab(tabId: string): Promise<void> {
    activeTabIds.add(tabId);
    let failureCount = 0;
    while (!isStopped) {
      const entry = findNextEntry(ordersStore.getState().outbox, tabId);
      if (!entry) break;
      const isSettled = await deliverEntry(entry);
      failureCount = isSettled ? 0 : failureCount + 1;
      if (!isSettled && !isStopped) await waitForRetry(failureCount);
    }
    activeTabIds.delete(tabId);
  }

  /** Returns whether the server accepted or rejected `entry`. */
  async function deliverEntry(entry: OutboxEntry): Promise<boolean> {
    try {
      const changeSet = await sendEntry(services, entry);
      // The caches now belong to another session. The entry's replay will return the same result.
      if (isStopped) return false;
      storeWriteResult(services, changeSet);
      ordersStore.setState((state) =>
        applyAcceptedTicket(services, removeEntry(state, entry), entry, changeSet),
      );
      return true;
    } catch (error) {
      if (!(error instanceof ApiError || error instanceof NetworkError))
        console.error(`delivering the outbox entry ${entry.id} failed`, error);
      if (isStopped || !isRejection(error)) return false;
      recordRejection(services, entry, error);
      return true;
    }
  }

  function waitForRetry(failureCount: number): Promise<void> {
    const delayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
    return new Promise((resolve) => {
      const timer = setTimeout(triggerRetry, delayMs);
      function triggerRetry(): void {
        clearTimeout(timer);
        retryTriggers.delete(triggerRetry);
        resolve();
      }
      retryTriggers.add(triggerRetry);
    });
  }

  function triggerRetries(): void {
    retryTriggers.forEach((triggerRetry) => triggerRetry());
  }

  const unsubscribeFromOrders = ordersStore.subscribe(processOutbox);
  const unsubscribeFromConnection = connectionStore.subscribe((state, previousState) => {
    if (isOnline(state) && !isOnline(previousState)) triggerRetries();
  });
  processOutbox();

  return () => {
    isStopped = true;
    unsubscribeFromOrders();
    unsubscribeFromConnection();
    triggerRetries();
  };
}

function storeWriteResult(
  { queryClient, queryStorage }: MemberServices,
  changeSet: ChangeSet,
): void {
  if (queryClient.getQueryData(SNAPSHOT_QUERY_KEY) === undefined) {
    // After a sign-in, the first snapshot is still in flight and may predate the write.
    void queryClient.resetQueries({ queryKey: SNAPSHOT_QUERY_KEY });
    return;
  }
  storeChangeSet(queryClient, changeSet);
  // The result must be on disk before the entry leaves it, or a crash could hide the write.
  queryStorage.flushChanges();
}

function isRejection(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status < 500 &&
    !RETRYABLE_CLIENT_STATUSES.includes(error.status)
  );
}

function recordRejection(services: MemberServices, entry: OutboxEntry, error: ApiError): void {
  services.ordersStore.setState((state) =>
    removeRejectedJobs({ ...state, outbox: rejectEntry(state.outbox, entry) }),
  );
  void services.queryClient.invalidateQueries({ queryKey: SNAPSHOT_QUERY_KEY });
  // For an order, not_found means that its table was deleted.
  const isTableDeleted = error.code === 'not_found';
  showToast(isTableDeleted ? i18n.t('errors.table_changed') : getErrorMessage(error), 'error');
}
