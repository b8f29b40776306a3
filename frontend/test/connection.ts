import type { FakeServer } from './fakes/FakeServer';

export async function setServerReachable(server: FakeServer, isReachable: boolean): Promise<void> {
  server.isReachable = isReachable;
  server.emitConnectionEvent(isReachable ? 'connect' : 'disconnect');
  await jest.advanceTimersByTimeAsync(1);
}
