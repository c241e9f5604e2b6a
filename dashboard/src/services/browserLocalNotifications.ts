import type { LocalNotification, LocalNotifications } from '@finish-tally/frontend/src/services/deviceInterfaces';

/** `setTimeout` fires immediately for a longer delay. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

const openListeners = new Set<(path: string) => void>();
let timeoutIds: number[] = [];

function getPermission(): NotificationPermission {
  // Safari on iOS has no Notification API in a browser tab.
  return 'Notification' in window ? Notification.permission : 'denied';
}

function displayNotification({ id, title, body, path }: LocalNotification): void {
  if (getPermission() !== 'granted') return;
  const notification = new Notification(title, { body, tag: id });
  notification.addEventListener('click', () => {
    window.focus();
    notification.close();
    openListeners.forEach((listener) => listener(path));
  });
}

/** Scheduled notifications last only while the page is open. */
export const browserLocalNotifications: LocalNotifications = {
  async requestPermission() {
    // Prompts only in response to a user gesture, never on page load.
    if (getPermission() === 'default' && navigator.userActivation.isActive) await Notification.requestPermission();
    return getPermission() === 'granted';
  },

  showNotification: (notification) => Promise.resolve(notification).then(displayNotification),

  replaceScheduledNotifications(notifications) {
    timeoutIds.forEach((timeoutId) => window.clearTimeout(timeoutId));
    const nowMs = Date.now();
    timeoutIds = notifications
      .filter(({ triggerAtMs }) => triggerAtMs > nowMs && triggerAtMs - nowMs <= MAX_TIMEOUT_MS)
      .map((notification) =>
        window.setTimeout(() => displayNotification(notification), notification.triggerAtMs - nowMs),
      );
    return Promise.resolve();
  },

  onOpen(listener) {
    openListeners.add(listener);
    return () => openListeners.delete(listener);
  },
};
