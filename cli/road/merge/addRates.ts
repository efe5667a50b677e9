import type { Rate, Reference } from '../../../contract/reference';
import type { ImportLog } from '../importLog';
import { namesOf } from '../placeLookup';
import { indexRates, rateKey } from '../rateHistory';
import type { SheetRow } from '../sheets/readRow';
import { describeRate, FARE_NAMES, FARES } from '../words';
import { describeFares, gatherFares, isSameFare, updatedFares, warnOfLeaps, withPlaceIds } from './fareRows';

interface Change {
  rate: Rate;
  stored?: Rate;
  row: SheetRow;
}

/** Said once, since a tariff that lacks a kind of fare usually lacks it in every row. */
function refusePartRates(changes: Change[], log: ImportLog): void {
  const lacking = ({ rate }: Change): string[] =>
    FARES.filter((fare) => rate[fare] === undefined).map((fare) => FARE_NAMES[fare]);
  const [first, ...others] = changes.filter((change) => lacking(change).length > 0);
  if (!first) return;
  log.errors.push({
    source: first.row.sourceOf(FARES.find((fare) => fare in first.row.values)!),
    message:
      `This rate has no ${lacking(first).join(' or ')} fare${others.length > 0 ? `, and ${others.length} more lack a fare` : ''}. ` +
      'A plaza has all three: add a row for each with a Journey column, or headings such as "Car return". ' +
      'Fares by Entry and Exit need only the Single.',
  });
}

/** Adds to the earlier rates. A row for a plaza, class and date that is already stored corrects it. */
export function addRates(road: Reference, rows: SheetRow[], log: ImportLog): Reference {
  const sheetRows = gatherFares(
    withPlaceIds(rows, ['plazaId'], 'plaza', road.plazas, log),
    { name: 'plaza, class and date', of: ({ values }) => rateKey(values as Rate) },
    log,
  );
  if (log.errors.length > 0) return road;

  const byKey = new Map(road.rates.map((rate) => [rateKey(rate), rate]));
  const changes: Change[] = [];
  for (const [key, row] of sheetRows) {
    const stored = byKey.get(key);
    const { plazaId, vehicleClass, effectiveFrom } = row.values;
    const rate = { ...stored, plazaId, vehicleClass, ...updatedFares(stored, row), effectiveFrom } as Rate;
    if (!isSameFare(rate, stored)) changes.push({ rate, stored, row });
    byKey.set(key, rate);
    log.origins.set(rate, row.sourceOf);
  }
  refusePartRates(changes, log);
  // A stored duplicate that the sheet does not settle stays, for the road check to report.
  const unsettled = road.rates.filter(
    (rate) => !sheetRows.has(rateKey(rate)) && byKey.get(rateKey(rate)) !== rate,
  );
  const rates = [...byKey.values(), ...unsettled];

  const historyOf = indexRates(rates);
  const nameOf = namesOf(road.plazas);
  for (const { rate, stored, row } of changes) {
    const history = historyOf(rate.plazaId, rate.vehicleClass);
    const old = stored ?? history[history.indexOf(rate) - 1];
    const subject = describeRate(rate, nameOf(rate.plazaId));
    log.changes.push(`${stored ? 'Changed' : 'Added'} rate ${subject}: ${describeFares(rate, old)}`);
    warnOfLeaps(() => subject, rate, old, row, log);
  }
  return { ...road, rates };
}
