import type { ExpoConfig } from 'expo/config';
import { CodeGenerator, withAppDelegate, withMainApplication } from 'expo/config-plugins';

/** Replaces what an earlier prebuild wrote under the tag, and throws if Expo's template has lost the anchor. */
const inserted = (src: string, tag: string, newSrc: string, anchor: RegExp, offset: number): string =>
  CodeGenerator.mergeContents({ src, newSrc, tag, anchor, offset, comment: '//' }).contents;

/** Kotlin that runs at every start of the process, before React Native loads. */
export const withAndroidLaunchCode = (config: ExpoConfig, tag: string, kotlin: string): ExpoConfig =>
  withMainApplication(config, (mod) => {
    mod.modResults.contents = inserted(mod.modResults.contents, tag, kotlin, /super\.onCreate\(\)/, 1);
    return mod;
  });

/** Swift that runs at every launch, before React Native loads. */
export const withIosLaunchCode = (config: ExpoConfig, tag: string, swift: string): ExpoConfig =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = inserted(mod.modResults.contents, tag, swift, /= ReactNativeDelegate\(\)/, 0);
    return mod;
  });
