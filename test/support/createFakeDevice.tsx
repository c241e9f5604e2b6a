import { randomUUID } from 'node:crypto';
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

/** Stand-ins for a phone's hardware and system. Tests read and set `state`, which outlives a restart of the app. */
export function createFakeDevice() {
  const networkListeners = createListeners();
  const openListeners = createListeners();
  const state = {
    isOnline: true,
    token: null,
    storedValues: new Map<string, string>(),
    location: { status: 'located', coordinates: { latitude: 39.7589, longitude: -84.1916, accuracyM: 10 } },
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
    location: { getCurrentLocation: async () => state.location },
    notifications: {
      requestPermission: async () => true,
      showNotification: async (notification) => void state.shownNotifications.push(notification),
      replaceScheduledNotifications: async (notifications) => void (state.scheduledNotifications = notifications),
      onOpen: openListeners.add,
    },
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
