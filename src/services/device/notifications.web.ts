import { permissionFrom, type Permission } from '@/services/device/permission';
import { DRIVE_TOPICS, type LocalNotificationOptions } from '@/lib/PushChannel';
import type { Stop } from '@/lib/async';

const shown = new Set<Notification>();
let onTap: ((reportKey: string) => void) | undefined;

const isOfDrive = (name?: string): boolean => DRIVE_TOPICS.some((topic) => topic === name);

// Safari on iPhones has no Notification.
const isOffered = (): boolean => 'Notification' in window;

export async function readNotificationPermission(): Promise<Permission> {
  return isOffered() ? permissionFrom({ status: Notification.permission }) : 'denied';
}

export async function requestNotificationPermission(): Promise<Permission> {
  return isOffered() ? permissionFrom({ status: await Notification.requestPermission() }) : 'denied';
}

export async function showNotification(
  title: string,
  body: string,
  options: LocalNotificationOptions,
): Promise<void> {
  const tag = isOfDrive(options.topic) ? options.topic : options.id;
  const notification = new Notification(title, { body, tag, silent: options.isQuiet });
  shown.add(notification);
  notification.onclose = () => shown.delete(notification);
  notification.onclick = () => {
    window.focus();
    if (options.reportKey) onTap?.(options.reportKey);
  };
}

export function onNotificationTap(listener: (reportKey: string) => void): Stop {
  onTap = listener;
  return () => (onTap = undefined);
}

export async function dismissDriveNotifications(): Promise<void> {
  shown.forEach((notification) => isOfDrive(notification.tag) && notification.close());
}

export async function clearNotifications(): Promise<void> {
  shown.forEach((notification) => notification.close());
  shown.clear();
}
