import { oneLine, spelling } from './cells/cell';
import { groupBy } from './groupBy';

export interface NamedPlace {
  id: string;
  name: string;
  nameHi?: string;
}

const looseName = (text: string): string => spelling(text).replace(/((toll|fee)?plaza|interchange)$/, '');

/** From the strictest way to name a place to the loosest. */
const WAYS: { ofPlace: (place: NamedPlace) => string; simplify: (text: string) => string }[] = [
  { ofPlace: ({ id }) => id, simplify: oneLine },
  { ofPlace: ({ name }) => name, simplify: oneLine },
  { ofPlace: ({ name }) => name, simplify: looseName },
  { ofPlace: ({ id }) => id, simplify: looseName },
  { ofPlace: ({ nameHi }) => nameHi ?? '', simplify: looseName },
  { ofPlace: ({ name }) => name.split('(')[0]!, simplify: looseName },
];

/** Finds the places that a sheet of fares could mean by an id or a name: none, one, or several that share it. */
export function createPlaceLookup(places: readonly NamedPlace[]): (text: string) => NamedPlace[] {
  const indexes = WAYS.map(({ ofPlace, simplify }) => {
    const index = groupBy(places, (place) => simplify(ofPlace(place)));
    index.delete('');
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

/** Gives a place's name by its id, or the id when there is no such place. */
export function namesOf(places: readonly NamedPlace[]): (id: string) => string {
  const names = new Map(places.map(({ id, name }) => [id, name]));
  return (id) => names.get(id) ?? id;
}
