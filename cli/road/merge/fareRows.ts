import { quoted } from '../cells/cell';
import type { ImportLog } from '../importLog';
import { createPlaceLookup, type NamedPlace } from '../placeLookup';
import type { SheetRow } from '../sheets/readRow';
import { FARE_NAMES, fareChange, FARES, rupees, type Fares } from '../words';
import { logRepeat } from './firstOfEach';

/** Yearly revisions are a few per cent, so more than this is usually a slip of the keyboard. */
const SURPRISING_CHANGE = 0.25;
const PLACES_SUGGESTED = 8;

function whyNotOnePlace(text: string, noun: string, matches: NamedPlace[], places: NamedPlace[]): string {
  if (matches.length > 1) {
    return `${quoted(text)} names more than one ${noun}. Use an id: ${matches
      .slice(0, PLACES_SUGGESTED)
      .map(({ id }) => id)
      .join(', ')}.`;
  }
  if (places.length === 0)
    return `${quoted(text)} is an unknown ${noun}: the road has none. Import the ${noun}s sheet too.`;
  const names = places.slice(0, PLACES_SUGGESTED).map(({ name }) => name);
  return `${quoted(text)} is an unknown ${noun}. The road has ${names.join(', ')}${places.length > names.length ? ' and more' : ''}.`;
}

/** The rows whose `fields` each name one place, with its id there in place of the name. */
export function withPlaceIds(
  rows: SheetRow[],
  fields: string[],
  noun: string,
  places: NamedPlace[],
  log: ImportLog,
): SheetRow[] {
  const placesCalled = createPlaceLookup(places);
  return rows.flatMap(({ values, sourceOf }) => {
    const ids = fields.flatMap((field) => {
      const text = values[field];
      if (typeof text !== 'string') return [];
      const matches = placesCalled(text);
      if (matches.length === 1) return [[field, matches[0]!.id]];
      log.errors.push({ source: sourceOf(field), message: whyNotOnePlace(text, noun, matches, places) });
      return [];
    });
    return ids.length === fields.length
      ? { values: { ...values, ...Object.fromEntries(ids) }, sourceOf }
      : [];
  });
}

/** One row for each key. A tariff may give its Single, Return and Monthly in rows, or sheets, of their own. */
export function gatherFares(
  rows: SheetRow[],
  key: { name: string; of: (row: SheetRow) => string },
  log: ImportLog,
): Map<string, SheetRow> {
  const byKey = new Map<string, SheetRow>();
  for (const row of rows) {
    if (!row.values.vehicleClass || !row.values.effectiveFrom) continue;
    const first = byKey.get(key.of(row));
    if (first && FARES.some((fare) => first.values[fare] !== undefined && row.values[fare] !== undefined)) {
      logRepeat(row, first, { field: 'effectiveFrom', name: key.name }, log);
      continue;
    }
    const given = Object.entries(first?.values ?? {}).filter(([, value]) => value !== undefined);
    byKey.set(
      key.of(row),
      first
        ? {
            values: { ...row.values, ...Object.fromEntries(given) },
            sourceOf: (field) => (first.values[field] === undefined ? row : first).sourceOf(field),
          }
        : row,
    );
  }
  return byKey;
}

/** The stored fares with a row's laid over them. An absent column keeps a fare, and a blank cell clears it. */
export function updatedFares(stored: Fares | undefined, { values }: SheetRow): Fares {
  const pick = (fare: keyof Fares): number | undefined =>
    ((fare in values ? values[fare] : stored?.[fare]) ?? undefined) as number | undefined;
  return { single: pick('single'), returnTrip: pick('returnTrip'), monthly: pick('monthly') };
}

export const isSameFare = (a: Fares | undefined, b: Fares | undefined): boolean =>
  FARES.every((fare) => (a?.[fare] ?? undefined) === (b?.[fare] ?? undefined));

/** "Single ₹180 → ₹190 (+5.6%), Return ₹280". */
export function describeFares(fares: Fares, old: Fares | undefined): string {
  return FARES.flatMap((fare) => {
    const [from, to] = [old?.[fare] ?? undefined, fares[fare]];
    if (to === undefined) return from === undefined ? [] : `${FARE_NAMES[fare]} ${rupees(from)} → none`;
    return `${FARE_NAMES[fare]} ${from === undefined ? rupees(to) : fareChange(from, to)}`;
  }).join(', ');
}

export function warnOfLeaps(
  subject: () => string,
  fares: Fares,
  old: Fares | undefined,
  row: SheetRow,
  log: ImportLog,
): void {
  for (const fare of FARES) {
    const [from, to] = [old?.[fare], fares[fare]];
    if (!from || !to || Math.abs(to - from) <= from * SURPRISING_CHANGE) continue;
    log.warnings.push({
      source: row.sourceOf(fare),
      message: `${subject()}: the fare ${to > from ? 'rises' : 'falls'} by over ${SURPRISING_CHANGE * 100}%, ${fareChange(from, to)}.`,
    });
  }
}
