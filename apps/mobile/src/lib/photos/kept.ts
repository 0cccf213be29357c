import { File, Paths } from 'expo-file-system';

// Only names are stored: iOS moves the documents folder when the app is updated.
const fileNamed = (name: string): File => new File(Paths.document, name);

/** Copies a photo out of the cache, which the system may empty, to where it survives restarts. */
export async function keepPhoto(uri: string, name: string): Promise<void> {
  await new File(uri).copy(fileNamed(name));
}

export async function keptPhotoUri(name: string): Promise<string | null> {
  const file = fileNamed(name);
  return file.exists ? file.uri : null;
}

export async function discardPhoto(name: string): Promise<void> {
  const file = fileNamed(name);
  if (file.exists) file.delete();
}
