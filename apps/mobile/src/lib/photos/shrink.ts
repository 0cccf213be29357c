import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const LONGEST_SIDE = 1024;

export type LocalPhoto = { uri: string; width: number; height: number };

/** The address of a JPEG copy that is small enough to send over a poor connection. */
export async function shrinkPhoto(
  { uri, width, height }: LocalPhoto,
  longestSide = LONGEST_SIDE
): Promise<string> {
  const editor = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > longestSide)
    editor.resize(
      width >= height ? { width: longestSide } : { height: longestSide }
    );
  const image = await editor.renderAsync();
  const saved = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: 0.85,
  });
  editor.release();
  image.release();
  return saved.uri;
}
