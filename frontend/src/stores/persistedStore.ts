import type { z } from 'zod';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../adapters/storage';

interface PersistedStoreOptions<State> {
  storage: KeyValueStorage;
  key: string;
  /** Increment it, and extend `migrate`, when a released `schema` changes. */
  version: number;
  schema: z.ZodType<State>;
  initialState: State;
  migrate?(storedState: unknown, storedVersion: number): unknown;
}

/** Creates a store that is loaded on return, and that writes each change before setState returns. */
export function createPersistedStore<State>(
  options: PersistedStoreOptions<State>,
): StoreApi<State> {
  const { storage, key, version, schema, initialState } = options;

  function parseStoredState(storedState: unknown): State {
    if (storedState === undefined) return initialState;
    const result = schema.safeParse(storedState);
    if (result.success) return result.data;
    console.error(
      `state "${key}" does not match its schema; copied to "${key}.invalid"`,
      result.error,
    );
    storage.setItem(`${key}.invalid`, JSON.stringify(storedState));
    return initialState;
  }

  return createStore<State>()(
    persist<State, [], [], unknown>(() => initialState, {
      name: key,
      version,
      storage: createJSONStorage(() => storage),
      migrate: options.migrate ?? ((storedState) => storedState),
      merge: parseStoredState,
    }),
  );
}
