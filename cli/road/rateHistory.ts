import type { PairRate, Rate, VehicleClass } from '../../contract/reference';
import { groupBy } from './groupBy';

/** The rates of one plaza and class, oldest first. */
export type RateHistory = (plazaId: string, vehicleClass: VehicleClass) => readonly Rate[];

export const rateKey = (rate: Rate): string => `${rate.effectiveFrom} ${rate.vehicleClass} ${rate.plazaId}`;

export const pairKey = (rate: PairRate): string =>
  `${rate.effectiveFrom} ${rate.vehicleClass} ${rate.entryId}\n${rate.exitId}`;

export function indexRates(rates: readonly Rate[]): RateHistory {
  const histories = groupBy(rates, (rate) => `${rate.vehicleClass} ${rate.plazaId}`);
  for (const history of histories.values())
    history.sort((a, b) => a.effectiveFrom.localeCompare(b.effectiveFrom));
  return (plazaId, vehicleClass) => histories.get(`${vehicleClass} ${plazaId}`) ?? [];
}
