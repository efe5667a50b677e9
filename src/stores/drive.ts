import { create } from 'zustand';
import { DriveSchema, type Drive, type Ending } from '@/domain/drive/drive';
import { succeeds } from '@/lib/async';
import { removeStored, storedFormat } from '@/services/device/storage';

const KEY = 'drive';
const format = storedFormat(1, DriveSchema);

interface DriveState {
  drive?: Drive;
  /** Why the last one ended by itself, until the next starts. */
  ending?: Ending;
  /** The last warning could not be spoken. */
  lacksVoice?: boolean;
}

export const useDrive = create<DriveState>(() => ({}));

export const currentDrive = (): Drive | undefined => useDrive.getState().drive;

let writing: Promise<unknown> = Promise.resolve();
/** False while the key holds a later release's drive, which ending ours must not remove. */
let isKeyOurs = true;

/** Settles once the latest change is on disk. A drive that cannot be stored still runs. */
export const driveStored = (): Promise<unknown> => writing;

export async function loadDrive(): Promise<void> {
  const stored = await format.read(KEY);
  isKeyOurs = stored.state !== 'newer';
  if (stored.state === 'found') useDrive.setState({ drive: stored.value });
}

export function keepDrive(drive: Drive): void {
  if (drive === currentDrive()) return;
  // Before the listeners hear of it, since one of them may change it again.
  writing = succeeds(format.write(KEY, drive));
  useDrive.setState({ drive, ending: undefined });
}

export function dropDrive(ending?: Ending): void {
  if (isKeyOurs) writing = succeeds(removeStored([KEY]));
  useDrive.setState({ ending }, true);
}

export async function eraseDrive(): Promise<void> {
  isKeyOurs = true;
  useDrive.setState({}, true);
  await removeStored([KEY]);
}
