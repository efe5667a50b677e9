import { withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/** Only a development build looks for Metro on the local network, or talks plain http to it. */
export const withoutLocalNetwork: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    delete mod.modResults.NSBonjourServices;
    delete mod.modResults.NSLocalNetworkUsageDescription;
    mod.modResults.NSAppTransportSecurity = { NSAllowsArbitraryLoads: false };
    return mod;
  });
