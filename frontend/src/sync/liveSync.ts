import { QueryObserver, type QueryKey } from '@tanstack/react-query';
import type { Snapshot, SocketEvents } from '../api/types';
import { advanceRevision } from '../domain/snapshot';
import { isOnline, recordOffline } from '../stores/connectionStore';
import type { MemberServices } from './memberServices';
import {
  ACCOUNT_QUERY_KEY,
  createAccountQuery,
  createMenuQuery,
  createSnapshotQuery,
  MENU_QUERY_KEY,
  SNAPSHOT_QUERY_KEY,
  storeChangeSet,
} from './queries';

// Polling repairs a missed event. Its usual response is a 304.
export const SNAPSHOT_POLL_INTERVAL_MS = 10_000;
const SETTINGS_POLL_INTERVAL_MS = 60_000;

/** Keeps the cached server state current, through socket events and polling. */
export function startLiveSync(
  services: MemberServices,
  onPush: (message: SocketEvents['push']) => void,
): () => void {
  const { adapters, connectionStore, queryClient, sessionStore } = services;
  const socket = adapters.network.createSocket(() => sessionStore.getState().token);
  let snapshotTimer: ReturnType<typeof setInterval> | undefined;

  function refetchAllQueries(): void {
    void queryClient.invalidateQueries();
  }

  function pollQuery(queryKey: QueryKey): void {
    void queryClient.refetchQueries({ queryKey }, { cancelRefetch: false });
  }

  function restartSnapshotTimer(): void {
    clearInterval(snapshotTimer);
    snapshotTimer = setInterval(() => {
      pollQuery(SNAPSHOT_QUERY_KEY);
      // Socket.IO does not reconnect after a server-side disconnect or a refused handshake.
      if (!socket.active) socket.connect();
    }, SNAPSHOT_POLL_INTERVAL_MS);
  }

  function completeRevision(event: SocketEvents['revision.completed']): void {
    const snapshot = queryClient.setQueryData<Snapshot>(
      SNAPSHOT_QUERY_KEY,
      (cachedSnapshot) => cachedSnapshot && advanceRevision(cachedSnapshot, event),
    );
    // Having the newest revision proves as much as a 304. Only a response ends being offline.
    if (snapshot?.revision === event.revision && isOnline(connectionStore.getState()))
      restartSnapshotTimer();
  }

  socket.on('table.changed', (table) =>
    storeChangeSet(queryClient, { tables: [table], tickets: [] }),
  );
  socket.on('ticket.changed', (ticket) =>
    storeChangeSet(queryClient, { tables: [], tickets: [ticket] }),
  );
  socket.on('revision.completed', completeRevision);
  socket.on('menu.changed', () => void queryClient.invalidateQueries({ queryKey: MENU_QUERY_KEY }));
  socket.on('restaurant.changed', refetchAllQueries);
  socket.on('push', onPush);
  socket.on('connect', refetchAllQueries);
  socket.on('connect_error', () => {
    // An inactive socket was refused. GET /me tells whether the session or membership has ended.
    if (!socket.active) pollQuery(ACCOUNT_QUERY_KEY);
  });
  socket.on('disconnect', (reason) => {
    if (reason === 'io client disconnect') return;
    recordOffline(connectionStore);
    // The responses tell whether the server is down or the session or membership has ended.
    refetchAllQueries();
  });

  // An observer keeps its query active while no screen shows it.
  const unsubscribeFunctions = [
    new QueryObserver(queryClient, createAccountQuery(services)),
    new QueryObserver(queryClient, { ...createSnapshotQuery(services), refetchOnMount: true }),
    new QueryObserver(queryClient, { ...createMenuQuery(services), refetchOnMount: true }),
  ].map((observer) => observer.subscribe(() => undefined));

  restartSnapshotTimer();
  const settingsTimer = setInterval(() => {
    pollQuery(ACCOUNT_QUERY_KEY);
    pollQuery(MENU_QUERY_KEY);
  }, SETTINGS_POLL_INTERVAL_MS);
  socket.connect();

  return () => {
    clearInterval(snapshotTimer);
    clearInterval(settingsTimer);
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    socket.disconnect();
  };
}
