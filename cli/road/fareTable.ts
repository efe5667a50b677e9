import type { Interchange, PairRate, Reference, VehicleClass } from '../../contract/reference';
import { inRoadOrder } from '../../src/domain/road/chainage';
import { pairRateInForce } from '../../src/domain/tolls/tariff';

/** One year of every pair in six classes is past the size of a road well before this. */
export const MAX_PRICED_INTERCHANGES = 150;
const MAX_DATES = 3;

/** The interchanges that any pair fare names, in road order. */
export function pricedInterchanges({ interchanges, pairRates = [] }: Reference): Interchange[] {
  const priced = new Set(pairRates.flatMap(({ entryId, exitId }) => [entryId, exitId]));
  return inRoadOrder(interchanges).filter(({ id }) => priced.has(id));
}

/** Today, if any fare has started, and the next dates on which one does. */
export function datesOfInterest(rates: readonly { effectiveFrom: string }[], today: string): string[] {
  const dates = new Set(rates.map(({ effectiveFrom }) => (effectiveFrom > today ? effectiveFrom : today)));
  return [...dates].sort().slice(0, MAX_DATES);
}

/** The fare that the app quotes on a date, from each of some interchanges to each. */
export function fareTable(
  road: Reference,
  places: Interchange[],
  vehicleClass: VehicleClass,
  date: string,
): (PairRate | undefined)[][] {
  return places.map((entry) =>
    places.map((exit) => pairRateInForce(road, entry.id, exit.id, { vehicleClass, date })),
  );
}
