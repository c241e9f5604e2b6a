import { Blob } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import { subscribeToForeground } from '@finish-tally/frontend/src/services/subscribeToForeground';
import { useEffect, useImperativeHandle } from 'react';
import { TextInput, View } from 'react-native';

function createListeners() {
  const listeners = new Set<(value: unknown) => void>();
  return {
    emit: (value) => listeners.forEach((listener) => listener(value)),
    add(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** A stored photo's URI is its file name. */
function createFakePhotos(state) {
  return {
    pickPhoto: async () => 'gallery',
    async storePhoto() {
      const fileName = `${randomUUID()}.jpg`;
      state.storedPhotos.set(fileName, state.nextPhoto);
      return fileName;
    },
    getPhotoUri: async (fileName) => (state.storedPhotos.has(fileName) ? fileName : null),
    async appendPhoto(form, fieldName, uri) {
      form.append(fieldName, new Blob([state.storedPhotos.get(uri) ?? state.nextPhoto]), 'photo');
    },
    deletePhoto: async (fileName) => void state.storedPhotos.delete(fileName),
  };
}

function createFakeCamera(state) {
  return {
    requestPermission: async () => state.isCameraAllowed,
    Preview({ ref, isTorchOn, onReady }) {
      useImperativeHandle(ref, () => ({ takePhoto: async () => 'camera' }));
      useEffect(onReady, [onReady]);
      return <View accessible aria-label={`Camera with the torch ${isTorchOn ? 'on' : 'off'}`} />;
    },
  };
}

/** Stand-ins for a phone's hardware and system. Tests read and set `state`, which outlives a restart of the app. */
export function createFakeDevice() {
  const networkListeners = createListeners();
  const openListeners = createListeners();
  const state = {
    isOnline: true,
    token: null,
    storedValues: new Map<string, string>(),
    location: { status: 'located', coordinates: { latitude: 39.7589, longitude: -84.1916, accuracyM: 10 } },
    isCameraAllowed: true,
    /** The bytes that the camera or the gallery delivers. */
    nextPhoto: Buffer.alloc(0),
    storedPhotos: new Map<string, Buffer>(),
    shownNotifications: [],
    scheduledNotifications: [],
    sharedLinks: [],
    sharedFiles: [],
    printedFiles: [],
  };

  const tokenStore = {
    loadToken: async () => state.token,
    saveToken: async (token) => void (state.token = token),
    deleteToken: async () => void (state.token = null),
  };
  const services = {
    authentication: { kind: 'token', tokenStore },
    storage: {
      getItem: async (key) => state.storedValues.get(key) ?? null,
      setItem: async (key, value) => void state.storedValues.set(key, value),
      removeItem: async (key) => void state.storedValues.delete(key),
    },
    createId: () => randomUUID(),
    deviceLocale: 'en-US',
    network: {
      subscribe(listener) {
        listener(state.isOnline);
        return networkListeners.add(listener);
      },
    },
    subscribeToForeground,
    location: { getCurrentLocation: async () => state.location },
    notifications: {
      requestPermission: async () => true,
      showNotification: async (notification) => void state.shownNotifications.push(notification),
      replaceScheduledNotifications: async (notifications) => void (state.scheduledNotifications = notifications),
      onOpen: openListeners.add,
    },
    photos: createFakePhotos(state),
    camera: createFakeCamera(state),
    sharing: {
      shareLink: async (link) => (state.sharedLinks.push(link), 'shared'),
      shareFile: async (file) => void state.sharedFiles.push(file),
      printPdf: async (file) => void state.printedFiles.push(file),
    },
    haptics: { signalSuccess: () => undefined },
    openSettings: async () => undefined,
    PointMap: ({ markers }) => (
      <View accessible aria-label={`Map of ${markers[0].latitude}, ${markers[0].longitude}`} />
    ),
    DateTimeInput: ({ label, value, onChange }) => (
      <TextInput aria-label={label} value={value} onChangeText={onChange} />
    ),
  };

  function setOnline(isOnline: boolean) {
    state.isOnline = isOnline;
    networkListeners.emit(isOnline);
  }
  return { state, services, setOnline, tapNotification: openListeners.emit };
}
