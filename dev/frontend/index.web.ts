// The dev entry for the browser preview. Query parameters: apiPort=PORT, devPanel=off.
import { playBrowserAlert } from './browser/alertSound';
import { browserDocumentExporter } from './browser/documents';
import { browserFileTransfer } from './browser/files';
import { browserTokenStorage } from './browser/storage';
import { startDevApp } from './startDevApp';

const parameters = new URLSearchParams(location.search);

startDevApp({
  apiUrl: `http://${location.hostname}:${parameters.get('apiPort') ?? 8000}`,
  isPanelVisible: parameters.get('devPanel') !== 'off',
  playAlert: playBrowserAlert,
  platformAdapters: {
    documentExporter: browserDocumentExporter,
    fileTransfer: browserFileTransfer,
    storage: localStorage,
    tokenStorage: browserTokenStorage,
  },
});
