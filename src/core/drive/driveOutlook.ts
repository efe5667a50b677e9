import { create } from 'zustand';
import type { Drive, Ending } from '@/domain/drive/drive';
import { lookAhead, type Outlook } from '@/domain/drive/outlook';
import { moveTo, type Progress } from '@/domain/drive/progress';
import type { DriveRoad } from '@/domain/drive/wayOut';
import type { Whereabouts } from '@/domain/position/whereabouts';
import { MINUTE_MS } from '@/domain/time';
import { now } from '@/services/clock';
import { currentDrive } from '@/stores/drive';
import { currentHere, selectHere, usePosition } from '@/stores/position';
import { currentRoad, useReference } from '@/stores/reference';
import { currentNews } from './driveNews';

const NO_AMENITIES = [] as const;

/** Read it by selector, so that a fix redraws only the figures that it changed. Empty while there is no drive. */
export const useOutlook = create<Partial<Outlook> & { arrivalAt?: number }>(() => ({}));

let progress: Progress | undefined;

/** A full disk gives up the stored road, and a drive then goes on by the bundled outline. */
const driveRoad = (): DriveRoad =>
  useReference.getState().reference ?? { ...currentRoad(), rates: [], segments: [] };

export function takeFix(drive: Drive, here: Whereabouts): Drive | Ending {
  const moved = moveTo(here, currentRoad(), drive, progress);
  progress = moved.progress;
  return moved.next;
}

/** The minutes left are rounded, so the time that they give would swing to and fro. */
function steadyArrival(minutes: number | undefined): number | undefined {
  if (minutes === undefined) return undefined;
  const [shown = 0, due] = [useOutlook.getState().arrivalAt, now() + minutes * MINUTE_MS];
  return Math.abs(due - shown) <= MINUTE_MS ? shown : due;
}

export function refreshOutlook(): Outlook | undefined {
  const drive = currentDrive();
  if (!drive) return undefined;
  const { amenities } = useReference.getState();
  const outlook = lookAhead({
    drive,
    road: driveRoad(),
    amenities: typeof amenities === 'object' ? amenities.rows : NO_AMENITIES,
    news: currentNews(),
    here: currentHere() && selectHere(usePosition.getState()),
    progress,
    now: now(),
    phoneTime: Date.now(),
  });
  useOutlook.setState({ ...outlook, arrivalAt: steadyArrival(outlook.exit?.minutes) }, true);
  return outlook;
}

export function forgetOutlook(): void {
  progress = undefined;
  useOutlook.setState({}, true);
}
