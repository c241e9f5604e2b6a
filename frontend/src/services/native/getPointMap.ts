import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';
import type { PointMapProps } from '../deviceInterfaces';
import { NativePointMap } from './NativePointMap';

/** Returns null for an Android build without a Google Maps key, where mounting the map crashes the app. */
export function getPointMap(): ComponentType<PointMapProps> | null {
  const hasGoogleMapsKey = isRunningInExpoGo() || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
  return Platform.OS === 'ios' || hasGoogleMapsKey ? NativePointMap : null;
}
