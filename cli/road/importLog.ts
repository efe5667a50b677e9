import { quoted } from './cells/cell';

/** Where something was read: a file, a workbook's tab, and in a sheet the row and the column's heading. */
export interface Source {
  file: string;
  tab?: string;
  row?: number;
  column?: string;
}

/** A fault that stops a whole file from being read. */
export class InputError extends Error {
  constructor(
    message: string,
    readonly row?: number,
  ) {
    super(message);
  }
}

export interface Note {
  source: Source;
  message: string;
}

/** What one import has found so far. Nothing stops at an error, so that all of them come at once. */
export interface ImportLog {
  errors: Note[];
  warnings: Note[];
  changes: string[];
  /** For each row of the new road that came from a file, the source of its fields. */
  origins: Map<object, (field: string) => Source>;
}

/** Stands in `origins` for the road's own fields, which are in no row. */
export const ROAD_DETAILS = {};

export const createImportLog = (): ImportLog => ({
  errors: [],
  warnings: [],
  changes: [],
  origins: new Map(),
});

export const describeSource = ({ file, tab, row, column }: Source): string =>
  [file, tab && `sheet ${quoted(tab)}`, row && `row ${row}`, column && `column ${column}`]
    .filter(Boolean)
    .join(', ');

/** In the order that someone would fix them: file by file, top to bottom. */
export function describeNotes(notes: Note[], files: string[]): string[] {
  const described = [...notes]
    .sort(
      ({ source: a }, { source: b }) =>
        files.indexOf(a.file) - files.indexOf(b.file) ||
        (a.tab ?? '').localeCompare(b.tab ?? '') ||
        (a.row ?? 0) - (b.row ?? 0),
    )
    .map(({ source, message }) => `${describeSource(source)}: ${message}`);
  // A grid's heading is blamed once for each cell under it.
  return [...new Set(described)];
}
