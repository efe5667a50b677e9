import type { Plaza } from '../../contract/reference';
import { oneLine, spelling } from './cells/cell';

const looseName = (text: string): string => spelling(text).replace(/(toll|fee)?plaza$/, '');

/** From the strictest way to name a plaza to the loosest. */
const WAYS: { ofPlaza: (plaza: Plaza) => string; simplify: (text: string) => string }[] = [
  { ofPlaza: ({ id }) => id, simplify: oneLine },
  { ofPlaza: ({ name }) => name, simplify: oneLine },
  { ofPlaza: ({ name }) => name, simplify: looseName },
  { ofPlaza: ({ id }) => id, simplify: looseName },
  { ofPlaza: ({ nameHi }) => nameHi ?? '', simplify: looseName },
];

/** Finds the plazas that a rates sheet could mean by an id or a name: none, one, or several that share it. */
export function createPlazaLookup(plazas: readonly Plaza[]): (text: string) => Plaza[] {
  const indexes = WAYS.map(({ ofPlaza, simplify }) => {
    const index = new Map<string, Plaza[]>();
    for (const plaza of plazas) {
      const key = simplify(ofPlaza(plaza));
      if (key) index.set(key, [...(index.get(key) ?? []), plaza]);
    }
    return { index, simplify };
  });
  return (text) => {
    for (const { index, simplify } of indexes) {
      const found = index.get(simplify(text));
      if (found) return found;
    }
    return [];
  };
}
