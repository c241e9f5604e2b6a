import type { LocationService } from '@finish-tally/frontend/src/services/deviceInterfaces';

export const browserLocationService: LocationService = {
  getCurrentLocation: () =>
    new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords: { latitude, longitude, accuracy } }) =>
          resolve({ status: 'located', coordinates: { latitude, longitude, accuracyM: accuracy } }),
        (error) => resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
        { enableHighAccuracy: true },
      );
    }),
};
