import type { Rate, VehicleClass } from '../../../contract/reference';

const indexes = new WeakMap<readonly Rate[], Map<string, Rate[]>>();
const keyOf = (plazaId: string, vehicleClass: VehicleClass): string => `${vehicleClass} ${plazaId}`;

/** Every rate of one plaza and class, past and future. */
export function ratesOf(rates: readonly Rate[], plazaId: string, vehicleClass: VehicleClass): Rate[] {
  let index = indexes.get(rates);
  if (!index) {
    index = new Map();
    for (const rate of rates) {
      const key = keyOf(rate.plazaId, rate.vehicleClass);
      index.set(key, [...(index.get(key) ?? []), rate]);
    }
    indexes.set(rates, index);
  }
  return index.get(keyOf(plazaId, vehicleClass)) ?? [];
}

/** The rate with the latest effectiveFrom that is not after the date. */
export function rateInForce(history: readonly Rate[], date: string): Rate | undefined {
  return history.reduce<Rate | undefined>(
    (latest, rate) =>
      rate.effectiveFrom <= date && (!latest || rate.effectiveFrom >= latest.effectiveFrom) ? rate : latest,
    undefined,
  );
}
