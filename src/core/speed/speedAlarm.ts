import { isCurrent, type Whereabouts } from '@/domain/position/whereabouts';
import { judgeSpeed, type SpeedWatch } from '@/domain/speed/speedRule';
import { succeeds, type Stop } from '@/lib/async';
import { playSound, vibrate } from '@/services/device/sounds';
import { currentFormat, useSettings } from '@/stores/settings';
import { usePosition } from '@/stores/position';
import { soundInTurn } from '../audio/audioQueue';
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
  const title = t('alerts.notification.title');
  await Promise.all([
    // A notification's sound would obey the ringer switch and a Driving Focus, and the app's own does not.
    soundInTurn(() => playSound('speedAlert')),
    succeeds(pushChannel.showLocal(title, body, { topic: 'speed', isQuiet: true })),
    succeeds(vibrate()),
  ]);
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

/** Settles once the latest alert has sounded. */
export const alertRaised = (): Promise<unknown> => sounding;

export const listenForSpeeding = (): Stop =>
  usePosition.subscribe(({ here }, before) => here && here !== before.here && judge(here));
