import type { Line, Round, Tab } from '../api/types';
import type { PrintJob, QueuedTicket } from './printJobs';
import { buildTicketContent } from './tickets';
import type { UnprintedTicket } from './unprintedTickets';

/** `transferred`: the lines came from another tab, whose round had the ticket. */
export type RoundPrintStatus =
  'pending' | 'failed' | 'printed' | 'dismissed' | 'noKitchenItems' | 'transferred';

export function getRoundTicketId(round: Round, lines: Line[]): string {
  return lines.find((line) => line.printToKitchen)?.ticketId ?? round.id;
}

export function getRoundPrintStatus(
  round: Round,
  lines: Line[],
  unprintedTicket: UnprintedTicket | undefined,
  jobStatus: PrintJob['status'] | undefined,
): RoundPrintStatus {
  if (unprintedTicket) return unprintedTicket.problem ? 'failed' : 'pending';
  if (jobStatus === 'printed' || jobStatus === 'dismissed') return jobStatus;
  if (!lines.some((line) => line.printToKitchen)) return 'noKitchenItems';
  if (round.ticketStatus !== 'printed' && round.ticketDismissedByName) return 'dismissed';
  return round.ticketStatus ?? 'transferred';
}

/** Rebuilds a round's ticket from `tab`, for a phone that cannot fetch the server's. */
export function rebuildRoundTicket(tab: Tab, ticketId: string): QueuedTicket | undefined {
  const lines = tab.lines.filter((line) => line.ticketId === ticketId && line.printToKitchen);
  const round = tab.rounds.find(({ number }) => number === lines[0]?.round);
  if (!round) return undefined;
  const details = { waiterName: round.sentByName, occurredAt: round.sentAt };
  return {
    id: ticketId,
    tabId: tab.id,
    kind: 'round',
    round: round.number,
    content: buildTicketContent(tab, lines, details),
    precedingTicketId: null,
  };
}
