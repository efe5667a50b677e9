import { hasWorkLeft, type OwnReport } from '@/domain/outbox/ownReport';
import { HOUR_MS } from '@/domain/time';
import { stopAll, succeeds, type Stop } from '@/lib/async';
import { now } from '@/services/clock';
import { onFrontChange } from '@/services/device/foreground';
import { askForWakeUps } from '@/services/device/wakeUps';
import { allReports, useMyReports } from '@/stores/myReports';
import { usePosition } from '@/stores/position';
import { followedReports } from '../following/ownReports';

const EVERY_MINUTES = { often: 1, seldom: 60 };
/** For this long after a report's last news, someone may be waiting at the roadside for the next. */
const EAGER_FOR_MS = 6 * HOUR_MS;

const isAwaited = ({ receipt, progress }: OwnReport): boolean =>
  now() - Math.max(receipt!.at, progress!.newest.at) < EAGER_FOR_MS;

function minutesWanted(): number | undefined {
  const followed = followedReports();
  if (allReports().some((report) => hasWorkLeft(report) || report.untold) || followed.some(isAwaited))
    return EVERY_MINUTES.often;
  // Any of the reports that could not be read may be unsent.
  if (useMyReports.getState().didReadFail) return EVERY_MINUTES.often;
  // GPS that gives no fixes never runs its own task, which is what would end it.
  if (usePosition.getState().runsBehind) return EVERY_MINUTES.often;
  return followed.length > 0 ? EVERY_MINUTES.seldom : undefined;
}

let asked: { minutes?: number } | undefined;
let changes: Promise<unknown> = Promise.resolve();
let runningTasks = 0;

function settleWakeUps(): Promise<unknown> {
  const minutes = minutesWanted();
  if (runningTasks > 0 || (asked && asked.minutes === minutes)) return changes;
  asked = { minutes };
  changes = changes.then(async () => (await succeeds(askForWakeUps(minutes))) || (asked = undefined));
  return changes;
}

/** A change of schedule cancels the task that is running, so it waits for that task's end. */
export async function duringWakeUp(work: () => Promise<void>): Promise<void> {
  runningTasks += 1;
  await succeeds(work());
  runningTasks -= 1;
  await settleWakeUps();
}

/** Has the phone wake the app while anything is unsent or followed, and not otherwise. */
export function startWakeUps(): Stop {
  const settle = (): void => void settleWakeUps();
  settle();
  return stopAll(
    useMyReports.subscribe((next, before) => next.byKey !== before.byKey && settle()),
    usePosition.subscribe((next, before) => next.runsBehind !== before.runsBehind && settle()),
    onFrontChange(settle),
  );
}
