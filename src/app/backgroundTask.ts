import { defineDrivingTask, stopDrivingTask } from '@/services/device/drivingTask';
import { isInFront } from '@/services/device/foreground';
import { acceptFixes } from '@/services/sync/position/readings';
import { listenForSpeeding } from '@/services/sync/speed/speedAlarm';
import { useSettings } from '@/stores/settings';
import { loadBasics } from './loadBasics';

// The phone may start this with no screen and nothing loaded.
defineDrivingTask(async (fixes) => {
  await loadBasics();
  if (!useSettings.getState().speedAlertsOn) return stopDrivingTask();
  // In front, the screen's own watch has given these already.
  if (isInFront()) return undefined;
  listenForSpeeding();
  return acceptFixes(fixes);
});
