import { Directory, File, Paths } from 'expo-file-system';

/** `full` is what gets sent, and lives where the OS will not purge it. `small` is only for show. */
export type PhotoSize = 'full' | 'small';

/** What the picker, the camera and the resizer leave in the cache folder. */
const WORK_FOLDERS = ['ImagePicker', 'Camera', 'ImageManipulator'];

// Built afresh each time: iOS moves the app's folders on update.
const folderOf = (size: PhotoSize): Directory =>
  new Directory(size === 'full' ? Paths.document : Paths.cache, 'report-photos');

function remove(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export async function keepPhoto(workUri: string, name: string, size: PhotoSize): Promise<void> {
  const folder = folderOf(size);
  folder.create({ idempotent: true });
  await new File(workUri).move(new File(folder, name));
}

export const hasPhoto = async (name: string): Promise<boolean> => new File(folderOf('full'), name).exists;

export async function photoUri(name: string, size: PhotoSize): Promise<string | undefined> {
  const file = new File(folderOf(size), name);
  return file.exists ? file.uri : undefined;
}

export async function listPhotos(size: PhotoSize): Promise<string[]> {
  const folder = folderOf(size);
  return folder.exists ? folder.list().map((entry) => entry.name) : [];
}

export async function deletePhoto(name: string, size: PhotoSize): Promise<void> {
  remove(new File(folderOf(size), name));
}

export async function erasePhotos(): Promise<void> {
  [
    folderOf('full'),
    folderOf('small'),
    ...WORK_FOLDERS.map((name) => new Directory(Paths.cache, name)),
  ].forEach(remove);
}

export const workFileBytes = async (workUri: string): Promise<number> => new File(workUri).size;

/** Deletes a copy that the picker, camera or resizer made. Anything outside the cache is the user's own. */
export async function discardWorkFile(workUri: string): Promise<void> {
  // Android's picker hands over the original, perhaps in DCIM/Camera, when it cannot tell the type.
  for (const folder of WORK_FOLDERS) remove(new File(Paths.cache, folder, Paths.basename(workUri)));
}
