import { Linking } from 'react-native';

/** Opens this app's page in the phone's settings. Undefined where there is none. */
export const openPhoneSettings: (() => void) | undefined = () =>
  void Linking.openSettings().catch(() => undefined);
