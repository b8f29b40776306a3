import { screen } from '@testing-library/react-native';
import {
  buildLine,
  buildSnapshot,
  buildTab,
  buildTable,
  SERVICE_TIME,
} from '../../../test/factories';
import { createFakeAdapters } from '../../../test/fakes/adapters';
import {
  advanceTime,
  enterText,
  pressControl,
  renderApp,
  renderScreen,
} from '../../../test/renderApp';
import { OFFLINE_NOTICE_DELAY_MS } from '../../hooks/connection';

it('describes a table by its status and four values', async () => {
  jest.setSystemTime(Date.parse(SERVICE_TIME) + 38 * 60_000);
  const snapshot = buildSnapshot([buildTable({ tab: buildTab({ lines: [buildLine()] }) })]);

  await renderScreen('Home', undefined, { snapshot });

  expect(screen.getByLabelText('T1, occupied, 3 guests, $22.00, 38 minutes')).toBeOnTheScreen();
});

it('shows the empty state without tables', async () => {
  await renderScreen('Home', undefined, { snapshot: buildSnapshot([]) });

  expect(screen.getByText('No tables yet')).toBeOnTheScreen();
});

it('offers no zone chip in a restaurant with one zone', async () => {
  await renderScreen('Home', undefined);

  expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
});

it('opens a free table with the guest count and the customer name', async () => {
  const { network } = await renderScreen('Home', undefined);

  await pressControl('T1, free');
  await enterText('Customer name (optional)', ' Moreau ');
  await pressControl('3 guests');

  expect(network.listRequestBodies('POST /tabs')[0]).toMatchObject({
    tableId: 'table-1',
    guests: 3,
    customerName: 'Moreau',
  });
});

it('loads the tables on Try again after a failed first load', async () => {
  const adapters = createFakeAdapters();
  adapters.network.setHandler('GET /tables', () => Promise.reject(new Error('connection reset')));
  await renderApp(adapters);

  adapters.network.setHandler('GET /tables', () => buildSnapshot());
  await pressControl('Try again');

  expect(screen.getByLabelText('T1, free')).toBeOnTheScreen();
});

describe('after a cold start without the server', () => {
  beforeEach(async () => {
    const adapters = await renderScreen('Home', undefined);
    screen.unmount();
    adapters.network.isReachable = false;
    await renderApp(adapters);
  });

  it('shows the cached tables', () => {
    expect(screen.getByLabelText('T1, free')).toBeOnTheScreen();
  });

  it('shows no offline notice before its delay', () => {
    expect(screen.queryByText(/^Offline/)).not.toBeOnTheScreen();
  });

  it('shows the offline notice after its delay', async () => {
    await advanceTime(OFFLINE_NOTICE_DELAY_MS);

    expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
  });

  it('shows the offline state in the header, which no banner covers', async () => {
    await advanceTime(OFFLINE_NOTICE_DELAY_MS);

    expect(screen.getByText(/ · offline$/i)).toBeOnTheScreen();
  });
});
