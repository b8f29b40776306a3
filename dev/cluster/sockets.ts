import { createNetwork, type EventSocket } from '../../frontend/src/adapters/network';

/** Connects a socket as the app does, and resolves once the server has accepted it. */
export function connectSocket(apiUrl: string, token: string): Promise<EventSocket> {
  const socket = createNetwork(apiUrl).createSocket(() => token);
  return new Promise((resolve, reject) => {
    socket.on('connect', () => resolve(socket));
    socket.on('connect_error', reject);
    socket.connect();
  });
}
