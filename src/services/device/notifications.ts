import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { translatorFor, i18n, type Language } from '@/i18n';
import type { LocalNotificationOptions } from '@/lib/PushChannel';
import type { Stop } from '@/lib/async';
import { phonePermission } from './permission';

const SPEED_SOUND = 'speed_alert.wav';
/** Android's interruption filters while Do Not Disturb is on. */
const DO_NOT_DISTURB = { priorityOnly: 2, nothing: 3, alarmsOnly: 4 };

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
  // DEFAULT sounds without dropping a banner over the driver's map.
  await Notifications.setNotificationChannelAsync('speed', {
    name: t('alerts.switch'),
    importance: Notifications.AndroidImportance.DEFAULT,
    sound: SPEED_SOUND,
  });
}

export const { read: readNotificationPermission, request: requestNotificationPermission } = phonePermission(
  Notifications.getPermissionsAsync,
  () => ensureChannels().then(() => Notifications.requestPermissionsAsync()),
);

/** As far as the phone will say: it does not tell of the mute switch, the ringer or an iOS Focus. */
export async function willSpeedNotificationSound(): Promise<boolean> {
  const { status, ios, android } = await Notifications.getPermissionsAsync();
  if (status !== 'granted') return false;
  if (Platform.OS === 'ios') return Boolean(ios?.allowsSound);

  // Null before Android 8, and until the channel is first made.
  const channel = await Notifications.getNotificationChannelAsync('speed');
  if (channel && (!channel.sound || channel.importance < Notifications.AndroidImportance.DEFAULT))
    return false;
  const filter = android?.interruptionFilter;
  if (filter === DO_NOT_DISTURB.priorityOnly) return Boolean(channel?.bypassDnd);
  return filter !== DO_NOT_DISTURB.nothing && filter !== DO_NOT_DISTURB.alarmsOnly;
}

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
    // Each speed alert replaces the last. Piled up, they would reach Android's cap and shut out the rest.
    identifier: topic === 'speed' ? topic : id,
    content: { title, body, sound: topic === 'speed' ? SPEED_SOUND : true, data },
    trigger: { channelId: topic },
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

export const clearNotifications = (): Promise<void> => Notifications.dismissAllNotificationsAsync();
