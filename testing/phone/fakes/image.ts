import { Buffer } from 'node:buffer';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { nativeCall, phone } from '../phone';
import { File, filesIn, writeWorkFile } from './fileSystem';
import { ImageRef, upright } from './imageManipulator';

const DISK_CACHE = 'image-cache';

export const Image = Object.assign((props) => createElement('ExpoImage', props), {
  /** After ImageLoadTask.kt and ImageLoader.swift: it never enlarges, and always caches on disk. */
  loadAsync: nativeCall(async (uri, { maxWidth: width, maxHeight: height } = {}) => {
    const image = upright(uri).resize({ width, height, fit: 'inside', withoutEnlargement: true });
    const decoded = await ImageRef.of(image);
    decoded.isBitmap = Platform.OS !== 'android' || (await image.metadata()).format !== 'gif';
    writeWorkFile(DISK_CACHE, Buffer.from(new File(uri).bytesSync()));
    return decoded;
  }),
  clearMemoryCache: async () => true,
  clearDiskCache: async () => {
    filesIn(`cache/${DISK_CACHE}`).forEach((path) => phone.files.delete(path));
    return true;
  },
});
