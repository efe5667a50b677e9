import * as ImagePicker from 'expo-image-picker';
import type { PickedPhoto } from '@/domain/report/photoRules';

/** `room` must be at least 1, since 0 means no limit. The gallery needs no permission. */
export async function pickFromGallery(room: number): Promise<PickedPhoto[]> {
  const result = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
    selectionLimit: room,
  });
  return result.assets ?? [];
}

/** What the user picked while Android had killed the app behind the gallery. */
export async function pickedBeforeKill(): Promise<PickedPhoto[]> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? (result.assets ?? []) : [];
}
