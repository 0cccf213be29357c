// Only what needs a phone is faked. The API client, the stores, the server and its database are real.
import 'react-native-gesture-handler/jestSetup';

import {
  connectionListeners as mockListeners,
  device as mockDevice,
} from './device';

jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock')
);
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock('react-native-reanimated', () =>
  require('react-native-reanimated/mock')
);
jest.mock('react-native-nitro-modules', () => ({ NitroModules: {} }));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest')
);
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
}));
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: () => [
    {
      languageTag: 'en-GB',
      languageCode: 'en',
      regionCode: 'GB',
      measurementSystem: 'metric',
    },
  ],
}));
jest.mock('expo-crypto', () => ({
  randomUUID: () => require('node:crypto').randomUUID(),
}));
jest.mock('expo-camera', () => require('./fake-camera'));

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const extra = {
    apiUrl: `${JSON.parse(process.env.TEST_SERVER!).origin}/api`,
    hasGoogleMapsKey: false,
  };
  return {
    ...actual,
    __esModule: true,
    default: { ...actual.default, expoConfig: { scheme: 'recycling', extra } },
  };
});

jest.mock('expo-secure-store', () => {
  const keychain = new Map<string, string>();
  return {
    getItem: (key: string) => keychain.get(key) ?? null,
    setItem: (key: string, value: string) => keychain.set(key, value),
    deleteItemAsync: async (key: string) => keychain.delete(key),
  };
});

jest.mock('@react-native-community/netinfo', () => ({
  configure: () => {},
  addEventListener: (listener: (state: { isConnected: boolean }) => void) => {
    mockListeners.add(listener);
    listener({ isConnected: mockDevice.isConnected });
    return () => mockListeners.delete(listener);
  },
}));

jest.mock('expo-location', () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: async () => ({
    status: mockDevice.locationPermission,
  }),
  requestForegroundPermissionsAsync: async () => {
    if (mockDevice.locationPermission === 'undetermined')
      mockDevice.locationPermission = 'granted';
    return { status: mockDevice.locationPermission };
  },
  getCurrentPositionAsync: async () => {
    if (!mockDevice.fix) throw new Error('No fix');
    const { lat, lng, accuracyM, mocked } = mockDevice.fix;
    return {
      coords: { latitude: lat, longitude: lng, accuracy: accuracyM },
      mocked,
    };
  },
}));

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: async () => ({
    assets: mockDevice.photo
      ? [{ uri: mockDevice.photo, width: 384, height: 288 }]
      : null,
  }),
}));
jest.mock('@/lib/photos/shrink', () => ({
  shrinkPhoto: async ({ uri }: { uri: string }) => uri,
}));
jest.mock('@/lib/photos/kept', () => {
  const documents = new Map<string, string>();
  return {
    keepPhoto: async (uri: string, name: string) => documents.set(name, uri),
    keptPhotoUri: async (name: string) => documents.get(name) ?? null,
    discardPhoto: async (name: string) => documents.delete(name),
  };
});
jest.mock('@/lib/photos/form', () => ({
  photoForm: async (file: string) => {
    const form = new FormData();
    form.append(
      'photo',
      new Blob([require('node:fs').readFileSync(file)]),
      'photo.jpg'
    );
    return form;
  },
}));

require('react-native').AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(
  true
);
