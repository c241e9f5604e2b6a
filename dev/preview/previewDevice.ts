import type { LocationService, NetworkMonitor } from '@finish-tally/frontend/src/services/deviceInterfaces';
import axios, { type AxiosInstance } from 'axios';

/** Reads a checkbox of public/phone.html, which shares this page's localStorage. */
export function isControlOn(name: 'offline' | 'denyLocation' | 'denyCamera'): boolean {
  return localStorage.getItem(`preview:${name}`) === 'true';
}

export const previewNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const reportState = ({ key }: Pick<StorageEvent, 'key'>): void => {
      if (key === 'preview:offline') listener(!isControlOn('offline'));
    };
    window.addEventListener('storage', reportState);
    reportState({ key: 'preview:offline' });
    return () => window.removeEventListener('storage', reportState);
  },
};

export function createPreviewHttpClient(): AxiosInstance {
  const httpClient = axios.create();
  httpClient.interceptors.request.use((config) => {
    if (isControlOn('offline')) throw new Error('The preview is offline');
    return config;
  });
  return httpClient;
}

export const previewLocationService: LocationService = {
  getCurrentLocation: () =>
    Promise.resolve(
      isControlOn('denyLocation')
        ? { status: 'denied' }
        : { status: 'located', coordinates: { latitude: 39.7589, longitude: -84.1916, accuracyM: 12 } },
    ),
};
