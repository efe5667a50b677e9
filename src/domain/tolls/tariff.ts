import type { PairRate, Plaza, Rate, Reference, VehicleClass } from '../../../contract/reference';

/** One entry's rows, from a road that keeps them packed until they are needed. Undefined if they cannot be read. */
export type PairRatesByEntry = (entryId: string) => readonly PairRate[] | undefined;

export interface Tariff extends Pick<Reference, 'plazas' | 'rates'> {
  pairRates?: readonly PairRate[] | PairRatesByEntry;
  /** Plazas that were served with a rate that could not be read, and so are known to charge. */
  spoiltPlazaIds?: readonly string[];
}

/** Groups a list the first time that it is asked about. */
function groupedBy<Row>(keyOf: (row: Row) => string): (rows: readonly Row[], key: string) => Row[] {
  const indexes = new WeakMap<readonly Row[], Map<string, Row[]>>();
  return (rows, key) => {
    let index = indexes.get(rows);
    if (!index) {
      index = new Map();
      for (const row of rows) {
        const rowKey = keyOf(row);
        if (!index.get(rowKey)?.push(row)) index.set(rowKey, [row]);
      }
      indexes.set(rows, index);
    }
    return index.get(key) ?? [];
  };
}

const ratesAt = groupedBy<Rate>((rate) => rate.plazaId);
const pairRatesFrom = groupedBy<PairRate>((rate) => rate.entryId);
const pairRatesTo = groupedBy<PairRate>((rate) => rate.exitId);

/** Every rate of one plaza and class, past and future. */
export const plazaRates = ({ rates }: Tariff, plazaId: string, vehicleClass: VehicleClass): Rate[] =>
  ratesAt(rates, plazaId).filter((rate) => rate.vehicleClass === vehicleClass);

/** Every fare of one class from an entry to an exit, past and future: its own rows, and those of the reverse. */
export function pairRatesBetween(
  { pairRates = [] }: Tariff,
  entryId: string,
  exitId: string,
  vehicleClass: VehicleClass,
): { own: PairRate[]; reverse: PairRate[] } {
  const [own, reverse] = [[entryId, exitId] as const, [exitId, entryId] as const].map(([fromId, toId]) => {
    const rows = typeof pairRates === 'function' ? pairRates(fromId) : pairRatesFrom(pairRates, fromId);
    return rows && pairRatesTo(rows, toId).filter((rate) => rate.vehicleClass === vehicleClass);
  });
  // The reverse must not stand in for rows that could not be read.
  return own && reverse ? { own, reverse } : { own: [], reverse: [] };
}

export const chargesByPair = ({ pairRates }: Tariff): boolean =>
  typeof pairRates === 'function' || !!pairRates?.length;

/** Where fares go by entry and exit, a plaza with no rates of its own is only the booth that collects them. */
export const chargingPlazas = (tariff: Tariff): Plaza[] =>
  chargesByPair(tariff)
    ? tariff.plazas.filter(
        ({ id }) => ratesAt(tariff.rates, id).length > 0 || tariff.spoiltPlazaIds?.includes(id),
      )
    : tariff.plazas;

/** How the road as a whole charges. */
export function chargingOf(tariff: Tariff): 'plazas' | 'pairs' | 'both' {
  if (!chargesByPair(tariff)) return 'plazas';
  return chargingPlazas(tariff).length > 0 ? 'both' : 'pairs';
}

/** The rate with the latest effectiveFrom that is not after the date. */
export function rateInForce<Dated extends { effectiveFrom: string }>(
  history: readonly Dated[],
  date: string,
): Dated | undefined {
  return history.reduce<Dated | undefined>(
    (latest, rate) =>
      rate.effectiveFrom <= date && (!latest || rate.effectiveFrom >= latest.effectiveFrom) ? rate : latest,
    undefined,
  );
}

/** The pair's own fare, or else that of the reverse. */
export function pairRateInForce(
  tariff: Tariff,
  entryId: string,
  exitId: string,
  { vehicleClass, date }: { vehicleClass: VehicleClass; date: string },
): PairRate | undefined {
  const { own, reverse } = pairRatesBetween(tariff, entryId, exitId, vehicleClass);
  return rateInForce(own, date) ?? rateInForce(reverse, date);
}
