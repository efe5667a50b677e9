import { CellError, quoted, type CellValue } from '../cells/cell';
import { InputError, type ImportLog, type Source } from '../importLog';
import { parseGrid, type GridRow } from './csv';
import { headersFor, knownHeadings, type Header } from './header';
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

type FoundHeader = Header & GridRow & { delimiter: string };

const DELIMITERS = [',', ';', '\t'];
const HEADER_WITHIN_ROWS = 30;
/** Far past any real cell. It keeps a runaway one from slowing the patterns that read it. */
const MAX_CELL_LENGTH = 1_000;
/** What people put in a cell to say that it has no value. */
const NO_VALUE = /^(-+|–|—|n\.?\/?a\.?|nil|null|none)$/i;
const SCIENTIFIC = /^-?\d([.,]\d+)?E[+-]\d+$/;

function findHeader(text: string): FoundHeader {
  // A title can hold any separator, so the right one is whichever reveals the headings.
  const candidates = DELIMITERS.flatMap((delimiter) =>
    parseGrid(text, { delimiter, to: HEADER_WITHIN_ROWS, skip_records_with_error: true }).flatMap((row) =>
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
  const rows = parseGrid(text, { delimiter: header.delimiter })
    .filter((row) => row.number > header.number && !repeatsHeader(row))
    .map((row) => readRow(file, row, header, log));
  return { file, kind: header.kind, rows };
}
