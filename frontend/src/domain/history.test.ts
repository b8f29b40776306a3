import { buildSnapshot, buildTab, buildTable } from '../../test/factories';
import { findPeakHour, groupHours, hasAnyTabClosed, shiftDay, type HourTotal } from './history';

function buildHours(totals: number[]): HourTotal[] {
  return totals.map((totalCents, hourIndex) => ({
    startsAt: new Date(Date.UTC(2027, 0, 10, 12 + hourIndex)).toISOString(),
    totalCents,
  }));
}

it('pads a single hour with the empty hours after it', () => {
  const hours = groupHours(buildHours([500])).flatMap((group) => group.hours);

  expect(hours).toEqual(buildHours([500, 0, 0, 0, 0, 0]));
});

it('fits a 25-hour day into four groups', () => {
  const groups = groupHours(buildHours(Array(25).fill(100)));

  expect(groups.map((group) => group.hours.length)).toEqual([7, 7, 7, 7]);
});

it('finds no peak hour on a day without orders', () => {
  expect(findPeakHour(buildHours([0, 0]))).toBeUndefined();
});

it('shifts a day across the end of a year', () => {
  expect(shiftDay('2027-01-01', -1)).toBe('2026-12-31');
});

it('does not count a moved tab as closed', () => {
  const floorBefore = buildSnapshot([buildTable({ tab: buildTab() })]);
  const floorAfter = buildSnapshot([buildTable({ tab: buildTab({ tableId: 'table-2' }) })]);

  expect(hasAnyTabClosed(floorBefore, floorAfter)).toBe(false);
});
