export interface NotificationText {
  title: string;
  body: string;
}

export interface LocalNotification extends NotificationText {
  /** A notification replaces the displayed one that has the same ID. */
  id: string;
}

/** The start of the ID of each notification about a ticket. All others are about calls. */
export const TICKET_NOTIFICATION_PREFIX = 'ticket:';

export type NotificationTopic = 'call' | 'ticket';

export function getNotificationTopic(notificationId: string | undefined): NotificationTopic {
  return notificationId?.startsWith(TICKET_NOTIFICATION_PREFIX) ? 'ticket' : 'call';
}

export interface Notifier {
  hasPermission(): Promise<boolean>;
  /** Shows the system's prompt, unless the user has already answered it. */
  requestPermission(): Promise<void>;
  openSettings(): Promise<void>;
  /** A silent notification has no sound or vibration, and does not cover the screen. */
  showNotification(notification: LocalNotification, options: { isSilent: boolean }): Promise<void>;
  /** The system shows it at `timestamp`, even if the app is suspended by then. */
  scheduleNotification(notification: LocalNotification, timestamp: number): Promise<void>;
  /** Both functions also cancel scheduled notifications. */
  cancelNotification(notificationId: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** Returns the function that removes `listener`. */
  addPressListener(listener: (topic: NotificationTopic) => void): () => void;
  /** Only a notification about a call counts. */
  wasAppLaunchedByPress(): Promise<boolean>;
}

/** Keeps the app's JavaScript running while the screen is locked. */
export interface ForegroundService {
  /** Android allows it only while the app is active. A running service takes the new text. */
  startService(text: NotificationText): Promise<void>;
  stopService(): Promise<void>;
  isBatteryOptimized(): Promise<boolean>;
  openBatterySettings(): Promise<void>;
}

export interface AlertAdapters {
  /** Null on iOS, which has no equivalent. */
  foregroundService: ForegroundService | null;
  notifier: Notifier;
  isAppActive(): boolean;
  /** Calls `listener` whenever the app returns to the screen. Returns the function that removes it. */
  addActivationListener(listener: () => void): () => void;
  /** Calls `listener` whenever the app leaves the screen. Returns the function that removes it. */
  addDeactivationListener(listener: () => void): () => void;
  /** Plays the call sound and vibrates. It needs no permission. */
  playAlert(): Promise<void>;
  setKeepAwake(isEnabled: boolean): Promise<void>;
}
