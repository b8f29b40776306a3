import { z } from 'zod';
import type { StoreApi } from 'zustand';
import type { KeyValueStorage } from '../adapters/storage';
import { LANGUAGES } from '../i18n';
import { createPersistedStore } from './persistedStore';

const deviceSettingsSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']),
  /** Without a printer, this phone leaves checks to another phone instead of the print dialog. */
  delegatesChecks: z.boolean().default(false),
  /** Completes a step of the setup checklist. */
  hasExportedQrCodes: z.boolean().default(false),
  language: z.enum(['system', ...LANGUAGES]),
  tableView: z.enum(['map', 'list']),
});

export type DeviceSettings = z.infer<typeof deviceSettingsSchema>;

export function createDeviceSettingsStore(storage: KeyValueStorage): StoreApi<DeviceSettings> {
  return createPersistedStore<DeviceSettings>({
    storage,
    key: 'deviceSettings',
    version: 1,
    schema: deviceSettingsSchema,
    initialState: {
      appearance: 'system',
      delegatesChecks: false,
      hasExportedQrCodes: false,
      language: 'system',
      tableView: 'map',
    },
  });
}
