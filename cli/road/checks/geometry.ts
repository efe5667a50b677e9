import type { LatLng } from '../../../contract/fields';
import type { Reference } from '../../../contract/reference';
import { inRoadOrder, toKm, toMetres } from '../../../src/domain/road/chainage';
import { findDoublingBack } from '../../../src/domain/road/doublingBack';
import { createPolyline, metresBetween, type Polyline } from '../../../src/domain/road/polyline';
import { createRoadLine, fitToPlaces, OFF_ROAD_M, type RoadLine } from '../../../src/domain/road/roadLine';
import { canReach, isSwapped } from '../../../src/domain/road/trustedPlaces';
import { MAX_KM } from '../cells/numbers';
import { doublesBack } from '../line/splitAtTurns';
import { inKm } from '../words';
import { error, neighbours, warning, type Finding } from './finding';

type Place = LatLng & { name: string; chainageKm: number };

const LOOSE_FIT_M = 500;
/** A recorded drive is a little longer than the road. */
const DETOUR_SHARE = 1.01;
/** A town's hospital is worth listing a few km from the road. */
export const AMENITY_REACH_M = 10_000;

const withMetres = (place: Place): Place & { chainageM: number } => ({
  ...place,
  chainageM: toMetres(place.chainageKm),
});

function checkOffset(row: Place, line: Polyline, warnOverM: number, failOverM: number): Finding[] {
  const { offsetM } = line.project(row, Infinity)!;
  if (offsetM <= warnOverM) return [];
  const report = offsetM > failOverM ? error : warning;
  return [report(`${row.name} is ${inKm(offsetM)} from the road's line.`, { row, field: 'lat' })];
}

function checkSpacing(places: Place[]): Finding[] {
  return neighbours(places)
    .filter(([before, row]) => !canReach(withMetres(before), withMetres(row)))
    .map(([before, row]) =>
      warning(
        `${before.name} and ${row.name} are ${inKm(toMetres(row.chainageKm - before.chainageKm))} apart by their km, but ${inKm(metresBetween(before, row))} by their coordinates.`,
        { row, field: 'chainageKm' },
      ),
    );
}

/** The app spreads such a detour over the whole stretch, so every km along it would be out. */
function checkDetours(places: Place[], line: RoadLine): Finding[] {
  return neighbours(places).flatMap(([before, row]) => {
    const byKmM = toMetres(row.chainageKm - before.chainageKm);
    const byLineM = line.snap(row)!.alongM - line.snap(before)!.alongM;
    if (byLineM <= byKmM * DETOUR_SHARE + LOOSE_FIT_M || !canReach(withMetres(before), withMetres(row)))
      return [];
    return warning(
      `${before.name} and ${row.name} are ${inKm(byKmM)} apart by their km, but ${inKm(byLineM)} along the line. Look for a stray point, or a stop in a recorded drive.`,
      { row, field: 'chainageKm' },
    );
  });
}

/** The app measures km without such a place, so its pin and its km disagree there. */
function checkKm(row: Place, line: RoadLine): Finding[] {
  const chainageM = line.snap(row)?.chainageM;
  if (chainageM === undefined || Math.abs(chainageM - toMetres(row.chainageKm)) <= OFF_ROAD_M) return [];
  const message = `${row.name} is given as km ${row.chainageKm}, but its coordinates are at km ${toKm(chainageM).toFixed(1)}.`;
  return [warning(message, { row, field: 'chainageKm' })];
}

/** Why the app would not use the line at all. */
function lineFault(line: Polyline): string | undefined {
  const swapped = line.points.findIndex(isSwapped);
  if (swapped >= 0) return `The line has latitude and longitude swapped at point ${swapped + 1}.`;
  if (line.lengthM === 0) return 'The line has no length: all its points are at one place.';
  if (line.lengthM > MAX_KM * 1000)
    return `The line is ${inKm(line.lengthM)} long, which no road is. Look for points that are out of place.`;
  const doubling = findDoublingBack(line);
  return doubling && `${doublesBack(line, doubling)}. Import its file again, which keeps one carriageway.`;
}

function checkAlongLine(road: Reference, points: LatLng[], onRoad: Place[], amenities: Place[]): Finding[] {
  const line = createPolyline(points);
  const about = { row: points, field: 'line' };
  const fault = lineFault(line);
  if (fault) return [error(fault, about)];
  const fitted = fitToPlaces(line, road);
  if (!fitted) {
    const isNear = onRoad.some((place) => line.project(place, OFF_ROAD_M));
    const how = isNear
      ? 'does not pass the interchanges and plazas in the order of their km'
      : 'passes no interchange or plaza, so it is not this road';
    return [error(`The line ${how}.`, about)];
  }
  // One that is off the line has its own error, and casts no doubt on its neighbours.
  const onLine = onRoad.filter((place) => fitted.snap(place));
  return [
    ...checkSpacing(onLine),
    ...checkDetours(onLine, fitted),
    ...onRoad.flatMap((place) => checkOffset(place, line, LOOSE_FIT_M, OFF_ROAD_M)),
    ...amenities.flatMap((amenity) => checkOffset(amenity, line, AMENITY_REACH_M, Infinity)),
    ...[...onRoad, ...amenities].flatMap((place) => checkKm(place, fitted)),
  ];
}

function checkWithoutLine(road: Reference, onRoad: Place[], amenities: Place[]): Finding[] {
  const joined = createPolyline(createRoadLine(road).points);
  return [
    warning('There is no line, so the app joins the places with straight lines, and km on bends is rough.'),
    ...checkSpacing(onRoad),
    ...amenities.flatMap((amenity) => checkOffset(amenity, joined, AMENITY_REACH_M, Infinity)),
  ];
}

export function checkGeometry(road: Reference): Finding[] {
  const { interchanges, plazas, line } = road;
  const onRoad = inRoadOrder([...interchanges, ...plazas].filter((place) => !isSwapped(place)));
  const amenities = road.amenities.filter((amenity) => !isSwapped(amenity));
  return [
    ...[...interchanges, ...plazas, ...road.amenities].filter(isSwapped).map((row) =>
      error(`${row.name} is at latitude ${row.lat}, longitude ${row.lng}: the two are swapped.`, {
        row,
        field: 'lat',
      }),
    ),
    ...(line && line.length >= 2
      ? checkAlongLine(road, line, onRoad, amenities)
      : checkWithoutLine(road, onRoad, amenities)),
  ];
}
