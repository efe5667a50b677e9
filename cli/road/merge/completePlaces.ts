import type { LatLng } from '../../../contract/fields';
import type { Plaza, Reference } from '../../../contract/reference';
import { toKm, toMetres } from '../../../src/domain/road/chainage';
import { createPolyline, metresBetween, type Polyline } from '../../../src/domain/road/polyline';
import { fitToPlaces, OFF_ROAD_M, type RoadLine } from '../../../src/domain/road/roadLine';
import { isSwapped } from '../../../src/domain/road/trustedPlaces';
import { AMENITY_REACH_M } from '../checks/geometry';
import type { ImportLog } from '../importLog';
import { rounded } from '../line/piece';
import type { SheetRow } from '../sheets/readRow';
import { inKm } from '../words';

export type PlaceList = 'interchanges' | 'plazas' | 'amenities';
export type PlaceRows = Record<PlaceList, SheetRow[]>;

type Position = Pick<Plaza, 'chainageKm' | 'lat' | 'lng'>;

/** A line is often drawn to just short of the last interchange. */
const PAST_END_M = 100;
/** A stored figure this close to the line's is the same figure, worked out from other neighbours. */
const SAME_PLACE_M = 1;

const isWhole = (place: Partial<Position>): place is Position =>
  place.chainageKm !== undefined && place.lat !== undefined && place.lng !== undefined;

/** A sheet with no column for the other half keeps the stored one, while the half that it gives stays the same. */
function withStoredHalf({ values }: SheetRow, stored: Position | undefined): Partial<Position> {
  const { chainageKm, lat, lng } = values as Partial<Position>;
  const isKept =
    'lat' in values
      ? !('chainageKm' in values) && stored?.lat === lat && stored?.lng === lng
      : stored?.chainageKm === chainageKm;
  return isKept && stored
    ? { chainageKm: stored.chainageKm, lat: stored.lat, lng: stored.lng }
    : { chainageKm, lat, lng };
}

function pointAtKm(chainageKm: number, line: RoadLine): LatLng | string {
  const chainageM = toMetres(chainageKm);
  if (chainageM >= line.startM - PAST_END_M && chainageM <= line.endM + PAST_END_M)
    return rounded(line.pointAt(chainageM));
  return `Km ${chainageKm} is not on the line, which runs from km ${toKm(line.startM)} to km ${toKm(line.endM)}. Correct it, or give the coordinates.`;
}

function kmOfPoint(point: LatLng, polyline: Polyline, line: RoadLine): number | string {
  if (isSwapped(point)) return 'The latitude and longitude are swapped.';
  const { alongM, offsetM } = polyline.project(point, Infinity)!;
  if (offsetM <= AMENITY_REACH_M) return toKm(line.snap(polyline.pointAt(alongM))!.chainageM);
  return `This is ${inKm(offsetM)} from the line, too far to take its km from it. Correct it, or give the km.`;
}

/** Works out the missing half of a position, or says why it cannot. */
function completer(
  points: LatLng[] | undefined,
  stones: Position[],
): (place: Partial<Position>, stored?: Position) => Position | string {
  const polyline = points && points.length >= 2 ? createPolyline(points) : undefined;
  const onLine = stones.filter((stone) => polyline?.project(stone, OFF_ROAD_M));
  const line =
    polyline &&
    new Set(onLine.map(({ chainageKm }) => chainageKm)).size >= 2 &&
    fitToPlaces(polyline, { interchanges: [], plazas: onLine as Plaza[] });
  return ({ chainageKm, lat, lng }, stored) => {
    if ((lat === undefined) !== (lng === undefined))
      return 'Give both the latitude and the longitude, or neither.';
    if (chainageKm === undefined && lat === undefined) return 'Give its km, its coordinates, or both.';
    const lacking = chainageKm === undefined ? 'km' : 'coordinates';
    if (!polyline)
      return `This has no ${lacking}, and the road has no line to give it. Import the line too, or fill in the ${lacking}.`;
    if (!line)
      return `This has no ${lacking}. The line can give it once two interchanges or plazas on the line, in order, have both km and coordinates.`;

    const found =
      chainageKm === undefined
        ? kmOfPoint({ lat: lat!, lng: lng! }, polyline, line)
        : pointAtKm(chainageKm, line);
    if (typeof found === 'string') return found;
    if (typeof found === 'number') {
      const isSame = stored && Math.abs(toMetres(stored.chainageKm - found)) <= SAME_PLACE_M;
      return { chainageKm: isSame ? stored.chainageKm : found, lat: lat!, lng: lng! };
    }
    const point = stored && metresBetween(stored, found) <= SAME_PLACE_M ? stored : found;
    return { chainageKm: chainageKm!, lat: point.lat, lng: point.lng };
  };
}

/** Gives each row, which has its id by now, both a km and coordinates. What it lacks is taken from the line. */
export function completePlaces(
  rows: PlaceRows,
  road: Reference,
  points: LatLng[] | undefined,
  log: ImportLog,
): PlaceRows {
  const read = (list: PlaceList): { row: SheetRow; stored?: Position; place: Partial<Position> }[] => {
    const byId = new Map<unknown, Position>(road[list].map((place) => [place.id, place]));
    return rows[list].map((row) => ({
      row,
      stored: byId.get(row.values.id),
      place: withStoredHalf(row, byId.get(row.values.id)),
    }));
  };
  const stones = (['interchanges', 'plazas'] as const).flatMap((list) =>
    rows[list].length > 0
      ? read(list)
          .map(({ place }) => place)
          .filter(isWhole)
      : road[list],
  );
  let complete: ReturnType<typeof completer> | undefined;
  const completed = (list: PlaceList): SheetRow[] =>
    read(list).map(({ row, stored, place }) => {
      const position = isWhole(place) ? place : (complete ??= completer(points, stones))(place, stored);
      if (typeof position !== 'string') return { ...row, values: { ...row.values, ...position } };
      log.errors.push({
        source: row.sourceOf(place.lat === undefined ? 'chainageKm' : 'lat'),
        message: position,
      });
      return row;
    });
  return {
    interchanges: completed('interchanges'),
    plazas: completed('plazas'),
    amenities: completed('amenities'),
  };
}
