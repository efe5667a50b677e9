import type { Plaza, Rate, Reference } from '../../../contract/reference';
import { quoted } from '../cells/cell';
import type { ImportLog } from '../importLog';
import { createPlazaLookup } from '../plazaLookup';
import { indexRates, rateKey } from '../rateHistory';
import type { SheetRow } from '../sheets/readSheet';
import { describeRate, FARE_NAMES, fareChange, FARES, rupees } from '../words';
import { firstOfEach } from './firstOfEach';

/** Yearly revisions are a few per cent, so more than this is usually a slip of the keyboard. */
const SURPRISING_CHANGE = 0.25;
const PLAZAS_SUGGESTED = 8;

function whyNotOnePlaza(text: string, matches: Plaza[], plazas: Plaza[]): string {
  if (matches.length > 1) {
    return `${quoted(text)} names more than one plaza. Use an id: ${matches.map(({ id }) => id).join(', ')}.`;
  }
  if (plazas.length === 0)
    return `${quoted(text)} is an unknown plaza: the road has none. Import the plazas sheet too.`;
  const names = plazas.slice(0, PLAZAS_SUGGESTED).map(({ name }) => name);
  return `${quoted(text)} is an unknown plaza. The road has ${names.join(', ')}${plazas.length > names.length ? ' and more' : ''}.`;
}

function withPlazaIds(rows: SheetRow[], plazas: Plaza[], log: ImportLog): SheetRow[] {
  const plazasCalled = createPlazaLookup(plazas);
  return rows.flatMap(({ values, sourceOf }) => {
    if (typeof values.plazaId !== 'string') return [];
    const matches = plazasCalled(values.plazaId);
    if (matches.length === 1) return { values: { ...values, plazaId: matches[0]!.id }, sourceOf };
    log.errors.push({
      source: sourceOf('plazaId'),
      message: whyNotOnePlaza(values.plazaId, matches, plazas),
    });
    return [];
  });
}

function logChange(
  rate: Rate,
  old: Rate | undefined,
  plazaName: string,
  { sourceOf }: SheetRow,
  log: ImportLog,
): void {
  const subject = describeRate(rate, plazaName);
  const fares = FARES.map(
    (fare) => `${FARE_NAMES[fare]} ${old ? fareChange(old[fare], rate[fare]) : rupees(rate[fare])}`,
  );
  const isCorrection = old?.effectiveFrom === rate.effectiveFrom;
  log.changes.push(`${isCorrection ? 'Changed' : 'Added'} rate ${subject}: ${fares.join(', ')}`);

  for (const fare of FARES) {
    if (!old?.[fare] || !rate[fare] || Math.abs(rate[fare] - old[fare]) <= old[fare] * SURPRISING_CHANGE)
      continue;
    const movement = rate[fare] > old[fare] ? 'rises' : 'falls';
    log.warnings.push({
      source: sourceOf(fare),
      message: `${subject}: the fare ${movement} by over ${SURPRISING_CHANGE * 100}%, ${fareChange(old[fare], rate[fare])}.`,
    });
  }
}

/** A spreadsheet set to US dates saves NHAI's usual 1 April as 4/1, which reads day first as 4 January. */
function warnOfMonthFirst(rows: SheetRow[], log: ImportLog): void {
  const suspect = rows.find(({ values }) => String(values.effectiveFrom).endsWith('-01-04'));
  if (!suspect) return;
  log.warnings.push({
    source: suspect.sourceOf('effectiveFrom'),
    message:
      'Dates are read day first, so this is 4 January. If you meant 1 April, write 01-Apr and the year.',
  });
}

/** Adds to the earlier rates. A row for a plaza, class and date that is already stored corrects it. */
export function addRates(road: Reference, rows: SheetRow[], log: ImportLog): Reference {
  const sheetRows = firstOfEach(
    withPlazaIds(rows, road.plazas, log),
    {
      field: 'effectiveFrom',
      name: 'plaza, class and date',
      of: ({ values }) => (values.vehicleClass && values.effectiveFrom ? rateKey(values as Rate) : undefined),
    },
    log,
  );
  if (log.errors.length > 0) return road;

  const byKey = new Map(road.rates.map((rate) => [rateKey(rate), rate]));
  const changed: { rate: Rate; stored?: Rate; row: SheetRow }[] = [];
  for (const [key, row] of sheetRows) {
    const stored = byKey.get(key);
    const { plazaId, vehicleClass, single, returnTrip, monthly, effectiveFrom } = row.values as Rate;
    const rate = { ...stored, plazaId, vehicleClass, single, returnTrip, monthly, effectiveFrom };
    if (FARES.some((fare) => rate[fare] !== stored?.[fare])) changed.push({ rate, stored, row });
    byKey.set(key, rate);
    log.origins.set(rate, row.sourceOf);
  }
  // A stored duplicate that the sheet does not settle stays, for the road check to report.
  const unsettled = road.rates.filter(
    (rate) => !sheetRows.has(rateKey(rate)) && byKey.get(rateKey(rate)) !== rate,
  );
  const rates = [...byKey.values(), ...unsettled];

  const historyOf = indexRates(rates);
  const names = new Map(road.plazas.map(({ id, name }) => [id, name]));
  for (const { rate, stored, row } of changed) {
    const history = historyOf(rate.plazaId, rate.vehicleClass);
    logChange(rate, stored ?? history[history.indexOf(rate) - 1], names.get(rate.plazaId)!, row, log);
  }
  warnOfMonthFirst(
    changed.map(({ row }) => row),
    log,
  );
  return { ...road, rates };
}
