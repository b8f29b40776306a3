import { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand';
import type { Adapters } from '../adapters/adapters';
import { createApiClient, type ApiClient } from '../api/client';
import type { Account } from '../api/types';
import { PairedKitchenPrinter } from '../printing/PairedKitchenPrinter';
import {
  createConnectionStore,
  recordOffline,
  recordResponse,
  type ConnectionStore,
} from '../stores/connectionStore';
import { createDeviceSettingsStore, type DeviceSettings } from '../stores/deviceSettingsStore';
import { createPrinterSettingsStore, type PrinterSettings } from '../stores/printerSettingsStore';
import { createSessionStore, type SessionState } from '../stores/sessionStore';
import { ACCOUNT_QUERY_KEY } from './queries';
import { createQueryStorage, type QueryStorage } from './queryStorage';

export const DEVICE_ID_KEY = 'deviceId';

/** The objects that live as long as the app's process. */
export interface AppServices {
  adapters: Adapters;
  api: ApiClient;
  connectionStore: ConnectionStore;
  /** Identifies this installation. */
  deviceId: string;
  deviceSettingsStore: StoreApi<DeviceSettings>;
  kitchenPrinter: PairedKitchenPrinter;
  printerSettingsStore: StoreApi<PrinterSettings>;
  queryClient: QueryClient;
  queryStorage: QueryStorage;
  sessionStore: StoreApi<SessionState>;
}

export function createAppServices(adapters: Adapters): AppServices {
  const { storage, tokenStorage, network } = adapters;
  const connectionStore = createConnectionStore();
  const sessionStore = createSessionStore(tokenStorage);
  const queryClient = new QueryClient({
    defaultOptions: {
      // The connection store decides what is offline, and live sync decides when to refetch.
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
  });
  const queryStorage = createQueryStorage(queryClient, storage);
  // Server state belongs to one session. Drafts and the outbox persist for their user's next one.
  sessionStore.subscribe(queryStorage.clearQueries);

  let deviceId = storage.getItem(DEVICE_ID_KEY);
  if (deviceId === null) {
    deviceId = adapters.generateId();
    storage.setItem(DEVICE_ID_KEY, deviceId);
    // The iOS keychain survives a reinstall, and a new installation must start signed out.
    sessionStore.setState({ token: null });
  }

  const api = createApiClient({
    network,
    getToken: () => sessionStore.getState().token,
    onResponse: (response) => recordResponse(connectionStore, response),
    onNetworkFailure: () => recordOffline(connectionStore),
    onTokenRefused: () => sessionStore.setState({ token: null, hasExpired: true }),
  });
  const deviceSettingsStore = createDeviceSettingsStore(storage);
  const printerSettingsStore = createPrinterSettingsStore(storage);
  const kitchenPrinter = new PairedKitchenPrinter(
    adapters.printerDriver,
    printerSettingsStore,
    () => queryClient.getQueryData<Account>(ACCOUNT_QUERY_KEY)?.restaurant ?? null,
  );
  return {
    adapters,
    api,
    connectionStore,
    deviceId,
    deviceSettingsStore,
    kitchenPrinter,
    printerSettingsStore,
    queryClient,
    queryStorage,
    sessionStore,
  };
}
