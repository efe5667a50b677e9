import type { Interchange, Reference } from '../../../contract/reference';
import { metresAhead, toMetres } from '../road/chainage';
import { stretchBetween, travelMinutes } from '../road/segments';
import { tollLeft } from '../tolls/quote';
import { chargesByPair, type Tariff } from '../tolls/tariff';
import { lookerAlongRoad, type Travel } from './alongRoad';
import type { Drive } from './drive';

/** Nearer than this, a vehicle may be on the ramp. */
const MISSED_BY_M = 300;
/** A queue stands at the booth, and GPS puts some of it past. */
const PAID_PAST_M = 50;

export type DriveRoad = Tariff & Pick<Reference, 'interchanges' | 'segments'>;

export interface ExitAhead {
  place: Interchange;
  /** It stands in for the chosen exit, which is behind. */
  isInstead: boolean;
  /** These two are absent while the vehicle is not on the road. */
  aheadM?: number;
  minutes?: number;
  /** What an entry–exit road charges there. */
  fare?: number;
}

export interface PlazaAhead {
  place: Pick<Interchange, 'id' | 'name' | 'nameHi'>;
  atM: number;
  fare?: number;
}

export interface WayOut {
  exit?: ExitAhead;
  hasMissedExit: boolean;
  /** Those that will charge, in travel order. With no exit, to the road's end. */
  plazas: PlazaAhead[];
  /** What is still to pay. Absent with no exit, and where a fare is not known. */
  toll?: number;
}

const interchangesAhead = lookerAlongRoad<Interchange>();

export const interchangeOf = (road: Pick<DriveRoad, 'interchanges'>, id?: string): Interchange | undefined =>
  road.interchanges.find((place) => place.id === id);

function tollsTo(
  road: DriveRoad,
  drive: Drive,
  exit: Interchange,
  fromM: number,
  date: string,
): Pick<WayOut, 'plazas' | 'toll'> & Pick<ExitAhead, 'fare'> {
  const entry = interchangeOf(road, drive.entryId);
  const trip = { entry: entry ?? exit, exit, vehicleClass: drive.vehicleClass, date };
  const { lines, total } = tollLeft(road, trip, fromM);
  return {
    plazas: lines.flatMap(({ kind, paidAt, fare }) =>
      kind === 'plaza' ? { place: paidAt, atM: toMetres(paidAt.chainageKm), fare } : [],
    ),
    toll: entry || !chargesByPair(road) ? total : undefined,
    fare: entry && lines.find(({ kind }) => kind === 'pair')?.fare,
  };
}

/** Where the vehicle will leave the road and what it pays on the way. Until it has joined, it is at its entry. */
export function wayOut(road: DriveRoad, drive: Drive, at: Partial<Travel>, date: string): WayOut {
  const { atM, direction } = at;
  const travel = atM !== undefined && direction ? { atM, direction } : undefined;
  const chosen = interchangeOf(road, drive.exitId);
  const hasMissedExit =
    !!chosen &&
    !!travel &&
    metresAhead(travel.atM, toMetres(chosen.chainageKm), travel.direction) < -MISSED_BY_M;
  const place = hasMissedExit ? interchangesAhead(road.interchanges, travel).next().value?.item : chosen;

  if (!place) {
    const last = travel && [...interchangesAhead(road.interchanges, travel)].pop();
    return { hasMissedExit, plazas: last ? tollsTo(road, drive, last.item, travel.atM, date).plazas : [] };
  }

  const exitM = toMetres(place.chainageKm);
  const exit = { place, isInstead: hasMissedExit };
  if (atM === undefined) {
    const entry = interchangeOf(road, drive.entryId);
    const tolls =
      entry && !drive.hasJoined ? tollsTo(road, drive, place, toMetres(entry.chainageKm), date) : undefined;
    return { exit, hasMissedExit, plazas: tolls?.plazas ?? [], toll: tolls?.toll };
  }

  const way = direction ?? (exitM > atM ? 'UP' : 'DOWN');
  const aheadM = Math.max(metresAhead(atM, exitM, way), 0);
  const fromM = exitM - (way === 'UP' ? 1 : -1) * (aheadM + PAID_PAST_M);
  const { fare, ...tolls } = tollsTo(road, drive, place, fromM, date);
  const minutes = aheadM === 0 ? 0 : travelMinutes(road.segments, stretchBetween(atM, exitM));
  return { exit: { ...exit, aheadM, minutes, fare }, hasMissedExit, ...tolls };
}
