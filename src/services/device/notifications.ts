import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { translatorFor, i18n, type Language } from '@/i18n';
import { DRIVE_TOPICS, type LocalNotificationOptions } from '@/lib/PushChannel';
import type { Stop } from '@/lib/async';
import { phonePermission } from './permission';

// Without a handler, nothing is shown while the app is in front. On Android, no sound also means no banner.
Notifications.setNotificationHandler({
  async handleNotification({ request }) {
    const isLoud = !request.content.data?.isQuiet;
    return { shouldShowBanner: isLoud, shouldPlaySound: isLoud, shouldShowList: true, shouldSetBadge: false };
  },
});

/** Android 13 asks for permission only once a channel exists. Repeating this renames them after a change of language. */
async function ensureChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const t = translatorFor(i18n.language as Language);
  await Notifications.setNotificationChannelAsync('report', {
    name: t('history.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
  // Silent, since the app plays its own sounds. DEFAULT drops no banner over the driver's map.
  await Notifications.setNotificationChannelAsync('driving', {
    name: t('alerts.channel'),
    importance: Notifications.AndroidImportance.DEFAULT,
    sound: null,
  });
  // Release 1.0.0 made this one with a sound, which cannot be taken off a channel.
  await Notifications.deleteNotificationChannelAsync('speed');
}

export const { read: readNotificationPermission, request: requestNotificationPermission } = phonePermission(
  Notifications.getPermissionsAsync,
  () => ensureChannels().then(() => Notifications.requestPermissionsAsync()),
);

export async function showNotification(
  title: string,
  body: string,
  options: LocalNotificationOptions,
): Promise<void> {
  const { topic = 'report', id, reportKey, isQuiet = false } = options;
  // iOS keeps this as a property list, which has no place for an absent value.
  const data = reportKey === undefined ? { isQuiet } : { isQuiet, reportKey };
  await ensureChannels();
  await Notifications.scheduleNotificationAsync({
    // Each alert or warning replaces the last. Piled up, they would reach Android's cap and shut out the rest.
    identifier: topic === 'report' ? id : topic,
    content: { title, body, sound: topic === 'report', data },
    trigger: { channelId: topic === 'report' ? topic : 'driving' },
  });
}

/** Also reports the tap that launched the app. */
export function onNotificationTap(listener: (reportKey: string) => void): Stop {
  function open(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    const reportKey = response.notification.request.content.data?.reportKey;
    if (typeof reportKey === 'string') listener(reportKey);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(open);
  open(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

export const dismissDriveNotifications = (): Promise<unknown> =>
  Promise.all(DRIVE_TOPICS.map((topic) => Notifications.dismissNotificationAsync(topic)));

export const clearNotifications = (): Promise<void> => Notifications.dismissAllNotificationsAsync();
