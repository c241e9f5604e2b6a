import type { Haptics } from '@finish-tally/frontend/src/services/deviceInterfaces';

const VIBRATION_MS = 40;

export const browserHaptics: Haptics = {
  signalSuccess() {
    // Safari has no Vibration API.
    if ('vibrate' in navigator) navigator.vibrate(VIBRATION_MS);
  },
};
