import { sendSMSAsync } from 'expo-sms';
import { succeeds } from '@/lib/async';

/**
 * Opens the phone's own composer, and settles once the user is back. False if it did not open, or iOS could not
 * send. Android never tells whether the SMS went, so true does not mean that it did.
 */
export const composeSms = (recipient: string | undefined, text: string): Promise<boolean> =>
  succeeds(sendSMSAsync(recipient ?? [], text));
