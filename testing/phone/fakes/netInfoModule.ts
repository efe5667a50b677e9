import { Platform } from 'react-native';
import { nativeCall, phone } from '../phone';

/** iOS never says whether the internet is reachable, which is what sets the library probing. */
export const connectionState = () => ({
  type: phone.isConnected ? 'cellular' : 'none',
  isConnected: phone.isConnected,
  ...(Platform.OS === 'android' && { isInternetReachable: phone.isConnected }),
});

export default {
  configure() {},
  addListener() {},
  removeListeners() {},
  getCurrentState: nativeCall(connectionState),
};
