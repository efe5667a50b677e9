import { Linking } from 'react-native';
import { succeeds } from '@/lib/async';

/** Never gated on canOpenURL, which says no for tel: on Android 11 and later. */
export function dial(number: string): Promise<boolean> {
  // A listing may add a remark or a second number, as "1033 (24x7)" or "080-123 / 080-456". Neither is dialled.
  const first = /\+?\d[\d\s().-]*/.exec(number.replace(/\([^)]*[^\d\s)+][^)]*\)/g, '/'))?.[0] ?? '';
  return succeeds(Linking.openURL(`tel:${first.replace(/[^\d+]/g, '')}`));
}
