import { CsvError, parse, type Options } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { oneLine, type CellValue } from '../cells/cell';
import { InputError } from '../importLog';
import { grouped } from '../words';

export interface GridRow {
  /** As the spreadsheet numbers it: blank rows count, and a cell of several lines counts once. */
  number: number;
  cells: string[];
}

/** More than fit in a road of the app's largest size. */
const MAX_ROWS = 30_000;
const MAX_ROW_LENGTH = 100_000;
/** A spreadsheet's widest row. Separators past it count as text, and so towards the row's length. */
const MAX_COLUMNS = 16_384;

/** What a spreadsheet would run as a formula, and the apostrophe that prevents it. */
const FORMULA = /^([\s\p{Cc}\u200B]*[=+\-@＝＋－＠']|[\t\r])/u;
/** The only letters that a spreadsheet reads as part of a date, a time or a number. */
const FIGURE_WORDS =
  /(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}|(?<=\d) ?[ap]m?\b|(?<=\d)e(?=[+-]?\d)/gi;
/** A short whole number, or a rate's date. */
const STABLE_FIGURE = /^(0|[1-9]\d{0,10}|\d{4}-\d\d-\d\d)$/;

/** A spreadsheet saves 007 as 7, 1.10 as 1.1, (12) as -12, false as FALSE, and 1-2 or May 5 as a date. */
const wouldBeAltered = (text: string): boolean =>
  /^(true|false)$/i.test(text) ||
  (/\p{Nd}/u.test(text) && !/\p{L}/u.test(text.replace(FIGURE_WORDS, '')) && !STABLE_FIGURE.test(text));

const keepAsText = (text: string): string => (FORMULA.test(text) || wouldBeAltered(text) ? `'${text}` : text);

const tidy = (cell: string): string => cell && oneLine(cell).replace(/^' ?/, '');

function explain({ code, records, empty_lines }: CsvError): InputError {
  // With rows of any width allowed, length and quotation marks are all that the parser can object to.
  const message =
    code === 'CSV_MAX_RECORD_SIZE'
      ? `The row is over ${grouped(MAX_ROW_LENGTH)} characters long. Look for a quotation mark that opens a cell and does not close it.`
      : 'A quotation mark opens a cell, and does not close it at its end.';
  return new InputError(message, Number(records) + Number(empty_lines));
}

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
      ignore_last_delimiters: MAX_COLUMNS,
      max_record_size: MAX_ROW_LENGTH,
      on_record(record: string[], { records, empty_lines, invalid_field_length }) {
        const number = records + empty_lines - 1;
        const cells = record.map(tidy);
        if (cells.some(Boolean)) rows.push({ number, cells });
        // The blank rows that a spreadsheet saves are as wide as the table, and cheap. Others count.
        if (Math.max(rows.length, invalid_field_length) > MAX_ROWS) {
          throw new InputError(
            `The sheet has over ${grouped(MAX_ROWS)} rows, more than a road can hold.`,
            number,
          );
        }
        return null;
      },
    });
  } catch (error) {
    throw error instanceof CsvError ? explain(error) : error;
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
