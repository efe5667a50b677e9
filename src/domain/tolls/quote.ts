import type { Interchange, Plaza, VehicleClass } from '../../../contract/reference';
import { inRoadOrder, opposite, toMetres } from '../road/chainage';
import { journeyBetween, liesOn, type Journey, type Route } from '../road/journey';
import {
  chargesByPair,
  chargingPlazas,
  pairRateInForce,
  pairRatesBetween,
  plazaRates,
  rateInForce,
  type Tariff,
} from './tariff';

export const TRIP_TYPES = ['single', 'return', 'monthly'] as const;
export type TripType = (typeof TRIP_TYPES)[number];

/** Plazas are charged along `journey`, and an entry–exit fare from `entry` to `exit`. */
export interface TollQuestion extends Route {
  vehicleClass: VehicleClass;
  /** The calendar date in India. */
  date: string;
}

type Column = 'single' | 'returnTrip' | 'monthly';

interface Charge {
  column: Column;
  /** Set where a round trip pays this in one direction only. */
  onlyOn?: 'wayOut' | 'wayBack';
}

interface PlazaCharge extends Charge {
  kind: 'plaza';
  paidAt: Plaza;
  /** The one-way plaza on the way back that this fare also pays for. */
  pairedWith?: Plaza;
}

/** The whole fare from an entry, due at the exit. */
interface PairCharge extends Charge {
  kind: 'pair';
  entry: Interchange;
  paidAt: Interchange;
}

export type TollLine = (PlazaCharge | PairCharge) & {
  /** Whole rupees. Undefined when there is no rate in force. */
  fare?: number;
  effectiveFrom?: string;
};

export interface TollQuote {
  /** In travel order. */
  lines: TollLine[];
  /** Undefined unless every line has a fare. */
  total?: number;
  /** A monthly pass was asked about, and the trip's fare has none. There are then no lines and no total. */
  hasNoPass?: true;
}

const isOneWay = ({ direction }: Plaza): boolean => direction === 'UP' || direction === 'DOWN';

function plazaCharges(plazas: readonly Plaza[], journey: Journey, tripType: TripType): PlazaCharge[] {
  const passed = inRoadOrder(plazas.filter((plaza) => liesOn(journey, toMetres(plaza.chainageKm))));
  const outbound = passed.filter((plaza) => plaza.direction === journey.direction);
  const inbound = passed.filter((plaza) => plaza.direction === opposite(journey.direction));
  const bothWays = tripType === 'monthly' ? 'monthly' : 'returnTrip';
  const oneWay = tripType === 'monthly' ? 'monthly' : 'single';

  const charges = passed.flatMap((plaza): PlazaCharge[] => {
    const at = { kind: 'plaza', paidAt: plaza } as const;
    if (tripType === 'single') return inbound.includes(plaza) ? [] : [{ ...at, column: 'single' }];
    if (!isOneWay(plaza)) return [{ ...at, column: bothWays }];
    if (inbound.includes(plaza)) {
      return outbound[inbound.indexOf(plaza)] ? [] : [{ ...at, column: oneWay, onlyOn: 'wayBack' }];
    }
    const pairedWith = inbound[outbound.indexOf(plaza)];
    return [
      pairedWith ? { ...at, column: bothWays, pairedWith } : { ...at, column: oneWay, onlyOn: 'wayOut' },
    ];
  });
  return journey.direction === 'UP' ? charges : charges.reverse();
}

/** Undefined where a pass is asked for and there is none. */
function pairCharges(tariff: Tariff, question: TollQuestion, tripType: TripType): PairCharge[] | undefined {
  if (!chargesByPair(tariff)) return [];
  const { entry, exit } = question;
  const out: PairCharge = { kind: 'pair', entry, paidAt: exit, column: 'single' };
  if (tripType === 'single') return [out];

  const column = tripType === 'monthly' ? 'monthly' : 'returnTrip';
  const rate = pairRateInForce(tariff, entry.id, exit.id, question);
  if (!rate || rate[column] !== undefined) return [{ ...out, column }];
  if (tripType === 'monthly') return undefined;
  return [
    { ...out, onlyOn: 'wayOut' },
    { ...out, entry: exit, paidAt: entry, onlyOn: 'wayBack' },
  ];
}

function priced(tariff: Tariff, question: TollQuestion, charge: PlazaCharge | PairCharge): TollLine {
  const rate =
    charge.kind === 'pair'
      ? pairRateInForce(tariff, charge.entry.id, charge.paidAt.id, question)
      : rateInForce(plazaRates(tariff, charge.paidAt.id, question.vehicleClass), question.date);
  const fare = rate?.[charge.column];
  return { ...charge, fare: fare && Math.round(fare), effectiveFrom: rate?.effectiveFrom };
}

/** The one quote for a road that charges at plazas, by entry and exit, or both. */
export function quoteToll(tariff: Tariff, question: TollQuestion, tripType: TripType): TollQuote {
  const byPair = pairCharges(tariff, question, tripType);
  if (!byPair) return { lines: [], hasNoPass: true };
  const lines = [...plazaCharges(chargingPlazas(tariff), question.journey, tripType), ...byPair].map(
    (charge) => priced(tariff, question, charge),
  );
  const isComplete = lines.every((line) => line.fare !== undefined);
  return { lines, total: isComplete ? lines.reduce((sum, line) => sum + line.fare!, 0) : undefined };
}

/**
 * What a vehicle at `atM` has still to pay if it leaves at `exit`, be that the planned one or any other: the plazas
 * between the two, and the whole fare from its entry. Until it has joined the road, it is at its entry.
 */
export function tollLeft(tariff: Tariff, trip: Omit<TollQuestion, 'journey'>, atM: number): TollQuote {
  const exitM = toMetres(trip.exit.chainageKm);
  const journey = journeyBetween(atM, exitM);
  // At the exit itself nothing is left to give a direction, which a one-way plaza there needs.
  if (atM === exitM) journey.direction = journeyBetween(toMetres(trip.entry.chainageKm), exitM).direction;
  return quoteToll(tariff, { ...trip, journey }, 'single');
}

/** The day since which every fare of the quote has applied. */
export function appliesFrom({ lines }: TollQuote): string | undefined {
  return lines
    .flatMap((line) => line.effectiveFrom ?? [])
    .sort()
    .pop();
}

/** The first later day on which rates already published give another total. */
export function nextTollChange(
  tariff: Tariff,
  question: TollQuestion,
  tripType: TripType,
): { date: string; total: number } | undefined {
  const { entry, exit, journey, vehicleClass } = question;
  const { own, reverse } = pairRatesBetween(tariff, entry.id, exit.id, vehicleClass);
  const atPlazas = plazaCharges(chargingPlazas(tariff), journey, tripType).flatMap(({ paidAt }) =>
    plazaRates(tariff, paidAt.id, vehicleClass),
  );
  const laterDates = [...own, ...reverse, ...atPlazas]
    .map((rate) => rate.effectiveFrom)
    .filter((date) => date > question.date);
  const today = quoteToll(tariff, question, tripType);
  for (const date of [...new Set(laterDates)].sort()) {
    const { total } = quoteToll(tariff, { ...question, date }, tripType);
    if (total !== undefined && total !== today.total) return { date, total };
  }
  return undefined;
}
