import { clear, createStore, del, get, keys, set } from 'idb-keyval';
import type { PhotoSize } from './photoFiles';

// A blob: URL dies with the page, so the blobs themselves are kept.
const store = createStore('report-photos', 'photos');
const objectUrls = new Map<string, string>();

const keyOf = (name: string, size: PhotoSize): string => `${size}/${name}`;
const blobAt = async (workUri: string): Promise<Blob> => (await fetch(workUri)).blob();

export async function keepPhoto(workUri: string, name: string, size: PhotoSize): Promise<void> {
  await set(keyOf(name, size), await blobAt(workUri), store);
  URL.revokeObjectURL(workUri);
}

export const readPhoto = (name: string): Promise<Blob | undefined> => get(keyOf(name, 'full'), store);

export const hasPhoto = async (name: string): Promise<boolean> => (await readPhoto(name)) !== undefined;

export async function photoUri(name: string, size: PhotoSize): Promise<string | undefined> {
  const key = keyOf(name, size);
  const blob = await get<Blob>(key, store);
  if (blob && !objectUrls.has(key)) objectUrls.set(key, URL.createObjectURL(blob));
  return objectUrls.get(key);
}

export async function listPhotos(size: PhotoSize): Promise<string[]> {
  const prefix = keyOf('', size);
  return (await keys<string>(store))
    .filter((key) => key.startsWith(prefix))
    .map((key) => key.slice(prefix.length));
}

function forgetUrl(key: string): void {
  URL.revokeObjectURL(objectUrls.get(key) ?? '');
  objectUrls.delete(key);
}

export async function deletePhoto(name: string, size: PhotoSize): Promise<void> {
  await del(keyOf(name, size), store);
  forgetUrl(keyOf(name, size));
}

export async function erasePhotos(): Promise<void> {
  await clear(store);
  [...objectUrls.keys()].forEach(forgetUrl);
}

export const workFileBytes = async (workUri: string): Promise<number> => (await blobAt(workUri)).size;

export async function discardWorkFile(workUri: string): Promise<void> {
  URL.revokeObjectURL(workUri);
}
