import type { ConfigPlugin } from 'expo/config-plugins';
import { withAndroidLaunchCode, withIosLaunchCode } from './launchCode';

// The second folder is Glide's, which expo-image uses. The client's cache is left out by withOwnHttpClient.
const KOTLIN = `
    for (folder in listOf("http-cache", "image_manager_disk_cache")) {
      java.io.File(cacheDir, folder).deleteRecursively()
    }`;

// Expo's fetch takes the shared cache when it makes its session. The folder is SDWebImage's, which expo-image uses.
const SWIFT = `
    URLCache.shared.removeAllCachedResponses()
    URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0, directory: nil)
    let cachesFolder = FileManager.default.urls(for: .cachesDirectory, in: .userDomainMask)[0]
    try? FileManager.default.removeItem(at: cachesFolder.appendingPathComponent("com.hackemist.SDImageCache"))`;

/** No reply or photo stays in a cache on disk, also none that an earlier release or a killed launch left there. */
export const withoutDiskCaches: ConfigPlugin = (config) =>
  withIosLaunchCode(withAndroidLaunchCode(config, 'no-disk-caches', KOTLIN), 'no-disk-caches', SWIFT);
