import type { Line } from '../src/api/types';
import {
  buildCheckContent,
  buildCheckSummary,
  type CheckSummary,
} from '../src/domain/checkSummary';
import { buildRestaurant, buildTab, SERVICE_TIME } from './factories';

export function summarizeLines(
  lines: Line[],
  { isBySeat = false, restaurant = buildRestaurant(), tableLabel = 'T1', serviceFeePct = 10 } = {},
): CheckSummary {
  const content = buildCheckContent(buildTab({ lines, tableLabel, serviceFeePct }), {
    restaurantName: restaurant.name,
    waiterName: 'Ana',
    occurredAt: SERVICE_TIME,
    isBySeat,
  });
  return buildCheckSummary(content, restaurant);
}
