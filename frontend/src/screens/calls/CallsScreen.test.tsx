import { act, screen } from '@testing-library/react-native';
import { acceptAttendRequest, buildAttendedCall, buildCallingTable } from '../../../test/calls';
import { buildSnapshot, SERVICE_TIME } from '../../../test/factories';
import { createErrorResponse } from '../../../test/fakes/FakeServer';
import { createFakeAdapters, type FakeAdapters } from '../../../test/fakes/adapters';
import { advanceTime, pressControl, renderApp, renderScreen } from '../../../test/renderApp';
import type { Table } from '../../api/types';
import { ATTEND_CONFIRMATION_MS } from '../../hooks/calls';

function renderCalls(tables: Table[]): Promise<FakeAdapters> {
  return renderScreen('Home', { screen: 'Calls' }, { snapshot: buildSnapshot(tables) });
}

it('shows the empty state without calls', async () => {
  await renderCalls([]);

  expect(screen.getByText('No one is waiting')).toBeOnTheScreen();
});

it('lists the oldest call first', async () => {
  await renderCalls([
    buildCallingTable(4),
    buildCallingTable(5, { createdAt: '2027-01-10T19:59:00Z' }),
  ]);

  const buttons = screen.getAllByRole('button', { name: /^Attend T/ });

  expect(buttons.map((button) => button.props.accessibilityLabel)).toEqual([
    'Attend T5',
    'Attend T4',
  ]);
});

it('counts the open calls on the tab', async () => {
  await renderCalls([buildCallingTable(4), buildCallingTable(5)]);

  expect(screen.getByLabelText('Calls, 2 waiting')).toHaveTextContent(/2/);
});

it('updates the elapsed time', async () => {
  jest.setSystemTime(Date.parse(SERVICE_TIME));
  await renderCalls([buildCallingTable(4)]);

  await advanceTime(5000);

  expect(screen.getByText('0:05')).toBeOnTheScreen();
});

it('shows the request and how often the guest called', async () => {
  await renderCalls([buildCallingTable(4, { request: 'water', repeatCount: 1 })]);

  expect(screen.getByText('Main room · water · called 2×')).toBeOnTheScreen();
});

it('opens the tab of a calling table', async () => {
  await renderCalls([buildCallingTable(4)]);

  await pressControl(/^T4 is calling/);

  expect(screen.getByRole('heading', { name: 'T4' })).toBeOnTheScreen();
});

describe('a call that this member attends', () => {
  beforeEach(async () => {
    const { network } = await renderCalls([buildCallingTable(4)]);
    acceptAttendRequest(network, 4);
    network.setHandler('GET /calls/attended', () => ({
      calls: [buildAttendedCall({ attendedBy: 'member-1' })],
    }));
    await pressControl('Attend T4');
    await advanceTime(ATTEND_CONFIRMATION_MS);
  });

  it('is listed as attended by "You"', () => {
    expect(screen.getByText('You')).toBeOnTheScreen();
  });

  it('is listed with its response time', () => {
    expect(screen.getByText(/after 1:05$/)).toBeOnTheScreen();
  });
});

it('loads the attended calls on Try again after a failure', async () => {
  const { network } = await renderScreen('Home', undefined);
  network.setHandler('GET /calls/attended', () => createErrorResponse(500, 'internal_error'));
  await pressControl('Calls');

  network.setHandler('GET /calls/attended', () => ({ calls: [buildAttendedCall()] }));
  await pressControl('Try again');

  expect(screen.getByText('Leo')).toBeOnTheScreen();
});

it('opens when a notification is pressed on another screen', async () => {
  const snapshot = buildSnapshot([buildCallingTable(4)]);
  const { alerts } = await renderScreen('TabDetail', { tabId: 'tab-4' }, { snapshot });

  act(() => alerts.pressNotification('call-4'));
  await advanceTime();

  expect(screen.getByRole('heading', { name: 'Calls' })).toBeOnTheScreen();
});

it('opens when a notification launches the app', async () => {
  const adapters = createFakeAdapters();
  adapters.alerts.store.setState({ wasAppLaunchedByPress: true });

  await renderApp(adapters);

  expect(screen.getByRole('heading', { name: 'Calls' })).toBeOnTheScreen();
});
