import { compareAsc } from 'date-fns/compareAsc';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { Call } from '../api/types';
import { i18n } from '../i18n';
import type { Floor } from './floor';
import { joinDetails } from './formatters';

const MAX_SHORT_LABEL_LENGTH = 4;

export interface OpenCall extends Call {
  tableLabel: string;
  zoneName: string | undefined;
  tabId: string;
}

export interface DisplayedCall extends OpenCall {
  /** This phone's user has just tapped Attend. */
  isAttending: boolean;
}

interface CallChanges {
  /** Includes the calls that the guest has repeated. */
  newCalls: OpenCall[];
  /** The guest added a request or moved to another table. */
  editedCalls: OpenCall[];
  closedCalls: OpenCall[];
}

/** Returns the open calls, oldest first. */
export function listOpenCalls({ tables, zones }: Pick<Floor, 'tables' | 'zones'>): OpenCall[] {
  const calls = tables.flatMap(({ openCall, label, zoneId, currentTabId }) => {
    if (!openCall || !currentTabId) return [];
    const zoneName = zones.find((zone) => zone.id === zoneId)?.name;
    return { ...openCall, tableLabel: label, zoneName, tabId: currentTabId };
  });
  return calls.sort(compareByAge);
}

/** Keeps each of `attendingCalls` at its index, also after the server has closed it. */
export function listDisplayedCalls(
  openCalls: OpenCall[],
  attendingCalls: OpenCall[],
): DisplayedCall[] {
  const callsById = new Map<string, DisplayedCall>();
  for (const call of openCalls) callsById.set(call.id, { ...call, isAttending: false });
  for (const call of attendingCalls) callsById.set(call.id, { ...call, isAttending: true });
  return [...callsById.values()].sort(compareByAge);
}

export function diffCalls(before: OpenCall[], after: OpenCall[]): CallChanges {
  const newCalls: OpenCall[] = [];
  const editedCalls: OpenCall[] = [];
  for (const call of after) {
    const previousCall = before.find(({ id }) => id === call.id);
    if (!previousCall || call.repeatCount > previousCall.repeatCount) {
      newCalls.push(call);
    } else if (
      call.request !== previousCall.request ||
      call.tableLabel !== previousCall.tableLabel
    ) {
      editedCalls.push(call);
    }
  }
  const closedCalls = before.filter((call) => !after.some(({ id }) => id === call.id));
  return { newCalls, editedCalls, closedCalls };
}

/** Returns the text of the call's notification and announcement. */
export function describeCall(call: OpenCall): { title: string; body: string } {
  return {
    title: i18n.t('calls.calling', { table: call.tableLabel }),
    body: joinDetails([call.zoneName, call.request && i18n.t(`calls.requests.${call.request}`)]),
  };
}

export function hasLongLabel(call: OpenCall): boolean {
  return call.tableLabel.length > MAX_SHORT_LABEL_LENGTH;
}

/** Formats a duration as minutes and seconds, as in "1:05". */
export function formatElapsedTime(startTime: string, endTime: string | number): string {
  const seconds = Math.max(0, differenceInSeconds(endTime, startTime));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

function compareByAge(first: Call, second: Call): number {
  return compareAsc(first.createdAt, second.createdAt);
}
