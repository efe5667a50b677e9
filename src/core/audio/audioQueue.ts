import { SECOND_MS } from '@/domain/time';
import { orElse, stopAll, succeeds, type Stop } from '@/lib/async';
import { onFrontChange } from '@/services/device/foreground';
import { lowerOtherAudio, restoreOtherAudio } from '@/services/device/sounds';
import { usePosition } from '@/stores/position';

const GIVE_BACK_EVERY_MS = 5 * SECOND_MS;

let queue: Promise<unknown> = Promise.resolve();
let waiting = 0;
/** Absent until the app has made a sound. */
let givenBackAt: number | undefined;

function giveBack(): void {
  givenBackAt = performance.now();
  queue = queue.then(() => waiting === 0 && succeeds(restoreOtherAudio()));
}

/**
 * The one way to make a sound, so that no two overlap. Music is lowered from the first in a row to the last.
 * Gives what `play` gives, or undefined if the phone would not play.
 */
export function soundInTurn<Result>(play: () => Promise<Result>): Promise<Result | undefined> {
  waiting += 1;
  const turn = queue.then(async () => {
    const result = await orElse(lowerOtherAudio().then(play), undefined);
    waiting -= 1;
    return result;
  });
  queue = turn;
  giveBack();
  return turn;
}

/** Settles once all that is queued now has sounded, and the music is back. */
export const audioSettled = (): Promise<unknown> => queue;

/** When a call that met a sound ends, the phone hands the app the audio unasked, and says nothing of it. */
export function keepGivingAudioBack(): Stop {
  function giveBackIfDue(): void {
    if (givenBackAt !== undefined && performance.now() - givenBackAt >= GIVE_BACK_EVERY_MS) giveBack();
  }
  return stopAll(usePosition.subscribe(giveBackIfDue), onFrontChange(giveBackIfDue));
}
