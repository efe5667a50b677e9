import { describeSource, type ImportLog } from '../importLog';
import type { SheetRow } from '../sheets/readRow';

export function logRepeat(
  row: SheetRow,
  first: SheetRow,
  key: { field: string; name: string },
  log: ImportLog,
): void {
  const earlier = describeSource({ ...first.sourceOf(key.field), column: undefined });
  log.errors.push({
    source: row.sourceOf(key.field),
    message: `This repeats the ${key.name} of ${earlier}. Keep one of them.`,
  });
}

/** The rows by key. A repeat is logged as an error; a row whose key was unreadable has been logged already. */
export function firstOfEach(
  rows: SheetRow[],
  key: { field: string; name: string; of: (row: SheetRow) => string | undefined },
  log: ImportLog,
): Map<string, SheetRow> {
  const byKey = new Map<string, SheetRow>();
  for (const row of rows) {
    const value = key.of(row);
    if (value === undefined) continue;
    const first = byKey.get(value);
    if (first) logRepeat(row, first, key, log);
    else byKey.set(value, row);
  }
  return byKey;
}
