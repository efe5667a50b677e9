import {
  VEHICLE_CLASSES,
  type PairRate,
  type Plaza,
  type Rate,
  type Reference,
} from '../../../contract/reference';
import { inRoadOrder, toMetres } from '../../../src/domain/road/chainage';
import { chargingPlazas, rateInForce } from '../../../src/domain/tolls/tariff';
import { indexRates, rateKey, type RateHistory } from '../rateHistory';
import { CLASS_NAMES, describeRate, FARE_NAMES, FARES, listClasses, rupees } from '../words';
import { error, neighbours, repeats, unfinished, warning, type Finding } from './finding';

const ONE_WAY_PAIR_M = 5_000;

export function checkFares(row: Rate | PairRate, subject: () => string): Finding[] {
  return FARES.flatMap((field) => {
    const fare = row[field];
    if (fare === 0) return warning(`${subject()}: the ${FARE_NAMES[field]} fare is ₹0.`, { row, field });
    if (fare === undefined || fare >= row.single) return [];
    return warning(
      `${subject()}: the ${FARE_NAMES[field]} fare, ${rupees(fare)}, is below the Single, ${rupees(row.single)}.`,
      { row, field },
    );
  });
}

function checkEveryClass(row: Plaza, historyOf: RateHistory, today: string): Finding[] {
  const unpriced = VEHICLE_CLASSES.filter((each) => historyOf(row.id, each).length === 0);
  const notYet = VEHICLE_CLASSES.filter(
    (each) => (historyOf(row.id, each)[0]?.effectiveFrom ?? today) > today,
  );
  const findings: Finding[] = [];
  const about = { row, field: 'name' };
  if (unpriced.length > 0) {
    findings.push(
      error(
        `${row.name} has no rate for ${listClasses(unpriced)}. Add one, with fares of 0 if it is free.`,
        about,
      ),
    );
  }
  if (notYet.length > 0) {
    findings.push(warning(`${row.name} has no rate in force yet for ${listClasses(notYet)}.`, about));
  }
  return findings;
}

function checkOneWayPairs(plazas: Plaza[], historyOf: RateHistory, today: string): Finding[] {
  const faresAt = ({ id }: Plaza): string =>
    VEHICLE_CLASSES.flatMap((each) => {
      const history = historyOf(id, each);
      const rate = rateInForce(history, today) ?? history[0];
      return rate ? [each, ...FARES.map((fare) => rate[fare])] : [];
    }).join();
  // Neighbours among the plazas of equal fares, so that a ramp plaza between the two does not hide them.
  const byFares = inRoadOrder(plazas.filter(({ direction }) => !direction))
    .map((plaza) => ({ plaza, fares: faresAt(plaza) }))
    .filter(({ fares }) => fares !== '')
    .sort((a, b) => a.fares.localeCompare(b.fares));
  return neighbours(byFares)
    .filter(
      ([a, b]) => a.fares === b.fares && toMetres(b.plaza.chainageKm - a.plaza.chainageKm) <= ONE_WAY_PAIR_M,
    )
    .map(([a, b]) =>
      warning(
        `${a.plaza.name} and ${b.plaza.name} are within 5 km, with the same fares and no direction. ` +
          'Such a pair is usually one-way, and would be charged twice: give each its direction, or BOTH.',
        { row: b.plaza, field: 'direction' },
      ),
    );
}

export function checkRates(road: Reference, today: string): Finding[] {
  const { rates } = road;
  const plazas = chargingPlazas(road);
  if (plazas.length > 0 && rates.length === 0) return [unfinished('The road has plazas but no rates yet.')];
  const names = new Map(plazas.map(({ id, name }) => [id, name]));
  const nameOf = ({ plazaId }: Rate): string => names.get(plazaId) ?? plazaId;
  const historyOf = indexRates(rates);
  const orphans = new Set(rates.map(({ plazaId }) => plazaId).filter((id) => !names.has(id)));
  return [
    ...[...orphans].map((id) =>
      error(`There are rates for the plaza "${id}", which the road does not have.`),
    ),
    ...repeats(rates, rateKey).map((row) =>
      error(`${nameOf(row)} has two rates for ${CLASS_NAMES[row.vehicleClass]} from ${row.effectiveFrom}.`),
    ),
    ...plazas.flatMap((plaza) => checkEveryClass(plaza, historyOf, today)),
    ...checkOneWayPairs(plazas, historyOf, today),
    ...rates.flatMap((rate) => checkFares(rate, () => describeRate(rate, nameOf(rate)))),
  ];
}
