import { metresBetween, type Polyline } from './polyline';

/** Two lines this close, side by side, are one road: its carriageways, or the same one twice. */
export const SAME_ROAD_M = 150;
/** A stretch that is less than this longer than its chord holds no turn back that matters. */
const STRAIGHT_SLACK_M = 400;
/** Far enough past a bend to be clear of the turn itself. */
const PAST_BEND_M = 700;
const SIDE_BY_SIDE_COSINE = Math.cos(Math.PI / 6);

/** Metres along the line of the points that cut it into nearly straight stretches. Every turn back is at one. */
function bendsOf({ points, alongM }: Polyline): number[] {
  const bends: number[] = [];
  function cut(first: number, last: number): void {
    if (last - first < 2) return;
    if (alongM[last]! - alongM[first]! - metresBetween(points[first]!, points[last]!) < STRAIGHT_SLACK_M)
      return;
    const middle = (first + last) >> 1;
    cut(first, middle);
    bends.push(alongM[middle]!);
    cut(middle, last);
  }
  cut(0, points.length - 1);
  return bends;
}

/**
 * Metres along the line to where it is first seen running beside an earlier part of itself, either way.
 * A line that only crosses itself, or closes as a ring road does, has no such place.
 */
export function findDoublingBack(line: Polyline): number | undefined {
  return bendsOf(line)
    .map((bendM) => bendM + PAST_BEND_M)
    .find((alongM) => {
      if (alongM > line.lengthM) return false;
      const point = line.pointAt(alongM);
      const earlier = line.project(point, SAME_ROAD_M, alongM - PAST_BEND_M);
      if (!earlier || earlier.alongM === 0 || earlier.alongM > alongM - PAST_BEND_M) return false;
      const angle = ((line.project(point, SAME_ROAD_M)!.bearing - earlier.bearing) * Math.PI) / 180;
      return Math.abs(Math.cos(angle)) > SIDE_BY_SIDE_COSINE;
    });
}
