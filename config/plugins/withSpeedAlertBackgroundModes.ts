import { withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/**
 * On iOS a speed alert needs `location`, and `audio` to be heard when notifications are denied. Setting
 * the whole list drops the `fetch` that expo-task-manager adds and nothing uses.
 */
export const withSpeedAlertBackgroundModes: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = ['location', 'audio'];
    return mod;
  });
