import { randomUUID } from 'node:crypto';
import type { Tab } from '../../frontend/src/api/types';
import { getExpectedTab } from '../../frontend/src/domain/totals';
import { getData, type ApiSession } from './ApiSession';

export function fetchTabById(api: ApiSession, tabId: string): Promise<Tab> {
  return getData(api.client.GET('/tabs/{tab_id}', { params: { path: { tab_id: tabId } } }));
}

/** Moves the tab if the target table is free, and merges it otherwise. */
export async function transferTab(
  api: ApiSession,
  fromLabel: string,
  toLabel: string,
): Promise<void> {
  const tab = await api.fetchTab(fromLabel);
  const target = await api.fetchTable(toLabel);
  const body = {
    id: randomUUID(),
    expectedTab: getExpectedTab(tab),
    toTableId: target.id,
    expectedTargetTabId: target.currentTabId,
  };
  const params = { path: { tab_id: tab.id } };
  await getData(api.client.POST('/tabs/{tab_id}/transfer', { params, body }));
}

export async function closeTab(api: ApiSession, tableLabel: string): Promise<void> {
  const tab = await api.fetchTab(tableLabel);
  const body = { id: randomUUID(), expectedTab: getExpectedTab(tab) };
  const params = { path: { tab_id: tab.id } };
  await getData(api.client.POST('/tabs/{tab_id}/close', { params, body }));
}
