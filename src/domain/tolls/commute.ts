import type { Reference } from '../../../contract/reference';
import { journeyBetween } from '../road/journey';
import { quoteToll, type Tariff, type TollQuestion } from './quote';

export type CommuteFare = 'singles' | 'returns' | 'pass';

export interface CommuteAdvice {
  /** What a month costs each way of paying, cheapest first. On a tie, paying ahead comes last. */
  options: { fare: CommuteFare; cost: number }[];
  /** What the cheapest saves over the next. */
  saving: number;
  /** Round trips past the pass's cap, which cost return fares. */
  tripsPastCap: number;
  /** The round trip of the month from which the pass is cheapest, if there is one. */
  breakEvenTrip?: number;
  annual?: { price: number; crossingsPerTrip: number; roundTrips: number; costPerTrip: number };
}

type PassTerms = Pick<Reference, 'monthlyTripCap' | 'annualPass'>;

function annualTerms({ annualPass }: PassTerms, crossingsPerTrip: number): CommuteAdvice['annual'] {
  const roundTrips = annualPass && Math.floor(annualPass.crossings / crossingsPerTrip);
  if (!roundTrips) return undefined;
  const price = Math.round(annualPass.price);
  return { price, crossingsPerTrip, roundTrips, costPerTrip: Math.round(price / roundTrips) };
}

/** Undefined when the round trip is free, or a rate for it is missing. */
export function adviseCommute(
  road: Tariff & PassTerms,
  question: TollQuestion,
  roundTrips: number,
): CommuteAdvice | undefined {
  const { fromM, toM } = question.journey;
  const out = quoteToll(road, question, 'single');
  const back = quoteToll(road, { ...question, journey: journeyBetween(toM, fromM) }, 'single');
  const returnFare = quoteToll(road, question, 'return').total;
  const passFare = quoteToll(road, question, 'monthly').total;
  if (out.total === undefined || back.total === undefined) return undefined;
  if (returnFare === undefined || passFare === undefined) return undefined;
  const twoSingles = out.total + back.total;
  if (twoSingles === 0) return undefined;

  const coveredTrips = Math.floor((road.monthlyTripCap ?? Infinity) / 2);
  const tripsPastCap = Math.max(0, roundTrips - coveredTrips);
  const options: CommuteAdvice['options'] = [
    { fare: 'singles', cost: roundTrips * twoSingles },
    { fare: 'returns', cost: roundTrips * returnFare },
    { fare: 'pass', cost: passFare + tripsPastCap * returnFare },
  ];
  options.sort((a, b) => a.cost - b.cost);
  const breakEvenTrip = Math.floor(passFare / Math.min(twoSingles, returnFare)) + 1;

  return {
    options,
    saving: options[1]!.cost - options[0]!.cost,
    tripsPastCap,
    breakEvenTrip:
      Number.isFinite(breakEvenTrip) && breakEvenTrip <= coveredTrips ? breakEvenTrip : undefined,
    annual:
      question.vehicleClass === 'CAR' ? annualTerms(road, out.lines.length + back.lines.length) : undefined,
  };
}
