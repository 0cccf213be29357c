import { del, get, set } from 'idb-keyval';

// IndexedDB is a browser's documents folder: local storage would be full after a dozen photos.
export async function keepPhoto(uri: string, name: string): Promise<void> {
  await set(name, await (await fetch(uri)).blob());
}

export async function keptPhotoUri(name: string): Promise<string | null> {
  const photo = await get<Blob>(name);
  return photo ? URL.createObjectURL(photo) : null;
}

export async function discardPhoto(name: string): Promise<void> {
  await del(name);
}
