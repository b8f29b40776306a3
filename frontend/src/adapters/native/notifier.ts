import { Linking, Platform } from 'react-native';
import notifee, { AuthorizationStatus, EventType, type Event } from 'react-native-notify-kit';
import type { Notifier } from '../alerts';
import {
  ANDROID_APPEARANCE,
  CALL_CHANNEL_ID,
  createChannels,
  escapeText,
  SERVICE_NOTIFICATION_ID,
  SILENT_CALL_CHANNEL_ID,
} from './androidNotifications';

export function createSystemNotifier(): Notifier {
  const pressListeners = new Set<() => void>();

  // A press that brings the app to the screen arrives as a background event.
  notifee.onBackgroundEvent(async (event) => {
    if (isCallPress(event)) pressListeners.forEach((listener) => listener());
  });

  return {
    async hasPermission() {
      const { authorizationStatus } = await notifee.getNotificationSettings();
      const isChannelBlocked = await notifee.isChannelBlocked(CALL_CHANNEL_ID);
      return authorizationStatus === AuthorizationStatus.AUTHORIZED && !isChannelBlocked;
    },

    async requestPermission() {
      await createChannels();
      await notifee.requestPermission();
    },

    openSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),

    async showNotification(notification, { isSilent }) {
      await createChannels();
      await notifee.displayNotification({
        ...notification,
        ...(Platform.OS === 'android' && escapeText(notification)),
        android: {
          ...ANDROID_APPEARANCE,
          channelId: isSilent ? SILENT_CALL_CHANNEL_ID : CALL_CHANNEL_ID,
        },
        ios: isSilent
          ? { foregroundPresentationOptions: { banner: false, sound: false, list: true } }
          : { sound: 'default' },
      });
    },

    cancelNotification: (notificationId) => notifee.cancelDisplayedNotification(notificationId),
    cancelAllNotifications: () => notifee.cancelDisplayedNotifications(),

    addPressListener(listener) {
      pressListeners.add(listener);
      const unsubscribeFromForeground = notifee.onForegroundEvent((event) => {
        if (isCallPress(event)) listener();
      });
      return () => {
        pressListeners.delete(listener);
        unsubscribeFromForeground();
      };
    },

    async wasAppLaunchedByPress() {
      const launch = await notifee.getInitialNotification();
      return Boolean(launch) && launch?.notification.id !== SERVICE_NOTIFICATION_ID;
    },
  };
}

function isCallPress({ type, detail }: Event): boolean {
  return type === EventType.PRESS && detail.notification?.id !== SERVICE_NOTIFICATION_ID;
}
