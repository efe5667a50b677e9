import { i18n } from '@/i18n';
import { copyText, shareText } from '@/services/device/sharing';
import { showToast } from './toasts';

export async function copy(text: string): Promise<void> {
  showToast(i18n.t((await copyText(text)) ? 'common.copied' : 'common.copyFailed'));
}

/** Copies the text where there is no share sheet. */
export async function share(text: string): Promise<void> {
  if (!(await shareText(text))) await copy(text);
}
