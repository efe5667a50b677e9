import CheapRuler from 'cheap-ruler';
import type { LatLng } from '../../../contract/fields';

export interface Projection {
  /** Metres along the line from its first point. */
  alongM: number;
  /** Metres from the line. */
  offsetM: number;
  /** Length of the edge that the point fell on. A long edge only approximates the road. */
  edgeLengthM: number;
  /** The way that edge runs, in degrees clockwise from north. */
  bearing: number;
}

export interface Stretch {
  points: LatLng[];
  fromM: number;
  toM: number;
}

export interface Polyline {
  points: readonly LatLng[];
  /** Each point's metres along the line. */
  alongM: Float64Array;
  lengthM: number;
  /** The nearest place on the line, or on its edges that start before `beforeM`. Undefined when over `withinM` away. */
  project(point: LatLng, withinM: number, beforeM?: number): Projection | undefined;
  pointAt(alongM: number): LatLng;
  /** The parts that come within `withinM` of a point, without any detail finer than `detailM`. */
  stretchesNear(point: LatLng, withinM: number, detailM: number): Stretch[];
}

/** Edges in one band of latitude share a ruler, which is right for them to 5 cm in a km. */
const BANDS_PER_DEGREE = 100;
/** Below latitude 64, a flat ruler that is used this far from its own latitude errs by less than the whole length. */
const RULER_REACH_M = 3_000_000;
const RULER_MARGIN_M = 3_000;

export function metresBetween(a: LatLng, b: LatLng): number {
  return new CheapRuler((a.lat + b.lat) / 2, 'meters').distance([a.lng, a.lat], [b.lng, b.lat]);
}

/** The index of the last of some rising values that is below `value`, or 0. */
export function lastBelow(values: ArrayLike<number>, value: number): number {
  let low = 0;
  let high = values.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (values[middle]! < value) low = middle;
    else high = middle - 1;
  }
  return low;
}

// A phone's engine has no JIT, so the one pass over every point makes no object and few calls.
function measure(points: readonly LatLng[]): Float64Array {
  const alongM = new Float64Array(points.length);
  let { lat, lng } = points[0]!;
  let [band, kx, ky, totalM] = [NaN, 0, 0, 0];
  for (let index = 1; index < points.length; index++) {
    const to = points[index]!;
    const edgeBand = (((lat + to.lat) / 2 + 90) * BANDS_PER_DEGREE) | 0;
    if (edgeBand !== band) {
      band = edgeBand;
      ({ kx, ky } = new CheapRuler((band + 0.5) / BANDS_PER_DEGREE - 90, 'meters'));
    }
    const dx = (to.lng - lng) * kx;
    const dy = (to.lat - lat) * ky;
    alongM[index] = totalM += Math.sqrt(dx * dx + dy * dy);
    lat = to.lat;
    lng = to.lng;
  }
  return alongM;
}

/** Given a stretch by its end points, and how it lies. Says whether to look at its halves. */
type Visit = (first: number, last: number, offsetM: number, share: number, bulgeM: number) => boolean;

/**
 * Measures a line of at least two points. Its lengths are its index too, so none has to be built:
 * a stretch that is little longer than its chord cannot bulge far from it.
 */
export function createPolyline(points: readonly LatLng[]): Polyline {
  const alongM = measure(points);
  const lastPoint = points.length - 1;

  /** Halves the line again and again. `offsetM` and `share` place the point against a stretch's chord. */
  function search({ lat, lng }: LatLng, upTo: number, isNearerFirst: boolean, visit: Visit): void {
    const { kx, ky } = new CheapRuler(lat, 'meters');
    function halve(first: number, last: number, x: number, y: number, endX: number, endY: number): void {
      const dx = endX - x;
      const dy = endY - y;
      const chordSquared = dx * dx + dy * dy;
      const reach = chordSquared === 0 ? 0 : -(x * dx + y * dy) / chordSquared;
      const share = reach < 0 ? 0 : reach > 1 ? 1 : reach;
      const footX = x + share * dx;
      const footY = y + share * dy;
      const offsetM = Math.sqrt(footX * footX + footY * footY);
      if (last - first === 1) return void visit(first, last, offsetM, share, 0);

      const lengthM = alongM[last]! - alongM[first]!;
      const longestM = lengthM * (1 + (lengthM + RULER_MARGIN_M) / RULER_REACH_M);
      const slack = longestM * longestM - chordSquared;
      if (!visit(first, last, offsetM, share, slack > 0 ? Math.sqrt(slack) / 2 : 0)) return;

      const middle = (first + last) >> 1;
      const middleX = (points[middle]!.lng - lng) * kx;
      const middleY = (points[middle]!.lat - lat) * ky;
      const isLaterFirst = isNearerFirst && middleX * dx + middleY * dy < 0;
      if (isLaterFirst) halve(middle, last, middleX, middleY, endX, endY);
      halve(first, middle, x, y, middleX, middleY);
      if (!isLaterFirst) halve(middle, last, middleX, middleY, endX, endY);
    }
    const start = points[0]!;
    const end = points[upTo]!;
    halve(
      0,
      upTo,
      (start.lng - lng) * kx,
      (start.lat - lat) * ky,
      (end.lng - lng) * kx,
      (end.lat - lat) * ky,
    );
  }

  const edgeAt = (metres: number): number => Math.min(lastBelow(alongM, metres), lastPoint - 1);

  return {
    points,
    alongM,
    lengthM: alongM[lastPoint]!,

    project(point, withinM, beforeM) {
      let edge = -1;
      let edgeShare = 0;
      let nearestM = withinM;
      const upTo = beforeM === undefined ? lastPoint : edgeAt(beforeM) + 1;
      search(point, upTo, true, (first, last, offsetM, share, bulgeM) => {
        if (offsetM - bulgeM > nearestM) return false;
        // A repeated point makes an edge with no bearing, which gives way to its neighbours.
        if (last - first === 1 && (edge < 0 || alongM[last]! > alongM[first]!)) {
          edge = first;
          edgeShare = share;
          nearestM = offsetM;
        }
        return true;
      });
      if (edge < 0) return undefined;
      const from = points[edge]!;
      const to = points[edge + 1]!;
      const edgeLengthM = alongM[edge + 1]! - alongM[edge]!;
      return {
        alongM: edgeShare === 1 ? alongM[edge + 1]! : alongM[edge]! + edgeShare * edgeLengthM,
        offsetM: nearestM,
        edgeLengthM,
        bearing: new CheapRuler(point.lat, 'meters').bearing([from.lng, from.lat], [to.lng, to.lat]),
      };
    },

    pointAt(metres) {
      const edge = edgeAt(metres);
      const from = points[edge]!;
      const to = points[edge + 1]!;
      const lengthM = alongM[edge + 1]! - alongM[edge]!;
      const share = lengthM === 0 ? 0 : Math.min(1, Math.max(0, (metres - alongM[edge]!) / lengthM));
      return { lat: from.lat + share * (to.lat - from.lat), lng: from.lng + share * (to.lng - from.lng) };
    },

    stretchesNear(point, withinM, detailM) {
      const stretches: Stretch[] = [];
      let reached = -1;
      search(point, lastPoint, false, (first, last, offsetM, _share, bulgeM) => {
        if (offsetM - bulgeM > withinM) return false;
        if (bulgeM > detailM) return true;
        if (first !== reached) stretches.push({ points: [points[first]!], fromM: alongM[first]!, toM: 0 });
        const stretch = stretches[stretches.length - 1]!;
        stretch.points.push(points[last]!);
        stretch.toM = alongM[last]!;
        reached = last;
        return false;
      });
      return stretches;
    },
  };
}
