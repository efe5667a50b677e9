import type { LatLng } from '../../../contract/fields';
import { InputError } from '../importLog';
import { grouped } from '../words';

/** One line of a file, of two points or more. */
export type Piece = LatLng[];

/** More than a file within its limit holds, at any useful precision. */
export const MAX_POINTS = 250_000;

export const tooManyPoints = (): InputError =>
  new InputError(`The line has over ${grouped(MAX_POINTS)} points. Simplify it first.`);

/** Seven decimals, as OpenStreetMap keeps, which is 1 cm. */
export const rounded = ({ lat, lng }: LatLng): LatLng => ({
  lat: Math.round(lat * 1e7) / 1e7,
  lng: Math.round(lng * 1e7) / 1e7,
});

export const isSamePoint = (a: LatLng, b: LatLng | undefined): boolean => a.lat === b?.lat && a.lng === b.lng;

export const withoutRepeats = (points: LatLng[]): LatLng[] =>
  points.filter((point, index) => !isSamePoint(point, points[index - 1]));

/** As it can be pasted into a map's search box. */
export const describePoint = ({ lat, lng }: LatLng): string => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

/** 1 when the step from `c` to `d` goes the way of that from `a` to `b`, and -1 when it goes straight back. */
export function straightness(a: LatLng, b: LatLng, c: LatLng, d: LatLng): number {
  const narrowing = Math.cos((b.lat * Math.PI) / 180);
  const heading = (from: LatLng, to: LatLng): number =>
    Math.atan2((to.lng - from.lng) * narrowing, to.lat - from.lat);
  return Math.cos(heading(c, d) - heading(a, b));
}
