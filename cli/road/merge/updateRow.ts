import { oneLine, quoted, type CellValue } from '../cells/cell';
import { fieldOf, withField } from '../sheets/fields';
import type { SheetKind } from '../sheets/kinds';
import type { SheetRow } from '../sheets/readRow';

const shown = (value: CellValue | undefined): string =>
  value === undefined ? 'blank' : typeof value === 'string' ? quoted(value) : String(value);

/** A sheet keeps neither spacing nor the difference between empty and absent, so those are no change. */
const asInSheet = (value: CellValue | undefined): CellValue | undefined =>
  typeof value === 'string' ? oneLine(value) || undefined : value;

/** Lays a sheet's values over a stored row, which keeps every field that the sheet has no column for. */
export function updateRow<T extends object>(
  stored: T,
  values: SheetRow['values'],
  { columns }: SheetKind,
): { row: T; edits: string[] } {
  let row = stored;
  const edits: string[] = [];
  for (const { field, headings } of columns) {
    const old = fieldOf(stored, field);
    if (!(field in values) || asInSheet(old) === asInSheet(values[field])) continue;
    row = withField(row, field, values[field]);
    edits.push(`${headings[0]} ${shown(old)} → ${shown(values[field])}`);
  }
  return { row, edits };
}
