import { spelling } from '../cells/cell';
import { groupBy } from '../groupBy';
import type { SheetRow } from '../sheets/readRow';

const withValue = (row: SheetRow, field: string, value: string | number): SheetRow => ({
  ...row,
  values: { ...row.values, [field]: value },
});

/** Every pair fare holds two ids, so long ones would crowd fares out of the road's size. */
const LONGEST_ID_BYTES = 32;

function slug(name: string): string {
  const words = name.toLowerCase().match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['place'];
  while (words.length > 1 && Buffer.byteLength(words.join('-')) > LONGEST_ID_BYTES) words.pop();
  return words.join('-');
}

/** A place without an id keeps the one stored under its name, since phones' saved trips hold it, or gets a new one. */
export function withIds(rows: SheetRow[], stored: readonly { id: string; name: string }[]): SheetRow[] {
  const stated = new Set(rows.map(({ values }) => values.id));
  const taken = new Set([...stated, ...stored.map(({ id }) => id)]);
  const unclaimed = groupBy(
    stored.filter(({ id }) => !stated.has(id)),
    ({ name }) => spelling(name),
  );
  const uses = new Map<string, number>();
  const newId = (stem: string): string => {
    let id = stem;
    while (taken.has(id)) {
      const count = (uses.get(stem) ?? 1) + 1;
      uses.set(stem, count);
      id = `${stem}-${count}`;
    }
    taken.add(id);
    return id;
  };
  return rows.map((row) => {
    const { id, name } = row.values;
    if (id !== undefined || typeof name !== 'string') return row;
    return withValue(row, 'id', unclaimed.get(spelling(name))?.shift()?.id ?? newId(slug(name)));
  });
}

/** Unless every interchange states its order, they are all numbered by km. */
export function withOrder(rows: SheetRow[]): SheetRow[] {
  if (rows.every(({ values }) => values.order !== undefined)) return rows;
  return [...rows]
    .sort((a, b) => Number(a.values.chainageKm) - Number(b.values.chainageKm))
    .map((row, index) => withValue(row, 'order', index + 1));
}
