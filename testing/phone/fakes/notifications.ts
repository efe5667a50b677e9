import { Platform } from 'react-native';
import { listen, nativeCall, phone } from '../phone';
import { readPermission, requestPermission } from './permissions';

export const AndroidImportance = { NONE: 2, LOW: 4, DEFAULT: 5, HIGH: 6 };

export const getPermissionsAsync = readPermission('notifications');
export const requestPermissionsAsync = requestPermission('notifications');

export function setNotificationHandler(handler) {
  phone.process.notificationHandler = handler;
}

export const setNotificationChannelAsync = nativeCall((id, channel) => {
  if (Platform.OS === 'android') phone.channels.set(id, channel);
  else console.debug('Notification channels feature is only supported on Android.');
});

export const deleteNotificationChannelAsync = nativeCall((id) => void phone.channels.delete(id));

const BEHIND_OTHER_APPS = { shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true };

/** As on a phone, nothing shows without permission, nor in front without a handler, and no error says so. */
export const scheduleNotificationAsync = nativeCall(async ({ identifier, content, trigger }) => {
  const behaviour =
    phone.appState === 'background'
      ? BEHIND_OTHER_APPS
      : await phone.process.notificationHandler?.handleNotification({ request: { content } });
  if (phone.permissions.notifications !== 'granted') return;
  if (!behaviour?.shouldShowBanner && !behaviour?.shouldShowList) return;

  const channel = phone.channels.get(trigger?.channelId);
  const sound = Platform.OS === 'android' ? channel?.sound !== null : content.sound;
  const notification = {
    ...content,
    identifier,
    hasBanner: behaviour.shouldShowBanner,
    sound: behaviour.shouldPlaySound && sound,
  };
  phone.notified.push(notification);
  phone.shade = [
    ...phone.shade.filter((shown) => !identifier || shown.identifier !== identifier),
    notification,
  ];
});

export const dismissNotificationAsync = nativeCall(
  (identifier) => void (phone.shade = phone.shade.filter((shown) => shown.identifier !== identifier)),
);

export const dismissAllNotificationsAsync = nativeCall(() => void (phone.shade = []));

export const addNotificationResponseReceivedListener = (listener) => listen('notificationTap', listener);

export const getLastNotificationResponse = () => phone.lastTap;

export function clearLastNotificationResponse() {
  phone.lastTap = null;
}
