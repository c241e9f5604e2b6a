import * as Location from 'expo-location';
import { expoLocationService } from './expoLocationService';

jest.mock('expo-location');

const location = jest.mocked(Location);
const GRANTED: Location.LocationPermissionResponse = {
  status: Location.PermissionStatus.GRANTED,
  granted: true,
  canAskAgain: true,
  expires: 'never',
};
const DENIED = { ...GRANTED, status: Location.PermissionStatus.DENIED, granted: false };

beforeEach(() => {
  location.hasServicesEnabledAsync.mockResolvedValue(true);
  location.getForegroundPermissionsAsync.mockResolvedValue({
    ...DENIED,
    status: Location.PermissionStatus.UNDETERMINED,
  });
  location.requestForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  location.getCurrentPositionAsync.mockResolvedValue({
    timestamp: 0,
    coords: {
      latitude: 39.76,
      longitude: -84.19,
      accuracy: 12,
      altitude: null,
      altitudeAccuracy: null,
      heading: null,
      speed: null,
    },
  });
});

it('returns the coordinates once permission is granted', async () => {
  expect(await expoLocationService.getCurrentLocation()).toEqual({
    status: 'located',
    coordinates: { latitude: 39.76, longitude: -84.19, accuracyM: 12 },
  });
});

it('returns denied when the user refuses permission', async () => {
  location.requestForegroundPermissionsAsync.mockResolvedValue(DENIED);

  expect(await expoLocationService.getCurrentLocation()).toEqual({ status: 'denied' });
});

it('returns servicesOff even though the permission then reads as denied', async () => {
  location.hasServicesEnabledAsync.mockResolvedValue(false);
  location.requestForegroundPermissionsAsync.mockResolvedValue(DENIED);

  expect(await expoLocationService.getCurrentLocation()).toEqual({ status: 'servicesOff' });
});

it('returns unavailable when there is no fix', async () => {
  location.getCurrentPositionAsync.mockRejectedValue(new Error('Current location is unavailable'));

  expect(await expoLocationService.getCurrentLocation()).toEqual({ status: 'unavailable' });
});

it('does not prompt again after an approximate grant', async () => {
  location.getForegroundPermissionsAsync.mockResolvedValue({ ...GRANTED, android: { accuracy: 'coarse' } });

  await expoLocationService.getCurrentLocation();

  expect(location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});
