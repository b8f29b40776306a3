import { QueryObserver, type QueryObserverOptions } from '@tanstack/react-query';
import { unwrapResponse } from '../api/client';
import { hasErrorCode, NetworkError } from '../api/errors';
import type { AppServices } from './appServices';
import { createTaskQueue } from './taskQueue';

/** Refetched with every other query: when the app becomes active, and after a reconnect. */
export function createNotificationPermissionQuery({
  adapters,
}: AppServices): QueryObserverOptions<boolean> {
  return {
    queryKey: ['notificationPermission'],
    queryFn: () => adapters.alerts.notifier.hasPermission(),
    refetchOnMount: false,
  };
}

/** Asks for the notification permission, and reports each reading of it to the server. */
export function startPushRegistration(services: AppServices): () => void {
  const { adapters, api, deviceId, queryClient } = services;
  const observer = new QueryObserver(queryClient, createNotificationPermissionQuery(services));
  const enqueueTask = createTaskQueue('push registration');

  async function reportPermission(isEnabled: boolean): Promise<void> {
    try {
      await unwrapResponse(api.PUT('/me/push-token', { body: { token: deviceId, isEnabled } }));
    } catch (error) {
      // The reconnect reports it again.
      if (!(error instanceof NetworkError || hasErrorCode(error, 'unavailable'))) throw error;
    }
  }

  enqueueTask(async () => {
    await adapters.alerts.notifier.requestPermission();
    await observer.refetch();
  });
  return observer.subscribe(({ data: hasPermission, isFetching }) => {
    if (hasPermission !== undefined && !isFetching) {
      enqueueTask(() => reportPermission(hasPermission));
    }
  });
}
