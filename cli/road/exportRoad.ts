import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Reference } from '../../contract/reference';
import { fileFailure } from './fileFailure';
import { formatGrid } from './files/csv';
import { formatLine } from './files/geoJson';
import { createPlaceLookup, type NamedPlace } from './placeLookup';
import { fieldOf } from './sheets/fields';
import { SHEET_KINDS, type SheetKind } from './sheets/kinds';
import { CLASS_NAMES } from './words';

/** Gives a place's name wherever that leads back to it, and else its id. */
function readableNames(places: NamedPlace[]): (id: string) => string {
  const placesCalled = createPlaceLookup(places);
  const names = new Map(
    places.map((place) => {
      const [first, second] = placesCalled(place.name);
      return [place.id, first === place && !second ? place.name : place.id];
    }),
  );
  return (id) => names.get(id) ?? id;
}

/** Fares are written as a tariff shows them, with their class in words and their places by name. */
function rowsOf(road: Reference, { name }: SheetKind): object[] {
  if (name === 'road') return [road];
  if (name !== 'rates' && name !== 'pairRates') return road[name];
  const nameOf = readableNames(name === 'rates' ? road.plazas : road.interchanges);
  return (road[name] ?? []).map((rate) => ({
    ...rate,
    ...('plazaId' in rate
      ? { plazaId: nameOf(rate.plazaId) }
      : { entryId: nameOf(rate.entryId), exitId: nameOf(rate.exitId) }),
    vehicleClass: CLASS_NAMES[rate.vehicleClass],
  }));
}

function formatSheet(road: Reference, kind: SheetKind): string {
  const columns = kind.columns.filter(({ isInputOnly }) => !isInputOnly);
  return formatGrid([
    columns.map(({ headings }) => headings[0]),
    ...rowsOf(road, kind).map((row) => columns.map(({ field }) => fieldOf(row, field))),
  ]);
}

/** Writes every sheet, and the line if there is one, into a folder. Returns the files' paths. */
export function exportRoad(road: Reference, folder: string): string[] {
  const files = new Map(
    SHEET_KINDS.map((kind) => [
      path.join(folder, `${kind.noun.replace(' ', '-')}.csv`),
      formatSheet(road, kind),
    ]),
  );
  if (road.line && road.line.length >= 2) {
    files.set(path.join(folder, 'line.geojson'), formatLine(road.line, road.attribution));
  }
  try {
    mkdirSync(folder, { recursive: true });
    for (const [file, text] of files) writeFileSync(file, text);
  } catch (error) {
    throw fileFailure('write', (error as NodeJS.ErrnoException).path ?? folder, error);
  }
  return [...files.keys()];
}
