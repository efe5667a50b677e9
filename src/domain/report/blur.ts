import CheapRuler from 'cheap-ruler';
import type { LatLng } from '../../../contract/fields';

/** Rounding can add 8 cm, which still keeps it within 5 m. */
const BLUR_M = 4.9;
export const COORDINATE_DECIMALS = 6;

/** From 0 to 1, evenly spread even for keys that are much alike. */
function drawFrom(text: string): number {
  let hash = 0;
  for (const character of text) {
    hash = Math.imul(hash ^ character.charCodeAt(0), 0x9e3779b1);
    hash ^= hash >>> 15;
  }
  return (Math.imul(hash, 0x85ebca6b) >>> 0) / 2 ** 32;
}

function shifted({ lat, lng }: LatLng, key: string, sign: 1 | -1): LatLng {
  const metres = sign * BLUR_M * Math.sqrt(drawFrom(`far ${key}`));
  const [x, y] = new CheapRuler(lat, 'meters').destination([lng, lat], metres, 360 * drawFrom(`way ${key}`));
  return { lat: Number(y.toFixed(COORDINATE_DECIMALS)), lng: Number(x.toFixed(COORDINATE_DECIMALS)) };
}

/**
 * Moves a point by up to 5 m, to one of about 6,000 places, so that a report can be told from any other at the
 * same km. The randomness is the report's key, so each attempt carries the same coordinates.
 */
export const blurred = (point: LatLng, key: string): LatLng => shifted(point, key, 1);

export const unblurred = (point: LatLng, key: string): LatLng => shifted(point, key, -1);
