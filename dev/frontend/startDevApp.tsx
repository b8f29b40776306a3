import { registerRootComponent } from 'expo';
import { getRandomBytes } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { v4 as createUuid } from 'uuid';
import { App } from '../../frontend/src/App';
import type { Adapters } from '../../frontend/src/adapters/adapters';
import { createNetwork } from '../../frontend/src/adapters/network';
import { DevPanel } from './DevPanel';
import { TestLogins } from './TestLogins';
import { DevAlerts } from './alerts/DevAlerts';
import { DevAlertsSection } from './alerts/DevAlertsSection';
import { DevPrinter } from './printer/DevPrinter';
import { DevPrinterSection } from './printer/DevPrinterSection';
import { createDevPrinterScanner } from './printer/devPrinterScanner';

interface DevAppOptions {
  apiUrl: string;
  isPanelVisible: boolean;
  playAlert(): Promise<void>;
  /** The adapters that differ between Expo Go and the browser. */
  platformAdapters: Pick<
    Adapters,
    'documentExporter' | 'fileTransfer' | 'storage' | 'tokenStorage'
  >;
}

export function startDevApp({
  apiUrl,
  isPanelVisible,
  playAlert,
  platformAdapters,
}: DevAppOptions): void {
  const devPrinter = new DevPrinter(platformAdapters.storage);
  // The end-to-end tests control the stand-ins through these globals.
  globalThis.devPrinterStore = devPrinter.store;
  const devAlerts = new DevAlerts(platformAdapters.storage, playAlert);
  globalThis.devAlerts = devAlerts;
  const adapters: Adapters = {
    ...platformAdapters,
    alerts: devAlerts,
    // A browser has crypto.randomUUID only on localhost or over HTTPS.
    generateId: () => createUuid({ random: getRandomBytes(16) }),
    network: createNetwork(apiUrl),
    printerDriver: devPrinter,
    printerScanner: createDevPrinterScanner(devPrinter.store),
    setSystemColorScheme: () => undefined,
  };

  function DevApp(): ReactElement {
    const [launchCount, setLaunchCount] = useState(0);
    return (
      <DevPanel key={launchCount} isVisible={isPanelVisible} app={<App adapters={adapters} />}>
        <TestLogins adapters={adapters} onSignIn={() => setLaunchCount(launchCount + 1)} />
        <DevPrinterSection store={devPrinter.store} />
        <DevAlertsSection alerts={devAlerts} />
      </DevPanel>
    );
  }

  registerRootComponent(DevApp);
}
