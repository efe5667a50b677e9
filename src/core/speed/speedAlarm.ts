import { isCurrent } from '@/domain/road/fix';
import { speedLimitAt } from '@/domain/road/segments';
import { judgeSpeed, usableSpeedKmh, type SpeedWatch } from '@/domain/speed/speedRule';
import { succeeds } from '@/lib/async';
import { playAlertTone } from '@/services/device/alertTone';
import { isInFront } from '@/services/device/foreground';
import { willSpeedNotificationSound } from '@/services/device/notifications';
import { currentFormat, useSettings } from '@/stores/settings';
import { usePosition, type Reading } from '@/stores/position';
import { useReference } from '@/stores/reference';
import { pushChannel } from '../following/pushChannel';

// Outlives the switch, so that turning it off and on cannot shorten the 60 s.
let watch: SpeedWatch = {};
let isListening = false;
let sounding: Promise<unknown> = Promise.resolve();

function limitFor({ snap }: Reading): number | undefined {
  const segments = useReference.getState().reference?.segments;
  return snap && segments && speedLimitAt(segments, snap.chainageM, useSettings.getState().vehicleClass);
}

async function sound(speedKmh: number, limitKmh: number): Promise<void> {
  const { t, speed } = currentFormat();
  const body = t('alerts.notification.body', { speed: speed(speedKmh), limit: speed(limitKmh) });
  const notifying = succeeds(
    pushChannel.showLocal(t('alerts.notification.title'), body, { topic: 'speed', isQuiet: true }),
  );
  // Behind other apps the notification carries the tone, unless it is refused or muted.
  const isCarried = !isInFront() && (await willSpeedNotificationSound().catch(() => false));
  if (!isCarried) await succeeds(playAlertTone());
  await notifying;
}

function judge(reading: Reading): void {
  if (!useSettings.getState().speedAlertsOn) {
    watch = { alertedAtSteadyMs: watch.alertedAtSteadyMs };
    return;
  }
  if (!isCurrent(reading.takenAt, reading.receivedAt)) return;
  const limitKmh = limitFor(reading);
  const verdict = judgeSpeed(watch, { ...reading, limitKmh });
  watch = verdict.watch;
  if (verdict.alerts) sounding = succeeds(sound(usableSpeedKmh(reading.fix)!, limitKmh!));
}

/** Settles once the latest alert has been handed to the phone. */
export const alertRaised = (): Promise<unknown> => sounding;

/** Judges every reading from now on. The app and the background task both call it. */
export function listenForSpeeding(): void {
  if (isListening) return;
  isListening = true;
  usePosition.subscribe(({ reading }, before) => reading && reading !== before.reading && judge(reading));
}
