import type { Segment, VehicleClass } from '../../../contract/reference';
import type { Whereabouts } from '../position/whereabouts';
import { toMetres } from '../road/chainage';
import { speedLimitAt } from '../road/segments';
import { SECOND_MS } from '../time';

const OVER_LIMIT_FOR_MS = 5 * SECOND_MS;
const QUIET_FOR_MS = 60 * SECOND_MS;
const LONGEST_FIX_GAP_MS = 10 * SECOND_MS;
// Fixes do not arrive exactly at the pace of their timestamps.
const DELIVERY_JITTER_MS = 200;
/** Above this speed nothing may cover the app or ask for a tap. */
export const DRIVING_ABOVE_KMH = 30;

export interface SpeedLimit {
  vehicleClass: VehicleClass;
  /** Absent off the expressway, and where the road's data gives none. */
  limitKmh?: number;
}

/** The lowest limit of the classes that the vehicle may be. Away from the road, only its class is named. */
export function lowestLimit(
  segments: readonly Segment[],
  here: Whereabouts | undefined,
  classes: readonly VehicleClass[],
): SpeedLimit {
  const chainageM = here?.chainageM ?? toMetres(segments[0]?.fromChainage ?? 0);
  const lowest = classes
    .map((vehicleClass) => ({ vehicleClass, limitKmh: speedLimitAt(segments, chainageM, vehicleClass) }))
    .reduce((low, other) => ((other.limitKmh ?? Infinity) < (low.limitKmh ?? Infinity) ? other : low));
  return here?.standing === 'on' ? lowest : { vehicleClass: lowest.vehicleClass };
}

/** Undefined for a fix that is too poor to judge by. */
export const usableSpeedKmh = (here: Whereabouts): number | undefined =>
  here.isSharp ? here.speedKmh : undefined;

export interface SpeedWatch {
  /** The first and the latest fix of the present spell over the limit. */
  spell?: { first: Whereabouts; latest: Whereabouts };
  alertedAtSteadyMs?: number;
}

/** The spec's rule: over the limit for 5 s, on the expressway, and 60 s since the last alert. */
export function judgeSpeed(
  watch: SpeedWatch,
  here: Whereabouts,
  limitKmh: number | undefined,
): { watch: SpeedWatch; alerts: boolean } {
  const speedKmh = usableSpeedKmh(here);
  if (speedKmh === undefined) return { watch, alerts: false };
  const { alertedAtSteadyMs } = watch;
  if (here.standing !== 'on' || speedKmh <= (limitKmh ?? Infinity)) {
    return { watch: { alertedAtSteadyMs }, alerts: false };
  }

  const gapMs = here.timestamp - (watch.spell?.latest.timestamp ?? -Infinity);
  const first = watch.spell && gapMs >= 0 && gapMs <= LONGEST_FIX_GAP_MS ? watch.spell.first : here;
  const lastedMs = Math.min(
    here.timestamp - first.timestamp,
    here.steadyMs - first.steadyMs + DELIVERY_JITTER_MS,
  );
  const alerts =
    lastedMs >= OVER_LIMIT_FOR_MS &&
    here.steadyMs - (alertedAtSteadyMs ?? -Infinity) >= QUIET_FOR_MS &&
    !here.isCrossing;
  return {
    watch: { spell: { first, latest: here }, alertedAtSteadyMs: alerts ? here.steadyMs : alertedAtSteadyMs },
    alerts,
  };
}
