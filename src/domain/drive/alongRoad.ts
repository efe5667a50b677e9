import type { Direction } from '../../../contract/fields';
import { metresAhead, toMetres } from '../road/chainage';
import { lastBelow } from '../road/polyline';

/** A vehicle on the road whose direction is known. */
export interface Travel {
  atM: number;
  direction: Direction;
}

export interface Placed<Item> {
  item: Item;
  atM: number;
  aheadM: number;
}

/**
 * Gives a function that goes through a list's items ahead of a vehicle, nearest first. Each list is sorted once,
 * so a fix costs the same however long it is.
 */
export function lookerAlongRoad<Item extends { chainageKm?: number }>(
  counts: (item: Item) => boolean = () => true,
): (items: readonly Item[], travel: Travel) => Generator<Placed<Item>, void> {
  const indexes = new WeakMap<readonly Item[], { sorted: Item[]; metres: number[] }>();
  return function* (items, { atM, direction }) {
    if (!indexes.has(items)) {
      const sorted = items
        .filter((item) => item.chainageKm !== undefined && counts(item))
        .sort((a, b) => a.chainageKm! - b.chainageKm!);
      indexes.set(items, { sorted, metres: sorted.map((item) => toMetres(item.chainageKm!)) });
    }
    const { sorted, metres } = indexes.get(items)!;
    const step = direction === 'UP' ? 1 : -1;
    for (let index = lastBelow(metres, atM); index >= 0 && index < sorted.length; index += step) {
      const aheadM = metresAhead(atM, metres[index]!, direction);
      if (aheadM > 0) yield { item: sorted[index]!, atM: metres[index]!, aheadM };
    }
  };
}
