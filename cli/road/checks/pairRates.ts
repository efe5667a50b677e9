import {
  VEHICLE_CLASSES,
  type Interchange,
  type PairRate,
  type Reference,
  type VehicleClass,
} from '../../../contract/reference';
import { datesOfInterest, fareTable, MAX_PRICED_INTERCHANGES, pricedInterchanges } from '../fareTable';
import { groupBy } from '../groupBy';
import { namesOf } from '../placeLookup';
import { pairKey } from '../rateHistory';
import { counted, describePairRate, listClasses, rupees, some } from '../words';
import { error, repeats, unfinished, warning, type Finding } from './finding';
import { checkFares } from './rates';

/** A trip's fare in one direction, and those of the two trips that stop one interchange short of it. */
interface Trip {
  name: string;
  vehicleClass: VehicleClass;
  rate: PairRate | undefined;
  shorter: (PairRate | undefined)[];
}

function tripsOn(road: Reference, places: Interchange[], vehicleClass: VehicleClass, date: string): Trip[] {
  const table = fareTable(road, places, vehicleClass, date);
  return places.flatMap((low, from) =>
    places.slice(from + 1).flatMap((high, gap) => {
      const to = from + 1 + gap;
      const trip = (rateOf: (a: number, b: number) => PairRate | undefined): Trip => ({
        name: `${low.name} – ${high.name}`,
        vehicleClass,
        rate: rateOf(from, to),
        shorter: gap > 0 ? [rateOf(from, to - 1), rateOf(from + 1, to)] : [],
      });
      const [up, down] = [trip((a, b) => table[a]![b]), trip((a, b) => table[b]![a])];
      return up.rate === down.rate && up.shorter.every((rate, index) => rate === down.shorter[index])
        ? [up]
        : [up, down];
    }),
  );
}

/** Each pair once, with its classes. */
function listPairs(trips: Trip[]): string {
  const pairs = [...groupBy(trips, ({ name }) => name)].map(
    ([name, alike]) =>
      `${name} (${listClasses([...new Set(alike.map(({ vehicleClass }) => vehicleClass))])})`,
  );
  return `${counted(pairs.length, 'pair')}: ${some(pairs, '; ')}`;
}

function checkCover(trips: Trip[], when: string): Finding[] {
  const missing = trips.filter(({ rate }) => !rate);
  // A revision reaches most pairs, which a correction does not.
  const left = [...groupBy(trips, ({ vehicleClass }) => vehicleClass).values()].flatMap((alike) => {
    const dates = alike.map(({ rate }) => rate?.effectiveFrom ?? '').sort();
    return alike.filter(({ rate }) => rate && rate.effectiveFrom < dates[dates.length >> 1]!);
  });
  return [
    ...(missing.length > 0
      ? [warning(`${when}, there is no fare, and so no toll in the app, for ${listPairs(missing)}.`)]
      : []),
    ...(left.length > 0
      ? [warning(`${when}, most pairs have a newer fare, but an older fare stands for ${listPairs(left)}.`)]
      : []),
  ];
}

function checkRise(trips: Trip[], nameOf: (id: string) => string): Finding[] {
  const reported = new Set<PairRate>();
  return trips.flatMap(({ rate: row, shorter }) => {
    const dearer = row && shorter.find((rate) => rate && rate.single > row.single);
    if (!dearer || reported.size === reported.add(row).size) return [];
    return warning(
      `${describePairRate(row, nameOf)}: ${rupees(row.single)} is less than the ${rupees(dearer.single)} of the shorter trip ${nameOf(dearer.entryId)} to ${nameOf(dearer.exitId)}.`,
      { row, field: 'single' },
    );
  });
}

function checkRows({ interchanges, pairRates = [] }: Reference, nameOf: (id: string) => string): Finding[] {
  const known = new Set(interchanges.map(({ id }) => id));
  const orphans = new Set(
    pairRates.flatMap(({ entryId, exitId }) => [entryId, exitId]).filter((id) => !known.has(id)),
  );
  return [
    ...[...orphans].map((id) =>
      error(`There are pair fares for the interchange "${id}", which the road does not have.`),
    ),
    ...pairRates
      .filter(({ entryId, exitId }) => entryId === exitId)
      .map((row) =>
        error(`${describePairRate(row, nameOf)}: the entry and the exit are the same.`, {
          row,
          field: 'exitId',
        }),
      ),
    ...repeats(pairRates, pairKey).map((row) =>
      error(`${describePairRate(row, nameOf)}: there are two fares.`),
    ),
    ...pairRates.flatMap((rate) => checkFares(rate, () => describePairRate(rate, nameOf))),
  ];
}

export function checkPairRates(road: Reference, today: string): Finding[] {
  const { interchanges, pairRates = [] } = road;
  if (pairRates.length === 0) return [];
  const places = pricedInterchanges(road);
  if (places.length > MAX_PRICED_INTERCHANGES) {
    return [
      error(
        `Pair fares name ${places.length} interchanges, and a road can price ${MAX_PRICED_INTERCHANGES} at most.`,
      ),
    ];
  }
  const nameOf = namesOf(interchanges);
  const findings = checkRows(road, nameOf);
  for (const row of interchanges.filter((each) => !places.includes(each))) {
    findings.push(
      warning(`${row.name} has no pair fare, so the app can give no toll to or from it.`, {
        row,
        field: 'name',
      }),
    );
  }

  const byClass = groupBy(pairRates, ({ vehicleClass }) => vehicleClass);
  const unpriced = VEHICLE_CLASSES.filter((each) => !byClass.has(each));
  if (unpriced.length > 0) findings.push(unfinished(`There are no pair fares for ${listClasses(unpriced)}.`));
  const startedBy = (date: string): VehicleClass[] =>
    VEHICLE_CLASSES.filter((each) => byClass.get(each)?.some(({ effectiveFrom }) => effectiveFrom <= date));
  const started = startedBy(today);
  const notYet = VEHICLE_CLASSES.filter((each) => byClass.has(each) && !started.includes(each));
  if (notYet.length > 0) findings.push(warning(`No pair fare is in force yet for ${listClasses(notYet)}.`));

  const dated = datesOfInterest(pairRates, today).flatMap((date) => {
    const trips = startedBy(date).flatMap((vehicleClass) => tripsOn(road, places, vehicleClass, date));
    return [...checkCover(trips, date === today ? 'Today' : `From ${date}`), ...checkRise(trips, nameOf)];
  });
  const repeated = new Set(repeats(dated, ({ message }) => message));
  return [...findings, ...dated.filter((finding) => !repeated.has(finding))];
}
