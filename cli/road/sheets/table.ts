import { oneLine } from '../cells/cell';
import { InputError } from '../importLog';
import { grouped } from '../words';

export interface GridRow {
  /** As the spreadsheet numbers it: blank rows count, and a cell of several lines counts once. */
  number: number;
  cells: string[];
}

/** One way to read a sheet. A CSV file has one for each separator, and the right one reveals the headings. */
export interface Table {
  delimiter?: string;
  /** At least the first rows that hold anything. */
  top: GridRow[];
  /** All of them, given how many cells wide the header is. */
  rows: (width: number) => GridRow[];
}

export const HEADER_WITHIN_ROWS = 30;
/** Two years of pair fares for 60 interchanges, listed both ways, are 42,480. */
export const MAX_ROWS = 50_000;

/** A grid of more interchanges than this is past the size of a road. */
export const MOST_HEADINGS = 150;
/** Those same fares, with Single, Return and Monthly each in a cell of its own. */
export const MAX_FARES = 3 * MAX_ROWS;

export class NoHeaderError extends InputError {}

export const tooManyRows = (row?: number): InputError =>
  new InputError(`The sheet has over ${grouped(MAX_ROWS)} rows, more than a road can hold.`, row);

/** On one line, and without the apostrophe that export puts before fragile text. */
export const tidy = (cell: string): string => cell && oneLine(cell).replace(/^' ?/, '');

/** What people put in a cell to say that it has no value. */
export const isBlank = (text: string): boolean => /^(-*|–|—|n\.?\/?a\.?|nil|null|none)$/i.test(text);
