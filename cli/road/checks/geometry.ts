import type { LatLng } from '../../../contract/fields';
import type { Reference } from '../../../contract/reference';
import { inRoadOrder, toMetres } from '../../../src/domain/road/chainage';
import { createPolyline, metresBetween, type Polyline } from '../../../src/domain/road/polyline';
import { OFF_ROAD_M } from '../../../src/domain/road/roadLine';
import { error, neighbours, warning, type Finding } from './finding';

type Place = LatLng & { name: string; chainageKm: number };

const LOOSE_FIT_M = 500;
/** A town's hospital is worth listing a few km from the road. */
const AMENITY_REACH_M = 10_000;
/** Km stones drift from the true distance after a realignment, by up to a km or two. */
const CHAINAGE_SLACK_M = 2_000;

// India's latitudes and longitudes do not overlap, which is what makes a swap certain.
const isInIndia = ({ lat, lng }: LatLng): boolean => lat >= 6 && lat <= 38 && lng >= 68 && lng <= 98;
const isSwapped = ({ lat, lng }: LatLng): boolean => isInIndia({ lat: lng, lng: lat });
const inKm = (metres: number): string => `${(metres / 1000).toFixed(1)} km`;

function checkOffset(row: Place, line: Polyline, warnOverM: number, failOverM: number): Finding[] {
  const { offsetM } = line.project(row, Infinity)!;
  if (offsetM <= warnOverM) return [];
  const report = offsetM > failOverM ? error : warning;
  return [report(`${row.name} is ${inKm(offsetM)} from the road's line.`, { row, field: 'lat' })];
}

/** No road between two places is shorter than the straight line, so one of their figures is wrong. */
function checkSpacing(places: Place[]): Finding[] {
  return neighbours(places).flatMap(([before, row]) => {
    const byRoadM = toMetres(row.chainageKm) - toMetres(before.chainageKm);
    const straightM = metresBetween(before, row);
    if (straightM <= byRoadM + CHAINAGE_SLACK_M) return [];
    return warning(
      `${before.name} and ${row.name} are ${inKm(byRoadM)} apart by their km, but ${inKm(straightM)} by their coordinates.`,
      { row, field: 'chainageKm' },
    );
  });
}

export function checkGeometry({ interchanges, plazas, amenities, line }: Reference): Finding[] {
  const findings = [...interchanges, ...plazas, ...amenities].filter(isSwapped).map((row) =>
    error(`${row.name} is at latitude ${row.lat}, longitude ${row.lng}: the two are swapped.`, {
      row,
      field: 'lat',
    }),
  );
  const onRoad = inRoadOrder([...interchanges, ...plazas].filter((place) => !isSwapped(place)));
  const spacing = checkSpacing(onRoad);

  if (line?.some(isSwapped)) {
    const message = `The line has latitude and longitude swapped at point ${line.findIndex(isSwapped) + 1}. GeoJSON puts longitude first.`;
    return [...findings, ...spacing, error(message, { row: line, field: 'line' })];
  }
  const hasLine = line !== undefined && line.length >= 2;
  const points = hasLine ? line : onRoad;
  if (points.length < 2) return findings;
  const polyline = createPolyline(points);
  return [
    ...findings,
    ...spacing,
    ...(hasLine
      ? onRoad.flatMap((place) => checkOffset(place, polyline, LOOSE_FIT_M, OFF_ROAD_M))
      : [
          warning(
            'There is no line, so the app joins the places with straight lines, and km on bends is rough.',
          ),
        ]),
    ...amenities
      .filter((amenity) => !isSwapped(amenity))
      .flatMap((amenity) => checkOffset(amenity, polyline, AMENITY_REACH_M, Infinity)),
  ];
}
