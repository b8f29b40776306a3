import type { QueryClient } from '@tanstack/react-query';
import type { KeyValueStorage } from '../adapters/storage';

const WRITE_DELAY_MS = 1000;
// Increment it, and migrate the stored data, when a released response schema changes.
const FORMAT_VERSION = 1;
const STORED_QUERY_NAMES = ['account', 'snapshot', 'menu'];

export interface QueryStorage {
  /** Writes the changed queries now instead of after WRITE_DELAY_MS. */
  flushChanges(): void;
  clearQueries(): void;
  /** Clears every query except the account. */
  clearRestaurantQueries(): void;
}

export function deleteStoredQueries(storage: KeyValueStorage): void {
  for (const queryName of STORED_QUERY_NAMES) storage.removeItem(getStorageKey(queryName));
}

/**
 * Restores the queries that a cold start needs, and keeps them stored. TanStack's persister cannot
 * write synchronously, which the outbox needs before it removes a delivered entry.
 */
export function createQueryStorage(
  queryClient: QueryClient,
  storage: KeyValueStorage,
): QueryStorage {
  const storedDataByName = new Map<string, unknown>();
  let writeTimer: ReturnType<typeof setTimeout> | undefined;

  function flushChanges(): void {
    clearTimeout(writeTimer);
    writeTimer = undefined;
    for (const queryName of STORED_QUERY_NAMES) {
      const data = queryClient.getQueryData([queryName]);
      if (data === undefined || data === storedDataByName.get(queryName)) continue;
      storage.setItem(getStorageKey(queryName), JSON.stringify(data));
      storedDataByName.set(queryName, data);
    }
  }

  function clearQueries(): void {
    queryClient.clear();
    storedDataByName.clear();
    deleteStoredQueries(storage);
  }

  function clearRestaurantQueries(): void {
    queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'account' });
    storedDataByName.clear();
    deleteStoredQueries(storage);
    flushChanges();
  }

  for (const queryName of STORED_QUERY_NAMES) {
    const json = storage.getItem(getStorageKey(queryName));
    if (json === null) continue;
    const data = queryClient.setQueryData([queryName], JSON.parse(json), { updatedAt: 0 });
    storedDataByName.set(queryName, data);
  }

  queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    // The first data of a query is written at once: without it the app cannot start offline.
    if (storedDataByName.size < STORED_QUERY_NAMES.length) flushChanges();
    else writeTimer ??= setTimeout(flushChanges, WRITE_DELAY_MS);
  });

  return { flushChanges, clearQueries, clearRestaurantQueries };
}

function getStorageKey(queryName: string): string {
  return `query.v${FORMAT_VERSION}.${queryName}`;
}
