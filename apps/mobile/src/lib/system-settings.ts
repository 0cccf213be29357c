import * as Linking from 'expo-linking';

/** Opens the phone's settings for this app, where a refused permission can be given. */
export function openSystemSettings(): void {
  void Linking.openSettings();
}
