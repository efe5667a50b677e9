import { currentFormat } from '@/stores/settings';
import { copyText, shareText } from '@/services/device/sharing';
import { showToast } from './toasts/showToast';

export async function copy(text: string): Promise<void> {
  showToast(currentFormat().t((await copyText(text)) ? 'common.copied' : 'common.copyFailed'));
}

/** Copies the text where there is no share sheet. */
export async function share(text: string): Promise<void> {
  if (!(await shareText(text))) await copy(text);
}
