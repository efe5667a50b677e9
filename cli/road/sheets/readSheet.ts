import { quoted } from '../cells/cell';
import { InputError, type ImportLog, type Source } from '../importLog';
import { fareRowReader, refuseUnreadFares } from './fareColumns';
import { findGrid, readFareGrid } from './fareGrid';
import { findHeader, type FoundHeader } from './header';
import { kindCalled, type SheetKind } from './kinds';
import { rowReader, sheetLimits, type SheetRow } from './readRow';
import { MOST_HEADINGS, type GridRow, type Table } from './table';
import type { FareOptions } from './title';

export interface Sheet {
  source: Source;
  kind: SheetKind;
  rows: SheetRow[];
  /** It has rows of kinds that the app has no place for. */
  hasLeftOut?: boolean;
}

function readList(source: Source, header: FoundHeader, options: FareOptions, log: ImportLog): Sheet {
  const { kind, table, columns, cells: headings } = header;
  const unread = headings.filter((heading, index) => heading && !columns[index]);
  const known = columns.filter((column) => column !== undefined);
  if (kind.holdsFares) refuseUnreadFares(unread, known, header.number);
  if (unread.length > 0) {
    const message = `Not read, since the ${kind.noun} sheet has no such column: ${unread.map(quoted).join(', ')}.`;
    log.warnings.push({ source: { ...source, row: header.number }, message });
  }

  const title = { lines: [...header.above, ...(source.tab ? [source.tab] : [])], row: header.number };
  const spread = kind.holdsFares ? fareRowReader(kind, known, title, options) : (row: SheetRow) => [row];
  const readRow = rowReader(source, header, log);
  const checkLimits = sheetLimits(log);
  const repeatsHeader = ({ cells }: GridRow): boolean =>
    headings.every((heading, index) => heading === cells[index]);
  let hasLeftOut = false;
  const rows = table.rows(headings.length).flatMap((row) => {
    if (row.number <= header.number || repeatsHeader(row)) return [];
    const read = readRow(row);
    hasLeftOut ||= !read;
    const records = read ? spread(read) : [];
    checkLimits(row.number, records.length);
    return records;
  });
  return { source, kind, rows, hasLeftOut };
}

function refuseIfWide({ cells, number }: GridRow): void {
  if (cells.slice(MOST_HEADINGS).some(Boolean))
    throw new InputError(`The sheet has over ${MOST_HEADINGS} columns, more than a road needs.`, number);
}

/** Reads every cell that it can, and logs the rest. Throws an InputError when it is not a sheet at all. */
export function readSheet(source: Source, tables: Table[], options: FareOptions, log: ImportLog): Sheet {
  const header = findHeader(tables);
  if (!(header instanceof Error)) {
    refuseIfWide(header);
    return readList(source, header, options, log);
  }
  const grid = findGrid(tables);
  if (!grid) throw header;
  refuseIfWide(grid.header);
  return { source, kind: kindCalled('pairRates'), rows: readFareGrid(source, grid, options, log) };
}
