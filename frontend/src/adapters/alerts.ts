export interface NotificationText {
  title: string;
  body: string;
}

export interface LocalNotification extends NotificationText {
  /** A notification replaces the displayed one that has the same ID. */
  id: string;
}

export interface Notifier {
  hasPermission(): Promise<boolean>;
  /** Shows the system's prompt, unless the user has already answered it. */
  requestPermission(): Promise<void>;
  openSettings(): Promise<void>;
  /** A silent notification has no sound or vibration, and does not cover the screen. */
  showNotification(notification: LocalNotification, options: { isSilent: boolean }): Promise<void>;
  cancelNotification(notificationId: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** Returns the function that removes `listener`. */
  addPressListener(listener: () => void): () => void;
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
  /** Plays the call sound and vibrates. It needs no permission. */
  playAlert(): Promise<void>;
  setKeepAwake(isEnabled: boolean): Promise<void>;
}
