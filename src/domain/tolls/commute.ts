import type { Reference } from '../../../contract/reference';
import { withAsciiDigits } from '../report/typedNumbers';
import { journeyBetween } from '../road/journey';
import { quoteToll, type TollQuestion } from './quote';
import type { Tariff } from './tariff';

const MONTHS = 12;
export const MOST_ROUND_TRIPS = 99;

/** A month's round trips as they were typed, or undefined if that is no number in range. */
export function readRoundTrips(typed: string): number | undefined {
  const digits = withAsciiDigits(typed).trim();
  const count = /^\d+$/.test(digits) ? Number(digits) : 0;
  return count >= 1 && count <= MOST_ROUND_TRIPS ? count : undefined;
}

export interface CommuteOption {
  fare: 'singles' | 'returns' | 'pass' | 'annual';
  /** Of one month. */
  cost: number;
}

export interface CommuteAdvice {
  /** Each way of paying that the trip has, cheapest first. On a tie, paying ahead comes last. */
  options: CommuteOption[];
  /** Absent when the trip has no monthly pass. */
  pass?: {
    /** Round trips past its cap, which cost return fares. */
    tripsPastCap: number;
    /** The round trip of the month from which it beats paying each time, if there is one. */
    breakEvenTrip?: number;
  };
  annual?: { price: number; crossingsPerTrip: number; roundTrips: number };
}

type PassTerms = Pick<Reference, 'monthlyTripCap' | 'annualPass'>;

const wayBack = (question: TollQuestion): TollQuestion => ({
  ...question,
  entry: question.exit,
  exit: question.entry,
  journey: journeyBetween(question.journey.toM, question.journey.fromM),
});

/** Undefined when the round trip is free, or a rate for it is missing. */
export function adviseCommute(
  road: Tariff & PassTerms,
  question: TollQuestion,
  roundTrips: number,
): CommuteAdvice | undefined {
  const out = quoteToll(road, question, 'single');
  const back = quoteToll(road, wayBack(question), 'single');
  const returnQuote = quoteToll(road, question, 'return');
  const returnFare = returnQuote.total;
  if (out.total === undefined || back.total === undefined || returnFare === undefined) return undefined;
  const twoSingles = out.total + back.total;
  if (twoSingles === 0) return undefined;

  const options: CommuteOption[] = [{ fare: 'singles', cost: roundTrips * twoSingles }];
  if (returnQuote.lines.some((line) => line.column === 'returnTrip')) {
    options.push({ fare: 'returns', cost: roundTrips * returnFare });
  }

  let pass: CommuteAdvice['pass'];
  const passFare = quoteToll(road, question, 'monthly').total;
  if (passFare !== undefined) {
    const coveredTrips = Math.floor((road.monthlyTripCap ?? Infinity) / 2);
    const tripsPastCap = Math.max(0, roundTrips - coveredTrips);
    const firstWin = Math.floor(passFare / Math.min(twoSingles, returnFare)) + 1;
    const paysOff = Number.isFinite(firstWin) && firstWin <= coveredTrips;
    pass = { tripsPastCap, breakEvenTrip: paysOff ? firstWin : undefined };
    options.push({ fare: 'pass', cost: passFare + tripsPastCap * returnFare });
  }

  let annual: CommuteAdvice['annual'];
  // An entry and its exit are one line, and so one crossing.
  const crossingsPerTrip = out.lines.length + back.lines.length;
  if (question.vehicleClass === 'CAR' && road.annualPass && road.annualPass.crossings >= crossingsPerTrip) {
    const { price, crossings } = road.annualPass;
    annual = { price, crossingsPerTrip, roundTrips: Math.floor(crossings / crossingsPerTrip) };
    // It ends after a year, however few of its crossings were used.
    const cost = Math.max((price * roundTrips * crossingsPerTrip) / crossings, price / MONTHS);
    options.push({ fare: 'annual', cost: Math.round(cost) });
  }

  options.sort((a, b) => a.cost - b.cost);
  return { options, pass, annual };
}
