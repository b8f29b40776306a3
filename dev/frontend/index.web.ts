// The dev entry for the browser preview. Query parameters: apiPort=PORT, devPanel=off.
import { LogBox } from 'react-native';
import { playBrowserAlert } from './browser/alertSound';
import { browserDocumentExporter } from './browser/documents';
import { browserFileTransfer } from './browser/files';
import { browserTokenStorage } from './browser/storage';
import { emulateNativeText } from './browser/text';
import { startDevApp } from './startDevApp';

// react-native-modal causes both messages, and only in a browser.
LogBox.ignoreLogs(['BackHandler is not supported on web', 'Accessing element.ref was removed']);

emulateNativeText();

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
