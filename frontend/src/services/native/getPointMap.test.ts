import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { getPointMap } from './getPointMap';
import { NativePointMap } from './NativePointMap';

jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: null }));
jest.mock('react-native-maps', () => ({}));

function mockBuild({ isExpoGo = false, hasGoogleMapsKey = false }): void {
  jest.mocked(isRunningInExpoGo).mockReturnValue(isExpoGo);
  Constants.expoConfig = { name: 'App', slug: 'app', extra: { hasGoogleMapsKey } };
}

it('returns the map in Expo Go', () => {
  mockBuild({ isExpoGo: true });

  expect(getPointMap()).toBe(NativePointMap);
});

it('returns the map in a build with a Google Maps key', () => {
  mockBuild({ hasGoogleMapsKey: true });

  expect(getPointMap()).toBe(NativePointMap);
});

it('returns the map only on iOS in a build without a Google Maps key', () => {
  mockBuild({ hasGoogleMapsKey: false });

  expect(getPointMap()).toBe(Platform.select({ ios: NativePointMap, android: null }));
});
