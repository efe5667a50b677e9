import type { Reference } from '../../../contract/reference';
import type { ImportLog } from '../importLog';
import type { SheetKind, SheetName } from '../sheets/kinds';
import type { SheetRow } from '../sheets/readRow';
import { firstOfEach } from './firstOfEach';
import { updateRow } from './updateRow';

type ListName = Exclude<SheetName, 'road' | 'rates' | 'pairRates'>;
type Row = Record<string, unknown>;

interface ListRules {
  /** The field by which a sheet's row finds the stored row that it updates. */
  keyField: string;
  keyName: string;
  describe: (row: Row) => string;
  /** What a new row holds before the sheet's values. */
  blank?: Row;
}

const place = (noun: string): ListRules => ({
  keyField: 'id',
  keyName: 'id',
  describe: ({ name }) => `${noun} ${name}`,
});

const RULES: Record<ListName, ListRules> = {
  interchanges: place('interchange'),
  plazas: place('plaza'),
  amenities: place('amenity'),
  segments: {
    keyField: 'fromChainage',
    keyName: 'starting km',
    describe: (row) => `segment km ${row.fromChainage} to ${row.toChainage}`,
    blank: { speedLimitKmh: {} },
  },
  contacts: {
    keyField: 'role',
    keyName: 'role',
    describe: ({ role, number }) => `contact ${role} (${number})`,
  },
};

/** The sheet becomes the whole list: its rows are updated or added, and the others removed. */
export function replaceList(road: Reference, kind: SheetKind, rows: SheetRow[], log: ImportLog): Reference {
  const name = kind.name as ListName;
  const { keyField, keyName, describe, blank } = RULES[name];
  const storedRows: Row[] = road[name];
  const storedByKey = new Map(storedRows.map((row) => [String(row[keyField]), row]));
  const sheetRows = firstOfEach(
    rows,
    { field: keyField, name: keyName, of: ({ values }) => values[keyField]?.toString() },
    log,
  );

  const list = [...sheetRows].map(([key, { values, sourceOf }]) => {
    const stored = storedByKey.get(key);
    const { row, edits } = updateRow(stored ?? {}, values, kind);
    const whole = stored ? row : { ...blank, ...row };
    if (!stored) log.changes.push(`Added ${describe(whole)}`);
    else if (edits.length > 0) log.changes.push(`Changed ${describe(stored)}: ${edits.join(', ')}`);
    log.origins.set(whole, sourceOf);
    return whole;
  });
  for (const row of storedRows) {
    const key = String(row[keyField]);
    if (!sheetRows.has(key) || storedByKey.get(key) !== row) log.changes.push(`Removed ${describe(row)}`);
  }
  return { ...road, [name]: list };
}
