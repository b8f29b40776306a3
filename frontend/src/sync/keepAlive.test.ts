import {
  createFakeAlerts,
  type FakeAlerts,
  type FakeAlertsState,
} from '../../test/fakes/FakeAlerts';
import { createFakeAdapters } from '../../test/fakes/adapters';
import { startServices, stopServices } from '../../test/services';

async function startPhone(phoneState: Partial<FakeAlertsState>): Promise<FakeAlerts> {
  const alerts = createFakeAlerts(phoneState);
  await startServices({ ...createFakeAdapters(), alerts });
  return alerts;
}

it('runs the foreground service by default on Android', async () => {
  const alerts = await startPhone({ platform: 'android' });

  expect(alerts.state.isServiceRunning).toBe(true);
});

it('does not keep the screen awake by default on Android', async () => {
  const alerts = await startPhone({ platform: 'android' });

  expect(alerts.state.isKeepAwakeActive).toBe(false);
});

it('keeps the screen awake by default on iOS', async () => {
  const alerts = await startPhone({ platform: 'ios' });

  expect(alerts.state.isKeepAwakeActive).toBe(true);
});

it.each(['android', 'ios'] as const)('stops at sign-out on %s', async (platform) => {
  const alerts = await startPhone({ platform });

  stopServices();
  await jest.advanceTimersByTimeAsync(1);

  expect(alerts.state).toMatchObject({ isServiceRunning: false, isKeepAwakeActive: false });
});

it('starts the foreground service once an inactive app becomes active', async () => {
  const alerts = await startPhone({ isAppActive: false });

  alerts.activateApp();
  await jest.advanceTimersByTimeAsync(1);

  expect(alerts.state.isServiceRunning).toBe(true);
});
