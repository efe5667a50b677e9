import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import type { Fix } from '@/domain/road/fix';
import { i18n } from '@/i18n';
import { permissionFrom, type Permission } from '@/lib/permission';
import { fixFrom } from './gps';

const TASK = 'speed-alerts';

/** Call at the bundle's entry: the phone may start the task with no screen. */
export function defineDrivingTask(onFixes: (fixes: Fix[]) => Promise<void>): void {
  TaskManager.defineTask<{ locations?: Location.LocationObject[] } | undefined>(TASK, async ({ data }) => {
    if (data?.locations) await onFixes(data.locations.map(fixFrom));
  });
}

/** The "always" permission. Undefined where the platform has no background location. */
export async function readAlwaysPermission(): Promise<Permission | undefined> {
  return permissionFrom(await Location.getBackgroundPermissionsAsync());
}

export async function requestAlwaysPermission(): Promise<Permission | undefined> {
  return permissionFrom(await Location.requestBackgroundPermissionsAsync());
}

/** Android allows this only while the app is in front. */
export async function startDrivingTask(): Promise<void> {
  if (!(await Location.hasServicesEnabledAsync())) throw new Error('Location services are off');
  await Location.startLocationUpdatesAsync(TASK, {
    accuracy: Location.Accuracy.BestForNavigation,
    activityType: Location.ActivityType.AutomotiveNavigation,
    // iOS would otherwise stop for good in a toll queue.
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: i18n.t('alerts.service.title'),
      notificationBody: i18n.t('alerts.service.body'),
      killServiceOnDestroy: true,
    },
  });
}

export async function stopDrivingTask(): Promise<void> {
  if (await TaskManager.isTaskRegisteredAsync(TASK)) await Location.stopLocationUpdatesAsync(TASK);
}
