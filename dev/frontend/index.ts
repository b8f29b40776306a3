// The dev entry for Expo Go.
import Constants from 'expo-constants';
import { playSystemAlert } from '../../frontend/src/adapters/native/alertSound';
import { systemDocumentExporter } from '../../frontend/src/adapters/native/documents';
import { systemFileTransfer } from '../../frontend/src/adapters/native/files';
import { secureTokenStorage, sqliteStorage } from '../../frontend/src/adapters/native/storage';
import { startDevApp } from './startDevApp';

startDevApp({
  apiUrl: `http://${new URL(`http://${Constants.expoConfig?.hostUri}`).hostname}:8000`,
  isPanelVisible: true,
  playAlert: playSystemAlert,
  platformAdapters: {
    documentExporter: systemDocumentExporter,
    fileTransfer: systemFileTransfer,
    storage: sqliteStorage,
    tokenStorage: secureTokenStorage,
  },
});
