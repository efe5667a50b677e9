import type { Direction } from '../../../contract/fields';

/** Chainage is compared and subtracted in whole metres, where floating point cannot blur a boundary. */
export const toMetres = (km: number): number => Math.round(km * 1000);

export const toKm = (metres: number): number => Math.round(metres) / 1000;

export const opposite = (direction: Direction): Direction => (direction === 'UP' ? 'DOWN' : 'UP');

/** How far `targetM` lies ahead of a vehicle at `fromM`; negative when it is behind. */
export function metresAhead(fromM: number, targetM: number, direction: Direction): number {
  return direction === 'UP' ? targetM - fromM : fromM - targetM;
}

export function inRoadOrder<T extends { chainageKm: number }>(places: readonly T[]): T[] {
  return [...places].sort((a, b) => a.chainageKm - b.chainageKm);
}
