import type { PushChannel } from '@/lib/PushChannel';
import {
  readNotificationPermission,
  requestNotificationPermission,
  showNotification,
} from '@/services/device/notifications';
import { onOwnReportNews } from './ownProgress';

/** Emits the changes that a refresh finds. Nothing arrives while the app is closed. */
export const localPushChannel: PushChannel = {
  async register() {
    if ((await readNotificationPermission()) === 'unasked') await requestNotificationPermission();
  },
  onStatusChange: onOwnReportNews,
  async showLocal(title, body, options = {}) {
    if ((await readNotificationPermission()) === 'granted') await showNotification(title, body, options);
  },
};
