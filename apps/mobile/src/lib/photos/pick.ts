import * as ImagePicker from 'expo-image-picker';

import { shrinkPhoto } from './shrink';

/** A shrunk picture from the user's library, or null if they chose none. Never for proof of a disposal. */
export async function pickPhoto({ square = false } = {}): Promise<
  string | null
> {
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsEditing: square,
    aspect: [1, 1],
  });
  return assets?.[0] ? shrinkPhoto(assets[0]) : null;
}
