import { matchQuery } from '@tanstack/react-query';
import type { AlertAdapters, LocalNotification, NotificationText } from '../adapters/alerts';
import type { Snapshot } from '../api/types';
import { describeCall, diffCalls, listOpenCalls, type OpenCall } from '../domain/calls';
import { isOnline } from '../stores/connectionStore';
import type { AppServices } from './appServices';
import { SNAPSHOT_QUERY_KEY } from './queries';
import { createTaskQueue } from './taskQueue';

export const ALERT_REPEAT_INTERVAL_MS = 60_000;
const PUSH_NOTIFICATION_ID = 'push';

export interface CallAlerts {
  handlePush(message: NotificationText): Promise<void>;
  stopAlerts(): void;
}

/**
 * Alerts from the snapshot alone. Events, pushes and polling all update it, so a call alerts once
 * however it arrives. A snapshot restored from storage alerts only after the server has answered.
 */
export function startCallAlerts(services: AppServices): CallAlerts {
  const { adapters, connectionStore, queryClient } = services;
  const { notifier } = adapters.alerts;
  const enqueueTask = createTaskQueue('call alerts');
  let openCalls: OpenCall[] = [];
  let repeatTimer: ReturnType<typeof setInterval> | undefined;
  let isPushDisplayed = false;
  let isStopped = false;

  function alertForCalls(calls: OpenCall[]): void {
    enqueueTask(() => raiseAlert(adapters.alerts, calls.map(createNotification)));
    clearInterval(repeatTimer);
    repeatTimer = setInterval(repeatAlert, ALERT_REPEAT_INTERVAL_MS);
  }

  function repeatAlert(): void {
    // An offline phone cannot know that a call is still open.
    if (isOnline(connectionStore.getState())) alertForCalls(openCalls);
  }

  function updateAlerts(snapshot: Snapshot): void {
    const previousCalls = openCalls;
    openCalls = listOpenCalls(snapshot);
    const { newCalls, editedCalls, closedCalls } = diffCalls(previousCalls, openCalls);

    if (isPushDisplayed) enqueueTask(() => notifier.cancelNotification(PUSH_NOTIFICATION_ID));
    isPushDisplayed = false;
    for (const call of closedCalls) enqueueTask(() => notifier.cancelNotification(call.id));
    for (const call of editedCalls) {
      enqueueTask(() => notifier.showNotification(createNotification(call), { isSilent: true }));
    }
    if (newCalls.length > 0) alertForCalls(newCalls);
    if (openCalls.length === 0) clearInterval(repeatTimer);
  }

  /** A push has no call ID, so a refetch identifies its call. Its own text is the fallback. */
  async function handlePush(message: NotificationText): Promise<void> {
    await queryClient.refetchQueries({ queryKey: SNAPSHOT_QUERY_KEY });
    const hasRefetchFailed = queryClient.getQueryState(SNAPSHOT_QUERY_KEY)?.status === 'error';
    if (isStopped || !hasRefetchFailed || openCalls.length > 0) return;
    isPushDisplayed = true;
    enqueueTask(() => raiseAlert(adapters.alerts, [{ ...message, id: PUSH_NOTIFICATION_ID }]));
  }

  // An earlier process may have left notifications of calls that are attended by now.
  enqueueTask(() => notifier.cancelAllNotifications());
  const unsubscribeFromQueries = queryClient.getQueryCache().subscribe((event) => {
    const isSuccess = event.type === 'updated' && event.action.type === 'success';
    if (isSuccess && matchQuery({ queryKey: SNAPSHOT_QUERY_KEY }, event.query)) {
      updateAlerts(event.query.state.data);
    }
  });

  function stopAlerts(): void {
    isStopped = true;
    unsubscribeFromQueries();
    clearInterval(repeatTimer);
    enqueueTask(() => notifier.cancelAllNotifications());
  }

  return { handlePush, stopAlerts };
}

/** Shows `notifications` with one sound for all of them. */
export async function raiseAlert(
  alerts: AlertAdapters,
  notifications: LocalNotification[],
): Promise<void> {
  const hasPermission = await alerts.notifier.hasPermission();
  // On screen the app plays the sound itself: the system's pop-up would cover the header's Attend.
  const usesSystemAlert = hasPermission && !alerts.isAppActive();
  const operations = (hasPermission ? notifications : []).map((notification, index) =>
    alerts.notifier.showNotification(notification, { isSilent: !usesSystemAlert || index > 0 }),
  );
  if (!usesSystemAlert) operations.push(alerts.playAlert());
  await Promise.all(operations);
}

function createNotification(call: OpenCall): LocalNotification {
  return { id: call.id, ...describeCall(call) };
}
