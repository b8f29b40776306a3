import type { KeyValueStorage } from '../../../frontend/src/adapters/storage';
import { createPersistedStore } from '../../../frontend/src/stores/persistedStore';
import {
  FakeAlerts,
  fakeAlertsStateSchema,
  INITIAL_ALERTS_STATE,
  type FakeAlertsState,
} from '../../../frontend/test/fakes/FakeAlerts';

declare global {
  var devAlerts: DevAlerts;
}

/** Stands in for notify-kit, which neither Expo Go nor a browser has. */
export class DevAlerts extends FakeAlerts {
  private readonly playSound: () => Promise<void>;

  constructor(storage: KeyValueStorage, playSound: () => Promise<void>) {
    // Persisted, because the system keeps permissions and notifications when the app restarts.
    super(
      createPersistedStore<FakeAlertsState>({
        storage,
        key: 'devAlerts',
        version: 1,
        schema: fakeAlertsStateSchema,
        initialState: INITIAL_ALERTS_STATE,
      }),
    );
    this.playSound = playSound;
  }

  override async playAlert(): Promise<void> {
    await super.playAlert();
    await this.playSound();
  }
}
