import { z } from 'zod';
import type { StoreApi } from 'zustand';
import type { KeyValueStorage } from '../adapters/storage';
import { CONNECTION_TYPES, PAPER_WIDTHS_MM } from '../domain/printers';
import { createPersistedStore } from './persistedStore';

const printerSettingsSchema = z.object({
  printer: z
    .object({
      connectionType: z.enum(CONNECTION_TYPES),
      printerId: z.string(),
      printerName: z.string(),
    })
    .nullable(),
  paperWidthMm: z.literal(PAPER_WIDTHS_MM),
  lastPrintedAt: z.iso.datetime().nullable(),
});

export type PrinterSettings = z.infer<typeof printerSettingsSchema>;

export function createPrinterSettingsStore(storage: KeyValueStorage): StoreApi<PrinterSettings> {
  return createPersistedStore<PrinterSettings>({
    storage,
    key: 'printerSettings',
    version: 1,
    schema: printerSettingsSchema,
    // The 58 mm layout also fits on 80 mm paper; the reverse would break its lines.
    initialState: { printer: null, paperWidthMm: 58, lastPrintedAt: null },
  });
}
