import { resolve } from 'node:path';
import type { ExpoConfig } from 'expo/config';
import { version } from '../package.json';
import { chosenRoadPath } from '../cli/road/roadFile';
import type { BuildSettings } from '../src/services/device/buildSettings';
import { BRAND } from './brand';
import { isReleaseBuild } from './isReleaseBuild';
import { libraryPlugins } from './libraryPlugins';
import { withBackgroundModes } from './plugins/withBackgroundModes';
import { withLargerAsyncStorage } from './plugins/withLargerAsyncStorage';
import { withoutAddedDependencies } from './plugins/withoutAddedDependencies';
import { withoutDeviceTransfer } from './plugins/withoutDeviceTransfer';
import { withoutDiskCaches } from './plugins/withoutDiskCaches';
import { withoutDocumentsBackup } from './plugins/withoutDocumentsBackup';
import { withoutLocalNetwork } from './plugins/withoutLocalNetwork';
import { withoutPushEntitlement } from './plugins/withoutPushEntitlement';
import { withoutScannerDownload } from './plugins/withoutScannerDownload';
import { withOwnHttpClient } from './plugins/withOwnHttpClient';
import { readRoadOutline } from './readRoadOutline';
import { requireHttpsBackend } from './requireHttpsBackend';
import { systemText } from './systemText';
import { UNUSED_PERMISSIONS } from './unusedPermissions';

const DEFAULT_APP_ID = 'org.expresswayassist.app';

/** The Expo config for one build. docs/phone-builds.md lists the settings that it reads from `env`. */
export function appConfig(projectRoot: string, env: NodeJS.ProcessEnv, argv: string[]): ExpoConfig {
  const release = isReleaseBuild(env, argv);
  if (release) requireHttpsBackend(env.EXPO_PUBLIC_API_URL);

  const appId = env.EXPRESSWAY_APP_ID || DEFAULT_APP_ID;
  const mapsKeys = { android: env.GOOGLE_MAPS_ANDROID_KEY?.trim(), ios: env.GOOGLE_MAPS_IOS_KEY?.trim() };
  const buildSettings: BuildSettings = {
    road: readRoadOutline(resolve(projectRoot, chosenRoadPath(env))),
    hasMapsKey: { android: Boolean(mapsKeys.android), ios: Boolean(mapsKeys.ios) },
  };

  const config: ExpoConfig = {
    name: systemText.en.appName,
    slug: 'expressway-assist',
    version,
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: { en: nativeStrings('en'), hi: nativeStrings('hi') },
    android: {
      package: appId,
      allowBackup: false,
      blockedPermissions: UNUSED_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon-monochrome.png',
        backgroundColor: BRAND.navy,
      },
    },
    ios: { bundleIdentifier: appId, config: { usesNonExemptEncryption: false } },
    web: { output: 'single', favicon: './assets/favicon.png' },
    plugins: libraryPlugins({ release, mapsKeys }),
    // EAS looks for its project's ID here and nowhere else.
    extra: { ...buildSettings, ...(env.EAS_PROJECT_ID && { eas: { projectId: env.EAS_PROJECT_ID } }) },
  };

  // Expo runs the plugins that were applied first last, so these correct what the libraries' plugins wrote.
  return [
    withLargerAsyncStorage,
    withoutAddedDependencies,
    withOwnHttpClient,
    withoutDiskCaches,
    withoutDeviceTransfer,
    withoutDocumentsBackup,
    withoutScannerDownload,
    withoutPushEntitlement,
    withBackgroundModes,
    ...(release ? [withoutLocalNetwork] : []),
  ].reduce((result, plugin) => plugin(result), config);
}

function nativeStrings(language: keyof typeof systemText): Record<string, Record<string, string>> {
  const text = systemText[language];
  return {
    android: { app_name: text.appName },
    ios: {
      CFBundleDisplayName: text.appName,
      NSLocationWhenInUseUsageDescription: text.locationInUse,
      NSLocationAlwaysAndWhenInUseUsageDescription: text.locationAlways,
      NSCameraUsageDescription: text.camera,
      NSPhotoLibraryUsageDescription: text.photos,
      NSMotionUsageDescription: text.motion,
    },
  };
}
