import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createElement } from 'react';
import { Appearance } from 'react-native';
import { App } from './src/App';
import type { Adapters } from './src/adapters/adapters';
import { createSystemAlerts } from './src/adapters/native/alerts';
import { bluetoothScanner } from './src/adapters/native/bluetooth/scanner';
import { bluetoothTransport } from './src/adapters/native/bluetooth/transport';
import { systemDocumentExporter } from './src/adapters/native/documents';
import { systemFileTransfer } from './src/adapters/native/files';
import { secureTokenStorage, sqliteStorage } from './src/adapters/native/storage';
import { createTcpTransport } from './src/adapters/native/tcpTransport';
import { createNetwork } from './src/adapters/network';
import { EscPosDriver } from './src/printing/escPos/EscPosDriver';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');

const adapters: Adapters = {
  alerts: createSystemAlerts(),
  documentExporter: systemDocumentExporter,
  fileTransfer: systemFileTransfer,
  generateId: randomUUID,
  network: createNetwork(apiUrl),
  printerDriver: new EscPosDriver({ bluetooth: bluetoothTransport, network: createTcpTransport() }),
  printerScanner: bluetoothScanner,
  setSystemColorScheme: Appearance.setColorScheme,
  storage: sqliteStorage,
  tokenStorage: secureTokenStorage,
};

registerRootComponent(() => createElement(App, { adapters }));
