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

/** The rows that hold anything. */
export function parseGrid(text: string, options: Options): GridRow[] {
  const rows: GridRow[] = [];
  try {
    parse(text, {
      ...options,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      skip_empty_lines: true,
      trim: true,
      on_record(record: string[], { records, empty_lines }) {
        const cells = record.map(tidy);
        if (cells.some(Boolean)) rows.push({ number: records + empty_lines, cells });
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const row = Number(error.records) + Number(error.empty_lines) + 1;
    const unclosed = error.code === 'CSV_QUOTE_NOT_CLOSED';
    throw new InputError(
      unclosed ? 'A quotation mark opens a cell, and none closes it.' : error.message,
      row,
    );
  }
  return rows;
}

/** With a byte-order mark and CRLF, without which Excel garbles Hindi. */
export const formatGrid = (rows: (CellValue | undefined)[][]): string =>
  stringify(rows, {
    bom: true,
    record_delimiter: 'windows',
    quoted_match: /[;\t\r\n]/,
    cast: { string: keepAsText, boolean: (value) => (value ? 'Yes' : 'No') },
  });
