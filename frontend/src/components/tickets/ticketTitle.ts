import type { TFunction } from 'i18next';
import { joinDetails } from '../../domain/formatters';
import type { QueuedTicket } from '../../domain/printJobs';

/** As in "T1 · Round 2". */
export function formatTicketTitle({ content, kind, round }: QueuedTicket, t: TFunction): string {
  return joinDetails([content.tableLabel, t(`tickets.name.${kind}`, { round })]);
}
