import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  getNotificationTopic,
  type AlertAdapters,
  type ForegroundService,
  type LocalNotification,
  type NotificationTopic,
  type Notifier,
} from '../../src/adapters/alerts';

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
  private readonly deactivationListeners = new Set<() => void>();
  private readonly pressListeners = new Set<(topic: NotificationTopic) => void>();
  private readonly timersByNotificationId = new Map<string, ReturnType<typeof setTimeout>>();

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
    this.pressListeners.forEach((listener) => listener(getNotificationTopic(notificationId)));
  }

  activateApp(): void {
    this.store.setState({ isAppActive: true });
    this.activationListeners.forEach((listener) => listener());
  }

  deactivateApp(): void {
    this.store.setState({ isAppActive: false });
    this.deactivationListeners.forEach((listener) => listener());
  }

  isAppActive(): boolean {
    return this.state.isAppActive;
  }

  addActivationListener(listener: () => void): () => void {
    this.activationListeners.add(listener);
    return () => this.activationListeners.delete(listener);
  }

  addDeactivationListener(listener: () => void): () => void {
    this.deactivationListeners.add(listener);
    return () => this.deactivationListeners.delete(listener);
  }

  async playAlert(): Promise<void> {
    this.store.setState({ soundSources: [...this.state.soundSources, 'app'] });
  }

  async setKeepAwake(isKeepAwakeActive: boolean): Promise<void> {
    this.store.setState({ isKeepAwakeActive });
  }

  private displayNotification(notification: LocalNotification, isSilent: boolean): void {
    if (!this.state.hasPermission) return;
    this.removeNotification(notification.id);
    this.store.setState(({ notifications, soundSources }) => ({
      notifications: [...notifications, notification],
      soundSources: isSilent ? soundSources : [...soundSources, 'notification'],
    }));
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
      showNotification: async (notification, { isSilent }) =>
        this.displayNotification(notification, isSilent),
      scheduleNotification: async (notification, timestamp) => {
        const display = (): void => this.displayNotification(notification, false);
        this.timersByNotificationId.set(
          notification.id,
          setTimeout(display, timestamp - Date.now()),
        );
      },
      cancelNotification: async (notificationId) => {
        clearTimeout(this.timersByNotificationId.get(notificationId));
        this.removeNotification(notificationId);
      },
      cancelAllNotifications: async () => {
        this.timersByNotificationId.forEach((timer) => clearTimeout(timer));
        this.store.setState({ notifications: [] });
      },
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
