import Constants from 'expo-constants';
import type { RoadOutline } from '@contract/reference';

/** What app.config.ts puts in `extra`. It has parsed the road already. */
export interface BuildSettings {
  road: RoadOutline;
  hasMapsKey: { android: boolean; ios: boolean };
}

export const buildSettings = (): BuildSettings => Constants.expoConfig?.extra as BuildSettings;
