import type { Reference } from '../../../contract/reference';
import { travelMinutes } from '../road/segments';
import { quoteToll, type TollQuestion, type TollQuote } from './quote';
import type { Tariff } from './tariff';

export interface Estimate {
  distanceM: number;
  minutes?: number;
  toll: TollQuote;
}

/** Distance, time and single toll, for a whole journey or for what is left of one. */
export function estimateJourney(
  road: Tariff & Pick<Reference, 'segments'>,
  question: TollQuestion,
): Estimate {
  return {
    distanceM: question.journey.distanceM,
    minutes: travelMinutes(road.segments, question.journey),
    toll: quoteToll(road, question, 'single'),
  };
}
