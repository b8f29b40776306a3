import { Platform } from 'react-native';
import notifee, { EventType, type Notification } from 'react-native-notify-kit';
import {
  CALL_CHANNEL_ID,
  SERVICE_NOTIFICATION_ID,
  SILENT_CALL_CHANNEL_ID,
  TICKET_CHANNEL_ID,
} from './androidNotifications';
import { createSystemNotifier } from './notifier';

jest.mock('expo-audio', () => ({}));
jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));

const notification = { id: 'call-4', title: '<b>4 is calling', body: 'Main room' };

beforeEach(() => jest.clearAllMocks());

function getDisplayedNotification(): Notification | undefined {
  return jest.mocked(notifee.displayNotification).mock.lastCall?.[0];
}

it.each([
  { isSilent: false, channelId: CALL_CHANNEL_ID },
  { isSilent: true, channelId: SILENT_CALL_CHANNEL_ID },
])('uses the channel $channelId if isSilent is $isSilent', async ({ isSilent, channelId }) => {
  await createSystemNotifier().showNotification(notification, { isSilent });

  expect(getDisplayedNotification()).toMatchObject({ android: { channelId } });
});

it.each([
  { isSilent: false, ios: { sound: 'default' } },
  { isSilent: true, ios: { foregroundPresentationOptions: { banner: false } } },
])('sets the iOS presentation for isSilent $isSilent', async ({ isSilent, ios }) => {
  await createSystemNotifier().showNotification(notification, { isSilent });

  expect(getDisplayedNotification()).toMatchObject({ ios });
});

describe("a ticket's scheduled notification", () => {
  beforeEach(() =>
    createSystemNotifier().scheduleNotification({ ...notification, id: 'ticket:1' }, 1000),
  );

  it('uses the ticket channel', () => {
    expect(jest.mocked(notifee.createTriggerNotification).mock.lastCall?.[0]).toMatchObject({
      android: { channelId: TICKET_CHANNEL_ID },
    });
  });

  it('has a trigger that needs no exact alarm', () => {
    expect(jest.mocked(notifee.createTriggerNotification).mock.lastCall?.[1]).toMatchObject({
      timestamp: 1000,
      alarmManager: false,
    });
  });
});

it('escapes markup only on Android, which parses it', async () => {
  const expectedTitle = Platform.select({
    android: '&lt;b&gt;4 is calling',
    ios: notification.title,
  });

  await createSystemNotifier().showNotification(notification, { isSilent: false });

  expect(getDisplayedNotification()?.title).toBe(expectedTitle);
});

it('has no permission while the call channel is blocked', async () => {
  jest.mocked(notifee.isChannelBlocked).mockResolvedValueOnce(true);

  expect(await createSystemNotifier().hasPermission()).toBe(false);
});

it.each([
  { eventName: 'PRESS', id: 'call-4', expectedCount: 1 },
  { eventName: 'DISMISSED', id: 'call-4', expectedCount: 0 },
  { eventName: 'PRESS', id: SERVICE_NOTIFICATION_ID, expectedCount: 0 },
] as const)(
  'reports $expectedCount presses for $eventName on $id',
  async ({ eventName, id, expectedCount }) => {
    const listener = jest.fn();
    createSystemNotifier().addPressListener(listener);
    const handleEvent = jest.mocked(notifee.onBackgroundEvent).mock.lastCall?.[0];

    await handleEvent?.({ type: EventType[eventName], detail: { notification: { id } } });

    expect(listener).toHaveBeenCalledTimes(expectedCount);
  },
);
