import { z } from 'zod';
import type { StoreApi } from 'zustand';
import type { Adapters } from '../adapters/adapters';
import { createPersistedStore } from './persistedStore';

const alertSettingsSchema = z.object({
  isForegroundServiceEnabled: z.boolean(),
  isKeepAwakeEnabled: z.boolean(),
});

export type AlertSettings = z.infer<typeof alertSettingsSchema>;
export type AlertSettingsStore = StoreApi<AlertSettings>;

export function createAlertSettingsStore({ alerts, storage }: Adapters): AlertSettingsStore {
  const hasForegroundService = alerts.foregroundService !== null;
  return createPersistedStore<AlertSettings>({
    storage,
    key: 'alertSettings',
    version: 1,
    schema: alertSettingsSchema,
    initialState: {
      isForegroundServiceEnabled: hasForegroundService,
      // Without the service, a locked phone receives no calls.
      isKeepAwakeEnabled: !hasForegroundService,
    },
  });
}
