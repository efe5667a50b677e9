import { isCurrent, type Whereabouts } from '@/domain/position/whereabouts';
import { judgeSpeed, type SpeedWatch } from '@/domain/speed/speedRule';
import { succeeds, type Stop } from '@/lib/async';
import { playAlertTone } from '@/services/device/alertTone';
import { isInFront } from '@/services/device/foreground';
import { willSpeedNotificationSound } from '@/services/device/notifications';
import { currentFormat, useSettings } from '@/stores/settings';
import { usePosition } from '@/stores/position';
import { pushChannel } from '../following/pushChannel';
import { limitFor } from './speedLimit';

// Outlives the switch, so that turning it off and on cannot shorten the 60 s.
let watch: SpeedWatch = {};
let sounding: Promise<unknown> = Promise.resolve();

async function sound(speedKmh: number, limitKmh: number): Promise<void> {
  const { t, speed, speedBeside } = currentFormat();
  const body = t('alerts.notification.body', {
    speed: speedBeside(speedKmh, limitKmh),
    limit: speed(limitKmh),
  });
  const notifying = succeeds(
    pushChannel.showLocal(t('alerts.notification.title'), body, { topic: 'speed', isQuiet: true }),
  );
  // Behind other apps the notification carries the tone, unless it is refused or muted.
  const isCarried = !isInFront() && (await willSpeedNotificationSound().catch(() => false));
  if (!isCarried) await succeeds(playAlertTone());
  await notifying;
}

function judge(here: Whereabouts): void {
  if (!useSettings.getState().speedAlertsOn) {
    watch = { alertedAtSteadyMs: watch.alertedAtSteadyMs };
    return;
  }
  if (!isCurrent(here, Date.now())) return;
  const { limitKmh } = limitFor(here);
  const verdict = judgeSpeed(watch, here, limitKmh);
  watch = verdict.watch;
  if (verdict.alerts) sounding = succeeds(sound(here.speedKmh!, limitKmh!));
}

/** Settles once the latest alert has been handed to the phone. */
export const alertRaised = (): Promise<unknown> => sounding;

export const listenForSpeeding = (): Stop =>
  usePosition.subscribe(({ here }, before) => here && here !== before.here && judge(here));
