import { CellError, NoPlaceError, quoted, type CellValue } from '../cells/cell';
import { InputError, type ImportLog, type Source } from '../importLog';
import { grouped } from '../words';
import type { FoundHeader } from './header';
import type { Column } from './kinds';
import { isBlank, MAX_FARES, type GridRow } from './table';

export interface SheetRow {
  /** By field. A blank optional cell is undefined; an absent column or a faulty cell has no entry. */
  values: Record<string, CellValue | undefined>;
  sourceOf: (field: string) => Source;
}

type Reading = Pick<Column, 'read' | 'optional'>;

/** Far past any real cell. It keeps a runaway one from slowing the patterns that read it. */
const MAX_CELL_LENGTH = 1_000;
const MAX_ERRORS = 5_000;
const SCIENTIFIC = /^-?\d([.,]\d+)?E[+-]\d+$/;

function readCell({ read, optional }: Reading, text: string): CellValue | undefined {
  if (optional && isBlank(text)) return undefined;
  if (text === '') throw new CellError('The cell is blank, and needs a value.');
  if (text.length > MAX_CELL_LENGTH)
    throw new CellError(`The cell is over ${MAX_CELL_LENGTH} characters long.`);
  if (SCIENTIFIC.test(text)) {
    throw new CellError(
      `${quoted(text)} is in scientific notation, which can lose digits. Format the column as text and retype it.`,
    );
  }
  return read(text);
}

/** Reads a column's cells, and logs those that it cannot. A tariff repeats its texts, so each is read once. */
export function cellReader(column: Reading, log: ImportLog) {
  const known = new Map<string, { value: CellValue | undefined }>();
  return (text: string, source: () => Source): { value: CellValue | undefined } | undefined => {
    try {
      if (!known.has(text)) known.set(text, { value: readCell(column, text) });
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      log.errors.push({ source: source(), message: error.message });
    }
    return known.get(text);
  };
}

/** Gives a function to call after each row of a sheet, with the number of records that it gave. */
export function sheetLimits(log: ImportLog): (row: number, records: number) => void {
  const errorLimit = log.errors.length + MAX_ERRORS;
  let total = 0;
  return (row, records) => {
    total += records;
    if (total > MAX_FARES)
      throw new InputError(`The sheet has over ${grouped(MAX_FARES)} fares, more than a road can hold.`, row);
    if (log.errors.length >= errorLimit)
      throw new InputError(`Stopped here, after ${grouped(MAX_ERRORS)} errors in this sheet.`, row);
  };
}

/** A fault in a row's shape, which would make each of its cells look wrong, or worse, right. */
function shapeFault({ cells }: GridRow, header: FoundHeader): string | undefined {
  const stray = cells.slice(header.cells.findLastIndex(Boolean) + 1).find(Boolean);
  if (stray) {
    const { delimiter } = header.table;
    const orQuote = delimiter ? `, or put quotation marks round a value that holds a "${delimiter}"` : '';
    return `${quoted(stray)} is past the last heading. Give its column a heading${orQuote}.`;
  }
  const filled = cells.filter(Boolean);
  if (filled.length === 1 && header.kind.name !== 'road') {
    return `${quoted(filled[0]!)} is alone in its row. Fill in the row, or delete it if it is a note.`;
  }
  return undefined;
}

/** Reads the rows under a header. One of a kind that the app has no place for is logged, and gives undefined. */
export function rowReader(
  sheet: Source,
  header: FoundHeader,
  log: ImportLog,
): (row: GridRow) => SheetRow | undefined {
  const readers = header.columns.map((column) => column && cellReader(column, log));
  return (row) => {
    const { number, cells } = row;
    const values: SheetRow['values'] = {};
    const sourceOf = (field: string): Source => ({
      ...sheet,
      row: number,
      column: header.cells[header.columns.findIndex((column) => column?.field === field)],
    });
    const fault = shapeFault(row, header);
    if (fault) {
      log.errors.push({ source: { ...sheet, row: number }, message: fault });
      return { values, sourceOf };
    }
    const errorCount = log.errors.length;
    try {
      header.columns.forEach((column, index) => {
        const cell = column && readers[index]!(cells[index] ?? '', () => sourceOf(column.field));
        if (cell) values[column.field] = cell.value;
      });
    } catch (error) {
      if (!(error instanceof NoPlaceError)) throw error;
      log.errors.length = errorCount;
      log.warnings.push({ source: { ...sheet, row: number }, message: error.message });
      return undefined;
    }
    return { values, sourceOf };
  };
}
