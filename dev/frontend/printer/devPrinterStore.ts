import { z } from 'zod';
import type { StoreApi } from 'zustand';
import type { KeyValueStorage } from '../../../frontend/src/adapters/storage';
import type { TicketRow } from '../../../frontend/src/printing/ticketRows';
import { createPersistedStore } from '../../../frontend/src/stores/persistedStore';

const devPrinterStateSchema = z.object({
  isOn: z.boolean(),
  hasPaper: z.boolean(),
  isBluetoothOn: z.boolean(),
  hasPermission: z.boolean(),
  /** A scan problem that none of the dev panel's switches causes. */
  scanProblem: z.enum(['locationOff', 'unavailable', 'failed']).optional(),
  /** The delay before a connection to the printer succeeds or fails. */
  connectionDurationMs: z.number().optional(),
  /** The delay between a printout's arrival in `printouts` and the end of its job. */
  printDurationMs: z.number(),
  /** Oldest first. */
  printouts: z.array(z.array(z.custom<TicketRow>())),
});

export type DevPrinterState = z.infer<typeof devPrinterStateSchema>;
export type DevPrinterStore = StoreApi<DevPrinterState>;

declare global {
  var devPrinterStore: DevPrinterStore;
}

/** Persisted, because a printer keeps its state when the app restarts. */
export function createDevPrinterStore(storage: KeyValueStorage): DevPrinterStore {
  return createPersistedStore<DevPrinterState>({
    storage,
    key: 'devPrinter',
    version: 1,
    schema: devPrinterStateSchema,
    initialState: {
      isOn: true,
      hasPaper: true,
      isBluetoothOn: true,
      hasPermission: true,
      printDurationMs: 300,
      printouts: [],
    },
  });
}
