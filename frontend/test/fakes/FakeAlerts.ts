import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AlertAdapters, ForegroundService, Notifier } from '../../src/adapters/alerts';

export const fakeAlertsStateSchema = z.object({
  /** Read once, at construction. */
  platform: z.enum(['android', 'ios']).default('android'),
  hasPermission: z.boolean().default(true),
  isAppActive: z.boolean().default(true),
  isBatteryOptimized: z.boolean().default(false),
  wasAppLaunchedByPress: z.boolean().default(false),
  isKeepAwakeActive: z.boolean().default(false),
  isServiceRunning: z.boolean().default(false),
  notifications: z
    .array(z.object({ id: z.string(), title: z.string(), body: z.string() }))
    .default([]),
  openedSettings: z.enum(['notifications', 'battery']).nullable().default(null),
  /** What played each sound, oldest first. */
  soundSources: z.array(z.enum(['app', 'notification'])).default([]),
});

export type FakeAlertsState = z.infer<typeof fakeAlertsStateSchema>;

export const INITIAL_ALERTS_STATE = fakeAlertsStateSchema.parse({});

/** Records in `store` what a phone would show and play. The dev entry uses it too. */
export class FakeAlerts implements AlertAdapters {
  readonly foregroundService: ForegroundService | null;
  readonly notifier: Notifier;
  private readonly activationListeners = new Set<() => void>();
  private readonly pressListeners = new Set<() => void>();

  constructor(readonly store: StoreApi<FakeAlertsState>) {
    this.notifier = this.createNotifier();
    this.foregroundService =
      store.getState().platform === 'android' ? this.createForegroundService() : null;
  }

  get state(): FakeAlertsState {
    return this.store.getState();
  }

  pressNotification(notificationId: string): void {
    this.removeNotification(notificationId);
    this.pressListeners.forEach((listener) => listener());
  }

  activateApp(): void {
    this.store.setState({ isAppActive: true });
    this.activationListeners.forEach((listener) => listener());
  }

  isAppActive(): boolean {
    return this.state.isAppActive;
  }

  addActivationListener(listener: () => void): () => void {
    this.activationListeners.add(listener);
    return () => this.activationListeners.delete(listener);
  }

  async playAlert(): Promise<void> {
    this.store.setState({ soundSources: [...this.state.soundSources, 'app'] });
  }

  async setKeepAwake(isKeepAwakeActive: boolean): Promise<void> {
    this.store.setState({ isKeepAwakeActive });
  }

  private removeNotification(notificationId: string): void {
    const notifications = this.state.notifications.filter(({ id }) => id !== notificationId);
    this.store.setState({ notifications });
  }

  private createNotifier(): Notifier {
    return {
      hasPermission: async () => this.state.hasPermission,
      requestPermission: async () => undefined,
      openSettings: async () => this.store.setState({ openedSettings: 'notifications' }),
      showNotification: async (notification, { isSilent }) => {
        if (!this.state.hasPermission) return;
        this.removeNotification(notification.id);
        this.store.setState(({ notifications, soundSources }) => ({
          notifications: [...notifications, notification],
          soundSources: isSilent ? soundSources : [...soundSources, 'notification'],
        }));
      },
      cancelNotification: async (notificationId) => this.removeNotification(notificationId),
      cancelAllNotifications: async () => this.store.setState({ notifications: [] }),
      addPressListener: (listener) => {
        this.pressListeners.add(listener);
        return () => this.pressListeners.delete(listener);
      },
      wasAppLaunchedByPress: async () => {
        const { wasAppLaunchedByPress } = this.state;
        this.store.setState({ wasAppLaunchedByPress: false });
        return wasAppLaunchedByPress;
      },
    };
  }

  private createForegroundService(): ForegroundService {
    return {
      startService: async () => {
        if (!this.state.isAppActive)
          throw new Error('startService requires isAppActive to be true');
        this.store.setState({ isServiceRunning: true });
      },
      stopService: async () => this.store.setState({ isServiceRunning: false }),
      isBatteryOptimized: async () => this.state.isBatteryOptimized,
      openBatterySettings: async () => this.store.setState({ openedSettings: 'battery' }),
    };
  }
}

export function createFakeAlerts(overrides: Partial<FakeAlertsState> = {}): FakeAlerts {
  return new FakeAlerts(createStore(() => ({ ...INITIAL_ALERTS_STATE, ...overrides })));
}
