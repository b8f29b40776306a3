import { randomUUID } from 'node:crypto';
import { fn } from 'jest-mock';
import type { Adapters } from '../../src/adapters/adapters';
import type { PrintDialogOutcome } from '../../src/adapters/documents';
import type { PickedFile } from '../../src/adapters/files';
import { DEVICE_ID_KEY } from '../../src/sync/appServices';
import { createFakeAlerts } from './FakeAlerts';
import { FakeKitchenPrinter } from './FakeKitchenPrinter';
import { FakePrinterScanner } from './FakePrinterScanner';
import { FakeServer } from './FakeServer';
import { createMemoryStorage, createMemoryTokenStorage } from './memoryStorage';

export type ServerState = Partial<
  Pick<FakeServer, 'account' | 'isReachable' | 'menu' | 'snapshot' | 'staff'>
>;
export type FakeAdapters = ReturnType<typeof createFakeAdapters>;

/** Returns the adapters of a signed-in phone. Reuse them to simulate a restart. */
export function createFakeAdapters(serverState: ServerState = {}) {
  return {
    alerts: createFakeAlerts(),
    documentExporter: {
      printDocument: fn(async (): Promise<PrintDialogOutcome> => 'printed'),
      sharePdf: fn(async () => {}),
    },
    fileTransfer: {
      pickFile: fn(async (): Promise<PickedFile | null> => null),
      shareCsv: fn(async () => {}),
    },
    generateId: () => randomUUID(),
    network: Object.assign(new FakeServer(), serverState),
    printerDriver: new FakeKitchenPrinter(),
    printerScanner: new FakePrinterScanner(),
    setSystemColorScheme: fn(),
    storage: createMemoryStorage({ [DEVICE_ID_KEY]: 'device-1' }),
    tokenStorage: createMemoryTokenStorage('token-1'),
  } satisfies Adapters;
}
