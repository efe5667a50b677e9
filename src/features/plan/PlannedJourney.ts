import type { Route } from '@/domain/road/journey';
import type { Trip } from '@/domain/road/trip';
import type { Estimate } from '@/domain/tolls/estimate';
import type { TollQuestion } from '@/domain/tolls/quote';
import type { Road } from '@/stores/reference';

/** A trip that has been calculated, with all that it was worked out from. */
export interface PlannedJourney {
  reference: Road;
  trip: Trip;
  route: Route;
  question: TollQuestion;
  estimate: Estimate;
}
