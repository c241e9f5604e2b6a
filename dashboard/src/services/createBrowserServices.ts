import type { AppServices, Authentication } from '@finish-tally/frontend/src/services/AppServices';
import { createSocketPushService } from '@finish-tally/frontend/src/services/push/createSocketPushService';
import { subscribeToForeground } from '@finish-tally/frontend/src/services/subscribeToForeground';
import axios from 'axios';
import { BrowserDateTimeInput } from './BrowserDateTimeInput';
import { browserHaptics } from './browserHaptics';
import { browserLocalNotifications } from './browserLocalNotifications';
import { browserLocationService } from './browserLocationService';
import { browserNetworkMonitor } from './browserNetworkMonitor';
import { browserPhotoService } from './browserPhotoService';
import { browserSharingService } from './browserSharingService';
import { browserStorage } from './browserStorage';

export function createBrowserServices(serverUrl: string, authentication: Authentication): AppServices {
  return {
    serverUrl,
    authentication,
    httpClient: axios.create(),
    storage: browserStorage,
    getNowMs: () => Date.now(),
    createId: () => crypto.randomUUID(),
    deviceLocale: navigator.language,
    network: browserNetworkMonitor,
    subscribeToForeground,
    location: browserLocationService,
    push: createSocketPushService(serverUrl, WebSocket),
    notifications: browserLocalNotifications,
    photos: browserPhotoService,
    camera: null,
    sharing: browserSharingService,
    haptics: browserHaptics,
    openSettings: null,
    PointMap: null,
    DateTimeInput: BrowserDateTimeInput,
  };
}
