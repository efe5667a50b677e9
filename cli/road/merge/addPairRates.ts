import { VEHICLE_CLASSES, type PairRate, type Reference } from '../../../contract/reference';
import { rateInForce } from '../../../src/domain/tolls/tariff';
import { groupBy } from '../groupBy';
import type { ImportLog } from '../importLog';
import { namesOf } from '../placeLookup';
import { pairKey } from '../rateHistory';
import type { SheetRow } from '../sheets/readRow';
import { CLASS_NAMES, counted, describePairRate, FARE_NAMES, rupees } from '../words';
import { describeFares, gatherFares, isSameFare, updatedFares, warnOfLeaps, withPlaceIds } from './fareRows';

/** More changes than this are counted by class and date, not listed. */
const CHANGES_LISTED = 30;

/** Something for each direction: with rising km, then against it. */
type Ways<Item> = [Item, Item];

interface Change {
  rate: PairRate;
  /** The fare that it corrects, or else follows. */
  old?: PairRate;
  isBothWays: boolean;
  row: SheetRow;
}

const reversed = (rate: PairRate): PairRate => ({ ...rate, entryId: rate.exitId, exitId: rate.entryId });

/** What starts on a date in each direction. A row serves the way back too, until that has a fare of its own. */
function startingOn(date: string, stored: Ways<PairRate[]>): Ways<PairRate | undefined> {
  const own = stored.map((rates) => rates.find(({ effectiveFrom }) => effectiveFrom === date));
  return stored.map((rates, way) => {
    const back = own[1 - way];
    return own[way] ?? (back && !rateInForce(rates, date) ? reversed(back) : undefined);
  }) as Ways<PairRate | undefined>;
}

/** The rows of one pair and class after a sheet's, or undefined if it changes nothing. */
function mergePair(
  stored: Ways<PairRate[]>,
  given: Ways<SheetRow[]>,
  changes: Change[],
  log: ImportLog,
): PairRate[] | undefined {
  const dates = new Set(
    [...stored.flat(), ...given.flat().map(({ values }) => values)].map((each) => String(each.effectiveFrom)),
  );
  const changeCount = changes.length;
  const table: Ways<PairRate | undefined>[] = [];
  for (const effectiveFrom of [...dates].sort()) {
    const before = startingOn(effectiveFrom, stored);
    const rows = given.map((list) => list.find(({ values }) => values.effectiveFrom === effectiveFrom));
    const isNews = rows.some((row, way) => row && !isSameFare(updatedFares(before[way], row), before[way]));
    // A fare that is given one way sets both, unless they are known to differ.
    const areApart = before.every(Boolean) && !isSameFare(...before);
    const after = before.map((old, way) => {
      const row = isNews && (rows[way] ?? (areApart ? undefined : rows[1 - way]));
      if (!row) return old;
      const { entryId, exitId, vehicleClass } =
        row === rows[way] ? row.values : reversed(row.values as PairRate);
      const rate = {
        ...old,
        entryId,
        exitId,
        vehicleClass,
        ...updatedFares(old, row),
        effectiveFrom,
      } as PairRate;
      log.origins.set(rate, row.sourceOf);
      return rate;
    }) as Ways<PairRate | undefined>;

    const isBothWays = isSameFare(...after);
    after.forEach((rate, way) => {
      if (!rate || isSameFare(rate, before[way]) || (isBothWays && way === 1 && !isSameFare(rate, before[0])))
        return;
      changes.push({
        rate,
        old: before[way] ?? table.at(-1)?.[way],
        isBothWays,
        row: (rows[way] ?? rows[1 - way])!,
      });
    });
    table.push(after);
  }
  if (changes.length === changeCount) return undefined;
  // Half the rows go when each serves both ways. Otherwise every date has both, so that neither way is left on an old fare.
  const isMirrored = table.every((ways) => isSameFare(...ways));
  return table.flatMap((ways) => (isMirrored ? [ways[0]] : ways)).filter((rate) => rate !== undefined);
}

function logChanges(changes: Change[], nameOf: (id: string) => string, log: ImportLog): void {
  const verbOf = ({ rate, old }: Change): string =>
    old?.effectiveFrom === rate.effectiveFrom ? 'Changed' : 'Added';
  for (const change of changes) {
    const { rate, old, isBothWays, row } = change;
    const subject = (): string => describePairRate(rate, nameOf, isBothWays);
    if (rate.single === undefined) {
      const message = `${subject()} has no Single fare. Import the single fares first, or with these.`;
      log.errors.push({
        source: row.sourceOf('returnTrip' in row.values ? 'returnTrip' : 'monthly'),
        message,
      });
      return;
    }
    if (changes.length <= CHANGES_LISTED)
      log.changes.push(`${verbOf(change)} fare ${subject()}: ${describeFares(rate, old)}`);
    warnOfLeaps(subject, rate, old, row, log);
  }
  if (changes.length <= CHANGES_LISTED) return;
  const tariffOf = ({ rate }: Change): string =>
    `${CLASS_NAMES[rate.vehicleClass]}, from ${rate.effectiveFrom}`;
  for (const alike of groupBy(changes, (change) => verbOf(change) + tariffOf(change)).values()) {
    const singles = alike.map(({ rate }) => rate.single).sort((a, b) => a - b);
    log.changes.push(
      `${verbOf(alike[0]!)} ${counted(alike.length, 'pair fare')} for ${tariffOf(alike[0]!)}: Single ${rupees(singles[0]!)} to ${rupees(singles.at(-1)!)}`,
    );
  }
}

/** A new tariff stands by itself, so a kind of fare that it lacks ends on its date. */
function warnOfEndedFares(changes: Change[], log: ImportLog): void {
  for (const fare of ['returnTrip', 'monthly'] as const) {
    const ended = changes.filter(({ rate, old }) => old?.[fare] && rate[fare] === undefined);
    if (!ended[0]) continue;
    log.warnings.push({
      source: ended[0].row.sourceOf('single'),
      message: `From ${ended[0].rate.effectiveFrom} there is no ${FARE_NAMES[fare]} fare for ${counted(ended.length, 'trip')} that had one. Import those too, unless they have ended.`,
    });
  }
}

/** Adds to the earlier fares by entry and exit. A row for a pair, class and date that is already stored corrects it. */
export function addPairRates(road: Reference, rows: SheetRow[], log: ImportLog): Reference {
  const named = withPlaceIds(rows, ['entryId', 'exitId'], 'interchange', road.interchanges, log);
  const sheetRows = gatherFares(
    // A list made from a grid has its diagonal too.
    named.filter(({ values }) => values.entryId !== values.exitId || values.single),
    { name: 'entry, exit, class and date', of: ({ values }) => pairKey(values as PairRate) },
    log,
  );
  if (log.errors.length > 0) return road;

  const kmOf = new Map(road.interchanges.map(({ id, chainageKm }) => [id, chainageKm]));
  const compare = (a: string, b: string): number => kmOf.get(a)! - kmOf.get(b)!;
  const isUp = ({ entryId, exitId }: PairRate): boolean => compare(entryId, exitId) <= 0;
  const pairOf = (rate: PairRate): string =>
    pairKey({ ...(isUp(rate) ? rate : reversed(rate)), effectiveFrom: '' });
  const byWay = <Item>(items: Item[], rateOf: (item: Item) => PairRate): Ways<Item[]> => [
    items.filter((item) => isUp(rateOf(item))),
    items.filter((item) => !isUp(rateOf(item))),
  ];
  const valuesOf = ({ values }: SheetRow): PairRate => values as PairRate;

  const pairs = groupBy(road.pairRates ?? [], pairOf);
  const changes: Change[] = [];
  for (const [pair, given] of groupBy([...sheetRows.values()], (row) => pairOf(valuesOf(row)))) {
    const merged = mergePair(
      byWay(pairs.get(pair) ?? [], (rate) => rate),
      byWay(given, valuesOf),
      changes,
      log,
    );
    if (merged) pairs.set(pair, merged);
  }
  if (changes.length === 0) return road;
  logChanges(changes, namesOf(road.interchanges), log);
  warnOfEndedFares(changes, log);

  const pairRates = [...pairs.values()]
    .flat()
    .sort(
      (a, b) =>
        Number(a.effectiveFrom > b.effectiveFrom) - Number(a.effectiveFrom < b.effectiveFrom) ||
        compare(a.entryId, b.entryId) ||
        compare(a.exitId, b.exitId) ||
        VEHICLE_CLASSES.indexOf(a.vehicleClass) - VEHICLE_CLASSES.indexOf(b.vehicleClass),
    );
  return { ...road, pairRates };
}
