import type { LatLng } from '../../../contract/fields';

// No 0, O, 1, I or L, which are misread on a small screen.
const LETTERS = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const LENGTH = 4;

/**
 * Ties an SMS to the report that follows it. It is worked out from the report's coordinates, which are its own
 * to the sixth decimal, so a backend needs no further field to show it.
 */
export function shortCodeOf({ lat, lng }: LatLng): string {
  const lastDigits = (degrees: number): number => Math.abs(Math.round(degrees * 1e6)) % 961;
  const number = lastDigits(lat) * 961 + lastDigits(lng);
  return [...number.toString(LETTERS.length).padStart(LENGTH, '0')]
    .map((digit) => LETTERS[parseInt(digit, LETTERS.length)])
    .join('');
}
