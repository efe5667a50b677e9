import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

const TOTAL_MEGABYTES = 50;

/** Android's default total is 6 MB, which cached rates and incidents could fill before a report is saved. */
export const withLargerAsyncStorage: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(TOTAL_MEGABYTES),
    );
    return mod;
  });
