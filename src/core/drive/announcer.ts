import type { Call } from '@/domain/drive/calls';
import type { Said } from '@/domain/drive/drive';
import { havingSaid } from '@/domain/drive/outlook';
import { sentenceFor } from '@/helpers/driveWords';
import { formatFor, type Format } from '@/helpers/format';
import { succeeds } from '@/lib/async';
import { currentDrive, keepDrive, useDrive } from '@/stores/drive';
import { currentFormat } from '@/stores/settings';
import { soundInTurn } from '../audio/audioQueue';
import { chimeAndSay } from '../audio/voice';
import { pushChannel } from '../following/pushChannel';
import { refreshOutlook, useOutlook } from './driveOutlook';

let announcing: Promise<unknown> | undefined;

/** Undefined if the phone would make no sound at all, as on a call. */
export const say = (wordsIn: (format: Format) => string | undefined): Promise<boolean | undefined> =>
  soundInTurn(() => {
    const { language, units } = currentFormat();
    return chimeAndSay(language, (spoken) => wordsIn(formatFor(spoken, units)));
  });

/**
 * No sentence waits in a queue, so none can go stale there: the most urgent is taken at the moment of speaking.
 * If a voice fails, the next try puts that one back and takes again.
 */
function callTaker(): () => Call | undefined {
  let noted: Said[] = [];
  return () => {
    const before = currentDrive();
    if (!before) return undefined;
    if (noted.length > 0) keepDrive({ ...before, said: before.said.filter((mark) => !noted.includes(mark)) });
    const [call] = refreshOutlook()!.calls;
    const drive = currentDrive()!;
    const after = call ? havingSaid(drive, call) : drive;
    noted = after.said.slice(drive.said.length);
    keepDrive(after);
    return drive.isMuted ? undefined : call;
  };
}

async function announceNext(): Promise<void> {
  const take = callTaker();
  if (currentDrive()!.isMuted) return void take();
  function wordsIn(format: Format): string | undefined {
    const call = take();
    return call && sentenceFor(call, format);
  }

  const wasSpoken = await say(wordsIn);
  if (wasSpoken !== undefined && currentDrive()) useDrive.setState({ lacksVoice: !wasSpoken });
  const call = wasSpoken ? undefined : take();
  if (!call || call.kind === 'begun') return;
  const format = currentFormat();
  const title = format.t('common.screen.Drive');
  const topic = call.kind === 'incident' ? 'hazard' : 'drive';
  await succeeds(pushChannel.showLocal(title, sentenceFor(call, format), { topic, isQuiet: true }));
}

const isAnythingDue = (): boolean => !!useOutlook.getState().calls?.length;

async function announceAll(): Promise<void> {
  // The rest of a batch of fixes comes first, so that the latest is the one that is spoken from.
  await Promise.resolve();
  while (refreshOutlook()?.calls.length) await announceNext();
}

export function announceWhatIsDue(): void {
  if (!announcing && isAnythingDue())
    announcing = succeeds(announceAll()).then(() => (announcing = undefined));
}

export const isAnnouncing = (): boolean => announcing !== undefined;

export const allAnnounced = async (): Promise<unknown> => announcing;
