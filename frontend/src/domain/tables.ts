import { clsx } from 'clsx';
import type { Table } from '../api/types';

export const DISPLAY_STATUSES = ['free', 'occupied', 'checkPrinted', 'openCall'] as const;

/** Each display status is also the name of its color token. */
export type DisplayStatus = (typeof DISPLAY_STATUSES)[number];

/** An open call takes precedence over the table's status. */
export function getDisplayStatus(table: Table): DisplayStatus {
  return clsx({ openCall: table.openCall, [table.status]: !table.openCall }) as DisplayStatus;
}

/** Returns whether the member opened the table's tab or sent one of its rounds. */
export function isServedBy({ tab }: Table, memberId: string): boolean {
  return (
    tab !== null &&
    (tab.openedBy === memberId || tab.rounds.some((round) => round.sentBy === memberId))
  );
}
