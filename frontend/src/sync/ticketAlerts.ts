import { TICKET_NOTIFICATION_PREFIX, type LocalNotification } from '../adapters/alerts';
import { describePrintFailure } from '../domain/failureText';
import { isPrintFailure, type UnprintedTicket } from '../domain/unprintedTickets';
import { i18n } from '../i18n';
import { raiseAlert } from './callAlerts';
import type { MemberServices } from './memberServices';
import { createTaskQueue } from './taskQueue';

/** An app that still runs at a ticket's timeout has this long to replace the scheduled alert. */
export const SCHEDULED_ALERT_DELAY_MS = 5000;

/**
 * Notifies a member whose phone is locked, or shows another app, that their ticket did not print.
 * A suspended app can neither print nor notice that, so each pending job has a scheduled alert.
 */
export function startTicketAlerts({ adapters, unprintedTicketsStore }: MemberServices): () => void {
  const { alerts } = adapters;
  const enqueueTask = createTaskQueue('ticket alerts');
  const notifiedIds = new Set<string>();

  function cancelNotification(ticketId: string): void {
    if (!notifiedIds.delete(ticketId)) return;
    enqueueTask(() => alerts.notifier.cancelNotification(TICKET_NOTIFICATION_PREFIX + ticketId));
  }

  function scheduleAlerts(): void {
    for (const item of unprintedTicketsStore.getState()) {
      if (!item.hasJob || item.problem || notifiedIds.has(item.id)) continue;
      const timestamp = item.timeoutAt + SCHEDULED_ALERT_DELAY_MS;
      notifiedIds.add(item.id);
      enqueueTask(() => alerts.notifier.scheduleNotification(createNotification(item), timestamp));
    }
  }

  function updateAlerts(tickets: UnprintedTicket[], previousTickets: UnprintedTicket[]): void {
    if (alerts.isAppActive()) return;
    // Another phone prints a pending ticket that has no job, so its scheduled alert would be false.
    const alertingTickets = tickets.filter(({ hasJob, problem }) => hasJob || problem);
    for (const ticketId of notifiedIds) {
      if (!alertingTickets.some(({ id }) => id === ticketId)) cancelNotification(ticketId);
    }

    const knownIds = new Set(listOwnFailures(previousTickets).map(({ id }) => id));
    const newFailures = listOwnFailures(tickets).filter(({ id }) => !knownIds.has(id));
    for (const { id } of newFailures) {
      cancelNotification(id);
      notifiedIds.add(id);
    }
    if (newFailures.length > 0) {
      enqueueTask(() => raiseAlert(alerts, newFailures.map(createNotification)));
    }
    scheduleAlerts();
  }

  // On screen, the banners take over.
  function cancelAllAlerts(): void {
    notifiedIds.forEach(cancelNotification);
  }

  const stopFunctions = [
    unprintedTicketsStore.subscribe(updateAlerts),
    alerts.addDeactivationListener(scheduleAlerts),
    alerts.addActivationListener(cancelAllAlerts),
    cancelAllAlerts,
  ];
  return () => stopFunctions.forEach((stopProcess) => stopProcess());
}

function listOwnFailures(tickets: UnprintedTicket[]): UnprintedTicket[] {
  return tickets.filter((item) => item.isOwn && isPrintFailure(item));
}

function createNotification(item: UnprintedTicket): LocalNotification {
  return {
    id: TICKET_NOTIFICATION_PREFIX + item.id,
    title: describePrintFailure(item),
    body: item.problem
      ? i18n.t(`tickets.problem.${item.problem}`)
      : i18n.t('tickets.notification.suspended'),
  };
}
