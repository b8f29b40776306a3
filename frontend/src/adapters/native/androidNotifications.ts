import { escape } from 'html-escaper';
import notifee, { AndroidImportance, AndroidVisibility } from 'react-native-notify-kit';
import { i18n } from '../../i18n';
import { fixedColors } from '../../styles/theme';
import type { NotificationText } from '../alerts';
import { VIBRATION_PATTERN_MS } from './alertSound';

// Android fixes a channel's sound and importance at creation, so a change needs a new ID.
export const CALL_CHANNEL_ID = 'calls';
export const SILENT_CALL_CHANNEL_ID = 'silent-calls';
export const TICKET_CHANNEL_ID = 'tickets';
export const SERVICE_CHANNEL_ID = 'foreground-service';

export const SERVICE_NOTIFICATION_ID = 'foreground-service';

export const ANDROID_APPEARANCE = {
  // The notify-kit plugin in app.json generates this resource.
  smallIcon: 'notification_icon',
  color: fixedColors.brandNavy,
  visibility: AndroidVisibility.PUBLIC,
};

/** Creates the Android channels, or renames them after a change of language. Does nothing on iOS. */
export function createChannels(): Promise<void> {
  return notifee.createChannels([
    {
      id: CALL_CHANNEL_ID,
      name: i18n.t('calls.channels.calls'),
      importance: AndroidImportance.HIGH,
      sound: 'default',
      vibrationPattern: VIBRATION_PATTERN_MS,
    },
    {
      id: SILENT_CALL_CHANNEL_ID,
      name: i18n.t('calls.channels.silentCalls'),
      importance: AndroidImportance.DEFAULT,
      vibration: false,
    },
    {
      id: TICKET_CHANNEL_ID,
      name: i18n.t('tickets.notification.channel'),
      importance: AndroidImportance.HIGH,
      sound: 'default',
      vibrationPattern: VIBRATION_PATTERN_MS,
    },
    {
      id: SERVICE_CHANNEL_ID,
      name: i18n.t('calls.service.title'),
      importance: AndroidImportance.LOW,
      vibration: false,
      badge: false,
    },
  ]);
}

/** On Android, notify-kit parses a title and a body as HTML. */
export function escapeText({ title, body }: NotificationText): NotificationText {
  return { title: escape(title), body: escape(body) };
}
