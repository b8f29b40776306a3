import { createStore, type StoreApi } from 'zustand/vanilla';
import type { TokenStorage } from '../adapters/storage';

export interface SessionState {
  token: string | null;
  /** The server refused the last token, which Sign-in explains. */
  hasExpired: boolean;
}

export function createSessionStore(tokenStorage: TokenStorage): StoreApi<SessionState> {
  const store = createStore<SessionState>(() => ({
    token: tokenStorage.getToken(),
    hasExpired: false,
  }));
  store.subscribe(({ token }) => {
    if (token) tokenStorage.setToken(token);
    else void tokenStorage.deleteToken();
  });
  return store;
}
