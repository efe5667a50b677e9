import type { Plaza, Reference, VehicleClass } from '../../../contract/reference';
import { inRoadOrder, opposite, toMetres } from '../road/chainage';
import { liesOn, type Journey } from '../road/journey';
import { rateInForce, ratesOf } from './rates';

export const TRIP_TYPES = ['single', 'return', 'monthly'] as const;
export type TripType = (typeof TRIP_TYPES)[number];

export type Tariff = Pick<Reference, 'plazas' | 'rates'>;

export interface TollQuestion {
  journey: Journey;
  vehicleClass: VehicleClass;
  /** The calendar date in India. */
  date: string;
}

interface Charge {
  plaza: Plaza;
  column: 'single' | 'returnTrip' | 'monthly';
  /** The one-way plaza on the way back that this fare also pays for. */
  pairedWith?: Plaza;
  /** Set where a round trip passes this plaza once, and it has no partner. */
  onlyOn?: 'wayOut' | 'wayBack';
}

export interface TollLine extends Charge {
  /** Whole rupees. Undefined when the plaza has no rate in force. */
  fare?: number;
  effectiveFrom?: string;
}

export interface TollQuote {
  /** In travel order. */
  lines: TollLine[];
  /** Undefined unless every line has a fare. */
  total?: number;
}

const isOneWay = ({ direction }: Plaza): boolean => direction === 'UP' || direction === 'DOWN';

function chargesOn(plazas: readonly Plaza[], journey: Journey, tripType: TripType): Charge[] {
  const passed = inRoadOrder(plazas.filter((plaza) => liesOn(journey, toMetres(plaza.chainageKm))));
  const outbound = passed.filter((plaza) => plaza.direction === journey.direction);
  const inbound = passed.filter((plaza) => plaza.direction === opposite(journey.direction));
  const bothWays = tripType === 'monthly' ? 'monthly' : 'returnTrip';
  const oneWay = tripType === 'monthly' ? 'monthly' : 'single';

  const charges = passed.flatMap((plaza): Charge[] => {
    if (tripType === 'single') return inbound.includes(plaza) ? [] : [{ plaza, column: 'single' }];
    if (!isOneWay(plaza)) return [{ plaza, column: bothWays }];
    if (inbound.includes(plaza)) {
      return outbound[inbound.indexOf(plaza)] ? [] : [{ plaza, column: oneWay, onlyOn: 'wayBack' }];
    }
    const pairedWith = inbound[outbound.indexOf(plaza)];
    return [
      pairedWith ? { plaza, column: bothWays, pairedWith } : { plaza, column: oneWay, onlyOn: 'wayOut' },
    ];
  });
  return journey.direction === 'UP' ? charges : charges.reverse();
}

export function quoteToll(tariff: Tariff, question: TollQuestion, tripType: TripType): TollQuote {
  const lines = chargesOn(tariff.plazas, question.journey, tripType).map((charge): TollLine => {
    const rate = rateInForce(ratesOf(tariff.rates, charge.plaza.id, question.vehicleClass), question.date);
    return { ...charge, fare: rate && Math.round(rate[charge.column]), effectiveFrom: rate?.effectiveFrom };
  });
  const isComplete = lines.every((line) => line.fare !== undefined);
  return { lines, total: isComplete ? lines.reduce((sum, line) => sum + line.fare!, 0) : undefined };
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
  const today = quoteToll(tariff, question, tripType);
  const laterDates = today.lines
    .flatMap((line) => ratesOf(tariff.rates, line.plaza.id, question.vehicleClass))
    .map((rate) => rate.effectiveFrom)
    .filter((date) => date > question.date);
  for (const date of [...new Set(laterDates)].sort()) {
    const { total } = quoteToll(tariff, { ...question, date }, tripType);
    if (total !== undefined && total !== today.total) return { date, total };
  }
  return undefined;
}
