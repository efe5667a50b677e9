import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState } from 'react-native';
import type { Fix } from '@/domain/position/fix';
import type { Permission } from '@/services/device/permission';
import { fixFrom, isGpsSwitchedOn } from './gps';
import { phonePermission } from './permission';
import { openPhoneSettings } from './phoneSettings';

const TASK = 'speed-alerts';

/** Call at the bundle's entry: the phone may start the task with no screen. */
export function defineDrivingTask(onFixes: (fixes: Fix[]) => Promise<void>): void {
  TaskManager.defineTask<{ locations?: Location.LocationObject[] } | undefined>(TASK, async ({ data }) => {
    if (data?.locations) await onFixes(data.locations.map(fixFrom));
  });
}

const always = phonePermission(
  Location.getBackgroundPermissionsAsync,
  Location.requestBackgroundPermissionsAsync,
);

/** The "always" permission. Undefined where the platform has no background location. */
export const readAlwaysPermission = (): Promise<Permission | undefined> => always.read();

/** Opens the phone's settings where it will no longer prompt. iOS prompts once, and does not say when it has. */
export async function requestAlwaysPermission(): Promise<Permission | undefined> {
  const wasDenied = (await always.read()) === 'denied';
  let didPrompt = false;
  const prompting = AppState.addEventListener('change', () => (didPrompt = true));
  const answer = await always.request().finally(() => prompting.remove());
  if (answer !== 'granted' && (wasDenied || !didPrompt)) openPhoneSettings?.();
  return answer;
}

/** Android allows this only while the app is in front. */
export async function startDrivingTask(notice: { title: string; body: string }): Promise<void> {
  if (!(await isGpsSwitchedOn())) throw new Error('Location services are off');
  await Location.startLocationUpdatesAsync(TASK, {
    accuracy: Location.Accuracy.BestForNavigation,
    // Android would otherwise schedule a job for a fix every 500 ms.
    timeInterval: 1000,
    activityType: Location.ActivityType.AutomotiveNavigation,
    // iOS would otherwise stop for good in a toll queue.
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: notice.title,
      notificationBody: notice.body,
      // A swipe-away would end the service and leave GPS running, with nothing to show for it.
      killServiceOnDestroy: false,
    },
  });
}

export const isDrivingTaskRunning = (): Promise<boolean> => TaskManager.isTaskRegisteredAsync(TASK);

/** Tells whether it was running. */
export async function stopDrivingTask(): Promise<boolean> {
  const wasRunning = await isDrivingTaskRunning();
  if (wasRunning) await Location.stopLocationUpdatesAsync(TASK);
  return wasRunning;
}
