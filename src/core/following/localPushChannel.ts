import { statusOf } from '@/domain/timeline/progress';
import type { PushChannel } from '@/lib/PushChannel';
import {
  readNotificationPermission,
  requestNotificationPermission,
  showNotification,
} from '@/services/device/notifications';
import { onNews } from './news';

/** Emits the changes that asking the backend finds, on screen or in a background task. */
export const localPushChannel: PushChannel = {
  async register() {
    if ((await readNotificationPermission()) === 'unasked') await requestNotificationPermission();
  },
  onStatusChange: (cb) =>
    onNews(async ({ receipt, progress, untold }) => {
      if (untold?.kind !== 'change') return;
      await cb({
        incidentId: receipt!.id,
        status: statusOf(progress!),
        note: untold.notes.map(({ note }) => note).join('\n'),
        noteHi: untold.notes.map(({ note, noteHi = note }) => noteHi).join('\n'),
      });
    }),
  async showLocal(title, body, options = {}) {
    if ((await readNotificationPermission()) === 'granted') await showNotification(title, body, options);
  },
};
