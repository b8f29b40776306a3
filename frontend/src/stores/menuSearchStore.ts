import { createStore, type StoreApi } from 'zustand/vanilla';

interface MenuSearchState {
  /** Null while the search is closed. */
  query: string | null;
}

export type MenuSearchStore = StoreApi<MenuSearchState>;

export function createMenuSearchStore(): MenuSearchStore {
  return createStore<MenuSearchState>(() => ({ query: null }));
}
