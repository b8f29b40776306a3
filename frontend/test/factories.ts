import { randomUUID } from 'node:crypto';
import type {
  Account,
  Call,
  Line,
  Member,
  Membership,
  Menu,
  MenuItem,
  OptionGroup,
  QrCode,
  Restaurant,
  Round,
  Snapshot,
  Tab,
  Table,
} from '../src/api/types';
import { createDraftLine, type Draft, type DraftLine } from '../src/domain/drafts';
import type { EntryOfKind } from '../src/domain/outbox';
import { createTabReference } from '../src/domain/tabReference';
import { calculateSubtotal, calculateTotals } from '../src/domain/totals';

// The defaults describe one restaurant: Ana manages Test Bistro, where T1 has ordered soup.

export const SERVICE_TIME = '2027-01-10T20:00:00Z';

export function buildRestaurant(overrides: Partial<Restaurant> = {}): Restaurant {
  return {
    id: 'restaurant-1',
    name: 'Test Bistro',
    serviceFeePct: 10,
    currency: 'USD',
    currencyDecimals: 2,
    timeZone: 'UTC',
    language: 'en',
    isSetupDismissed: true,
    createdAt: SERVICE_TIME,
    ...overrides,
  };
}

export function buildMember(overrides: Partial<Member> = {}): Member {
  return {
    id: 'member-1',
    restaurantId: 'restaurant-1',
    userId: 'user-1',
    email: 'ana@bistro.example',
    displayName: 'Ana',
    role: 'manager',
    status: 'active',
    ...overrides,
  };
}

export function buildMembership(): Membership {
  return { member: buildMember(), restaurant: buildRestaurant() };
}

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    user: { id: 'user-1', email: 'ana@bistro.example' },
    ...buildMembership(),
    ...overrides,
  };
}

export function buildMenuItem(overrides: Partial<MenuItem> = {}): MenuItem {
  return {
    id: 'soup',
    categoryId: 'starters',
    name: 'Soup',
    priceCents: 1000,
    active: true,
    soldOut: false,
    printToKitchen: true,
    optionGroupIds: [],
    recentNotes: [],
    ...overrides,
  };
}

export function buildOptionGroup(overrides: Partial<OptionGroup> = {}): OptionGroup {
  return {
    id: 'size',
    name: 'Size',
    isRequired: true,
    allowsMultiple: false,
    choices: [
      { id: 'cup', name: 'Cup', priceCents: 0 },
      { id: 'bowl', name: 'Bowl', priceCents: 200 },
    ],
    ...overrides,
  };
}

export function buildMenu(items = [buildMenuItem()], overrides: Partial<Menu> = {}): Menu {
  return {
    version: '1',
    categories: [{ id: 'starters', name: 'Starters', sort: 0, items }],
    optionGroups: [],
    popularItemIds: [],
    ...overrides,
  };
}

export function buildLine(overrides: Partial<Line> = {}): Line {
  return {
    id: 'line-1',
    round: 1,
    ticketId: 'round-1',
    menuItemId: 'soup',
    nameSnapshot: 'Soup',
    priceCentsSnapshot: 1000,
    options: [],
    printToKitchen: true,
    qty: 2,
    note: '',
    seat: null,
    status: 'sent',
    addedBy: 'member-1',
    createdAt: SERVICE_TIME,
    cancellationId: null,
    cancelReason: null,
    cancelledByName: null,
    ...overrides,
  };
}

export function buildRound(overrides: Partial<Round> = {}): Round {
  return {
    id: 'round-1',
    number: 1,
    sentAt: SERVICE_TIME,
    sentBy: 'member-1',
    sentByName: 'Ana',
    originLabel: null,
    ticketStatus: 'printed',
    ticketDismissedByName: null,
    ...overrides,
  };
}

/** The totals and the default round follow from `overrides.lines`. */
export function buildTab(overrides: Partial<Tab> = {}): Tab {
  const { lines = [], guests = 3, serviceFeePct = 10 } = overrides;
  return {
    id: 'tab-1',
    tableId: 'table-1',
    tableLabel: 'T1',
    guests,
    customerName: null,
    allergyNote: null,
    status: 'open',
    openedBy: 'member-1',
    openedByName: 'Ana',
    openedAt: SERVICE_TIME,
    checkPrintedAt: null,
    closedAt: null,
    successorTabId: null,
    serviceFeePct,
    totalCents: null,
    totals: calculateTotals(calculateSubtotal(lines), serviceFeePct, guests),
    rounds: lines.length > 0 ? [buildRound()] : [],
    lines,
    transfers: [],
    ...overrides,
  };
}

/** The status follows from `overrides.tab`. */
export function buildTable(overrides: Partial<Table> = {}): Table {
  const { tab = null } = overrides;
  return {
    id: tab?.tableId ?? 'table-1',
    zoneId: 'zone-1',
    label: tab?.tableLabel ?? 'T1',
    x: 0,
    y: 0,
    w: 100,
    h: 100,
    shape: 'square',
    status: tab ? 'occupied' : 'free',
    revision: 1,
    currentTabId: tab?.id ?? null,
    tab,
    openCall: null,
    ...overrides,
  };
}

export function buildCall(overrides: Partial<Call> = {}): Call {
  return {
    id: 'call-1',
    tableId: 'table-1',
    status: 'open',
    request: null,
    repeatCount: 0,
    createdAt: SERVICE_TIME,
    attendedBy: null,
    ...overrides,
  };
}

export function buildQrCode(label: string, overrides: Partial<QrCode> = {}): QrCode {
  const callToken = `token-${label}`;
  return {
    tableId: `table-${label}`,
    zoneId: 'zone-1',
    label,
    callToken,
    url: `https://cloche.example/call/${callToken}`,
    ...overrides,
  };
}

export function buildSnapshot(
  tables = [buildTable()],
  overrides: Partial<Snapshot> = {},
): Snapshot {
  return {
    revision: 1,
    zones: [{ id: 'zone-1', name: 'Main room' }],
    tables,
    unprintedTickets: [],
    ...overrides,
  };
}

export function buildDraftLine(overrides: Partial<DraftLine> = {}): DraftLine {
  return { ...createDraftLine(randomUUID(), buildMenuItem(), null), ...overrides };
}

export function buildDraft(lines: DraftLine[] = []): Draft {
  return { tab: createTabReference(buildTab()), lines, lastLineId: null };
}

export function buildRoundEntry(
  overrides: Partial<EntryOfKind<'sendRound'>> = {},
): EntryOfKind<'sendRound'> {
  return {
    kind: 'sendRound',
    id: randomUUID(),
    tab: createTabReference(buildTab()),
    occurredAt: SERVICE_TIME,
    status: 'pending',
    lines: [buildDraftLine()],
    ...overrides,
  };
}
