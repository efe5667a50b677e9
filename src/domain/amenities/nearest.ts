import type { Direction, LatLng } from '../../../contract/fields';
import type { Amenity, AmenityCategory } from '../../../contract/reference';
import { metresAhead, toMetres } from '../road/chainage';
import { metresBetween } from '../road/polyline';

/** Distances are straight lines from the user, or km along the road from an interchange. */
export type Origin = { point: LatLng } | { chainageM: number };

export function metresTo(amenity: Amenity, origin: Origin): number {
  if ('point' in origin) return metresBetween(origin.point, amenity);
  return Math.abs(toMetres(amenity.chainageKm) - origin.chainageM);
}

export function nearestFirst(
  amenities: readonly Amenity[],
  origin: Origin,
  category?: AmenityCategory,
): Amenity[] {
  const matches = category ? amenities.filter((amenity) => amenity.category === category) : amenities;
  // Each key holds a distance in centimetres above its index, so that a typed array sorts them with no comparer.
  const count = matches.length;
  const keys = new Float64Array(
    matches.map((amenity, index) => Math.round(metresTo(amenity, origin) * 100) * count + index),
  );
  return Array.from(keys.sort(), (key) => matches[key % count]!);
}

/** The direction of the traffic that passes its door; undefined when both do. */
export function servedDirection({ side }: Amenity): Direction | undefined {
  if (side === 'BOTH') return undefined;
  return side === 'LHS' ? 'UP' : 'DOWN';
}

export const isAhead = (amenity: Amenity, chainageM: number, direction: Direction): boolean =>
  metresAhead(chainageM, toMetres(amenity.chainageKm), direction) >= 0;
