import { createPolyline, lastBelow, metresBetween, type Polyline } from './polyline';

/** Where a line is first seen running beside an earlier part of itself, in metres along it. */
export interface DoublingBack {
  alongM: number;
  earlierM: number;
  isSameWay: boolean;
}

/** Two lines this close, side by side, are one road: its carriageways, or the same one twice. */
const SAME_ROAD_M = 150;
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

/** Undefined for a line that only crosses itself, or closes as a ring road does. */
export function findDoublingBack(line: Polyline): DoublingBack | undefined {
  for (const bendM of bendsOf(line)) {
    const alongM = bendM + PAST_BEND_M;
    if (alongM > line.lengthM) break;
    const point = line.pointAt(alongM);
    const earlier = line.project(point, SAME_ROAD_M, bendM);
    if (!earlier || earlier.alongM === 0 || earlier.alongM > bendM) continue;
    const edge = lastBelow(line.alongM, alongM);
    const { bearing } = createPolyline(line.points.slice(edge, edge + 2)).project(point, Infinity)!;
    const cosine = Math.cos(((bearing - earlier.bearing) * Math.PI) / 180);
    if (Math.abs(cosine) > SIDE_BY_SIDE_COSINE)
      return { alongM, earlierM: earlier.alongM, isSameWay: cosine > 0 };
  }
  return undefined;
}
