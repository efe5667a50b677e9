import { CellError, quoted, type CellValue } from '../cells/cell';
import { InputError, type ImportLog, type Source } from '../importLog';
import { grouped } from '../words';
import { parseGrid, type GridRow } from './csv';
import { findHeader, type FoundHeader } from './header';
import type { Column, SheetKind } from './kinds';

export interface SheetRow {
  /** By field. A blank optional cell is undefined; an absent column or a faulty cell has no entry. */
  values: Record<string, CellValue | undefined>;
  sourceOf: (field: string) => Source;
}

export interface Sheet {
  file: string;
  kind: SheetKind;
  rows: SheetRow[];
}

/** Far past any real cell. It keeps a runaway one from slowing the patterns that read it. */
const MAX_CELL_LENGTH = 1_000;
const MAX_ERRORS = 5_000;
/** What people put in a cell to say that it has no value. */
const NO_VALUE = /^(-+|–|—|n\.?\/?a\.?|nil|null|none)$/i;
const SCIENTIFIC = /^-?\d([.,]\d+)?E[+-]\d+$/;

function readCell(column: Column, text: string): CellValue | undefined {
  if (column.optional && (text === '' || NO_VALUE.test(text))) return undefined;
  if (text === '') throw new CellError('The cell is blank, and needs a value.');
  if (text.length > MAX_CELL_LENGTH)
    throw new CellError(`The cell is over ${MAX_CELL_LENGTH} characters long.`);
  if (SCIENTIFIC.test(text)) {
    throw new CellError(
      `${quoted(text)} is in scientific notation, which can lose digits. Format the column as text and retype it.`,
    );
  }
  return column.read(text);
}

/** A fault in a row's shape, which would make each of its cells look wrong, or worse, right. */
function shapeFault({ cells }: GridRow, header: FoundHeader): string | undefined {
  const stray = cells.slice(header.cells.findLastIndex(Boolean) + 1).find(Boolean);
  if (stray) {
    return `${quoted(stray)} is past the last heading. Give its column a heading, or put quotation marks round a value that holds a "${header.delimiter}".`;
  }
  const filled = cells.filter(Boolean);
  if (filled.length === 1 && header.kind.name !== 'road') {
    return `${quoted(filled[0]!)} is alone in its row. Fill in the row, or delete it if it is a note.`;
  }
  return undefined;
}

function readRow(file: string, row: GridRow, header: FoundHeader, log: ImportLog): SheetRow {
  const { number, cells } = row;
  const values: SheetRow['values'] = {};
  const sourceOf = (field: string): Source => ({
    file,
    row: number,
    column: header.cells[header.columns.findIndex((column) => column?.field === field)],
  });
  const fault = shapeFault(row, header);
  if (fault) {
    log.errors.push({ source: { file, row: number }, message: fault });
    return { values, sourceOf };
  }
  header.columns.forEach((column, index) => {
    if (!column) return;
    try {
      values[column.field] = readCell(column, cells[index] ?? '');
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      log.errors.push({ source: sourceOf(column.field), message: error.message });
    }
  });
  return { values, sourceOf };
}

/** Reads every cell that it can, and logs the rest. Throws an InputError when the text is not a sheet at all. */
export function readSheet(file: string, text: string, log: ImportLog): Sheet {
  const header = findHeader(text);
  const unread = header.cells.filter((heading, index) => heading && !header.columns[index]);
  if (unread.length > 0) {
    const message = `Not read, since the ${header.kind.name} sheet has no such column: ${unread.map(quoted).join(', ')}.`;
    log.warnings.push({ source: { file, row: header.number }, message });
  }

  const repeatsHeader = ({ cells }: GridRow): boolean =>
    header.cells.every((heading, index) => heading === cells[index]);
  const rows: SheetRow[] = [];
  const errorLimit = log.errors.length + MAX_ERRORS;
  for (const row of parseGrid(text, header.delimiter, header.cells.length)) {
    if (row.number <= header.number || repeatsHeader(row)) continue;
    if (log.errors.length >= errorLimit) {
      throw new InputError(`Stopped here, after ${grouped(MAX_ERRORS)} errors in this sheet.`, row.number);
    }
    rows.push(readRow(file, row, header, log));
  }
  return { file, kind: header.kind, rows };
}
