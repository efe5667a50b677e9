import { CsvError, parse, type Options } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import type { CellValue } from '../cells/cell';
import { InputError } from '../importLog';
import { HEADER_WITHIN_ROWS, MAX_ROWS, tidy, tooManyRows, type GridRow, type Table } from '../sheets/table';
import { grouped } from '../words';

const DELIMITERS = [',', ';', '\t'];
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
        if (Math.max(rows.length, invalid_field_length) > MAX_ROWS) throw tooManyRows(number);
        return null;
      },
    });
  } catch (error) {
    throw error instanceof CsvError ? explain(error) : error;
  }
  return rows;
}

export const csvTables = (text: string): Table[] =>
  DELIMITERS.map((delimiter) => ({
    delimiter,
    // As far as they can be read with a separator that may be the wrong one.
    top: parseRows(text, delimiter, 1, { to: HEADER_WITHIN_ROWS + 1, skip_records_with_error: true }),
    rows: (width) => parseRows(text, delimiter, width),
  }));

/** With a byte-order mark and CRLF, without which Excel garbles Hindi. */
export const formatGrid = (rows: (CellValue | undefined)[][]): string =>
  stringify(rows, {
    bom: true,
    record_delimiter: 'windows',
    quoted_match: /[;\t\r\n]/,
    cast: { string: keepAsText, boolean: (value) => (value ? 'Yes' : 'No') },
  });
