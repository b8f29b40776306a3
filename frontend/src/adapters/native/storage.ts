import * as SecureStore from 'expo-secure-store';
import Storage from 'expo-sqlite/kv-store';
import type { KeyValueStorage, TokenStorage } from '../storage';

const TOKEN_KEY = 'cloche.sessionToken';
const TOKEN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const sqliteStorage: KeyValueStorage = {
  getItem: (key) => Storage.getItemSync(key),
  setItem: (key, value) => Storage.setItemSync(key, value),
  removeItem: (key) => Storage.removeItemSync(key),
};

export const secureTokenStorage: TokenStorage = {
  getToken: () => SecureStore.getItem(TOKEN_KEY, TOKEN_OPTIONS),
  setToken: (token) => SecureStore.setItem(TOKEN_KEY, token, TOKEN_OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, TOKEN_OPTIONS),
};
