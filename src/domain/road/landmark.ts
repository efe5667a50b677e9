import type { Direction } from '../../../contract/fields';
import type { Interchange } from '../../../contract/reference';
import { inRoadOrder, toMetres } from './chainage';

const AT_INTERCHANGE_M = 100;

export type Landmark =
  | { relation: 'at' | 'after' | 'before' | 'from'; place: Interchange; distanceM: number }
  | { relation: 'between'; place: Interchange; other: Interchange };

export function interchangesAround(
  interchanges: readonly Interchange[],
  chainageM: number,
): { below?: Interchange; above?: Interchange } {
  const ordered = inRoadOrder(interchanges);
  return {
    below: ordered.filter((place) => toMetres(place.chainageKm) <= chainageM).pop(),
    above: ordered.find((place) => toMetres(place.chainageKm) > chainageM),
  };
}

/** How a driver would place themselves: by the interchange last passed, where the direction is known. */
export function landmarkFor(
  interchanges: readonly Interchange[],
  chainageM: number,
  direction: Direction | undefined,
): Landmark {
  const distanceTo = (place: Interchange): number => Math.abs(toMetres(place.chainageKm) - chainageM);
  const { below, above } = interchangesAround(interchanges, chainageM);

  const here = [below, above].find((place) => place && distanceTo(place) < AT_INTERCHANGE_M);
  if (here) return { relation: 'at', place: here, distanceM: distanceTo(here) };
  if (!direction && below && above) return { relation: 'between', place: below, other: above };

  const passed = direction && (direction === 'UP' ? below : above);
  const place = (passed ?? below ?? above)!;
  const relation = passed ? 'after' : direction ? 'before' : 'from';
  return { relation, place, distanceM: distanceTo(place) };
}
