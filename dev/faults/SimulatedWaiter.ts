import { randomUUID } from 'node:crypto';
import { unwrapResponse } from '../../frontend/src/api/client';
import { hasErrorCode, NetworkError } from '../../frontend/src/api/errors';
import type { ChangeSet, Menu, Tab, Table } from '../../frontend/src/api/types';
import { createDraftLine, upsertDraftLine, type DraftLine } from '../../frontend/src/domain/drafts';
import { listOrphanedDrafts } from '../../frontend/src/domain/floor';
import { findNextEntry } from '../../frontend/src/domain/outbox';
import { getExpectedTab, listSentLines } from '../../frontend/src/domain/totals';
import {
  listRejectionNotices,
  listUnassignedOrders,
} from '../../frontend/src/domain/unassignedOrders';
import { isOnline } from '../../frontend/src/stores/connectionStore';
import { getDraft, removeEntry, setDraft } from '../../frontend/src/stores/ordersStore';
import { cancelLine, openTab, printCheck, sendDraft } from '../../frontend/src/sync/orderActions';
import { dismissTickets, reprintTickets } from '../../frontend/src/sync/printActions';
import { hasPrinter } from '../../frontend/src/sync/printState';
import { MENU_QUERY_KEY, storeChangeSet } from '../../frontend/src/sync/queries';
import { assignOrder } from '../../frontend/src/sync/unassignedOrderActions';
import type { SimulatedPhone } from './SimulatedPhone';
import type { SeededRandom } from './random';

// Backpressure: a simulated waiter writes 100 times as fast as a real one, also on a slow host.
const MAX_OUTBOX_LENGTH = 6;

/** What the waiters sent. Each line has a unique note, which survives splits and transfers. */
export interface OrderLedger {
  roundCount: number;
  quantitiesByNote: Record<string, number>;
}

/** Acts on what one phone shows, through the same functions as the screens. */
export class SimulatedWaiter {
  constructor(
    private readonly phone: SimulatedPhone,
    private readonly ledger: OrderLedger,
    private readonly random: SeededRandom,
  ) {}

  async performAction(): Promise<void> {
    this.resolveRejections();
    this.dismissOwnFailure();
    this.reprintFailureWhileOffline();
    const table = this.drawTable();
    const { services } = this.phone;
    if (!table || services.ordersStore.getState().outbox.length >= MAX_OUTBOX_LENGTH) return;
    const { tab, openCall } = table;

    if (!tab)
      openTab(services, table, { guests: this.random.drawInteger(1, 6), customerName: null });
    else if (openCall) await this.attendCall(openCall.id);
    else if (this.random.drawBoolean(0.7)) this.sendRound(tab);
    else if (this.random.drawBoolean(0.3)) this.cancelRandomLine(tab);
    else if (findNextEntry(services.ordersStore.getState().outbox, tab.id)) return;
    else if (this.random.drawBoolean(0.4)) await this.transferTab(tab);
    else if (
      tab.status === 'open' &&
      listSentLines(tab.lines).length > 0 &&
      this.random.drawBoolean(0.3)
    )
      printCheck(services, tab, false);
    else await this.closeTab(tab);
  }

  /** Puts each rejected order on a table, and dismisses each other rejection. */
  resolveRejections(): void {
    const { services } = this.phone;
    const { drafts, outbox } = services.ordersStore.getState();
    for (const order of listUnassignedOrders(
      outbox,
      listOrphanedDrafts(services.floorStore.getState(), drafts),
    )) {
      const table = this.drawTable();
      if (table) assignOrder(services, order, table);
    }
    for (const notice of listRejectionNotices(outbox)) {
      services.ordersStore.setState((state) => removeEntry(state, notice));
    }
  }

  /** Tells the kitchen about a ticket that the phone shows as failed. */
  private dismissOwnFailure(): void {
    const { services } = this.phone;
    const failure = services.unprintedTicketsStore
      .getState()
      .find(({ problem, isOwn }) => isOwn && problem === 'unreachable');
    if (failure && this.random.drawBoolean(0.3)) dismissTickets(services, [failure]);
  }

  /** The phone that has the ticket cannot learn of this copy, and may print its own afterwards. */
  private reprintFailureWhileOffline(): void {
    const { services } = this.phone;
    if (isOnline(services.connectionStore.getState()) || !hasPrinter(services)) return;
    const failure = services.unprintedTicketsStore
      .getState()
      .find(({ problem, hasJob }) => !hasJob && problem === 'timedOut');
    if (failure && this.random.drawBoolean(0.3)) reprintTickets(services, [failure]);
  }

  private sendRound(tab: Tab): void {
    const { services } = this.phone;
    const menu = services.queryClient.getQueryData<Menu>(MENU_QUERY_KEY);
    if (!menu) return;
    const lines = Array.from({ length: this.random.drawInteger(1, 3) }).flatMap(
      () => this.drawLine(menu) ?? [],
    );
    services.ordersStore.setState((state) =>
      setDraft(state, lines.reduce(upsertDraftLine, getDraft(state, tab))),
    );
    sendDraft(services, tab, menu);

    this.ledger.roundCount += 1;
    for (const line of lines) this.ledger.quantitiesByNote[line.note] = line.qty;
  }

  private cancelRandomLine(tab: Tab): void {
    const line = this.random.drawItem(listSentLines(tab.lines));
    if (line) cancelLine(this.phone.services, tab, line, { qty: 1, reason: 'Sold out' });
  }

  private async transferTab(tab: Tab): Promise<void> {
    const { api, deviceId, printerSettingsStore } = this.phone.services;
    const target = this.drawTable();
    if (!target || target.id === tab.tableId) return;
    const line = this.random.drawItem(listSentLines(tab.lines));
    const body = {
      id: randomUUID(),
      expectedTab: getExpectedTab(tab),
      toTableId: target.id,
      expectedTargetTabId: target.currentTabId,
      lines:
        target.tab && line && this.random.drawBoolean(0.6) ? [{ id: line.id, qty: 1 }] : undefined,
      printingDeviceId: printerSettingsStore.getState().printer ? deviceId : null,
    };
    await this.storeResult(
      unwrapResponse(
        api.POST('/tabs/{tab_id}/transfer', { params: { path: { tab_id: tab.id } }, body }),
      ),
    );
  }

  private closeTab(tab: Tab): Promise<void> {
    const options = {
      params: { path: { tab_id: tab.id } },
      body: { id: randomUUID(), expectedTab: getExpectedTab(tab) },
    };
    return this.storeResult(
      unwrapResponse(this.phone.services.api.POST('/tabs/{tab_id}/close', options)),
    );
  }

  private attendCall(callId: string): Promise<void> {
    const params = { path: { call_id: callId } };
    return this.storeResult(
      unwrapResponse(this.phone.services.api.POST('/calls/{call_id}/attend', { params })),
    );
  }

  /** An online-only write may fail with a conflict or in an outage, and is not retried. */
  private async storeResult(write: Promise<ChangeSet>): Promise<void> {
    const { queryClient } = this.phone.services;
    try {
      storeChangeSet(queryClient, await write);
    } catch (error) {
      const expectedCodes = [
        'already_attended',
        'not_found',
        'table_changed',
        'unavailable',
      ] as const;
      if (
        !(error instanceof NetworkError) &&
        !expectedCodes.some((code) => hasErrorCode(error, code))
      )
        throw error;
    }
  }

  private drawTable(): Table | undefined {
    return this.random.drawItem(this.phone.services.floorStore.getState().tables);
  }

  private drawLine(menu: Menu): DraftLine | undefined {
    const item = this.random.drawItem(menu.categories.flatMap((category) => category.items));
    const id = randomUUID();
    return (
      item && { ...createDraftLine(id, item, null), qty: this.random.drawInteger(1, 3), note: id }
    );
  }
}
