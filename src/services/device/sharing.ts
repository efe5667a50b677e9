import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';
import { succeeds } from '@/lib/async';

export const copyText = (text: string): Promise<boolean> => setStringAsync(text).catch(() => false);

/** False where there is no share sheet, as in most desktop browsers. Backing out of the sheet is not a failure. */
export async function shareText(message: string): Promise<boolean> {
  const sharing = Share.share({ message }).catch((error: Error) => {
    if (error.name !== 'AbortError') throw error;
  });
  return succeeds(sharing);
}
