import type { ExpoConfig } from 'expo/config';
import { BRAND } from './brand';
import { systemText } from './systemText';

interface Options {
  release: boolean;
  mapsKeys: { android?: string; ios?: string };
}

const NOTIFICATION_ICON = './assets/notification-icon.png';

/** Each library's own config plugin. Their defaults add a microphone, a media service and a scanner. */
export function libraryPlugins({ release, mapsKeys }: Options): ExpoConfig['plugins'] {
  const text = systemText.en;
  return [
    [
      'expo-location',
      {
        locationWhenInUsePermission: text.locationInUse,
        locationAlwaysAndWhenInUsePermission: text.locationAlways,
        // Read only by iOS 10 and older.
        locationAlwaysPermission: false,
        // Never shown. The library links CoreMotion, and App Store Connect rejects an upload without it.
        motionUsagePermission: text.motion,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: text.camera,
        microphonePermission: false,
        recordAudioAndroid: false,
        // Android's prebuilt library ignores this, so package.json has expo-camera built from source.
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      { photosPermission: text.photos, cameraPermission: text.camera, microphonePermission: false },
    ],
    // Background playback would add Android's media service, which only lock-screen controls use.
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-notifications', { icon: NOTIFICATION_ICON, color: BRAND.blue }],
    'expo-background-task',
    // Both languages run left to right, also on a phone that is set to Urdu.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-day.png',
        // Android crops the picture to a circle of 192 dp.
        imageWidth: 128,
        backgroundColor: BRAND.dayPage,
        dark: { image: './assets/splash-night.png', backgroundColor: BRAND.nightPage },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKeys.android, iosGoogleMapsApiKey: mapsKeys.ios }],
    // The floating tools button would lie over the header, where SOS is.
    ['expo-dev-client', release ? { addGeneratedScheme: false } : { toolsButton: false }],
  ];
}
