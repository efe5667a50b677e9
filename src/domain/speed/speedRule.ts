import type { Fix } from '../road/fix';
import { metresBetween } from '../road/polyline';
import { OFF_ROAD_M, type Snap } from '../road/roadLine';
import { SECOND_MS } from '../time';

const MAX_ACCURACY_M = 30;
const OVER_LIMIT_FOR_MS = 5 * SECOND_MS;
const QUIET_FOR_MS = 60 * SECOND_MS;
export const LONGEST_FIX_GAP_MS = 10 * SECOND_MS;
const ON_ROAD_M = 100;
/** Above this speed nothing may cover the app or ask for a tap. */
export const DRIVING_ABOVE_KMH = 30;

// The least share of its movement that a vehicle on the road makes along the line: cos 30°, or cos 60°
// where the line is only approximate. Under 50 m, GPS noise hides the angle.
const ALONG_SURVEYED = 0.87;
const ALONG_APPROXIMATE = 0.5;
const ANGLE_SHOWS_AFTER_M = 50;
// Fixes do not arrive exactly at the pace of their timestamps.
const DELIVERY_JITTER_MS = 200;

export interface SpeedSample {
  fix: Fix;
  snap?: Snap;
  limitKmh?: number;
  /** When the fix was taken, on a clock that cannot be set. */
  steadyMs: number;
}

export interface SpeedWatch {
  /** The first and the latest sample of the present spell over the limit. */
  spell?: { first: SpeedSample; latest: SpeedSample };
  alertedAtSteadyMs?: number;
}

/** Whole km/h, or undefined for a fix that is too poor to judge by. */
export function usableSpeedKmh({ accuracyM, speedMps }: Fix): number | undefined {
  if (accuracyM === null || !(accuracyM > 0 && accuracyM <= MAX_ACCURACY_M)) return undefined;
  return speedMps !== null && speedMps >= 0 ? Math.round(speedMps * 3.6) : undefined;
}

const isApproximate = (snap: Snap): boolean => snap.edgeLengthM > OFF_ROAD_M;

export const isOnCarriageway = (snap: Snap | undefined): snap is Snap =>
  snap !== undefined && (snap.offsetM <= ON_ROAD_M || isApproximate(snap));

function isCrossing(from: SpeedSample, to: SpeedSample): boolean {
  const movedM = metresBetween(from.fix, to.fix);
  if (!from.snap || !to.snap || movedM < ANGLE_SHOWS_AFTER_M) return false;
  const leastShare = isApproximate(from.snap) || isApproximate(to.snap) ? ALONG_APPROXIMATE : ALONG_SURVEYED;
  return Math.abs(to.snap.alongM - from.snap.alongM) < leastShare * movedM;
}

/** The spec's rule: over the limit for 5 s, on the expressway, and 60 s since the last alert. */
export function judgeSpeed(watch: SpeedWatch, sample: SpeedSample): { watch: SpeedWatch; alerts: boolean } {
  const speedKmh = usableSpeedKmh(sample.fix);
  if (speedKmh === undefined) return { watch, alerts: false };
  const { alertedAtSteadyMs } = watch;
  if (!isOnCarriageway(sample.snap) || speedKmh <= (sample.limitKmh ?? Infinity)) {
    return { watch: { alertedAtSteadyMs }, alerts: false };
  }

  const gapMs = sample.fix.timestamp - (watch.spell?.latest.fix.timestamp ?? -Infinity);
  const first = watch.spell && gapMs >= 0 && gapMs <= LONGEST_FIX_GAP_MS ? watch.spell.first : sample;
  const lastedMs = Math.min(
    sample.fix.timestamp - first.fix.timestamp,
    sample.steadyMs - first.steadyMs + DELIVERY_JITTER_MS,
  );
  const alerts =
    lastedMs >= OVER_LIMIT_FOR_MS &&
    sample.steadyMs - (alertedAtSteadyMs ?? -Infinity) >= QUIET_FOR_MS &&
    !isCrossing(first, sample);
  return {
    watch: {
      spell: { first, latest: sample },
      alertedAtSteadyMs: alerts ? sample.steadyMs : alertedAtSteadyMs,
    },
    alerts,
  };
}
