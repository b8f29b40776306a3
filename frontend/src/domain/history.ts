import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import type { ClosedTab, DaySummary, Schemas } from '../api/types';
import type { Floor } from './floor';

export const HISTORY_VIEWS = ['tabs', 'waiters', 'cancellations'] as const;

export type HistoryView = (typeof HISTORY_VIEWS)[number];
export type HourTotal = Schemas['HourTotalResponse'];

export type HistoryRow =
  | { kind: 'tab'; key: string; tab: ClosedTab }
  | { kind: 'waiter'; key: string; waiter: Schemas['WaiterTotalResponse'] }
  | { kind: 'cancellation'; key: string; cancellation: Schemas['CancellationResponse'] };

// The chart labels the first hour of each group, and a small phone fits four labels.
const MAX_HOUR_GROUP_COUNT = 4;
// The minimums keep the bars narrow early in the day.
const MIN_HOUR_GROUP_COUNT = 3;
const MIN_HOUR_GROUP_SIZE = 2;

export function buildHistoryRows(
  view: HistoryView,
  tabs: ClosedTab[],
  summary: DaySummary | null,
): HistoryRow[] {
  if (!summary || view === 'tabs') return tabs.map((tab) => ({ kind: 'tab', key: tab.id, tab }));
  if (view === 'waiters') {
    return summary.waiters.map((waiter) => ({ kind: 'waiter', key: waiter.memberId, waiter }));
  }
  return summary.cancellations.map((cancellation) => ({
    kind: 'cancellation',
    key: cancellation.lineId,
    cancellation,
  }));
}

/** Splits consecutive `hours` into groups of equal size, padded with empty hours at the end. */
export function groupHours(hours: HourTotal[]): { startsAt: string; hours: HourTotal[] }[] {
  const [firstHour] = hours;
  if (!firstHour) return [];
  const groupSize = Math.max(MIN_HOUR_GROUP_SIZE, Math.ceil(hours.length / MAX_HOUR_GROUP_COUNT));
  const groupCount = Math.max(MIN_HOUR_GROUP_COUNT, Math.ceil(hours.length / groupSize));
  const getHour = (hourIndex: number): HourTotal =>
    hours[hourIndex] ?? {
      startsAt: addHours(firstHour.startsAt, hourIndex).toISOString(),
      totalCents: 0,
    };

  return Array.from({ length: groupCount }, (_group, groupIndex) => {
    const startIndex = groupIndex * groupSize;
    return {
      startsAt: getHour(startIndex).startsAt,
      hours: Array.from({ length: groupSize }, (_hour, offset) => getHour(startIndex + offset)),
    };
  });
}

/** Returns undefined if no hour has a total. */
export function findPeakHour(hours: HourTotal[]): HourTotal | undefined {
  const maxCents = Math.max(...hours.map((hour) => hour.totalCents));
  return maxCents > 0 ? hours.find((hour) => hour.totalCents === maxCents) : undefined;
}

/** `day` and the result have the form YYYY-MM-DD. */
export function shiftDay(day: string, dayCount: number): string {
  return formatISO(addDays(parseISO(day), dayCount), { representation: 'date' });
}

export function hasAnyTabClosed(previousFloor: Floor, floor: Floor): boolean {
  const openTabIds = new Set(floor.tables.map((table) => table.currentTabId));
  return previousFloor.tables.some(({ tab }) => tab !== null && !openTabIds.has(tab.id));
}
