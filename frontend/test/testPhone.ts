import type { Tab } from '../src/api/types';
import type { DraftLine } from '../src/domain/drafts';
import { findOpenTab } from '../src/domain/floor';
import type { PrintProblem } from '../src/domain/unprintedTickets';
import { setDraft } from '../src/stores/ordersStore';
import type { MemberServices } from '../src/sync/memberServices';
import { cancelLine, sendDraft } from '../src/sync/orderActions';
import {
  buildDraft,
  buildDraftLine,
  buildMenu,
  buildSnapshot,
  buildTab,
  buildTable,
} from './factories';
import { pairFakePrinter, type FakeKitchenPrinter } from './fakes/FakeKitchenPrinter';
import type { FakeServer } from './fakes/FakeServer';
import { createFakeAdapters, type FakeAdapters } from './fakes/adapters';
import { startServices } from './services';

export interface TestPhone {
  adapters: FakeAdapters;
  printer: FakeKitchenPrinter;
  server: FakeServer;
  services: MemberServices;
}

/** T1 has `tab`, and T2 is free. */
export async function startPhone({ isPaired = true, tab = buildTab() } = {}): Promise<TestPhone> {
  const tables = [buildTable({ tab }), buildTable({ id: 'table-2', label: 'T2' })];
  const adapters = createFakeAdapters({ snapshot: buildSnapshot(tables) });
  if (isPaired) pairFakePrinter(adapters.storage);
  const services = await startServices(adapters);
  return { adapters, printer: adapters.printerDriver, server: adapters.network, services };
}

export function getTab({ services }: TestPhone): Tab {
  const tab = findOpenTab(services.floorStore.getState(), 'tab-1');
  if (!tab) throw new Error('tab-1 is not open');
  return tab;
}

/** Sends a round of one line to T1, and returns its ticket's ID. */
export async function sendRound(phone: TestPhone, line: Partial<DraftLine> = {}): Promise<string> {
  const { ordersStore } = phone.services;
  ordersStore.setState((state) => setDraft(state, buildDraft([buildDraftLine(line)])));
  sendDraft(phone.services, getTab(phone), buildMenu());
  const ticketId = ordersStore.getState().outbox.at(-1)?.id;
  if (!ticketId) throw new Error('sendDraft enqueued no entry');
  await jest.advanceTimersByTimeAsync(1);
  return ticketId;
}

/** Cancels one unit of T1's first line. */
export async function cancelFirstLine(phone: TestPhone): Promise<void> {
  const tab = getTab(phone);
  const [line] = tab.lines;
  if (!line) throw new Error('tab-1 has no line');
  cancelLine(phone.services, tab, line, { qty: 1, reason: 'Sold out' });
  await jest.advanceTimersByTimeAsync(1);
}

export function listProblems({ services }: TestPhone): PrintProblem[] {
  return services.unprintedTicketsStore.getState().flatMap(({ problem }) => problem ?? []);
}
