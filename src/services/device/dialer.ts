import { Linking } from 'react-native';
import { succeeds } from '@/lib/succeeds';

/** Never gated on canOpenURL, which says no for tel: on Android 11 and later. */
export function dial(number: string): Promise<boolean> {
  // A listing may give two numbers, as "080-123 / 080-456". Joined, they would dial neither.
  const first = /\+?\d[\d\s().-]*/.exec(number)?.[0] ?? '';
  return succeeds(Linking.openURL(`tel:${first.replace(/[^\d+]/g, '')}`));
}
