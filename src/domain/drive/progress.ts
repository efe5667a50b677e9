import type { Direction } from '../../../contract/fields';
import type { Whereabouts } from '../position/whereabouts';
import { metresAhead, toMetres } from '../road/chainage';
import { driveAfter, forgettingFarFrom, isOnRoad, type Drive, type Ending } from './drive';
import { interchangeOf, type DriveRoad } from './wayOut';

/** Jitter, or a walk back to set a warning triangle. */
const SLIP_M = 100;

/** How far along the road a drive has come. It is held in memory only. */
export interface Progress {
  atM: number;
  /** The way in which it only moves on. Until the vehicle's is known, that is towards the exit. */
  way?: Direction;
  run: number;
}

/** In a crawl the fixes go to and fro across a plaza or a hazard, and what is passed must stay passed. */
function progressAfter(last: Progress | undefined, here: Whereabouts, exitM?: number): Progress {
  const atM = here.chainageM!;
  const way = here.direction ?? last?.way ?? (exitM === undefined ? undefined : exitM > atM ? 'UP' : 'DOWN');
  const slippedM = last && way && last.way === way ? metresAhead(atM, last.atM, way) : 0;
  return { atM: slippedM > 0 && slippedM <= SLIP_M ? last!.atM : atM, way, run: here.run };
}

/** Takes in a fix. Gives the drive as it now is, or how it has ended. */
export function moveTo(
  here: Whereabouts,
  road: Pick<DriveRoad, 'interchanges'>,
  drive: Drive,
  last: Progress | undefined,
): { next: Drive | Ending; progress?: Progress } {
  const exit = interchangeOf(road, drive.exitId);
  const exitM = exit && toMetres(exit.chainageKm);
  if (!isOnRoad(here)) return { next: driveAfter(drive, here, exitM), progress: last };
  const progress = progressAfter(last, here, exitM);
  // One wild fix must not make it forget what it has said.
  const kept = here.run === last?.run ? forgettingFarFrom(drive, progress.atM) : drive;
  return { next: driveAfter(kept, here, exitM), progress };
}
