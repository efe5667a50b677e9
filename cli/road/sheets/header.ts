import { spelling } from '../cells/cell';
import { InputError } from '../importLog';
import { peekGrid, type GridRow } from './csv';
import { SHEET_KINDS, type Column, type SheetKind } from './kinds';

interface Header {
  kind: SheetKind;
  /** The column under each heading, or undefined where the kind has no such heading. */
  columns: (Column | undefined)[];
  missing: Column[];
}

export type FoundHeader = Header & GridRow & { delimiter: string };

const DELIMITERS = [',', ';', '\t'];
const HEADER_WITHIN_ROWS = 30;

/** A unit or a hint after a heading, as in "Single (₹)" or "Effective from (dd/mm/yyyy)". */
const UNIT = /[([] ?(in )?(₹|rs\.?|inr|rupees|km|km\/hr?|kmph|°|dd.mm.yyyy) ?[)\]]/i;
const headingKey = (text: string): string => spelling(text.replace(UNIT, ''));

const COLUMNS_BY_HEADING = SHEET_KINDS.map((kind) => ({
  kind,
  byHeading: new Map(
    kind.columns.flatMap((column) =>
      [column.field, ...column.headings].map((heading) => [headingKey(heading), column] as const),
    ),
  ),
}));

const knownHeadings = ({ columns }: Header): number => columns.filter(Boolean).length;

/** The kinds of sheet that know most of a row's cells as headings: none, one, or several that tie. */
function headersFor(cells: string[]): Header[] {
  const keys = cells.map(headingKey);
  const headers = COLUMNS_BY_HEADING.map(({ kind, byHeading }) => {
    const columns = keys.map((key) => byHeading.get(key));
    return {
      kind,
      columns,
      missing: kind.columns.filter((each) => !each.optional && !columns.includes(each)),
    };
  });
  const most = Math.max(2, ...headers.map(knownHeadings));
  const best = headers.filter((header) => knownHeadings(header) === most);
  const fewestMissing = Math.min(...best.map(({ missing }) => missing.length));
  return best.filter(({ missing }) => missing.length === fewestMissing);
}

/** The row, near the top, with the most known headings. Throws an InputError unless it is whole and of one kind. */
export function findHeader(text: string): FoundHeader {
  // A title can hold any separator, so the right one is whichever reveals the headings.
  const candidates = DELIMITERS.flatMap((delimiter) =>
    peekGrid(text, delimiter, HEADER_WITHIN_ROWS).flatMap((row) =>
      headersFor(row.cells).map((header) => ({ ...header, ...row, delimiter })),
    ),
  );
  const [header, rival] = candidates.sort((a, b) => knownHeadings(b) - knownHeadings(a));
  if (!header) {
    throw new InputError(
      `No header row found in the first ${HEADER_WITHIN_ROWS} rows. A rates sheet's is: Plaza, Vehicle class, Single, Return, ` +
        'Monthly, Effective from, between commas, semicolons or tabs. "road export" writes an example of every sheet.',
    );
  }
  if (rival?.cells === header.cells) {
    throw new InputError(
      `This header fits both ${header.kind.name} and ${rival.kind.name}. Head the names Interchange, Plaza or Amenity.`,
      header.number,
    );
  }
  const faults = [
    ...header.missing.map(({ headings }) => `no ${headings[0]} column`),
    ...header.kind.columns
      .filter((column) => header.columns.indexOf(column) !== header.columns.lastIndexOf(column))
      .map(({ headings }) => `more than one ${headings[0]} column`),
  ];
  if (faults.length > 0) {
    throw new InputError(`This ${header.kind.name} sheet has ${faults.join(', and ')}.`, header.number);
  }
  return header;
}
