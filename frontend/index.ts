import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createElement } from 'react';
import { App } from './src/App';
import type { Adapters } from './src/adapters/adapters';
import { systemDocumentExporter } from './src/adapters/native/documents';
import { secureTokenStorage, sqliteStorage } from './src/adapters/native/storage';
import { createNetwork } from './src/adapters/network';
import { PrintError } from './src/adapters/printers';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');

const rejectJob = (): Promise<void> => Promise.reject(new PrintError('unsupported'));

const adapters: Adapters = {
  documentExporter: systemDocumentExporter,
  generateId: randomUUID,
  network: createNetwork(apiUrl),
  printerDriver: { print: rejectJob, printTestTicket: rejectJob, verifyPrinter: rejectJob },
  storage: sqliteStorage,
  tokenStorage: secureTokenStorage,
};

registerRootComponent(() => createElement(App, { adapters }));
