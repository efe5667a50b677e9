import { metresAhead } from '../road/chainage';
import { metresBetween } from '../road/polyline';
import type { RoadLine } from '../road/roadLine';
import { SECOND_MS } from '../time';
import { followHeading, type Heading } from './direction';
import { isCoarse, isSharp, takenAtByPhone, type Fix } from './fix';
import {
  DRIVING_MPS,
  isCrossingLine,
  latestOf,
  noiseBetween,
  secondsBetween,
  sightingOf,
  speedAlong,
  WALKING_MPS,
  type Sighting,
  type Trail,
} from './sightings';
import { isMoving, placeOf, type RoughPlace, type Whereabouts } from './whereabouts';

const TRAIL_MS = 60 * SECOND_MS;
/** Fixes come up to 10 s apart, and not quite on time. */
const LONGEST_STEP_S = 12;
const QUICKEST_TURN_S = 20;
/** After longer, it may be stopping at the same plaza or eatery on its way back. */
const LONGEST_STAY_S = 3_600;
const LONGEST_WALK_M = 400;
const FASTEST_MPS = 180 / 3.6;
const LONGEST_JUMP_M = 300;
const CARRIED_ON_SHARE = 0.8;
const CARRIED_ON_NOISE_M = 15;

/** All that is remembered of the fixes so far. It is held in memory only. */
export interface Track {
  here?: Whereabouts;
  /** Only while it is newer than `here`. */
  rough?: RoughPlace;
  trail: Trail;
  heading: Heading;
  last?: { fix: Fix; receivedAt: number };
}

export const NO_TRACK: Track = { trail: [], heading: {} };

export interface Arrival {
  fix: Fix;
  /** By the phone's own clock. */
  receivedAt: number;
  /** When the fix was taken, on a clock that cannot be set. */
  steadyMs: number;
}

/** The first fix out of a tunnel can be far out, with a speed to match. A speed that is real comes twice. */
const isWild = (fix: Fix, previous: Fix | undefined): boolean =>
  previous !== undefined && (fix.speedMps ?? 0) > FASTEST_MPS && (previous.speedMps ?? 0) < 0.8 * FASTEST_MPS;

/** Stood still before a gap in the fixes, and is there after it, or a walk back from there, as to set a triangle. */
function hasStayed(before: Whereabouts, from: Sighting, to: Sighting): boolean {
  const seconds = Math.abs(secondsBetween(from, to));
  const isAhead =
    before.direction &&
    from.snap &&
    to.snap &&
    metresAhead(from.snap.chainageM, to.snap.chainageM, before.direction) > 0;
  const walkM = isAhead ? 0 : Math.min(WALKING_MPS * seconds, LONGEST_WALK_M);
  return (
    !isMoving(before) &&
    seconds <= LONGEST_STAY_S &&
    (to.saidMps ?? 0) < DRIVING_MPS &&
    metresBetween(from, to) <= walkM + noiseBetween(from, to)
  );
}

/** Is where it would be after a gap had it not turned round, and any turn will show in the next fixes. */
function hasCarriedOn({ direction, speedKmh = 0 }: Whereabouts, from: Sighting, to: Sighting): boolean {
  if (!direction || !from.snap || !to.snap) return false;
  const aheadM = metresAhead(from.snap.chainageM, to.snap.chainageM, direction);
  const seconds = Math.abs(secondsBetween(from, to));
  if (seconds <= QUICKEST_TURN_S) return aheadM >= (speedKmh / 3.6) * (seconds / 2);
  const expectedM = Math.max(speedKmh / 3.6, to.saidMps ?? 0) * seconds;
  return (
    Math.min(speedKmh / 3.6, to.saidMps ?? 0) >= DRIVING_MPS &&
    to.noiseM <= CARRIED_ON_NOISE_M &&
    aheadM >= CARRIED_ON_SHARE * expectedM
  );
}

/** How a sighting joins on to the track. */
function joinOf(
  { here, trail }: Track,
  to: Sighting,
): { isGap: boolean; isUnbroken: boolean; agrees: boolean } {
  if (!here) return { isGap: true, isUnbroken: false, agrees: false };
  const from = latestOf(trail);
  const seconds = secondsBetween(from, to);
  const isJump = metresBetween(from, to) > FASTEST_MPS * seconds + LONGEST_JUMP_M + noiseBetween(from, to);
  if (seconds >= 0 && seconds <= LONGEST_STEP_S) return { isGap: false, isUnbroken: !isJump, agrees: true };
  const isUnbroken = hasStayed(here, from, to);
  return { isGap: true, isUnbroken, agrees: isUnbroken || hasCarriedOn(here, from, to) };
}

export function followFix(track: Track, { fix, receivedAt, steadyMs }: Arrival, line: RoadLine): Track {
  const last = { fix, receivedAt };
  const point = { lat: fix.lat, lng: fix.lng };
  const takenAt = takenAtByPhone(fix, receivedAt, track.last);
  if (isCoarse(fix)) return { ...track, last, rough: { point, accuracyM: fix.accuracyM!, takenAt } };
  if (isWild(fix, track.last?.fix)) return { ...track, last };

  const sighting = sightingOf(fix, line.snap(fix));
  const { isGap, isUnbroken, agrees } = joinOf(track, sighting);
  const earlier = isGap
    ? []
    : track.trail.filter(({ at }) => at < sighting.at && sighting.at - at <= TRAIL_MS);
  const trail = [...earlier, sighting];
  const speedMps = speedAlong(trail);
  const isCrossing = isCrossingLine(trail);
  const isAssumed = isGap ? isUnbroken : track.heading.isAssumed;
  const isKept = agrees && !(isAssumed && (speedMps ?? 0) >= DRIVING_MPS);
  const held = isKept
    ? { ...track.heading, isAssumed }
    : { believed: track.heading.believed, isContested: true };
  const heading = sighting.snap ? followHeading(held, trail) : {};
  const run = track.here?.run ?? 0;

  const here: Whereabouts = {
    ...placeOf(point, sighting.snap, track.here?.standing === 'on' && isUnbroken && !isCrossing),
    direction: heading.direction,
    directionAgeMs: heading.direction && Math.abs(sighting.at - heading.seenAt!),
    speedKmh: speedMps === undefined ? undefined : Math.round(speedMps * 3.6),
    isSharp: isSharp(fix),
    isCrossing,
    run: isUnbroken && sighting.snap ? run : run + 1,
    takenAt,
    timestamp: fix.timestamp,
    steadyMs,
  };
  return { here, trail, heading, last };
}
