import { act, screen } from '@testing-library/react-native';
import {
  buildAccount,
  buildMember,
  buildSnapshot,
  buildTab,
  buildTable,
  SERVICE_TIME,
} from '../../../test/factories';
import { createErrorResponse, type FakeServer } from '../../../test/fakes/FakeServer';
import type { ServerState } from '../../../test/fakes/adapters';
import { advanceTime, pressControl, renderScreen } from '../../../test/renderApp';
import type { ClosedTab, DaySummary, Schemas } from '../../api/types';

const TABS_ROUTE = 'GET /history/tabs';
const SUMMARY_ROUTE = 'GET /history/summary';
const TODAY = '2027-01-10';

const CLOSED_TAB: ClosedTab = {
  id: 'tab-8',
  tableLabel: 'T8',
  guests: 2,
  customerName: null,
  openedByName: 'Leo',
  openedAt: '2027-01-10T19:32:00Z',
  closedAt: '2027-01-10T20:36:00Z',
  totalCents: 9240,
  hasLines: true,
};
const OTHER_TAB = { ...CLOSED_TAB, id: 'tab-1', tableLabel: 'T1' };

const SUMMARY: DaySummary = {
  day: TODAY,
  tabCount: 2,
  guestCount: 5,
  feeCents: 1000,
  totalCents: 11_000,
  cancelledCents: 1000,
  hours: [{ startsAt: SERVICE_TIME, totalCents: 11_000 }],
  waiters: [
    {
      memberId: 'leo',
      name: 'Leo',
      tabCount: 2,
      guestCount: 5,
      feeCents: 1000,
      totalCents: 11_000,
    },
  ],
  cancellations: [
    {
      lineId: 'line-1',
      tabId: 'tab-8',
      tableLabel: 'T8',
      nameSnapshot: 'Soup',
      qty: 1,
      amountCents: 1000,
      cancelReason: 'Took too long',
      cancelledByName: 'Mia',
      cancelledAt: SERVICE_TIME,
    },
  ],
};

function buildPage(
  tabs: ClosedTab[],
  nextCursor: string | null = null,
): Schemas['ClosedTabsResponse'] {
  return { day: TODAY, tabs, nextCursor };
}

async function renderHome(serverState?: ServerState): Promise<FakeServer> {
  const { network } = await renderScreen('Home', undefined, serverState);
  network.setHandler(TABS_ROUTE, () => buildPage([CLOSED_TAB]));
  network.setHandler(SUMMARY_ROUTE, () => SUMMARY);
  return network;
}

it('lists a closed tab with its time, guests, waiter, duration and total', async () => {
  await renderHome();

  await pressControl('History');

  expect(
    screen.getByLabelText('T8 · 8:36 PM · 2 guests · Leo · 64 min · $92.40'),
  ).toBeOnTheScreen();
});

it('lists a tab without lines as "No order"', async () => {
  const network = await renderHome();
  network.setHandler(TABS_ROUTE, () => buildPage([{ ...CLOSED_TAB, hasLines: false }]));

  await pressControl('History');

  expect(screen.getByText('No order')).toBeOnTheScreen();
});

describe('for a manager', () => {
  beforeEach(async () => {
    await renderHome();
    await pressControl('History');
  });

  it('shows the total', () => {
    expect(screen.getByText('$110.00')).toBeOnTheScreen();
  });

  it('shows the service fee that the total includes', () => {
    expect(screen.getByText('Closed tabs, with $10.00 service fee')).toBeOnTheScreen();
  });

  it('labels each bar with its hour and total', () => {
    expect(screen.getByLabelText('8:00 PM, $110.00')).toBeOnTheScreen();
  });

  it('lists the totals per waiter', async () => {
    await pressControl('Waiters');

    expect(screen.getByText('2 tabs · 5 guests · $10.00 fee')).toBeOnTheScreen();
  });

  it('lists who cancelled a line and why', async () => {
    await pressControl('Cancellations');

    expect(screen.getByLabelText(/^1× Soup · Took too long\sMia · T8/)).toBeOnTheScreen();
  });
});

describe('for a waiter', () => {
  let network: FakeServer;

  beforeEach(async () => {
    network = await renderHome({
      account: buildAccount({ member: buildMember({ role: 'waiter' }) }),
    });
    await pressControl('History');
  });

  it('lists the tabs', () => {
    expect(screen.getByLabelText(/^T8 · /)).toBeOnTheScreen();
  });

  it('requests no summary', () => {
    expect(network.listRequestBodies(SUMMARY_ROUTE)).toHaveLength(0);
  });
});

it('requests the previous business day', async () => {
  const network = await renderHome();
  network.setHandler(TABS_ROUTE, (_body, url) =>
    buildPage(url.searchParams.get('day') === '2027-01-09' ? [OTHER_TAB] : []),
  );
  await pressControl('History');

  await pressControl('Previous day');

  expect(screen.getByLabelText(/^T1 · /)).toBeOnTheScreen();
});

it('loads the next page at the end of the list', async () => {
  const network = await renderHome();
  network.setHandler(TABS_ROUTE, (_body, url) =>
    url.searchParams.has('cursor') ? buildPage([OTHER_TAB]) : buildPage([CLOSED_TAB], 'tab-8'),
  );

  await pressControl('History');
  await advanceTime();

  expect(screen.getAllByLabelText(/^T[18] · /)).toHaveLength(2);
});

it('adds a tab that another phone closes', async () => {
  const network = await renderHome({ snapshot: buildSnapshot([buildTable({ tab: buildTab() })]) });
  await pressControl('History');

  network.setHandler(TABS_ROUTE, () => buildPage([OTHER_TAB, CLOSED_TAB]));
  act(() => network.emitEvent('table.changed', buildTable({ revision: 2 })));
  await advanceTime();

  expect(screen.getByLabelText(/^T1 · /)).toBeOnTheScreen();
});

it('shows the empty state before the first tab closes', async () => {
  const network = await renderHome();
  network.setHandler(TABS_ROUTE, () => buildPage([]));

  await pressControl('History');

  expect(screen.getByText('No closed tabs yet')).toBeOnTheScreen();
});

it('loads on Try again after a failure', async () => {
  const network = await renderHome();
  network.setHandler(TABS_ROUTE, () => createErrorResponse(503, 'unavailable'));
  network.setHandler(SUMMARY_ROUTE, () => createErrorResponse(503, 'unavailable'));
  await pressControl('History');

  network.setHandler(TABS_ROUTE, () => buildPage([CLOSED_TAB]));
  network.setHandler(SUMMARY_ROUTE, () => SUMMARY);
  await pressControl('Try again');

  expect(screen.getByLabelText(/^T8 · /)).toBeOnTheScreen();
});
