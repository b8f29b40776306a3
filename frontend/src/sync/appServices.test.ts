import { buildMember, buildRoundEntry } from '../../test/factories';
import { createFakeAdapters } from '../../test/fakes/adapters';
import { startServices, stopServices } from '../../test/services';
import { createOrdersStore } from '../stores/ordersStore';
import { createAppServices, DEVICE_ID_KEY } from './appServices';
import { SNAPSHOT_QUERY_KEY } from './queries';

it('starts signed out after a reinstall that kept the token', () => {
  const adapters = createFakeAdapters();
  adapters.storage.removeItem(DEVICE_ID_KEY);

  createAppServices(adapters);

  expect(adapters.tokenStorage.getToken()).toBeNull();
});

it("deletes the restaurant's cached data at sign-out", async () => {
  const adapters = createFakeAdapters();
  const { sessionStore } = await startServices(adapters);

  sessionStore.setState({ token: null });
  stopServices();

  expect(createAppServices(adapters).queryClient.getQueryData(SNAPSHOT_QUERY_KEY)).toBeUndefined();
});

it("does not expose one user's outbox to the next user of the phone", () => {
  const { storage } = createFakeAdapters();
  createOrdersStore(storage, buildMember()).setState({ outbox: [buildRoundEntry()] });

  const nextUserStore = createOrdersStore(storage, buildMember({ userId: 'user-2' }));

  expect(nextUserStore.getState().outbox).toEqual([]);
});

it("corrects the phone's clock by the server's Date header", async () => {
  jest.setSystemTime(0);
  const adapters = createFakeAdapters();
  const headers = { Date: new Date(60_000).toUTCString() };
  adapters.network.setHandler('GET /health', () => new Response('{}', { headers }));
  const { api, connectionStore } = createAppServices(adapters);

  await api.GET('/health');

  expect(connectionStore.getState().clockOffsetMs).toBe(60_000);
});
