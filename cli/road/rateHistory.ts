import type { Rate, VehicleClass } from '../../contract/reference';

/** The rates of one plaza and class, oldest first. */
export type RateHistory = (plazaId: string, vehicleClass: VehicleClass) => readonly Rate[];

export const rateKey = (rate: Rate): string => `${rate.effectiveFrom} ${rate.vehicleClass} ${rate.plazaId}`;

export function indexRates(rates: readonly Rate[]): RateHistory {
  const histories = new Map<string, Rate[]>();
  for (const rate of rates) {
    const key = `${rate.vehicleClass} ${rate.plazaId}`;
    const history = histories.get(key);
    if (history) history.push(rate);
    else histories.set(key, [rate]);
  }
  for (const history of histories.values())
    history.sort((a, b) => a.effectiveFrom.localeCompare(b.effectiveFrom));
  return (plazaId, vehicleClass) => histories.get(`${vehicleClass} ${plazaId}`) ?? [];
}

export const inForceOn = (history: readonly Rate[], day: string): Rate | undefined =>
  history.findLast(({ effectiveFrom }) => effectiveFrom <= day);
