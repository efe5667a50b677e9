import { Linking } from 'react-native';
import { succeeds } from '@/lib/async';

/** An RFC 5724 link. A browser does not tell whether anything opened it. */
export const composeSms = (recipient: string | undefined, text: string): Promise<boolean> =>
  succeeds(Linking.openURL(`sms:${recipient ?? ''}?body=${encodeURIComponent(text)}`));
