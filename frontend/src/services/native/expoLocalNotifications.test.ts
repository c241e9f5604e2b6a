import AsyncStorage from '@react-native-async-storage/async-storage';
import { PermissionStatus } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { expoLocalNotifications } from './expoLocalNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  DEFAULT_ACTION_IDENTIFIER: 'expo.modules.notifications.actions.DEFAULT',
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const notifications = jest.mocked(Notifications);
const GRANTED: Notifications.NotificationPermissionsStatus = {
  status: PermissionStatus.GRANTED,
  granted: true,
  canAskAgain: true,
  expires: 'never',
};
const DENIED = { ...GRANTED, status: PermissionStatus.DENIED, granted: false };
const NOW_MS = 1_800_000_000_000;
const REMINDER = {
  id: 'first',
  title: 'Shift at 7:00 AM',
  body: 'Maple St.',
  path: '/schedule',
  triggerAtMs: NOW_MS + 60_000,
};
const TAP: Notifications.NotificationResponse = {
  actionIdentifier: Notifications.DEFAULT_ACTION_IDENTIFIER,
  notification: {
    date: NOW_MS,
    request: {
      identifier: 'first',
      trigger: null,
      content: {
        title: null,
        subtitle: null,
        body: null,
        sound: null,
        categoryIdentifier: null,
        data: { path: '/schedule' },
      },
    },
  },
};

const scheduledRequests = new Map<string, Notifications.NotificationRequestInput>();

beforeEach(async () => {
  jest.spyOn(Date, 'now').mockReturnValue(NOW_MS);
  await AsyncStorage.clear();
  scheduledRequests.clear();
  notifications.getPermissionsAsync.mockResolvedValue(DENIED);
  notifications.getLastNotificationResponse.mockReturnValue(null);
  notifications.clearLastNotificationResponse.mockImplementation(() =>
    notifications.getLastNotificationResponse.mockReturnValue(null),
  );
  notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () => scheduledRequests.clear());
  notifications.scheduleNotificationAsync.mockImplementation(async ({ identifier = '', ...request }) => {
    scheduledRequests.set(identifier, request);
    return identifier;
  });
});

describe('requestPermission', () => {
  it('prompts although Android reports denied before the first prompt', async () => {
    notifications.requestPermissionsAsync.mockResolvedValue(GRANTED);

    expect(await expoLocalNotifications.requestPermission('Updates')).toBe(true);
  });

  it('does not prompt again after a refusal', async () => {
    notifications.requestPermissionsAsync.mockResolvedValue(DENIED);
    await expoLocalNotifications.requestPermission('Updates');

    expect(await expoLocalNotifications.requestPermission('Updates')).toBe(false);
    expect(notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  it('creates the channel on Android only', async () => {
    notifications.getPermissionsAsync.mockResolvedValue(GRANTED);

    await expoLocalNotifications.requestPermission('Updates');

    const channelNames = notifications.setNotificationChannelAsync.mock.calls.map(([, channel]) => channel.name);
    expect(channelNames).toEqual(Platform.select({ android: ['Updates'], ios: [] }));
  });
});

describe('showNotification', () => {
  it('delivers the content without a trigger date', async () => {
    await expoLocalNotifications.showNotification(REMINDER);

    expect(scheduledRequests.get('first')).toEqual({
      content: { title: 'Shift at 7:00 AM', body: 'Maple St.', sound: true, data: { path: '/schedule' } },
      trigger: { channelId: 'default' },
    });
  });
});

describe('replaceScheduledNotifications', () => {
  it('schedules a notification at its trigger time', async () => {
    await expoLocalNotifications.replaceScheduledNotifications([REMINDER]);

    expect(scheduledRequests.get('first')?.trigger).toEqual({
      type: 'date',
      date: 1_800_000_060_000,
      channelId: 'default',
    });
  });

  it('skips a notification whose time has passed', async () => {
    await expoLocalNotifications.replaceScheduledNotifications([
      { ...REMINDER, id: 'past', triggerAtMs: NOW_MS },
      REMINDER,
    ]);

    expect([...scheduledRequests.keys()]).toEqual(['first']);
  });

  it('keeps only the notifications of the later of two concurrent calls', async () => {
    await Promise.all([
      expoLocalNotifications.replaceScheduledNotifications([REMINDER]),
      expoLocalNotifications.replaceScheduledNotifications([{ ...REMINDER, id: 'second' }]),
    ]);

    expect([...scheduledRequests.keys()]).toEqual(['second']);
  });
});

describe('onOpen', () => {
  const listener = jest.fn();

  it('reports the path of a tapped notification', () => {
    expoLocalNotifications.onOpen(listener);

    notifications.addNotificationResponseReceivedListener.mock.lastCall?.[0](TAP);

    expect(listener.mock.calls).toEqual([['/schedule']]);
  });

  it('reports the tap that launched the app once', () => {
    notifications.getLastNotificationResponse.mockReturnValue(TAP);

    expoLocalNotifications.onOpen(listener);
    expoLocalNotifications.onOpen(listener);

    expect(listener.mock.calls).toEqual([['/schedule']]);
  });
});
