export interface Finding {
  /**
   * An unfinished road lacks a whole sheet. It cannot be served, but an import may leave it so for the next one.
   * An unconfirmed road is probably wrong, and is refused until the operator says that it is right.
   */
  level: 'error' | 'unfinished' | 'unconfirmed' | 'warning';
  message: string;
  /** The row of the road and its field at fault, so that an import can point at the sheet's cell. */
  about?: { row: object; field: string };
}

const finding =
  (level: Finding['level']) =>
  (message: string, about?: Finding['about']): Finding => ({ level, message, about });

export const error = finding('error');
export const unfinished = finding('unfinished');
export const unconfirmed = finding('unconfirmed');
export const warning = finding('warning');

/** Each item with the one before it. */
export const neighbours = <T>(items: readonly T[]): [T, T][] =>
  items.slice(1).map((item, index) => [items[index]!, item]);

/** The items whose key an earlier item already has. */
export function repeats<T>(items: readonly T[], keyOf: (item: T) => string | number): T[] {
  const seen = new Set<string | number>();
  return items.filter((item) => seen.size === seen.add(keyOf(item)).size);
}
