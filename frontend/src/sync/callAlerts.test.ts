import { buildCallingTable, storeServerTable } from '../../test/calls';
import { createFakeAdapters, type FakeAdapters } from '../../test/fakes/adapters';
import { startServices, stopServices } from '../../test/services';
import type { Table } from '../api/types';
import { ALERT_REPEAT_INTERVAL_MS } from './callAlerts';
import { SNAPSHOT_POLL_INTERVAL_MS } from './liveSync';

const PUSH_MESSAGE = { title: 'T4 is calling', body: 'A guest needs a waiter.' };
const CALLING_TABLE = buildCallingTable(4);
const ATTENDED_TABLE = { ...CALLING_TABLE, openCall: null };

let adapters: FakeAdapters;

beforeEach(async () => {
  adapters = createFakeAdapters();
  await startServices(adapters);
});

async function publishTable(table: Table): Promise<void> {
  adapters.network.emitEvent('table.changed', storeServerTable(adapters.network, table));
  await jest.advanceTimersByTimeAsync(1);
}

async function sendPush(): Promise<void> {
  adapters.network.emitEvent('push', PUSH_MESSAGE);
  await jest.advanceTimersByTimeAsync(1);
}

function countSounds(): number {
  return adapters.alerts.state.soundSources.length;
}

describe('a new call alerts once', () => {
  it('when it arrives by event', async () => {
    await publishTable(CALLING_TABLE);

    expect(countSounds()).toBe(1);
  });

  it('when it arrives by push', async () => {
    storeServerTable(adapters.network, CALLING_TABLE);

    await sendPush();

    expect(countSounds()).toBe(1);
  });

  it('when it arrives by polling', async () => {
    storeServerTable(adapters.network, CALLING_TABLE);

    await jest.advanceTimersByTimeAsync(SNAPSHOT_POLL_INTERVAL_MS);

    expect(countSounds()).toBe(1);
  });

  it('when it arrives by event, push and polling', async () => {
    await publishTable(CALLING_TABLE);
    await sendPush();
    await jest.advanceTimersByTimeAsync(SNAPSHOT_POLL_INTERVAL_MS);

    expect(countSounds()).toBe(1);
  });
});

it.each([
  { hasPermission: true, isAppActive: true, expectedSource: 'app' },
  { hasPermission: true, isAppActive: false, expectedSource: 'notification' },
  { hasPermission: false, isAppActive: true, expectedSource: 'app' },
  { hasPermission: false, isAppActive: false, expectedSource: 'app' },
])(
  'has the $expectedSource play the sound if hasPermission is $hasPermission and isAppActive is $isAppActive',
  async ({ expectedSource, ...phoneState }) => {
    adapters.alerts.store.setState(phoneState);

    await publishTable(CALLING_TABLE);

    expect(adapters.alerts.state.soundSources).toEqual([expectedSource]);
  },
);

describe('two calls that arrive together', () => {
  beforeEach(async () => {
    adapters.alerts.store.setState({ isAppActive: false });
    storeServerTable(adapters.network, buildCallingTable(4));
    storeServerTable(adapters.network, buildCallingTable(5));
    await sendPush();
  });

  it('have one notification each', () => {
    expect(adapters.alerts.state.notifications).toMatchObject([{ id: 'call-4' }, { id: 'call-5' }]);
  });

  it('play one sound', () => {
    expect(adapters.alerts.state.soundSources).toEqual(['notification']);
  });
});

describe('a call whose notification fails', () => {
  let logWarning: jest.SpyInstance;

  beforeEach(async () => {
    logWarning = jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    jest
      .spyOn(adapters.alerts.notifier, 'showNotification')
      .mockRejectedValue(new Error('failure'));
    await publishTable(CALLING_TABLE);
  });

  afterEach(() => logWarning.mockRestore());

  it('plays the sound', () => {
    expect(countSounds()).toBe(1);
  });

  it('logs a warning', () => {
    expect(logWarning).toHaveBeenCalledTimes(1);
  });
});

describe('a push whose refetch fails', () => {
  beforeEach(async () => {
    adapters.network.isReachable = false;
    await sendPush();
  });

  it('shows its own text', () => {
    expect(adapters.alerts.state.notifications).toMatchObject([PUSH_MESSAGE]);
  });

  it('is cancelled by the next snapshot', async () => {
    adapters.network.isReachable = true;

    await jest.advanceTimersByTimeAsync(SNAPSHOT_POLL_INTERVAL_MS);

    expect(adapters.alerts.state.notifications).toEqual([]);
  });
});

describe('an open call', () => {
  beforeEach(() => publishTable(CALLING_TABLE));

  it('has a notification with its table and zone', () => {
    expect(adapters.alerts.state.notifications).toEqual([
      { id: 'call-4', title: 'T4 is calling', body: 'Main room' },
    ]);
  });

  it('alerts again each minute', async () => {
    await jest.advanceTimersByTimeAsync(2 * ALERT_REPEAT_INTERVAL_MS);

    expect(countSounds()).toBe(3);
  });

  it('alerts once more when the guest repeats it', async () => {
    await publishTable(buildCallingTable(4, { repeatCount: 1 }));
    await sendPush();

    expect(countSounds()).toBe(2);
  });

  describe.each([
    {
      change: 'the guest adds a request',
      table: buildCallingTable(4, { request: 'water' }),
      expectedNotification: { body: 'Main room · asks for water' },
    },
    {
      change: 'the table label changes',
      table: { ...CALLING_TABLE, label: 'P2' },
      expectedNotification: { title: 'P2 is calling' },
    },
  ])('when $change', ({ table, expectedNotification }) => {
    beforeEach(() => publishTable(table));

    it('updates its notification', () => {
      expect(adapters.alerts.state.notifications).toMatchObject([expectedNotification]);
    });

    it('plays no second sound', () => {
      expect(adapters.alerts.state.soundSources).toEqual(['app']);
    });
  });

  it('has no notification after it is attended', async () => {
    await publishTable(ATTENDED_TABLE);

    expect(adapters.alerts.state.notifications).toEqual([]);
  });

  it('stops repeating when it is attended', async () => {
    await publishTable(ATTENDED_TABLE);

    await jest.advanceTimersByTimeAsync(ALERT_REPEAT_INTERVAL_MS);

    expect(countSounds()).toBe(1);
  });

  it('does not repeat while the phone is offline', async () => {
    adapters.network.isReachable = false;

    await jest.advanceTimersByTimeAsync(ALERT_REPEAT_INTERVAL_MS);

    expect(countSounds()).toBe(1);
  });

  describe('after sign-out', () => {
    beforeEach(async () => {
      stopServices();
      await jest.advanceTimersByTimeAsync(ALERT_REPEAT_INTERVAL_MS);
    });

    it('has no notification', () => {
      expect(adapters.alerts.state.notifications).toEqual([]);
    });

    it('does not repeat', () => {
      expect(adapters.alerts.state.soundSources).toEqual(['app']);
    });
  });

  describe('at the next launch', () => {
    beforeEach(async () => {
      // Lets the phone store the snapshot.
      await jest.advanceTimersByTimeAsync(SNAPSHOT_POLL_INTERVAL_MS);
      stopServices();
    });

    it('alerts if it is still open', async () => {
      await startServices(adapters);

      expect(countSounds()).toBe(2);
    });

    it('does not alert from the stored snapshot if it was attended meanwhile', async () => {
      storeServerTable(adapters.network, ATTENDED_TABLE);

      await startServices(adapters);

      expect(countSounds()).toBe(1);
    });
  });
});
