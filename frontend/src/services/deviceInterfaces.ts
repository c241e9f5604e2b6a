import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export type Unsubscribe = () => void;

/** The subset of AsyncStorage that the app uses. Every method rejects when the storage fails. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface TokenStore {
  /** Resolves to null when no token is stored or the stored one cannot be read. */
  loadToken(): Promise<string | null>;
  saveToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state and after each change. A captive portal also counts as connected. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface Coordinates {
  latitude: number;
  longitude: number;
  accuracyM: number | null;
}

export type LocationResult =
  { status: 'located'; coordinates: Coordinates } | { status: 'denied' | 'servicesOff' | 'unavailable' };

export interface LocationService {
  /** Asks for foreground permission if needed. Never rejects, but can stay pending: the caller sets the timeout. */
  getCurrentLocation(): Promise<LocationResult>;
}

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** The in-app path that a tap opens, such as `/schedule`. */
  path: string;
}

export interface ScheduledNotification extends LocalNotification {
  triggerAtMs: number;
}

export interface LocalNotifications {
  /** Prompts at most once. `channelName` is the name that Android's settings show. */
  requestPermission(channelName: string): Promise<boolean>;
  showNotification(notification: LocalNotification): Promise<void>;
  /** Cancels every scheduled notification, then schedules `notifications`. */
  replaceScheduledNotifications(notifications: ScheduledNotification[]): Promise<void>;
  /** Calls `listener` with the path of each tapped notification, including the one that launched the app. */
  onOpen(listener: (path: string) => void): Unsubscribe;
}

export interface PhotoService {
  /** Opens the gallery or a file chooser. Resolves to a temporary URI, or null when the user cancels. */
  pickPhoto(): Promise<string | null>;
  /** Keeps an upload-sized copy across restarts and app updates. Resolves to its file name. */
  storePhoto(sourceUri: string): Promise<string>;
  /** Resolves to a URI that an image component can show, or null when the file is missing. */
  getPhotoUri(fileName: string): Promise<string | null>;
  /** Adds the image at `uri`, from `pickPhoto` or `getPhotoUri`, to a multipart form that axios will send. */
  appendPhoto(form: FormData, fieldName: string, uri: string): Promise<void>;
  /** Does nothing when the file is missing. */
  deletePhoto(fileName: string): Promise<void>;
}

export interface CameraHandle {
  /** Resolves to a temporary URI. */
  takePhoto(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  style: StyleProp<ViewStyle>;
  /** `takePhoto` must not be called before this fires. */
  onReady: () => void;
  onError: () => void;
}

export interface CameraService {
  requestPermission(): Promise<boolean>;
  Preview: ComponentType<CameraPreviewProps>;
}

export interface DownloadedFile {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface SharingService {
  /** Opens the share sheet. A browser copies `url` instead. */
  shareLink(link: { message: string; url: string }): Promise<'shared' | 'copied'>;
  /** Opens the file in the share sheet. A browser saves it instead. */
  shareFile(file: DownloadedFile): Promise<void>;
  printPdf(file: DownloadedFile): Promise<void>;
}

export interface Haptics {
  signalSuccess(): void;
}

export interface MapMarker extends Coordinates {
  title: string;
  color: string;
}

export interface PointMapProps {
  /** At least one. */
  markers: MapMarker[];
  style: StyleProp<ViewStyle>;
}

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`; empty when nothing is chosen. */
  value: string;
  onChange: (value: string) => void;
  hasError?: boolean;
  /** Lets the user return to the empty value. */
  isClearable?: boolean;
}
