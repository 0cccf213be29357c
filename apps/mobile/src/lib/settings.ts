import Constants from 'expo-constants';
import { Platform } from 'react-native';
import * as z from 'zod';

const extra = z
  .object({ apiUrl: z.url(), hasGoogleMapsKey: z.boolean() })
  .parse(Constants.expoConfig?.extra);

export const settings = {
  ...extra,
  // The web build is served by the server that it talks to.
  apiUrl:
    Platform.OS === 'web' ? `${window.location.origin}/api` : extra.apiUrl,
};
