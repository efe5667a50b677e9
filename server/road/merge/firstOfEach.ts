import { describeSource, type ImportLog } from '../importLog';
import type { SheetRow } from '../sheets/readSheet';

/** Logs each row that repeats an earlier one's key, and leaves it out. So it does with a row whose key is unreadable. */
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
    if (!first) {
      byKey.set(value, row);
      continue;
    }
    const earlier = describeSource({ ...first.sourceOf(key.field), column: undefined });
    log.errors.push({
      source: row.sourceOf(key.field),
      message: `This repeats the ${key.name} of ${earlier}. Keep one of them.`,
    });
  }
  return byKey;
}
