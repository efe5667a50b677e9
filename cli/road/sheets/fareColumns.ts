import { VEHICLE_CLASSES, type VehicleClass } from '../../../contract/reference';
import { quoted, spelling } from '../cells/cell';
import { classCalled } from '../cells/choices';
import { readRupees } from '../cells/numbers';
import { InputError } from '../importLog';
import { CLASS_NAMES, FARE_NAMES, FARES, type Fare } from '../words';
import type { Column, SheetKind } from './kinds';
import type { SheetRow } from './readRow';
import { MOST_HEADINGS, type GridRow } from './table';
import { classFor, dateFor, fareFor, FARE_WORDS, FILLER, type FareOptions, type Title } from './title';

const BARE_FARE = /^(toll)?(fare|fee|rate|toll|amount)$/;

const REVISED_FARE = /\b(revised|new|proposed)\b.*\b(fare|fee|rate|toll|single|return|monthly)s?\b/i;

const columnsOf = new Map<string, Column>();

/** A column such as "Car", "LCV return" or plain "Fare", which leaves the rest to its row or to the title. */
export function fareColumn({ name }: SheetKind, heading: string): Column | undefined {
  const words = heading.replaceAll('_', ' ');
  const fare = FARES.find((each) => FARE_WORDS[each].test(words));
  const vehicleClass = classCalled((fare ? words.replace(FARE_WORDS[fare], '') : words).replace(FILLER, ''));
  if (!vehicleClass && !BARE_FARE.test(spelling(words))) return undefined;
  const field = `${name} ${vehicleClass} ${fare}`;
  const column = columnsOf.get(field) ?? {
    field,
    headings: [
      [vehicleClass && CLASS_NAMES[vehicleClass], fare && FARE_NAMES[fare]].join(' ').trim() || 'Fare',
    ],
    read: readRupees,
    optional: name === 'pairRates' && (fare === 'returnTrip' || fare === 'monthly'),
    holds: { vehicleClass, fare },
  };
  columnsOf.set(field, column);
  return column;
}

/** A header of two rows as one: each class, in a merged cell, above its Single, Return and Monthly. */
export function joinedHeader(upper: GridRow, lower: GridRow): GridRow | undefined {
  const isFare = (cell: string): boolean => FARES.some((fare) => FARE_WORDS[fare].test(cell));
  if (
    lower.cells.slice(0, MOST_HEADINGS).filter(isFare).length < 2 ||
    upper.cells.filter(classCalled).length < 2
  )
    return undefined;
  let above = '';
  const cells = Array.from({ length: Math.max(upper.cells.length, lower.cells.length) }, (_, index) => {
    const [top = '', bottom = ''] = [upper.cells[index], lower.cells[index]];
    above = top || above;
    return isFare(bottom) ? `${above} ${bottom}` : bottom || top;
  });
  return { number: lower.number, cells };
}

function refuseMissingFares(kind: SheetKind, columns: Column[], row: number): void {
  if (columns.some(({ holds }) => holds && (holds.vehicleClass || !holds.fare))) return;
  const missing = kind.columns.filter(
    (column) => column.holds && !column.optional && !columns.includes(column),
  );
  if (missing.length === 0) return;
  const hint =
    kind.name === 'rates'
      ? ' A plaza has all three fares. Fares by Entry and Exit need only the Single.'
      : '';
  const names = missing.map(({ headings }) => `no ${headings[0]} column`).join(', and ');
  throw new InputError(`This ${kind.noun} sheet has ${names}.${hint}`, row);
}

/** Skipping such a column would leave the app quoting the old fare, or two singles for a return. */
export function refuseUnreadFares(unread: string[], columns: Column[], row: number): void {
  const absent = FARES.filter((fare) => !columns.some(({ holds }) => holds?.fare === fare));
  const heading = unread.find(
    (each) => REVISED_FARE.test(each) || absent.some((fare) => FARE_WORDS[fare].test(each)),
  );
  if (!heading) return;
  throw new InputError(
    `${quoted(heading)} may hold fares, and is not a heading that import knows. Head the fares to import Single, Return or Monthly, and delete any others.`,
    row,
  );
}

/** Turns a row of any layout into one row for each class in it, with its date and its fares by name. */
export function fareRowReader(
  kind: SheetKind,
  columns: Column[],
  title: Title,
  options: FareOptions,
): (row: SheetRow) => SheetRow[] {
  refuseMissingFares(kind, columns, title.row);
  const fareColumns = columns.filter(({ holds }) => holds);
  const lacks = (field: string, part?: 'vehicleClass' | 'fare'): boolean =>
    !columns.some((column) => column.field === field) &&
    (!part || fareColumns.some(({ holds }) => !holds![part]));
  const stated = {
    ...(lacks('vehicleClass', 'vehicleClass') && { vehicleClass: classFor(title, options) }),
    ...(lacks('fareKind', 'fare') && { fareKind: fareFor(title) }),
    ...(lacks('effectiveFrom') && { effectiveFrom: dateFor(title, options) }),
  };
  const byClass = [undefined, ...VEHICLE_CLASSES]
    .map((vehicleClass) => fareColumns.filter(({ holds }) => holds!.vehicleClass === vehicleClass))
    .filter((group) => group.length > 0);

  return (row) => {
    const { plazaId, entryId, exitId, vehicleClass, effectiveFrom, fareKind } = {
      ...row.values,
      ...stated,
    } as SheetRow['values'];
    const fareOf = ({ holds }: Column): Fare | undefined => holds!.fare ?? (fareKind as Fare | undefined);
    return byClass.map((group) => {
      const values: SheetRow['values'] = { plazaId, entryId, exitId, effectiveFrom };
      values.vehicleClass = group[0]!.holds!.vehicleClass ?? (vehicleClass as VehicleClass);
      for (const column of group) {
        const fare = fareOf(column);
        if (fare && column.field in row.values) values[fare] = row.values[column.field];
      }
      return {
        values,
        sourceOf: (field) => row.sourceOf(group.find((each) => fareOf(each) === field)?.field ?? field),
      };
    });
  };
}
