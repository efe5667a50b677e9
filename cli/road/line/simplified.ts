import CheapRuler from 'cheap-ruler';
import simplify from 'simplify-js';
import type { LatLng } from '../../../contract/fields';
import { createPolyline } from '../../../src/domain/road/polyline';
import { OFF_ROAD_M } from '../../../src/domain/road/roadLine';

/** With the rounding before it, the line stays within 1 m. */
const TOLERANCE_M = 0.9;
/** The app takes a longer edge for a rough guess at the road, so a surveyed straight must not become one. */
const LONGEST_EDGE_M = OFF_ROAD_M - 50;
/** Bounds the simplifier's worst case, which is quadratic. */
const LONGEST_RUN = 2_000;
/** A line that would keep more of its points than this is simple already, and stays as it is. */
const WORTH_KEEPING = 0.8;

export function simplified(points: LatLng[]): LatLng[] {
  // From the north end, so that the way in which it was drawn makes no difference.
  if (points[0]!.lat < points.at(-1)!.lat) return simplified([...points].reverse()).reverse();
  const { alongM } = createPolyline(points);
  const kept = [points[0]!];
  for (let first = 0, last = 1; first < points.length - 1; first = last++) {
    while (last - first < LONGEST_RUN && alongM[last + 1]! - alongM[first]! <= LONGEST_EDGE_M) last++;
    const { kx, ky } = new CheapRuler(points[first]!.lat, 'meters');
    const run = points
      .slice(first, last + 1)
      .map((point) => ({ x: point.lng * kx, y: point.lat * ky, point }));
    kept.push(...(simplify(run, TOLERANCE_M, true) as typeof run).slice(1).map(({ point }) => point));
  }
  return kept.length > points.length * WORTH_KEEPING ? points : kept;
}
