import * as v from 'valibot';
import { TripSchema, type Trip } from '@/domain/road/trip';
import { createPreferenceStore } from './createPreferenceStore';

const TripsSchema = v.object({
  /** What Plan shows. Without a class of its own it follows the default in Settings. */
  last: v.partial(TripSchema),
  /** After the first Calculate, every change recalculates. */
  hasCalculated: v.boolean(),
  saved: v.array(TripSchema),
});

export const {
  use: useTrips,
  load: loadTrips,
  change: changeTrips,
  erase: eraseTrips,
} = createPreferenceStore<v.InferOutput<typeof TripsSchema>>('trips', 1, TripsSchema, {
  last: {},
  hasCalculated: false,
  saved: [],
});

/** Plan and Toll Info share one trip. */
export const changePlannedTrip = (part: Partial<Trip>): void =>
  void changeTrips({ last: { ...useTrips.getState().last, ...part } });
