import type { LatLng } from '../../../contract/fields';
import type { RoadOutline } from '../../../contract/reference';
import { inRoadOrder, toMetres } from './chainage';
import { findDoublingBack } from './doublingBack';
import { createPolyline, lastBelow, type Polyline, type Projection, type Stretch } from './polyline';
import { placesThatAgree, stonesThatAgree, type Place, type Stone } from './trustedPlaces';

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

export interface DrawableLine extends RoadLine {
  /** The parts within `withinM` of a point, to within `detailM`, each with its range of chainage. */
  stretchesNear(point: LatLng, withinM: number, detailM: number): Stretch[];
}

type Geometry = Pick<RoadOutline, 'interchanges' | 'plazas' | 'line'>;

const isLine = (points: readonly LatLng[] | undefined): points is LatLng[] => (points?.length ?? 0) >= 2;

/** Interpolates between stones, and runs on metre for metre past the first and the last. */
function convert(from: number[], to: number[], value: number): number {
  const before = lastBelow(from, value);
  const pastM = value - from[before]!;
  if (pastM < 0 || before === from.length - 1) return to[before]! + pastM;
  return to[before]! + (pastM / (from[before + 1]! - from[before]!)) * (to[before + 1]! - to[before]!);
}

/** The stones' `alongM` run in the UP direction, which is against the polyline's own if it `isReversed`. */
function calibrated(polyline: Polyline, stones: Stone[], isReversed = false): DrawableLine {
  const { lengthM } = polyline;
  const alongs = stones.map(({ alongM }) => alongM);
  const chainages = stones.map(({ chainageM }) => chainageM);
  const turned = (alongM: number): number => (isReversed ? lengthM - alongM : alongM);
  // Adding 0 turns -0 into 0.
  const chainageAt = (alongM: number): number => Math.round(convert(alongs, chainages, alongM)) + 0;
  return {
    points: isReversed ? [...polyline.points].reverse() : polyline.points,
    startM: chainageAt(0),
    endM: chainageAt(lengthM),
    snap(point) {
      const projection = polyline.project(point, OFF_ROAD_M);
      if (!projection) return undefined;
      const { offsetM, edgeLengthM, bearing } = projection;
      const alongM = turned(projection.alongM);
      return {
        chainageM: chainageAt(alongM),
        alongM,
        offsetM,
        edgeLengthM,
        bearing: isReversed ? bearing + (bearing > 0 ? -180 : 180) : bearing,
        isAtEnd: alongM <= 0 || alongM >= lengthM,
      };
    },
    pointAt: (chainageM) => polyline.pointAt(turned(convert(chainages, alongs, chainageM))),
    stretchesNear: (point, withinM, detailM) =>
      polyline.stretchesNear(point, withinM, detailM).map(({ points, fromM, toM }) => {
        const ends = [chainageAt(turned(fromM)), chainageAt(turned(toM))];
        return { points, fromM: Math.min(...ends), toM: Math.max(...ends) };
      }),
  };
}

const placesOf = ({ interchanges, plazas }: Geometry): Place[] =>
  inRoadOrder([...interchanges, ...plazas]).map(({ lat, lng, chainageKm }) => ({
    lat,
    lng,
    chainageM: toMetres(chainageKm),
  }));

/** Undefined when the line has no length, doubles back, or does not pass the road's places in their order. */
export function fitToPlaces(polyline: Polyline, road: Geometry): DrawableLine | undefined {
  if (polyline.lengthM === 0 || findDoublingBack(polyline)) return undefined;
  const found: Stone[] = [];
  let rises = 0;
  for (const place of placesOf(road)) {
    const alongM = polyline.project(place, OFF_ROAD_M)?.alongM;
    const last = found[found.length - 1];
    if (alongM === undefined || (last?.chainageM === place.chainageM && last.alongM === alongM)) continue;
    if (last) rises += Math.sign(alongM - last.alongM);
    found.push({ alongM, chainageM: place.chainageM });
  }
  const isReversed = rises < 0;
  if (isReversed) for (const stone of found) stone.alongM = polyline.lengthM - stone.alongM;
  const stones = stonesThatAgree(found);
  const isOrdered = stones.length > 0 && stones.length * 2 >= found.length;
  return isOrdered ? calibrated(polyline, stones, isReversed) : undefined;
}

function fitBundled(points: LatLng[], road: Geometry): DrawableLine | undefined {
  const polyline = createPolyline(points);
  const near = road.interchanges.filter((place) => polyline.project(place, BUNDLED_LINE_TOLERANCE_M));
  return near.length * 2 > road.interchanges.length ? fitToPlaces(polyline, road) : undefined;
}

function joinPlaces(road: Geometry): DrawableLine {
  const places = placesThatAgree(placesOf(road));
  const points = places.map(({ lat, lng }) => ({ lat, lng }));
  const polyline = createPolyline(points.length > 1 ? points : [...points, ...points]);
  return calibrated(
    polyline,
    places.map(({ chainageM }, index) => ({ alongM: polyline.alongM[index]!, chainageM })),
  );
}

/**
 * The line is the road's own; else the bundled one, if it is the same road; else its places joined.
 * Chainage along it agrees with the stated km of every interchange and plaza whose coordinates bear that km out.
 */
export function createRoadLine(road: Geometry, bundledLine?: readonly LatLng[]): DrawableLine {
  return (
    (isLine(road.line) && fitToPlaces(createPolyline(road.line), road)) ||
    (isLine(bundledLine) && fitBundled(bundledLine, road)) ||
    joinPlaces(road)
  );
}
