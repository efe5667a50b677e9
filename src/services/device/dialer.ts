import { Linking } from 'react-native';
import { succeeds } from '@/lib/async';

/** Takes a number from `numberToDial`. Never gated on canOpenURL, which says no for tel: on Android 11 and later. */
export const dial = (number: string): Promise<boolean> => succeeds(Linking.openURL(`tel:${number}`));
