import type { ExpoConfig } from 'expo/config';
import * as z from 'zod';

import { colors } from './src/components/ui/colors';

const env = z
  .object({
    API_URL: z
      .url({ protocol: /^https?$/ })
      .endsWith('/api')
      .default('http://localhost:4100/api'),
    APP_ID: z
      .string()
      .regex(/^[a-z]\w*(\.[a-z]\w*)+$/i)
      .default('org.example.recycling'),
    GOOGLE_MAPS_KEY: z.string().min(1).optional(),
  })
  .parse(process.env);

const CAMERA_REASON =
  'The camera recognises what you throw away and shows it going into the bin.';

const config: ExpoConfig = {
  name: 'Gamified Recycling',
  slug: 'gamified-recycling',
  version: '0.1.0',
  scheme: 'recycling',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: colors.night.bottom,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: env.APP_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: env.APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/emblem.png',
      backgroundColor: colors.night.top,
    },
    blockedPermissions: [
      'android.permission.ACCESS_BACKGROUND_LOCATION',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  web: {
    output: 'single',
    favicon: './assets/icon.png',
    themeColor: colors.night.top,
  },
  plugins: [
    ['expo-router', { asyncRoutes: { web: true, default: false } }],
    [
      'expo-splash-screen',
      {
        image: './assets/emblem.png',
        imageWidth: 240,
        backgroundColor: colors.night.top,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_REASON,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_REASON,
        photosPermission:
          'Choose a picture for your profile or for a recycling point.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your position finds the nearest bin and proves that you are at it.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: env.GOOGLE_MAPS_KEY }],
    'expo-background-task',
    'expo-localization',
  ],
  extra: {
    apiUrl: env.API_URL,
    hasGoogleMapsKey: env.GOOGLE_MAPS_KEY !== undefined,
  },
};

export default config;
