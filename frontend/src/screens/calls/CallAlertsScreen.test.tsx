import { screen } from '@testing-library/react-native';
import { createFakeAlerts, type FakeAlertsState } from '../../../test/fakes/FakeAlerts';
import { createFakeAdapters, type FakeAdapters } from '../../../test/fakes/adapters';
import { pressControl, renderApp } from '../../../test/renderApp';

async function renderCallAlerts(phoneState: Partial<FakeAlertsState> = {}): Promise<FakeAdapters> {
  const adapters = { ...createFakeAdapters(), alerts: createFakeAlerts(phoneState) };
  await renderApp(adapters);
  await pressControl('More');
  await pressControl(/^Call alerts/);
  return adapters;
}

it('plays the sound of a test alert', async () => {
  const { alerts } = await renderCallAlerts();

  await pressControl('Play a test alert');

  expect(alerts.state.soundSources).toEqual(['app']);
});

it('shows the notification of a test alert', async () => {
  const { alerts } = await renderCallAlerts();

  await pressControl('Play a test alert');

  expect(alerts.state.notifications).toMatchObject([{ title: 'Test alert' }]);
});

it('links to the system settings when notifications are denied', async () => {
  const { alerts } = await renderCallAlerts({ hasPermission: false });

  await pressControl('Open system settings');

  expect(alerts.state.openedSettings).toBe('notifications');
});

describe('on Android', () => {
  it('stops the foreground service with its switch', async () => {
    const { alerts } = await renderCallAlerts();

    await pressControl('Stay on when locked');

    expect(alerts.state.isServiceRunning).toBe(false);
  });

  it('keeps the foreground service off after a restart', async () => {
    const adapters = await renderCallAlerts();
    await pressControl('Stay on when locked');

    screen.unmount();
    await renderApp(adapters);

    expect(adapters.alerts.state.isServiceRunning).toBe(false);
  });

  it('links to the battery settings while the app is optimized', async () => {
    const { alerts } = await renderCallAlerts({ isBatteryOptimized: true });

    await pressControl('Open battery settings');

    expect(alerts.state.openedSettings).toBe('battery');
  });
});

describe('on iOS', () => {
  it('says that a locked iPhone gets no alert', async () => {
    await renderCallAlerts({ platform: 'ios' });

    expect(screen.getByText('A locked iPhone gets no alert')).toBeOnTheScreen();
  });

  it('turns keep-awake off with its switch', async () => {
    const { alerts } = await renderCallAlerts({ platform: 'ios' });

    await pressControl('Keep the screen on');

    expect(alerts.state.isKeepAwakeActive).toBe(false);
  });
});
