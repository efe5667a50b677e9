import { quoted, spelling } from '../cells/cell';
import { InputError } from '../importLog';
import { fareColumn, joinedHeader } from './fareColumns';
import { SHEET_KINDS, type Column, type SheetKind } from './kinds';
import { HEADER_WITHIN_ROWS, MOST_HEADINGS, NoHeaderError, type GridRow, type Table } from './table';

interface Header {
  kind: SheetKind;
  /** The column under each heading, or undefined where the kind has no such heading. */
  columns: (Column | undefined)[];
  missing: Column[];
}

export type FoundHeader = Header &
  GridRow & {
    table: Table;
    /** The title's lines, the nearest first. */
    above: string[];
  };

/** Anything longer is a title, or a row read with the wrong separator. */
const LONGEST_HEADING = 120;

/** A unit or a hint after a heading, as in "Single (₹)" or "Effective from (dd/mm/yyyy)". */
const UNIT = /[([] ?(in )?(₹|rs\.?|inr|rupees|km|km\/hr?|kmph|°|dd.mm.yyyy) ?[)\]]/i;
const withoutUnit = (text: string): string => text.replace(UNIT, '');

const COLUMNS_BY_HEADING = SHEET_KINDS.map((kind) => ({
  kind,
  byHeading: new Map(
    kind.columns.flatMap((column) =>
      [column.field, ...column.headings].map((heading) => [spelling(withoutUnit(heading)), column] as const),
    ),
  ),
}));

const knownHeadings = ({ columns }: Header): number => new Set(columns.filter(Boolean)).size;

/** The kinds of sheet that know most of a row's cells as headings: none, one, or several that tie. */
function headersFor(cells: string[]): Header[] {
  const headings = cells
    .slice(0, MOST_HEADINGS)
    .map((cell) => (cell.length > LONGEST_HEADING ? '' : withoutUnit(cell)));
  const keys = headings.map(spelling);
  const headers = COLUMNS_BY_HEADING.map(({ kind, byHeading }) => {
    const columns = keys.map(
      (key, index) =>
        byHeading.get(key) ?? (key && kind.holdsFares ? fareColumn(kind, headings[index]!) : undefined),
    );
    const isNeeded = (column: Column): boolean => !column.optional && !column.holds && !column.canBeInTitle;
    return {
      kind,
      columns,
      missing: kind.columns.filter((each) => isNeeded(each) && !columns.includes(each)),
    };
  });
  const most = Math.max(2, ...headers.map(knownHeadings));
  const best = headers.filter((header) => knownHeadings(header) === most);
  const fewestMissing = Math.min(...best.map(({ missing }) => missing.length));
  return best.filter(({ missing }) => missing.length === fewestMissing);
}

function candidatesIn(table: Table): FoundHeader[] {
  const top = table.top.slice(0, HEADER_WITHIN_ROWS);
  const lines = top.map(({ cells }) => cells.join(' '));
  const under = (row: GridRow | undefined, titleRows: number): FoundHeader[] =>
    row
      ? headersFor(row.cells).map((header) => ({
          ...header,
          ...row,
          table,
          above: lines.slice(0, titleRows).reverse(),
        }))
      : [];
  return top.flatMap((row, index) => [
    ...under(row, index),
    ...under(top[index + 1] && joinedHeader(row, top[index + 1]!), index),
  ]);
}

function faultsIn({ kind, columns, missing, cells }: FoundHeader): string[] {
  const has = (field: string): boolean => columns.some((column) => column?.field === field);
  const doubled = new Set(columns.filter((column, index) => columns.indexOf(column) !== index));
  const isPlace = kind.columns.some(({ field }) => field === 'lat');
  const unknown = cells.find((heading, index) => heading && !columns[index]);
  return [
    ...missing.map(
      ({ headings }) =>
        `no ${headings[0]} column${unknown && missing.length === 1 ? ` (${quoted(unknown)} is not a heading that import knows)` : ''}`,
    ),
    ...(has('lat') === has('lng') ? [] : [`no ${has('lat') ? 'Longitude' : 'Latitude'} column`]),
    ...(isPlace && !['chainageKm', 'lat', 'lng'].some(has)
      ? ['neither a Km column nor Latitude and Longitude']
      : []),
    ...[...doubled].flatMap((column) => (column ? `more than one ${column.headings[0]} column` : [])),
  ];
}

/** The row, near the top, with the most known headings; or why it is not whole and of one kind. */
export function findHeader(tables: Table[]): FoundHeader | InputError {
  const [header, rival] = tables.flatMap(candidatesIn).sort((a, b) => knownHeadings(b) - knownHeadings(a));
  if (!header) {
    return new NoHeaderError(
      `No header row found in the first ${HEADER_WITHIN_ROWS} rows. A rates sheet's is: Plaza, Vehicle class, Single, Return, ` +
        'Monthly, Effective from. A fare grid has the same names along its top and down its first column. ' +
        '"road export" writes an example of every sheet.',
    );
  }
  if (rival?.cells === header.cells) {
    return new InputError(
      `This header fits both ${header.kind.noun} and ${rival.kind.noun}. Head the names Interchange, Plaza or Amenity.`,
      header.number,
    );
  }
  const faults = faultsIn(header);
  if (faults.length === 0) return header;
  return new InputError(`This ${header.kind.noun} sheet has ${faults.join(', and ')}.`, header.number);
}
