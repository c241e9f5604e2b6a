import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { Haptics } from '../deviceInterfaces';

export const expoHaptics: Haptics = {
  signalSuccess() {
    notificationAsync(NotificationFeedbackType.Success).catch((error: unknown) => {
      console.warn('Haptic feedback failed', error);
    });
  },
};
