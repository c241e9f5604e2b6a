import type { AxiosInstance } from 'axios';
import type { ComponentType } from 'react';
import type {
  CameraService,
  DateTimeInputProps,
  Haptics,
  KeyValueStorage,
  LocalNotifications,
  LocationService,
  NetworkMonitor,
  PhotoService,
  PointMapProps,
  SharingService,
  TokenStore,
  Unsubscribe,
} from './deviceInterfaces';
import type { PushService } from './push/PushService';

export type Authentication =
  /** The app signs in by itself and keeps a bearer token. */
  | { kind: 'token'; tokenStore: TokenStore }
  /** The website signs in and sets a session cookie. */
  | { kind: 'cookie'; openSignInPage: () => void };

/** Everything that differs between the phone, the web dashboard, the preview and the tests. An entry point supplies it. */
export interface AppServices {
  /** The server's origin, without a trailing slash. */
  serverUrl: string;
  httpClient: AxiosInstance;
  authentication: Authentication;
  storage: KeyValueStorage;
  getNowMs: () => number;
  createId: () => string;
  /** A language tag such as `es-MX`. */
  deviceLocale: string;
  network: NetworkMonitor;
  /** Calls `listener` each time the app returns to the foreground. */
  subscribeToForeground: (listener: () => void) => Unsubscribe;
  location: LocationService;
  push: PushService;
  notifications: LocalNotifications;
  photos: PhotoService;
  /** Null where photos come only from a file chooser. */
  camera: CameraService | null;
  sharing: SharingService;
  haptics: Haptics;
  /** Opens the app's page in the system settings. Null where there is none. */
  openSettings: (() => Promise<void>) | null;
  /** Null where no map can be shown. */
  PointMap: ComponentType<PointMapProps> | null;
  DateTimeInput: ComponentType<DateTimeInputProps>;
}
