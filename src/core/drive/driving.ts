import { endingByClock, newDrive, type Ending } from '@/domain/drive/drive';
import type { Trip } from '@/domain/road/trip';
import { SECOND_MS } from '@/domain/time';
import { stopAll, succeeds, type Stop } from '@/lib/async';
import { isInFront, onFrontChange } from '@/services/device/foreground';
import { dismissDriveNotifications } from '@/services/device/notifications';
import { stopSpeaking } from '@/services/device/speech';
import { currentDrive, driveStored, dropDrive, keepDrive, loadDrive, useDrive } from '@/stores/drive';
import { currentHere, usePosition } from '@/stores/position';
import { loadRestOfRoad, useReference } from '@/stores/reference';
import { currentFormat } from '@/stores/settings';
import { audioSettled } from '../audio/audioQueue';
import { prepareVoice } from '../audio/voice';
import { pushChannel } from '../following/pushChannel';
import { expectRoadSoon, holdGpsBehind, type Holder } from '../position/behindOtherApps';
import { askForLocationOnce, holdGps } from '../position/gpsDemand';
import { allAnnounced, announceWhatIsDue, say } from './announcer';
import { askForNewsIfDue, followNews } from './driveNews';
import { forgetOutlook, refreshOutlook, takeFix } from './driveOutlook';

/** For what changes with no fix: a notice runs out, or the time off the road does. */
const TICK_MS = 10 * SECOND_MS;

let telling: Promise<unknown> = Promise.resolve();

const notify = (title: string, body: string): Promise<unknown> =>
  succeeds(pushChannel.showLocal(title, body, { topic: 'drive', isQuiet: true }));

// A driver takes silence for a clear road, so each way of falling silent is told.
function tellOfPause(): Promise<unknown> {
  const { t } = currentFormat();
  return notify(t('drive.paused.title'), t('drive.paused.body'));
}

function endByItself(ending: Ending): void {
  const { isMuted } = currentDrive()!;
  const { t } = currentFormat();
  dropDrive(ending);
  telling = Promise.all([
    !isMuted && ending !== 'abandoned' && say((format) => format.t('drive.say.ended')),
    !isInFront() && notify(t('drive.ended.title'), t(`drive.ended.${ending}`)),
  ]);
}

const BEHIND_OTHER_APPS: Holder = {
  notice() {
    const { t } = currentFormat();
    return { title: t('drive.service.title'), body: t('drive.service.body') };
  },
  async onStopped() {
    const drive = currentDrive();
    const hasLeft = drive?.hasJoined && drive.offRoadSince !== undefined;
    // GPS is given up a little before the 10 minutes are over, and no fix will come to end them.
    if (hasLeft && usePosition.getState().always === 'granted') endByItself('left');
    else telling = tellOfPause();
    await telling;
  },
};

function lookAndSpeak(): void {
  refreshOutlook();
  announceWhatIsDue();
}

/** Everything that can change what is ahead comes through here. */
function update(isNewFix = false): void {
  const drive = currentDrive();
  if (!drive) return;
  const here = isNewFix ? currentHere() : undefined;
  const next = endingByClock(drive, Date.now()) ?? (here ? takeFix(drive, here) : drive);
  if (typeof next === 'string') return endByItself(next);
  keepDrive(next);
  lookAndSpeak();
}

function followFront(inFront: boolean): void {
  const { always, runsBehind } = usePosition.getState();
  if (inFront) void succeeds(dismissDriveNotifications());
  else if (always !== undefined && !runsBehind && currentDrive()?.hasJoined) void tellOfPause();
  update();
}

/** All that runs for as long as there is a drive. */
function run(): Stop {
  void succeeds(prepareVoice());
  void succeeds(loadRestOfRoad());
  const timer = setInterval(() => update(), TICK_MS);
  return stopAll(
    holdGps(),
    holdGpsBehind(BEHIND_OTHER_APPS),
    followNews(lookAndSpeak),
    usePosition.subscribe(({ here }, before) => update(here !== before.here)),
    useReference.subscribe(lookAndSpeak),
    onFrontChange(followFront),
    () => clearInterval(timer),
    () => void succeeds(stopSpeaking()),
    forgetOutlook,
  );
}

/** Takes up a drive that a kill cut short, and from then on runs whichever drive there is. */
export async function startDriving(): Promise<Stop> {
  await loadDrive();
  const stored = currentDrive();
  if (stored && endingByClock(stored, Date.now())) dropDrive();

  let stopRunning: Stop | undefined;
  function letGo(): void {
    stopRunning?.();
    stopRunning = undefined;
  }
  function follow(): void {
    if (!currentDrive()) return letGo();
    stopRunning = run();
    update(true);
  }
  const stopListening = useDrive.subscribe((next, before) => !next.drive !== !before.drive && follow());
  follow();
  return stopAll(stopListening, letGo);
}

/** Does nothing while one is running. */
export function startDrive(trip: Trip): void {
  if (currentDrive()) return;
  keepDrive(newDrive(trip, Date.now()));
  expectRoadSoon();
}

async function askWhatDriveNeeds(): Promise<void> {
  await askForLocationOnce();
  if (currentDrive() && usePosition.getState().permission === 'granted')
    await succeeds(pushChannel.register());
}

/** For the tap that starts it, which also asks for permissions while the user's hand is on the phone. */
export function beginDrive(trip: Trip): void {
  if (currentDrive()) return;
  startDrive(trip);
  void succeeds(askWhatDriveNeeds());
}

export function endDrive(): void {
  dropDrive();
  void succeeds(dismissDriveNotifications());
}

export function muteDrive(isMuted: boolean): void {
  const drive = currentDrive();
  if (drive) keepDrive({ ...drive, isMuted });
  if (isMuted) void succeeds(stopSpeaking());
}

/** For the background task: the phone may suspend the app, or end it, as soon as that returns. */
export async function finishDriveWork(): Promise<void> {
  if (currentDrive()) await askForNewsIfDue();
  await Promise.all([allAnnounced(), telling]);
  await Promise.all([audioSettled(), driveStored()]);
}
