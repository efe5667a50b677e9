import { withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/**
 * On iOS an alert needs `location` and `audio`, and sending from a closed app needs `processing`. Setting the
 * whole list drops the `fetch` that expo-task-manager adds and nothing uses.
 */
export const withBackgroundModes: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = ['location', 'audio', 'processing'];
    return mod;
  });
