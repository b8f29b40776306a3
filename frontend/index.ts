import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createElement } from 'react';
import { App } from './src/App';
import type { Adapters } from './src/adapters/adapters';
import { systemDocumentExporter } from './src/adapters/native/documents';
import { secureTokenStorage, sqliteStorage } from './src/adapters/native/storage';
import { createNetwork } from './src/adapters/network';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');

const adapters: Adapters = {
  documentExporter: systemDocumentExporter,
  generateId: randomUUID,
  network: createNetwork(apiUrl),
  storage: sqliteStorage,
  tokenStorage: secureTokenStorage,
};

registerRootComponent(() => createElement(App, { adapters }));
