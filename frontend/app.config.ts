import type { ExpoConfig } from 'expo/config';

const DEFAULT_APP_ID = 'com.finishtally.app';
const BRAND_COLOR = '#0072B1';
const DARK_BRAND_COLOR = '#0B3A57';

const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: 'Finish Tally uses the camera to photograph receipts and file them to the right job.',
    NSPhotoLibraryUsageDescription: 'Finish Tally uses the photos you choose as receipts or as your company logo.',
    NSLocationWhenInUseUsageDescription:
      'Finish Tally saves your location only when you clock in or out, so your company can see where the shift was worked.',
    NSMotionUsageDescription: 'Finish Tally does not read or store your motion activity.',
  },
  es: {
    NSCameraUsageDescription:
      'Finish Tally usa la cámara para fotografiar recibos y guardarlos en el trabajo correcto.',
    NSPhotoLibraryUsageDescription: 'Finish Tally usa las fotos que eliges como recibos o como logo de tu empresa.',
    NSLocationWhenInUseUsageDescription:
      'Finish Tally guarda tu ubicación solo cuando marcas entrada o salida, para que tu empresa vea dónde se trabajó el turno.',
    NSMotionUsageDescription: 'Finish Tally no lee ni guarda tu actividad física.',
  },
};

/** Expo's CLI sets NODE_ENV to `production` when it bundles a release. */
function readServerUrl(): string | undefined {
  const serverUrl = process.env.SERVER_URL ?? '';
  if (!serverUrl && process.env.NODE_ENV !== 'production') return undefined;

  const url = URL.parse(serverUrl);
  if (url?.protocol !== 'https:' || url.pathname !== '/') {
    throw new Error(`SERVER_URL must be an HTTPS origin such as https://tally.example.com, received "${serverUrl}"`);
  }
  return url.origin;
}

function createPlugins(googleMapsApiKey: string | undefined): ExpoConfig['plugins'] {
  const cameraOptions = { cameraPermission: PERMISSION_TEXTS.en.NSCameraUsageDescription, microphonePermission: false };
  const splashImage = './assets/splash-icon.png';

  return [
    'expo-background-task',
    ['expo-camera', { ...cameraOptions, recordAudioAndroid: false, barcodeScannerEnabled: false }],
    ['expo-image-picker', { ...cameraOptions, photosPermission: PERMISSION_TEXTS.en.NSPhotoLibraryUsageDescription }],
    ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_TEXTS.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // Never requested, but expo-location links CoreMotion and the App Store then requires this text.
        motionUsagePermission: PERMISSION_TEXTS.en.NSMotionUsageDescription,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: splashImage,
        imageWidth: 140,
        backgroundColor: BRAND_COLOR,
        dark: { image: splashImage, backgroundColor: DARK_BRAND_COLOR },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
  ];
}

export default function createAppConfig(): ExpoConfig {
  const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;
  const buildNumber = process.env.BUILD_NUMBER || '1';

  return {
    name: 'Finish Tally',
    slug: 'finish-tally',
    scheme: 'finishtally',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    // A phone in landscape is wide enough for the desktop layout, but not tall enough. An iPad still rotates.
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: BRAND_COLOR,
    icon: './assets/icon.png',
    locales: { en: { ios: PERMISSION_TEXTS.en }, es: { ios: PERMISSION_TEXTS.es } },
    ios: {
      bundleIdentifier: process.env.IOS_BUNDLE_IDENTIFIER || DEFAULT_APP_ID,
      buildNumber,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: process.env.ANDROID_PACKAGE || DEFAULT_APP_ID,
      versionCode: Number(buildNumber),
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: '#FFFFFF',
      },
      // Expo declares these by default; the app draws no overlay, and the system photo picker needs no permission.
      blockedPermissions: [
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
    },
    plugins: createPlugins(googleMapsApiKey),
    extra: {
      serverUrl: readServerUrl(),
      serverPort: Number(process.env.PORT || 3000),
      hasGoogleMapsKey: Boolean(googleMapsApiKey),
    },
  };
}
