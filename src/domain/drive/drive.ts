import * as v from 'valibot';
import { isMoving, type Whereabouts } from '../position/whereabouts';
import { TripSchema, type Trip } from '../road/trip';
import { HOUR_MS, MINUTE_MS } from '../time';

const OFF_ROAD_FOR_MS = 10 * MINUTE_MS;
const UNSEEN_FOR_MS = HOUR_MS;
/** An interchange has one km, and its ramps lie up to this far either side of it. */
const RAMPS_M = 1_000;
/** Further than anything is spoken from. */
const REMEMBERED_WITHIN_M = 4_500;

/** Something that has been said. One with a place is forgotten once the vehicle is far from there. */
const SaidSchema = v.object({ key: v.string(), atM: v.optional(v.number()) });

export type Said = v.InferOutput<typeof SaidSchema>;

/** All of a drive that outlives the app's process. Its times are by the phone's own clock. */
export const DriveSchema = v.object({
  ...TripSchema.entries,
  isMuted: v.boolean(),
  /** When it was last seen to be under way, to the minute. */
  seenAt: v.number(),
  hasJoined: v.boolean(),
  /** Whether the last fix on the road was among the exit's ramps. */
  isAtExit: v.boolean(),
  offRoadSince: v.optional(v.number()),
  said: v.array(SaidSchema),
});

export type Drive = v.InferOutput<typeof DriveSchema>;

/** `left`: 10 minutes off the road. `abandoned`: nothing has been seen of it for an hour. */
export type Ending = 'arrived' | 'left' | 'abandoned';

export const newDrive = (trip: Trip, phoneTime: number): Drive => ({
  ...trip,
  isMuted: false,
  seenAt: phoneTime,
  hasJoined: false,
  isAtExit: false,
  said: [],
});

/** Where the line is only approximate, a vehicle that keeps along it is warned: a missed warning costs more. */
export const isOnRoad = ({ standing, direction, isCrossing }: Whereabouts): boolean =>
  standing === 'on' || (standing === 'unsure' && direction !== undefined && !isCrossing);

const hasSurelyLeft = ({ standing, isSharp, isCrossing }: Whereabouts): boolean =>
  isSharp && standing !== 'on' && (standing !== 'unsure' || isCrossing);

const isLongOff = ({ offRoadSince }: Drive, phoneTime: number): boolean =>
  offRoadSince !== undefined && phoneTime - offRoadSince >= OFF_ROAD_FOR_MS;

/** What the clock alone can tell. Lost GPS is not time off the road. */
export function endingByClock(drive: Drive, phoneTime: number): Ending | undefined {
  if (Math.abs(phoneTime - drive.seenAt) >= UNSEEN_FOR_MS) return 'abandoned';
  return drive.hasJoined && isLongOff(drive, phoneTime) ? 'left' : undefined;
}

const changed = (drive: Drive, change: Partial<Drive>): Drive =>
  (Object.keys(change) as (keyof Drive)[]).every((field) => drive[field] === change[field])
    ? drive
    : { ...drive, ...change };

/** The drive after a fix, which is the same object if nothing has to be stored; or how it ends. */
export function driveAfter(drive: Drive, here: Whereabouts, exitM: number | undefined): Drive | Ending {
  const { takenAt } = here;
  const seenAt = Math.abs(takenAt - drive.seenAt) < MINUTE_MS ? drive.seenAt : takenAt;
  if (here.standing === 'on') {
    const hasJoined = drive.hasJoined || here.direction !== undefined;
    const isAtExit = hasJoined && exitM !== undefined && Math.abs(here.chainageM! - exitM) <= RAMPS_M;
    return changed(drive, { seenAt, hasJoined, isAtExit, offRoadSince: undefined });
  }
  if (drive.isAtExit && hasSurelyLeft(here)) return 'arrived';
  // The way to the entry may take longer than 10 minutes.
  if (isOnRoad(here) || (!drive.hasJoined && isMoving(here)))
    return changed(drive, { seenAt: isMoving(here) ? seenAt : drive.seenAt, offRoadSince: undefined });
  return isLongOff(drive, takenAt) ? 'left' : changed(drive, { offRoadSince: drive.offRoadSince ?? takenAt });
}

/** So that no trail is kept, and a place that is passed again on another lap is spoken of again. */
export function forgettingFarFrom(drive: Drive, chainageM: number): Drive {
  const said = drive.said.filter(
    ({ atM }) => atM === undefined || Math.abs(atM - chainageM) <= REMEMBERED_WITHIN_M,
  );
  return said.length === drive.said.length ? drive : { ...drive, said };
}
