import { CsvError, parse, type Options } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { oneLine, type CellValue } from '../cells/cell';
import { InputError } from '../importLog';

export interface GridRow {
  /** As the spreadsheet numbers it: blank rows count, and a cell of several lines counts once. */
  number: number;
  cells: string[];
}

/** What a spreadsheet would run as a formula, and the apostrophe that prevents it. */
const FORMULA = /^([\s\p{Cc}\u200B]*[=+\-@＝＋－＠']|[\t\r])/u;
/** Figures that a spreadsheet would alter: it drops a leading 0, shortens long numbers, and turns 1-2 into a date. */
const FRAGILE_FIGURE = /^(0\d+|\d{12,}|\d\d?[-/:]\d\d?|\d+e\d+)$/i;

const keepAsText = (text: string): string =>
  FORMULA.test(text) || FRAGILE_FIGURE.test(text) ? `'${text}` : text;

const tidy = (cell: string): string => oneLine(cell).replace(/^' ?/, '');

function parseRows(text: string, delimiter: string, width: number, options?: Options): GridRow[] {
  // The parser builds a costly error for each row whose width differs from the first's, even when it allows them.
  // A blank row 0 of the table's width keeps a short title from setting that measure.
  const rowZero = `""${delimiter.repeat(width - 1)}\n`;
  const rows: GridRow[] = [];
  try {
    parse(rowZero + text, {
      ...options,
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      skip_empty_lines: true,
      trim: true,
      on_record(record: string[], { records, empty_lines }) {
        const cells = record.map(tidy);
        if (cells.some(Boolean)) rows.push({ number: records + empty_lines - 1, cells });
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    // With rows of any length allowed, quotation marks are all that the parser can object to.
    const row = Number(error.records) + Number(error.empty_lines);
    throw new InputError('A quotation mark opens a cell, and does not close it at its end.', row);
  }
  return rows;
}

/** The rows that hold anything, in a sheet whose table is `width` cells wide. */
export const parseGrid = (text: string, delimiter: string, width: number): GridRow[] =>
  parseRows(text, delimiter, width);

/** The first rows, as far as they can be read with a delimiter that may be the wrong one. */
export const peekGrid = (text: string, delimiter: string, rowCount: number): GridRow[] =>
  parseRows(text, delimiter, 1, { to: rowCount + 1, skip_records_with_error: true });

/** With a byte-order mark and CRLF, without which Excel garbles Hindi. */
export const formatGrid = (rows: (CellValue | undefined)[][]): string =>
  stringify(rows, {
    bom: true,
    record_delimiter: 'windows',
    quoted_match: /[;\t\r\n]/,
    cast: { string: keepAsText, boolean: (value) => (value ? 'Yes' : 'No') },
  });
