import type { KeyValueStorage, TokenStorage } from '../../src/adapters/storage';

export function createMemoryStorage(initialValues: Record<string, string> = {}): KeyValueStorage {
  const valuesByKey = new Map(Object.entries(initialValues));
  return {
    getItem: (key) => valuesByKey.get(key) ?? null,
    setItem: (key, value) => valuesByKey.set(key, value),
    removeItem: (key) => valuesByKey.delete(key),
  };
}

export function createMemoryTokenStorage(initialToken: string | null): TokenStorage {
  let storedToken = initialToken;
  return {
    getToken: () => storedToken,
    setToken(token) {
      storedToken = token;
    },
    async deleteToken() {
      storedToken = null;
    },
  };
}
