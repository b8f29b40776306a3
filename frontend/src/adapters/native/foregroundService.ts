import notifee from 'react-native-notify-kit';
import type { ForegroundService } from '../alerts';
import {
  ANDROID_APPEARANCE,
  createChannels,
  escapeText,
  SERVICE_CHANNEL_ID,
  SERVICE_NOTIFICATION_ID,
} from './androidNotifications';

export function createAndroidForegroundService(): ForegroundService {
  let isStarted = false;
  let finishTask: (() => void) | undefined;
  // React Native runs timers in the background only while a headless task is pending.
  notifee.registerForegroundService(
    () =>
      new Promise((resolve) => {
        finishTask = resolve;
      }),
  );

  return {
    async startService(text) {
      await createChannels();
      await notifee.displayNotification({
        ...escapeText(text),
        id: SERVICE_NOTIFICATION_ID,
        android: {
          ...ANDROID_APPEARANCE,
          channelId: SERVICE_CHANNEL_ID,
          asForegroundService: true,
          autoCancel: false,
        },
      });
      isStarted = true;
    },

    async stopService() {
      // notify-kit would start a stopped service in order to stop it.
      if (!isStarted) return;
      isStarted = false;
      await notifee.stopForegroundService();
      finishTask?.();
    },

    isBatteryOptimized: () => notifee.isBatteryOptimizationEnabled(),
    openBatterySettings: () => notifee.openBatteryOptimizationSettings(),
  };
}
