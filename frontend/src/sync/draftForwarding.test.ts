import {
  buildDraft,
  buildDraftLine,
  buildSnapshot,
  buildTab,
  buildTable,
} from '../../test/factories';
import type { FakeServer } from '../../test/fakes/FakeServer';
import { createFakeAdapters } from '../../test/fakes/adapters';
import { startServices } from '../../test/services';
import type { Tab, Table } from '../api/types';
import { setDraft, type OrdersStore } from '../stores/ordersStore';

const SUCCESSOR = buildTab({ id: 'tab-3', tableId: 'table-3', tableLabel: 'T3' });
const MERGED_TAB = buildTab({ status: 'closed', successorTabId: SUCCESSOR.id });

let server: FakeServer;
let ordersStore: OrdersStore;

beforeEach(async () => {
  const tables = [buildTable({ tab: buildTab() }), buildTable({ tab: SUCCESSOR })];
  const adapters = createFakeAdapters({ snapshot: buildSnapshot(tables) });
  server = adapters.network;
  server.setHandler('GET /tabs/tab-3', () => SUCCESSOR);
  ({ ordersStore } = await startServices(adapters));
  ordersStore.setState((state) => setDraft(state, buildDraft([buildDraftLine({ seat: 1 })])));
});

async function publishChange(tab: Tab, table: Partial<Table>): Promise<void> {
  server.setHandler('GET /tabs/tab-1', () => tab);
  server.emitEvent('table.changed', buildTable(table));
  await jest.advanceTimersByTimeAsync(1);
}

it('moves the draft of a merged tab to its successor', async () => {
  await publishChange(MERGED_TAB, { revision: 2 });

  expect(ordersStore.getState().drafts).toMatchObject([{ tab: { id: 'tab-3' } }]);
});

it("clears the seats of a merged tab's draft", async () => {
  await publishChange(MERGED_TAB, { revision: 2 });

  expect(ordersStore.getState().drafts).toMatchObject([{ lines: [{ seat: null }] }]);
});

it('moves the draft of a tab that was moved before the merge', async () => {
  const movedTab = buildTab({ tableId: 'table-2', tableLabel: 'T2' });
  await publishChange(movedTab, { revision: 2 });
  await publishChange(movedTab, { tab: movedTab, revision: 2 });

  await publishChange(MERGED_TAB, { id: 'table-2', revision: 3 });

  expect(ordersStore.getState().drafts).toMatchObject([{ tab: { id: 'tab-3' } }]);
});

it('keeps the draft of a closed tab', async () => {
  await publishChange(buildTab({ status: 'closed' }), { revision: 2 });

  expect(ordersStore.getState().drafts).toMatchObject([{ tab: { id: 'tab-1' } }]);
});
