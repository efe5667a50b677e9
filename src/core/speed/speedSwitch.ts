import { stopAll, succeeds, type Stop } from '@/lib/async';
import { prepareAlertTone } from '@/services/device/alertTone';
import {
  readAlwaysPermission,
  requestAlwaysPermission,
  startDrivingTask,
  stopDrivingTask,
} from '@/services/device/drivingTask';
import { isInFront, onFrontChange } from '@/services/device/foreground';
import { usePosition } from '@/stores/position';
import { changeSettings, currentFormat, useSettings } from '@/stores/settings';
import { useSpeedAlerts } from '@/stores/speedAlerts';
import { askForLocation, checkLocationPermission, holdGps } from '../position/gpsDemand';
import { pushChannel } from '../following/pushChannel';
import { listenForSpeeding } from './speedAlarm';

const isOn = (): boolean => useSettings.getState().speedAlertsOn;

// In turn, so that a quick on and off cannot leave the task running.
let taskChanges = Promise.resolve();

/** Neither platform insists on "always" for this task, so the app does. */
function reconcileTask(): void {
  taskChanges = taskChanges.then(async () => {
    const always = await readAlwaysPermission().catch(() => undefined);
    const isWanted = isOn() && always === 'granted';
    if (isWanted && !isInFront()) return;
    const { t } = currentFormat();
    const notice = { title: t('alerts.service.title'), body: t('alerts.service.body') };
    const didWork = await succeeds(isWanted ? startDrivingTask(notice) : stopDrivingTask());
    useSpeedAlerts.setState({ always, isTaskRunning: isWanted && didWork });
  });
}

export async function switchSpeedAlerts(speedAlertsOn: boolean): Promise<void> {
  const isRefused = speedAlertsOn && !(await askForLocation());
  useSpeedAlerts.setState({ wasRefusedLocation: isRefused });
  if (isRefused) return;
  await changeSettings({ speedAlertsOn });
  if (speedAlertsOn) await succeeds(pushChannel.register());
}

export async function allowAlertsInBackground(): Promise<void> {
  await succeeds(requestAlwaysPermission());
  reconcileTask();
}

/** Keeps GPS, the tone and the background task in step with the switch, and the switch with the permission. */
export async function startSpeedAlerts(): Promise<Stop> {
  let releaseGps: Stop | undefined;
  function letGo(): void {
    releaseGps?.();
    releaseGps = undefined;
  }
  function followSwitch(): void {
    if (isOn()) {
      releaseGps ??= holdGps();
      void succeeds(prepareAlertTone());
    } else {
      letGo();
    }
    reconcileTask();
  }
  function followPermission(): void {
    const { permission } = usePosition.getState();
    if (!isOn() || permission === 'granted') return;
    useSpeedAlerts.setState({ wasRefusedLocation: true });
    void changeSettings({ speedAlertsOn: false });
  }

  listenForSpeeding();
  if (isOn()) await checkLocationPermission();
  followPermission();
  followSwitch();
  return stopAll(
    useSettings.subscribe((now, before) => now.speedAlertsOn !== before.speedAlertsOn && followSwitch()),
    usePosition.subscribe((now, before) => now.permission !== before.permission && followPermission()),
    onFrontChange((inFront) => inFront && isOn() && reconcileTask()),
    letGo,
  );
}
