import { Platform } from 'react-native';
import { nativeCall, phone } from '../phone';
import { writeWorkFile } from './fileSystem';

/** The picker copies each file as it is, EXIF included, and may not know its size. */
export function pickResult(picks) {
  const assets = picks.map((contents, index) => ({
    uri: writeWorkFile('ImagePicker', contents),
    width: 0,
    height: 0,
    fileName: `picked-${index + 1}.jpg`,
    fileSize: contents.length,
  }));
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
}

export const launchImageLibraryAsync = nativeCall(async (options) => {
  phone.galleryVisits.push(options);
  const limit = options.allowsMultipleSelection ? options.selectionLimit || Infinity : 1;
  return pickResult((await phone.galleryPicks).slice(0, limit));
});

/** Android gives it once. iOS does not kill an app behind its picker. */
export const getPendingResultAsync = nativeCall(() => {
  const result = Platform.OS === 'android' ? phone.pendingPick : null;
  phone.pendingPick = null;
  return result;
});
