import { Linking, Platform } from 'react-native';
import notifee, {
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from 'react-native-notify-kit';
import {
  getNotificationTopic,
  type LocalNotification,
  type NotificationTopic,
  type Notifier,
} from '../alerts';
import {
  ANDROID_APPEARANCE,
  CALL_CHANNEL_ID,
  createChannels,
  escapeText,
  SERVICE_NOTIFICATION_ID,
  SILENT_CALL_CHANNEL_ID,
  TICKET_CHANNEL_ID,
} from './androidNotifications';

type PressListener = (topic: NotificationTopic) => void;

export function createSystemNotifier(): Notifier {
  const pressListeners = new Set<PressListener>();

  // A press that brings the app to the screen arrives as a background event.
  notifee.onBackgroundEvent(async (event) => {
    pressListeners.forEach((listener) => reportPress(event, listener));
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
      await notifee.displayNotification(buildNotification(notification, isSilent));
    },

    async scheduleNotification(notification, timestamp) {
      await createChannels();
      await notifee.createTriggerNotification(buildNotification(notification, false), {
        type: TriggerType.TIMESTAMP,
        timestamp,
        // Android's AlarmManager needs the exact alarm permission, which app.json blocks.
        alarmManager: false,
      });
    },

    cancelNotification: (notificationId) => notifee.cancelNotification(notificationId),
    cancelAllNotifications: () => notifee.cancelAllNotifications(),

    addPressListener(listener) {
      pressListeners.add(listener);
      const unsubscribeFromForeground = notifee.onForegroundEvent((event) =>
        reportPress(event, listener),
      );
      return () => {
        pressListeners.delete(listener);
        unsubscribeFromForeground();
      };
    },

    async wasAppLaunchedByPress() {
      const id = (await notifee.getInitialNotification())?.notification.id;
      return Boolean(id) && id !== SERVICE_NOTIFICATION_ID && getNotificationTopic(id) === 'call';
    },
  };
}

function buildNotification(notification: LocalNotification, isSilent: boolean): Notification {
  return {
    ...notification,
    ...(Platform.OS === 'android' && escapeText(notification)),
    android: { ...ANDROID_APPEARANCE, channelId: getChannelId(notification, isSilent) },
    ios: isSilent
      ? { foregroundPresentationOptions: { banner: false, sound: false, list: true } }
      : { sound: 'default' },
  };
}

function getChannelId({ id }: LocalNotification, isSilent: boolean): string {
  if (getNotificationTopic(id) === 'ticket') return TICKET_CHANNEL_ID;
  return isSilent ? SILENT_CALL_CHANNEL_ID : CALL_CHANNEL_ID;
}

function reportPress({ type, detail }: Event, listener: PressListener): void {
  const id = detail.notification?.id;
  if (type === EventType.PRESS && id !== SERVICE_NOTIFICATION_ID)
    listener(getNotificationTopic(id));
}
