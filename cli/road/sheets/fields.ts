import type { CellValue } from '../cells/cell';

type Fields = Record<string, unknown>;

/** A column's value in a row of the road file. A stored null reads as no value. */
export function fieldOf(row: object, field: string): CellValue | undefined {
  const value = field
    .split('.')
    .reduce<unknown>((parent, name) => (parent as Fields | undefined)?.[name], row);
  return (value ?? undefined) as CellValue | undefined;
}

/** A copy of the row with one field set, or removed when the value is undefined. */
export function withField<T extends object>(row: T, field: string, value: unknown): T {
  const [name, nested] = field.split('.') as [string, string?];
  const copy = { ...row } as Fields;
  if (nested) copy[name] = withField(copy[name] ?? {}, nested, value);
  else if (value === undefined) delete copy[name];
  else copy[name] = value;
  return copy as T;
}
