import { create } from 'zustand';
import { stopAll, succeeds, type Stop } from '@/lib/async';
import { prepareSounds } from '@/services/device/sounds';
import { usePosition } from '@/stores/position';
import { changeSettings, currentFormat, useSettings } from '@/stores/settings';
import { pushChannel } from '../following/pushChannel';
import { holdGpsBehind, type Holder } from '../position/behindOtherApps';
import { askForLocation, checkLocationPermission, holdGps } from '../position/gpsDemand';
import { listenForSpeeding } from './speedAlarm';

/** Whether the switch is off because location was denied or taken back. */
export const useAlertsLackLocation = create<boolean>(() => false);

const isOn = (): boolean => useSettings.getState().speedAlertsOn;

const ALERTS: Holder = {
  notice() {
    const { t } = currentFormat();
    return { title: t('alerts.service.title'), body: t('alerts.service.body') };
  },
  onStopped() {
    const { t } = currentFormat();
    return pushChannel.showLocal(t('alerts.paused.title'), t('alerts.paused.body'), { id: 'alerts-paused' });
  },
};

export async function switchSpeedAlerts(speedAlertsOn: boolean): Promise<void> {
  const isRefused = speedAlertsOn && !(await askForLocation());
  useAlertsLackLocation.setState(isRefused);
  if (isRefused) return;
  await changeSettings({ speedAlertsOn });
  if (speedAlertsOn) await succeeds(pushChannel.register());
}

/** Keeps GPS and the tone in step with the switch, and the switch with the permission. */
export async function startSpeedAlerts(): Promise<Stop> {
  let releaseGps: Stop | undefined;
  function letGo(): void {
    releaseGps?.();
    releaseGps = undefined;
  }
  function followSwitch(): void {
    if (!isOn()) return letGo();
    releaseGps ??= stopAll(holdGps(), holdGpsBehind(ALERTS));
    void succeeds(prepareSounds());
  }
  function followPermission(): void {
    if (!isOn() || usePosition.getState().permission === 'granted') return;
    useAlertsLackLocation.setState(true);
    void changeSettings({ speedAlertsOn: false });
  }

  if (isOn()) await checkLocationPermission();
  followPermission();
  followSwitch();
  return stopAll(
    listenForSpeeding(),
    useSettings.subscribe((now, before) => now.speedAlertsOn !== before.speedAlertsOn && followSwitch()),
    usePosition.subscribe((now, before) => now.permission !== before.permission && followPermission()),
    letGo,
  );
}
