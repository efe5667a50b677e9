import { isForLink } from '@/domain/outbox/waits';
import type { Fix } from '@/domain/position/fix';
import { SECOND_MS } from '@/domain/time';
import { atMost } from '@/lib/async';
import { defineDrivingTask } from '@/services/device/drivingTask';
import { isInFront } from '@/services/device/foreground';
import { defineWakeUp, WAKE_UP_MS } from '@/services/device/wakeUps';
import { usePosition } from '@/stores/position';
import { audioSettled } from '../audio/audioQueue';
import { finishDriveWork } from '../drive/driving';
import { tellNews } from '../following/news';
import { followIfDue } from '../following/ownReports';
import { reopenIfUnread } from '../outbox/openOutbox';
import { sendFor } from '../outbox/sender';
import { endAllWaits } from '../outbox/waitTimers';
import { settleGpsBehind } from '../position/behindOtherApps';
import { acceptFixes } from '../position/readings';
import { alertRaised } from '../speed/speedAlarm';
import { startCore } from '../start';
import { duringWakeUp } from './wakeUps';

const WORK_AFTER_FIXES_MS = 25 * SECOND_MS;

/** Sends what waits, asks for news and tells it. It ends when that is done, or at the deadline. */
export async function workFor(ms: number): Promise<void> {
  await startCore();
  await atMost(ms, Promise.all([sendFor(ms), followIfDue()]).then(tellNews));
}

/** The phone wakes the app only when it has a network, so a report that waits for one is tried at once. */
export const onWakeUp = (): Promise<void> =>
  duringWakeUp(async () => {
    await startCore();
    await reopenIfUnread();
    endAllWaits(isForLink);
    await Promise.all([workFor(WAKE_UP_MS), settleGpsBehind()]);
  });

let working: Promise<void> | undefined;

/** The phone may suspend the app as soon as this ends, and Android runs timers only until then. */
async function onFixes(fixes: Fix[]): Promise<void> {
  // In front, the screen's own watch has given these already.
  if (isInFront()) return;
  await startCore();
  // The phone keeps a running task going after "always" is taken back.
  await settleGpsBehind();
  if (!usePosition.getState().runsBehind) return;
  acceptFixes(fixes);
  await Promise.all([alertRaised(), audioSettled(), finishDriveWork()]);
  // One batch at a time carries the other work, so that the rest do not pile up behind it.
  if (!working) await (working = workFor(WORK_AFTER_FIXES_MS).finally(() => (working = undefined)));
}

/** Call at the bundle's entry: the phone may start either with no screen. */
export function defineBackgroundTasks(): void {
  defineWakeUp(onWakeUp);
  defineDrivingTask(onFixes);
}
