import type { Direction } from '../../../contract/fields';
import type { Interchange } from '../../../contract/reference';
import { toMetres } from './chainage';
import { stretchBetween, type Stretch } from './segments';

export interface Journey extends Stretch {
  fromM: number;
  toM: number;
  direction: Direction;
  distanceM: number;
}

export function journeyBetween(fromM: number, toM: number): Journey {
  const direction = toM >= fromM ? 'UP' : 'DOWN';
  return { ...stretchBetween(fromM, toM), fromM, toM, direction, distanceM: Math.abs(toM - fromM) };
}

/** Ends included, so a plaza exactly at the entry or the exit is charged. */
export const liesOn = ({ lowM, highM }: Stretch, chainageM: number): boolean =>
  lowM <= chainageM && chainageM <= highM;

export interface Route {
  entry: Interchange;
  exit: Interchange;
  journey: Journey;
}

export type RouteChoice = ({ state: 'ready' } & Route) | { state: 'incomplete' | 'samePoint' };

export function chooseRoute(
  interchanges: readonly Interchange[],
  { entryId, exitId }: { entryId?: string; exitId?: string },
): RouteChoice {
  const entry = interchanges.find(({ id }) => id === entryId);
  const exit = interchanges.find(({ id }) => id === exitId);
  if (!entry || !exit) return { state: 'incomplete' };
  const journey = journeyBetween(toMetres(entry.chainageKm), toMetres(exit.chainageKm));
  return journey.distanceM === 0 ? { state: 'samePoint' } : { state: 'ready', entry, exit, journey };
}
