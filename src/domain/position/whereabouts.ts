import type { Direction, LatLng } from '../../../contract/fields';
import { metresBetween } from '../road/polyline';
import type { Snap } from '../road/roadLine';
import { SECOND_MS } from '../time';
import { DRIVING_MPS, isApproximate } from './sightings';

const ON_ROAD_M = 100;
const PAST_END_M = 30;
const CURRENT_FOR_MS = { moving: 10 * SECOND_MS, still: 60 * SECOND_MS };

/**
 * - `on`: on the expressway
 * - `near`: within 2 km, and known not to be on it
 * - `unsure`: beside a stretch whose line is only approximate
 * - `off`: over 2 km away, with no km to give
 */
export type Standing = 'on' | 'near' | 'unsure' | 'off';

export interface RoadPlace {
  point: LatLng;
  standing: Standing;
  /** Absent, like `offsetM`, only when it is off. */
  chainageM?: number;
  offsetM?: number;
  direction?: Direction;
}

/** The app's one account of where the vehicle is, as of its latest precise fix. */
export interface Whereabouts extends RoadPlace {
  /** Whole km/h. */
  speedKmh?: number;
  /** The fix was good enough to judge its speed by. */
  isSharp: boolean;
  isCrossing: boolean;
  /** Changes whenever the vehicle may have gone somewhere unseen. */
  run: number;
  /** When the place and speed were taken, by the phone's own clock. */
  takenAt: number;
  /** How long before that the direction was last seen. */
  directionAgeMs?: number;
  /** `takenAt` by the receiver's clock, and by one that cannot be set. */
  timestamp: number;
  steadyMs: number;
}

/** From a fix that is too coarse to name a km. */
export interface RoughPlace {
  point: LatLng;
  accuracyM: number;
  takenAt: number;
}

/** `hasFollowedRoad`: it was on the expressway, and has kept along it since without a break. */
export function placeOf(point: LatLng, snap: Snap | undefined, hasFollowedRoad = false): RoadPlace {
  if (!snap) return { point, standing: 'off' };
  const { chainageM, offsetM, isAtEnd } = snap;
  let standing: Standing = 'near';
  if (offsetM <= (isAtEnd ? PAST_END_M : ON_ROAD_M)) standing = 'on';
  else if (isApproximate(snap) && !isAtEnd) standing = hasFollowedRoad ? 'on' : 'unsure';
  return { point, standing, chainageM, offsetM };
}

export const isMoving = ({ speedKmh = 0 }: Whereabouts): boolean => speedKmh >= Math.round(DRIVING_MPS * 3.6);

export const currentForMs = (here: Whereabouts | RoughPlace): number =>
  CURRENT_FOR_MS['run' in here && isMoving(here) ? 'moving' : 'still'];

/** `phoneTime` is by the phone's own clock, as `takenAt` is. */
export const isCurrent = (here: Whereabouts | RoughPlace, phoneTime: number): boolean =>
  Math.abs(phoneTime - here.takenAt) <= currentForMs(here);

/** The last precise place beats a newer rough one, unless that shows the vehicle to have left it. */
export function bestKnown(here?: Whereabouts, rough?: RoughPlace): Whereabouts | RoughPlace | undefined {
  if (!here || !rough) return here ?? rough;
  return metresBetween(here.point, rough.point) > rough.accuracyM ? rough : here;
}
