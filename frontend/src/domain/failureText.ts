import { i18n } from '../i18n';
import { joinDetails } from './formatters';
import type { UnprintedTicket } from './unprintedTickets';

/** As in "T1 · Round 2 did not print". */
export function describePrintFailure({ ticket, problem }: UnprintedTicket): string {
  const isOrderOnlyOnPhone = problem === 'offline' && ticket.kind === 'round';
  const description = isOrderOnlyOnPhone
    ? i18n.t('tickets.failure.offlineRound')
    : i18n.t(`tickets.failure.${ticket.kind}`, { round: ticket.round });
  return joinDetails([ticket.content.tableLabel, description]);
}
