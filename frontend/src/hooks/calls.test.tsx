import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { acceptAttendRequest, buildAttendedCall, buildCallingTable } from '../../test/calls';
import { buildSnapshot } from '../../test/factories';
import { createErrorResponse, type FakeServer } from '../../test/fakes/FakeServer';
import { advanceTime, pressControl, renderScreen } from '../../test/renderApp';
import { SNAPSHOT_POLL_INTERVAL_MS } from '../sync/liveSync';
import { ATTEND_CONFIRMATION_MS } from './calls';

const snapshot = buildSnapshot([
  buildCallingTable(4),
  buildCallingTable(5, { createdAt: '2027-01-10T20:00:30Z', request: 'check' }),
]);

describe.each([
  ['the map', () => renderScreen('Home', undefined, { snapshot })],
  ['a header', () => renderScreen('TabDetail', { tabId: 'tab-5' }, { snapshot })],
  ['Calls', () => renderScreen('Home', { screen: 'Calls' }, { snapshot })],
])('Attend on %s', (_location, renderLocation) => {
  let network: FakeServer;

  beforeEach(async () => {
    ({ network } = await renderLocation());
  });

  it('confirms the table before the server answers', async () => {
    network.setHandler('POST /calls/call-4/attend', () => new Promise(() => undefined));

    await pressControl('Attend T4');

    expect(screen.getByText(/^You’re taking/)).toBeOnTheScreen();
  });

  it('leaves only the next call after the confirmation', async () => {
    acceptAttendRequest(network, 4);

    await pressControl('Attend T4');
    await advanceTime(ATTEND_CONFIRMATION_MS);

    expect(screen.getByRole('button', { name: /^Attend T/ })).toHaveAccessibleName('Attend T5');
  });
});

describe('Attend', () => {
  let network: FakeServer;

  beforeEach(async () => {
    ({ network } = await renderScreen('Home', undefined, { snapshot }));
  });

  it('offers no second call to a double tap', async () => {
    acceptAttendRequest(network, 4);

    await pressControl('Attend T4');

    expect(screen.queryByRole('button', { name: /^Attend/ })).not.toBeOnTheScreen();
  });

  it('names the member who was first', async () => {
    network.setHandler('POST /calls/call-4/attend', () =>
      createErrorResponse(409, 'already_attended'),
    );
    network.setHandler('GET /calls/attended', () => ({ calls: [buildAttendedCall()] }));

    await pressControl('Attend T4');

    expect(screen.getByText('Leo already took T4')).toBeOnTheScreen();
  });

  describe('after a failure', () => {
    beforeEach(async () => {
      network.setHandler('POST /calls/call-4/attend', () =>
        createErrorResponse(500, 'internal_error'),
      );
      await pressControl('Attend T4');
    });

    it('shows the error', () => {
      expect(screen.getByText('Something went wrong. Try again.')).toBeOnTheScreen();
    });

    it('offers the call again', () => {
      expect(screen.getByRole('button', { name: 'Attend T4' })).toBeOnTheScreen();
    });
  });

  it('explains that it needs a connection', async () => {
    network.isReachable = false;
    await advanceTime(SNAPSHOT_POLL_INTERVAL_MS);

    await pressControl('Attend T4');

    expect(screen.getByText('Attending a call needs a connection')).toBeOnTheScreen();
  });
});

it('announces the newest call to a screen reader', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

  await renderScreen('Home', undefined, { snapshot });

  expect(announce).toHaveBeenCalledWith('T5 is calling. Main room · asks for the check');
});

it('announces a repeated call again', async () => {
  const { network } = await renderScreen('Home', undefined, { snapshot });
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

  const table = { ...buildCallingTable(4, { repeatCount: 1 }), revision: 2 };
  act(() => network.emitEvent('table.changed', table));
  await advanceTime();

  expect(announce.mock.calls).toEqual([['T4 is calling. Main room']]);
});
