import { createFakeAdapters, type FakeAdapters } from '../../test/fakes/adapters';
import { startServices } from '../../test/services';
import { waitForDelay } from '../adapters/timers';

function getLastReport({ network }: FakeAdapters): unknown {
  return network.listRequestBodies('PUT /me/push-token').at(-1);
}

it('registers the installation ID when notifications are allowed', async () => {
  const adapters = createFakeAdapters();

  await startServices(adapters);

  expect(getLastReport(adapters)).toEqual({ token: 'device-1', isEnabled: true });
});

it('registers after the user accepts the permission prompt', async () => {
  const adapters = createFakeAdapters();
  const { notifier, store } = adapters.alerts;
  store.setState({ hasPermission: false });
  notifier.requestPermission = async () => {
    await waitForDelay(2000);
    store.setState({ hasPermission: true });
  };

  await startServices(adapters);
  await jest.advanceTimersByTimeAsync(2000);

  expect(getLastReport(adapters)).toMatchObject({ isEnabled: true });
});

it('reports denied notifications', async () => {
  const adapters = createFakeAdapters();
  adapters.alerts.store.setState({ hasPermission: false });

  await startServices(adapters);

  expect(getLastReport(adapters)).toMatchObject({ isEnabled: false });
});

it('registers on reconnect after an offline launch', async () => {
  const adapters = createFakeAdapters({ isReachable: false });
  await startServices(adapters);

  adapters.network.isReachable = true;
  adapters.network.emitConnectionEvent('connect');
  await jest.advanceTimersByTimeAsync(1);

  expect(getLastReport(adapters)).toMatchObject({ isEnabled: true });
});
