import type { LatLng } from '../../../contract/fields';
import { metresBetween } from '../road/polyline';
import { OFF_ROAD_M, type Snap } from '../road/roadLine';
import { SECOND_MS } from '../time';
import type { Fix } from './fix';

/** Slower than this, the phone may be in the pocket of someone walking. */
export const DRIVING_MPS = 15 / 3.6;
export const WALKING_MPS = 2;
/** Movement is steady when no one step makes up more of it than this. A wild fix is all one step. */
export const STEADY_STEP_SHARE = 0.75;

const LEAST_NOISE_M = 3;
const UNSTATED_NOISE_M = 30;
// A speed from the fixes is measured over long enough for their noise to add no more than this.
const SPEED_ERROR_MPS = 5;
const SPEED_BASE_S = { least: 2, most: 10 };
// The least share of its movement that a vehicle on the road makes along the line: cos 30°, or cos 60°
// where the line is only approximate.
const ALONG_SHARE = { surveyed: 0.87, approximate: 0.5 };
const ANGLE_BASE_M = 150;

/** A fix, with each "unknown" that phones have made absent, and its place on the line. */
export interface Sighting extends LatLng {
  /** By the receiver's clock. */
  at: number;
  noiseM: number;
  /** Some Android phones say 0 at any speed, so 0 counts as unsaid. */
  saidMps?: number;
  courseDeg?: number;
  snap?: Snap;
}

/** The sightings since the last gap, oldest first. Never empty. */
export type Trail = readonly Sighting[];

const ifKnown = (value: number | null | undefined): number | undefined =>
  value && value > 0 ? value : undefined;

export function sightingOf(fix: Fix, snap: Snap | undefined): Sighting {
  return {
    lat: fix.lat,
    lng: fix.lng,
    at: fix.timestamp,
    noiseM: Math.max(ifKnown(fix.accuracyM) ?? UNSTATED_NOISE_M, LEAST_NOISE_M),
    saidMps: ifKnown(fix.speedMps),
    courseDeg: ifKnown(fix.courseDeg),
    snap,
  };
}

export const latestOf = (trail: Trail): Sighting => trail[trail.length - 1]!;

export const secondsBetween = (from: Sighting, to: Sighting): number => (to.at - from.at) / SECOND_MS;

/** How far apart two sightings of a vehicle that stands still may lie. */
export const noiseBetween = (a: Sighting, b: Sighting): number => a.noiseM + b.noiseM;

export const isApproximate = (snap: Snap): boolean => snap.edgeLengthM > OFF_ROAD_M;

/** The speed that the phone gives, or else the one that its fixes show. Undefined while they show nothing sure. */
export function speedAlong(trail: Trail): number | undefined {
  const latest = latestOf(trail);
  if (latest.saidMps !== undefined || trail.length < 2) return latest.saidMps;

  const baseS = Math.min(
    Math.max((2 * latest.noiseM) / SPEED_ERROR_MPS, SPEED_BASE_S.least),
    SPEED_BASE_S.most,
  );
  let first = trail.length - 1;
  let longestStepM = 0;
  while (first > 0 && (trail.length - first < 3 || secondsBetween(trail[first]!, latest) < baseS)) {
    longestStepM = Math.max(longestStepM, metresBetween(trail[first - 1]!, trail[first]!));
    first -= 1;
  }
  const from = trail[first]!;
  const seconds = secondsBetween(from, latest);
  const movedM = metresBetween(from, latest);
  const noiseM = noiseBetween(from, latest);
  if (movedM <= noiseM) return noiseM / seconds <= 2 * SPEED_ERROR_MPS ? 0 : undefined;
  return trail.length === 2 || longestStepM <= STEADY_STEP_SHARE * movedM ? movedM / seconds : undefined;
}

/** Whether the vehicle is known to be moving across the line, as on a road that passes under it. */
export function isCrossingLine(trail: Trail): boolean {
  const latest = latestOf(trail);
  const { snap } = latest;
  if (!snap) return false;
  // The distance by the line's own measures is a cheap way to find a sighting that lies far enough back.
  const isFar = ({ snap: other }: Sighting): boolean =>
    !other || Math.abs(other.alongM - snap.alongM) + other.offsetM + snap.offsetM >= ANGLE_BASE_M;
  let index = trail.length - 2;
  while (index > 0 && !(isFar(trail[index]!) && metresBetween(trail[index]!, latest) >= ANGLE_BASE_M))
    index -= 1;
  const from = trail[index];
  if (!from?.snap) return false;
  const share = ALONG_SHARE[isApproximate(snap) || isApproximate(from.snap) ? 'approximate' : 'surveyed'];
  const alongM = Math.abs(snap.alongM - from.snap.alongM);
  return alongM + noiseBetween(from, latest) / 2 < share * metresBetween(from, latest) - latest.noiseM;
}
