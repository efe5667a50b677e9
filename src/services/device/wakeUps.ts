import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { succeeds } from '@/lib/async';

const TASK = 'send-and-follow';

/** Android allows a task 10 minutes. iOS promises no time at all, and its uploads go on without the app. */
export const WAKE_UP_MS = Platform.OS === 'android' ? 5 * MINUTE_MS : 25 * SECOND_MS;

/** What can be promised of an app that is not on screen. */
export const SENDS_WHEN_CLOSED: 'soon' | 'perhaps' | 'never' = Platform.OS === 'android' ? 'soon' : 'perhaps';

/** Call at the bundle's entry: the phone may start the task with no screen. */
export function defineWakeUp(work: () => Promise<void>): void {
  const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
  TaskManager.defineTask(TASK, async () => ((await succeeds(work())) ? Success : Failed));
}

/**
 * Asks to be woken, with a network, at most every so many minutes; with none, never. Android comes close to it,
 * and iOS may take hours. A change cancels a task that is running, so that task must make it last.
 */
export async function askForWakeUps(minutes: number | undefined): Promise<void> {
  if (await TaskManager.isTaskRegisteredAsync(TASK)) {
    const options = await TaskManager.getTaskOptionsAsync<BackgroundTask.BackgroundTaskOptions | null>(TASK);
    if (minutes !== undefined && options?.minimumInterval === minutes) return;
    // Registering again would leave the interval as it is.
    await BackgroundTask.unregisterTaskAsync(TASK);
  }
  if (minutes !== undefined) await BackgroundTask.registerTaskAsync(TASK, { minimumInterval: minutes });
}
