import type { Reference } from '@contract/reference';
import type { Route } from '@/domain/road/journey';
import type { Trip } from '@/domain/road/trip';
import type { Estimate } from '@/domain/tolls/estimate';
import type { TollQuestion } from '@/domain/tolls/quote';

/** A trip that has been calculated, with all that it was worked out from. */
export interface PlannedJourney {
  reference: Reference;
  trip: Trip;
  route: Route;
  question: TollQuestion;
  estimate: Estimate;
}
