import type { TokenStorage } from '../../../frontend/src/adapters/storage';

export const TOKEN_KEY = 'sessionToken';

export const browserTokenStorage: TokenStorage = {
  getToken: () => localStorage.getItem(TOKEN_KEY),
  setToken: (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};
