/** Synchronous, so that a write is on disk before the tap that caused it returns. */
export interface KeyValueStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}

export interface TokenStorage {
  getToken(): string | null;
  setToken(token: string): void;
  deleteToken(): Promise<void>;
}
