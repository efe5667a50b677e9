import type { LatLng } from '../../../contract/fields';
import type { RoadOutline } from '../../../contract/reference';
import { inRoadOrder, toMetres } from './chainage';
import { createPolyline, type Polyline, type Projection } from './polyline';

/** Further than this from the line, a position is off the expressway. */
export const OFF_ROAD_M = 2_000;
const BUNDLED_LINE_TOLERANCE_M = 500;

export interface Snap extends Projection {
  chainageM: number;
  /** The nearest place on the line is one of its ends. */
  isAtEnd: boolean;
}

export interface RoadLine {
  /** In order of increasing chainage. */
  points: readonly LatLng[];
  startM: number;
  endM: number;
  /** Undefined when the point is off the expressway. */
  snap(point: LatLng): Snap | undefined;
  /** The coordinates of a chainage, held to the road's ends. */
  pointAt(chainageM: number): LatLng;
}

type Geometry = Pick<RoadOutline, 'interchanges' | 'plazas' | 'line'>;

/** A place whose distance along the line and stated chainage are both known. */
interface Stone {
  alongM: number;
  chainageM: number;
}

const isLine = (points: readonly LatLng[] | undefined): points is LatLng[] => (points?.length ?? 0) >= 2;

function choosePoints(road: Geometry, bundledLine: readonly LatLng[] | undefined): LatLng[] {
  if (isLine(road.line)) return road.line;
  if (isLine(bundledLine)) {
    const bundled = createPolyline(bundledLine);
    if (road.interchanges.every((place) => bundled.project(place, BUNDLED_LINE_TOLERANCE_M)))
      return bundledLine;
  }
  return joinedPlaces(road);
}

const joinedPlaces = (road: Geometry): LatLng[] =>
  inRoadOrder([...road.interchanges, ...road.plazas]).map(({ lat, lng }) => ({ lat, lng }));

function stonesOn(polyline: Polyline, road: Geometry): Stone[] {
  return inRoadOrder([...road.interchanges, ...road.plazas]).flatMap((place) => {
    const projection = polyline.project(place, OFF_ROAD_M);
    return projection ? [{ alongM: projection.alongM, chainageM: toMetres(place.chainageKm) }] : [];
  });
}

/** The longest run of stones that advance in both measures, so that one misplaced stone spoils only itself. */
function consistent(stones: Stone[]): Stone[] {
  const longer = (a: Stone[], b: Stone[]): Stone[] => (b.length > a.length ? b : a);
  const runs: Stone[][] = [];
  for (const stone of stones) {
    const extendable = runs.filter((run) => {
      const end = run[run.length - 1]!;
      return end.alongM < stone.alongM && end.chainageM < stone.chainageM;
    });
    runs.push([...extendable.reduce(longer, []), stone]);
  }
  return runs.reduce(longer, []);
}

/** Interpolates between stones, and runs on metre for metre past the first and the last. */
function convert(stones: Stone[], value: number, from: keyof Stone, to: keyof Stone): number {
  const next = stones.findIndex((stone) => stone[from] > value);
  const before = stones[(next === -1 ? stones.length : next) - 1];
  const after = stones[next];
  if (!before || !after) {
    const end = (before ?? after)!;
    return end[to] + value - end[from];
  }
  return before[to] + ((value - before[from]) / (after[from] - before[from])) * (after[to] - before[to]);
}

function calibrate(points: LatLng[], road: Geometry): RoadLine | undefined {
  const polyline = createPolyline(points);
  const found = stonesOn(polyline, road);
  if (found.length === 0) return undefined;
  if (found[0]!.alongM > found[found.length - 1]!.alongM) return calibrate([...points].reverse(), road);

  const stones = consistent(found);
  // Adding 0 turns -0 into 0.
  const chainageAt = (alongM: number): number =>
    Math.round(convert(stones, alongM, 'alongM', 'chainageM')) + 0;
  return {
    points,
    startM: chainageAt(0),
    endM: chainageAt(polyline.lengthM),
    snap(point) {
      const projection = polyline.project(point, OFF_ROAD_M);
      if (!projection) return undefined;
      const { alongM, offsetM, edgeLengthM, bearing } = projection;
      const isAtEnd = alongM <= 0 || alongM >= polyline.lengthM;
      return { chainageM: chainageAt(alongM), alongM, offsetM, edgeLengthM, bearing, isAtEnd };
    },
    pointAt: (chainageM) => polyline.pointAt(convert(stones, chainageM, 'chainageM', 'alongM')),
  };
}

/**
 * The line is the road's own; else the bundled one, if it is the same road; else its places joined.
 * Chainage along it agrees with the stated km of every interchange and plaza.
 */
export function createRoadLine(road: Geometry, bundledLine?: readonly LatLng[]): RoadLine {
  return calibrate(choosePoints(road, bundledLine), road) ?? calibrate(joinedPlaces(road), road)!;
}
