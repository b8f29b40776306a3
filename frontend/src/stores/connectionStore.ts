import { createStore, type StoreApi } from 'zustand/vanilla';

// The Date header has a resolution of 1 s, so a smaller difference is noise.
const MIN_CLOCK_CORRECTION_MS = 2000;

interface ConnectionState {
  /** The phone's time when the server stopped responding, or null while it responds. */
  offlineSince: number | null;
  /** The server's time minus the phone's. */
  clockOffsetMs: number;
}

export type ConnectionStore = StoreApi<ConnectionState>;

export function createConnectionStore(): ConnectionStore {
  return createStore<ConnectionState>(() => ({ offlineSince: null, clockOffsetMs: 0 }));
}

export function recordResponse(store: ConnectionStore, response: Response): void {
  const clockOffsetMs = Date.parse(response.headers.get('Date') ?? '') - Date.now();
  if (Math.abs(clockOffsetMs - store.getState().clockOffsetMs) > MIN_CLOCK_CORRECTION_MS) {
    store.setState({ clockOffsetMs });
  }
  const isServerDown = [502, 503, 504].includes(response.status);
  if (isServerDown) recordOffline(store);
  else store.setState({ offlineSince: null });
}

export function recordOffline(store: ConnectionStore): void {
  if (isOnline(store.getState())) store.setState({ offlineSince: Date.now() });
}

export function isOnline(state: ConnectionState): boolean {
  return state.offlineSince === null;
}

export function getServerTime(store: ConnectionStore): number {
  return Date.now() + store.getState().clockOffsetMs;
}
