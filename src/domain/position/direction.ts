import type { Direction } from '../../../contract/fields';
import {
  DRIVING_MPS,
  latestOf,
  noiseBetween,
  secondsBetween,
  STEADY_STEP_SHARE,
  WALKING_MPS,
  type Sighting,
  type Trail,
} from './sightings';

const COURSE_TOLERANCE_DEG = 45;
/** A stated accuracy holds for only about two fixes in three. */
const NOISE_MARGIN = 1.5;
const SPEED_TOLERANCE = 0.3;

/** What is believed of the direction of travel. */
export interface Heading {
  /** What the evidence last showed. */
  believed?: Direction;
  /** When it did, by the receiver's clock. */
  seenAt?: number;
  /** When a fix last showed the other way. What the trail shows from before then is out of date. */
  changedAt?: number;
  /** Something has spoken against it since, so it is withheld until it is seen again. */
  isContested?: boolean;
  /** It rests on the vehicle having stood still through a gap in the fixes, which driving would belie. */
  isAssumed?: boolean;
  /** What the latest fix alone showed. */
  hint?: Direction;
  /** What may be told to anyone. */
  direction?: Direction;
}

const directionOf = (changeM: number): Direction => (changeM > 0 ? 'UP' : 'DOWN');
const isWalkingOrStill = ({ saidMps }: Sighting): boolean => saidMps !== undefined && saidMps < DRIVING_MPS;

function byCourse({ courseDeg, snap }: Sighting): Direction | undefined {
  if (courseDeg === undefined || !snap) return undefined;
  const angle = Math.abs(((courseDeg - snap.bearing + 540) % 360) - 180);
  if (angle <= COURSE_TOLERANCE_DEG) return 'UP';
  return angle >= 180 - COURSE_TOLERANCE_DEG ? 'DOWN' : undefined;
}

/** One step is enough when it is as long as the phone's own speed says that it should be. */
function byLastStep(trail: Trail): Direction | undefined {
  const [from, to] = trail.slice(-2);
  if (!from?.snap || !to?.snap || from.saidMps === undefined || to.saidMps === undefined) return undefined;
  const changeM = to.snap.chainageM - from.snap.chainageM;
  const expectedM = ((from.saidMps + to.saidMps) / 2) * secondsBetween(from, to);
  const noiseM = noiseBetween(from, to);
  const isAsExpected = Math.abs(Math.abs(changeM) - expectedM) <= noiseM + SPEED_TOLERANCE * expectedM;
  return from.saidMps >= DRIVING_MPS && Math.abs(changeM) > noiseM && isAsExpected
    ? directionOf(changeM)
    : undefined;
}

/** The most recent steady change of km that is more than noise and a walk. It is proven if it took driving. */
function byTrail(trail: Trail, since = -Infinity): { direction: Direction; isProven: boolean } | undefined {
  const latest = latestOf(trail);
  let lean: Direction | undefined;
  let longestStepM = 0;
  for (let index = trail.length - 2; index >= 0; index--) {
    const from = trail[index]!;
    const next = trail[index + 1]!;
    if (!from.snap || !next.snap || isWalkingOrStill(next) || next.at < since) break;
    longestStepM = Math.max(longestStepM, Math.abs(next.snap.chainageM - from.snap.chainageM));
    const changeM = latest.snap!.chainageM - from.snap.chainageM;
    const movedM = Math.abs(changeM);
    const noiseM = noiseBetween(from, latest);
    const seconds = secondsBetween(from, latest);
    if (longestStepM > STEADY_STEP_SHARE * movedM || movedM <= noiseM + WALKING_MPS * seconds) continue;
    lean ??= directionOf(changeM);
    // Further back than a turn.
    if (lean !== directionOf(changeM)) break;
    if (movedM >= NOISE_MARGIN * noiseM + DRIVING_MPS * seconds) return { direction: lean, isProven: true };
  }
  return lean && { direction: lean, isProven: false };
}

/**
 * Only driving gives or changes a direction. One fix can give the first, but it takes two in a row, or a steady
 * run of them, to reverse one; in between it is unknown.
 */
export function followHeading(heading: Heading, trail: Trail): Heading {
  const latest = latestOf(trail);
  const hint = (latest.saidMps ?? 0) >= DRIVING_MPS ? (byCourse(latest) ?? byLastStep(trail)) : undefined;
  const run = byTrail(trail, heading.changedAt);
  const proven = run?.isProven ? run.direction : undefined;
  const shown = hint ?? proven;
  const { believed = shown } = heading;
  const changedAt = hint && hint !== believed ? latest.at : heading.changedAt;

  if (shown && (shown === believed || shown === proven || shown === heading.hint)) {
    return { believed: shown, seenAt: latest.at, changedAt, hint, direction: shown };
  }
  const isContested = heading.isContested || shown !== undefined;
  const isInDoubt = isContested || (run !== undefined && run.direction !== believed);
  return { ...heading, changedAt, isContested, hint, direction: isInDoubt ? undefined : believed };
}
