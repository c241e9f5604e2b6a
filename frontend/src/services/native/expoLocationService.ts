import * as Location from 'expo-location';
import type { LocationResult, LocationService } from '../deviceInterfaces';

async function ensurePermission(): Promise<boolean> {
  // On Android, a request after an approximate grant would prompt for precise location again.
  if ((await Location.getForegroundPermissionsAsync()).granted) return true;
  return (await Location.requestForegroundPermissionsAsync()).granted;
}

async function readLocation(): Promise<LocationResult> {
  // Checked first, because iOS reports the permission as denied while location services are off.
  if (!(await Location.hasServicesEnabledAsync())) return { status: 'servicesOff' };
  if (!(await ensurePermission())) return { status: 'denied' };

  const { coords } = await Location.getCurrentPositionAsync({
    // Lower accuracies rely on Wi-Fi and cell towers, which a job site can lack.
    accuracy: Location.Accuracy.High,
    mayShowUserSettingsDialog: false,
  });
  return {
    status: 'located',
    coordinates: { latitude: coords.latitude, longitude: coords.longitude, accuracyM: coords.accuracy },
  };
}

export const expoLocationService: LocationService = {
  getCurrentLocation: () => readLocation().catch(() => ({ status: 'unavailable' })),
};
