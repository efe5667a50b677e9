import type { Fix } from '@/domain/position/fix';
import { defineDrivingTask, readAlwaysPermission, stopDrivingTask } from '@/services/device/drivingTask';
import { isInFront } from '@/services/device/foreground';
import { acceptFixes } from '@/core/position/readings';
import { alertRaised, listenForSpeeding } from '@/core/speed/speedAlarm';
import { useSettings } from '@/stores/settings';
import { loadBasics } from './loadBasics';

/** The phone may start this with no screen and nothing loaded, and suspend the app as soon as it ends. */
async function judgeInBackground(fixes: Fix[]): Promise<void> {
  // In front, the screen's own watch has given these already.
  if (isInFront()) return;
  await loadBasics();
  // The phone keeps a running task going after "always" is taken back.
  if (!useSettings.getState().speedAlertsOn || (await readAlwaysPermission()) !== 'granted') {
    await stopDrivingTask();
    return;
  }
  listenForSpeeding();
  acceptFixes(fixes);
  await alertRaised();
}

defineDrivingTask(judgeInBackground);
