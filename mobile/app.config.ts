import type { ExpoConfig } from 'expo/config';
import { version } from '../package.json';
import { firebaseFiles } from './firebaseFiles';

const serverUrl = new URL(process.env.SERVER_URL ?? 'http://localhost:3000').origin;
const appId = process.env.APP_ID ?? 'app.ergladder';
const teal = '#306E6F';

const config: ExpoConfig = {
  name: 'Erg Ladder',
  slug: 'erg-ladder',
  scheme: 'ergladder',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  orientation: 'default',
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    googleServicesFile: firebaseFiles?.ios,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: appId,
    allowBackup: false,
    googleServicesFile: firebaseFiles?.android,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: teal },
  },
  web: { favicon: './assets/icon.png', output: 'single' },
  extra: { serverUrl, hasFirebase: firebaseFiles !== null },
  plugins: [
    'expo-font',
    'expo-web-browser',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: teal }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Erg Ladder uses the camera to photograph your scale for a weigh-in.',
        photosPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'react-native-ble-plx',
      {
        bluetoothAlwaysPermission:
          'Erg Ladder uses Bluetooth to record your race from the monitor.',
        // Keeps the frames coming if the phone locks during a piece.
        modes: ['central'],
        neverForLocation: true,
      },
    ],
    ['expo-build-properties', firebaseFiles ? { ios: { useFrameworks: 'dynamic' } } : {}],
    ...(firebaseFiles ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics'] : []),
  ],
};

export default config;
