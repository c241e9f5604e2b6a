import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'es-toolkit/promise';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { LocalNotification, LocalNotifications, ScheduledNotification } from '../deviceInterfaces';

const CHANNEL_ID = 'default';
const HAS_PROMPTED_KEY = 'hasPromptedForNotifications';
/** iOS truncates a trigger date to whole seconds and rejects one that is not in the future. */
const MINIMUM_DELAY_MS = 2000;

const scheduleMutex = new Mutex();

// Without a handler, a notification is discarded while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
});

async function scheduleNotification(
  { id, title, body, path }: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  const content = { title, body, sound: true, data: { path } };
  await Notifications.scheduleNotificationAsync({ identifier: id, content, trigger });
}

async function scheduleFutureNotification(notification: ScheduledNotification): Promise<void> {
  if (notification.triggerAtMs < Date.now() + MINIMUM_DELAY_MS) return;
  await scheduleNotification(notification, {
    type: Notifications.SchedulableTriggerInputTypes.DATE,
    date: notification.triggerAtMs,
    channelId: CHANNEL_ID,
  });
}

export const expoLocalNotifications: LocalNotifications = {
  async requestPermission(channelName) {
    if (Platform.OS === 'android') {
      // Android 13 shows the prompt only once a channel exists.
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: channelName,
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    if ((await Notifications.getPermissionsAsync()).granted) return true;

    // Android reports `denied` with `canAskAgain` both before the first prompt and after one refusal.
    if (await AsyncStorage.getItem(HAS_PROMPTED_KEY)) return false;
    const { granted } = await Notifications.requestPermissionsAsync();
    await AsyncStorage.setItem(HAS_PROMPTED_KEY, 'true');
    return granted;
  },

  showNotification: (notification) => scheduleNotification(notification, { channelId: CHANNEL_ID }),

  async replaceScheduledNotifications(notifications) {
    // Interleaved calls would leave the notifications of both scheduled.
    await scheduleMutex.acquire();
    try {
      await Notifications.cancelAllScheduledNotificationsAsync();
      for (const notification of notifications) await scheduleFutureNotification(notification);
    } finally {
      scheduleMutex.release();
    }
  },

  onOpen(listener) {
    function handleResponse(response: Notifications.NotificationResponse): void {
      // Otherwise the next subscriber would receive the same tap.
      Notifications.clearLastNotificationResponse();
      const path = response.notification.request.content.data?.path;
      if (typeof path === 'string') listener(path);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },
};
