import { io, type Socket } from 'socket.io-client';
import type { SocketEvents } from '../api/types';

type SocketListeners = { [Name in keyof SocketEvents]: (payload: SocketEvents[Name]) => void };

export type EventSocket = Pick<Socket<SocketListeners>, 'on' | 'connect' | 'disconnect' | 'active'>;

export interface Network {
  apiUrl: string;
  fetch(request: Request, init: RequestInit): Promise<Response>;
  /** Returns a socket that is not connected yet. */
  createSocket(getToken: () => string | null): EventSocket;
}

export function createNetwork(apiUrl: string): Network {
  return {
    apiUrl,
    fetch: (request, init) => fetch(request, init),
    createSocket: (getToken) =>
      io(apiUrl, {
        transports: ['websocket'],
        autoConnect: false,
        forceNew: true,
        auth: (sendAuth) => sendAuth({ token: getToken() }),
        reconnectionDelay: 500,
        reconnectionDelayMax: 5000,
      }),
  };
}
