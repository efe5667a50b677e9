import type { Direction } from '../../../contract/fields';
import type { Segment, VehicleClass } from '../../../contract/reference';
import { toMetres } from './chainage';

export interface Stretch {
  lowM: number;
  highM: number;
}

export function stretchBetween(aM: number, bM: number): Stretch {
  return { lowM: Math.min(aM, bM), highM: Math.max(aM, bM) };
}

export const stretchOf = (segment: Segment): Stretch =>
  stretchBetween(toMetres(segment.fromChainage), toMetres(segment.toChainage));

/** The parts of the segments that lie on a stretch, in road order. */
function segmentsOn(segments: readonly Segment[], on: Stretch): (Stretch & { segment: Segment })[] {
  return segments
    .map((segment) => {
      const { lowM, highM } = stretchOf(segment);
      return { segment, lowM: Math.max(lowM, on.lowM), highM: Math.min(highM, on.highM) };
    })
    .filter(({ lowM, highM }) => lowM < highM)
    .sort((a, b) => a.lowM - b.lowM);
}

/** Whole minutes, rounded once. Undefined when the segments leave a gap. An overlap counts once. */
export function travelMinutes(segments: readonly Segment[], on: Stretch): number | undefined {
  let minutes = 0;
  let coveredToM = on.lowM;
  for (const { segment, lowM, highM } of segmentsOn(segments, on)) {
    if (lowM > coveredToM) return undefined;
    if (highM <= coveredToM) continue;
    minutes += ((highM - coveredToM) * 60) / (segment.avgSpeedKmh * 1000);
    coveredToM = highM;
  }
  // The nudge keeps an exact half, summed in floating point, from rounding down.
  return coveredToM < on.highM ? undefined : Math.round(minutes + 1e-9);
}

/** The limit in km/h. On a boundary, the segment that starts there applies. */
export function speedLimitAt(
  segments: readonly Segment[],
  chainageM: number,
  vehicleClass: VehicleClass,
): number | undefined {
  let endingHere: Segment | undefined;
  for (const segment of segments) {
    const { lowM, highM } = stretchOf(segment);
    if (lowM <= chainageM && chainageM < highM) return segment.speedLimitKmh[vehicleClass];
    if (chainageM === highM) endingHere = segment;
  }
  return endingHere?.speedLimitKmh[vehicleClass];
}

/** The limit at the start of a journey, then each place where it changes, in travel order. */
export function limitsAlong(
  segments: readonly Segment[],
  journey: Stretch & { direction: Direction },
  vehicleClass: VehicleClass,
): { chainageM: number; limitKmh: number }[] {
  const parts = segmentsOn(segments, journey);
  const isUp = journey.direction === 'UP';
  return (isUp ? parts : parts.reverse())
    .flatMap(({ segment, lowM, highM }) => {
      const limitKmh = segment.speedLimitKmh[vehicleClass];
      return limitKmh === undefined ? [] : [{ chainageM: isUp ? lowM : highM, limitKmh }];
    })
    .filter(({ limitKmh }, index, limits) => limitKmh !== limits[index - 1]?.limitKmh);
}
