import { REQUEST_TIMEOUT_MS, unwrapResponse } from '../api/client';
import { NetworkError } from '../api/errors';
import type { Tab, Table } from '../api/types';
import { findNextEntry } from '../domain/outbox';
import { getExpectedTab } from '../domain/totals';
import type { LineSelection } from '../domain/transfers';
import type { MemberServices } from './memberServices';
import { hasPrinter } from './printState';
import { storeChangeSet } from './queries';

// Transfer and Close need the server's answer, so they bypass the outbox. Each takes the tab as the
// waiter saw it. A retry must pass the same `writeId`.

export interface Transfer {
  tab: Tab;
  targetTable: Table;
  /** Omit it to transfer the whole tab. */
  lines?: LineSelection[];
}

export async function transferTab(
  services: MemberServices,
  writeId: string,
  { tab, targetTable, lines }: Transfer,
): Promise<void> {
  await waitForPendingEntries(services, tab.id);
  if (targetTable.tab) await waitForPendingEntries(services, targetTable.tab.id);

  const params = { path: { tab_id: tab.id } };
  const body = {
    id: writeId,
    expectedTab: getExpectedTab(tab),
    toTableId: targetTable.id,
    expectedTargetTabId: targetTable.currentTabId,
    lines,
    printingDeviceId: hasPrinter(services) ? services.deviceId : null,
  };
  const request = services.api.POST('/tabs/{tab_id}/transfer', { params, body });
  storeChangeSet(services.queryClient, await unwrapResponse(request));
}

export async function closeTab(services: MemberServices, writeId: string, tab: Tab): Promise<void> {
  await waitForPendingEntries(services, tab.id);

  const params = { path: { tab_id: tab.id } };
  const body = { id: writeId, expectedTab: getExpectedTab(tab) };
  const request = services.api.POST('/tabs/{tab_id}/close', { params, body });
  storeChangeSet(services.queryClient, await unwrapResponse(request));
}

function waitForPendingEntries({ ordersStore }: MemberServices, tabId: string): Promise<void> {
  return new Promise((resolve, reject) => {
    const unsubscribe = ordersStore.subscribe(resolveIfDelivered);
    const timer = setTimeout(() => {
      unsubscribe();
      reject(new NetworkError(`tab ${tabId} has pending entries after ${REQUEST_TIMEOUT_MS} ms`));
    }, REQUEST_TIMEOUT_MS);
    resolveIfDelivered();

    function resolveIfDelivered(): void {
      if (findNextEntry(ordersStore.getState().outbox, tabId)) return;
      unsubscribe();
      clearTimeout(timer);
      resolve();
    }
  });
}
