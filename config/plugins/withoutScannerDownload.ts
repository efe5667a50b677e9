import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const SCANNER_REQUEST = 'com.google.mlkit.vision.DEPENDENCIES';

/** expo-camera's manifest asks Google Play to download a barcode scanner even when scanning is disabled. */
export const withoutScannerDownload: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const others = (application['meta-data'] ?? []).filter(({ $ }) => $['android:name'] !== SCANNER_REQUEST);
    const removal = { 'android:name': SCANNER_REQUEST, 'tools:node': 'remove' };
    application['meta-data'] = [...others, { $: removal }];
    return mod;
  });
