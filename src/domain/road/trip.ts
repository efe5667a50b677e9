import * as v from 'valibot';
import { VEHICLE_CLASSES, type Interchange } from '../../../contract/reference';

export const MAX_SAVED_TRIPS = 5;

/** What the user has chosen, which may be incomplete. */
export const TripSchema = v.object({
  entryId: v.optional(v.string()),
  exitId: v.optional(v.string()),
  vehicleClass: v.picklist(VEHICLE_CLASSES),
});

export type Trip = v.InferOutput<typeof TripSchema>;

export const isSameTrip = (a: Trip, b: Trip): boolean =>
  a.entryId === b.entryId && a.exitId === b.exitId && a.vehicleClass === b.vehicleClass;

/** Whether a chosen entry or exit has since left the road's data. */
export function hasLostInterchange({ entryId, exitId }: Trip, interchanges: readonly Interchange[]): boolean {
  return [entryId, exitId].some((id) => id !== undefined && !interchanges.some((place) => place.id === id));
}
